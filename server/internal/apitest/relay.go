package apitest

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/config"
)

// Relay is an SMTP server on loopback that keeps the messages it accepts.
type Relay struct {
	Config config.SMTP
	// FailureCode is the status with which the relay refuses every recipient. Zero accepts them.
	FailureCode atomic.Int32
	// FailureCount is the number of refusals so far.
	FailureCount atomic.Int32

	t        testing.TB
	messages chan []byte
}

// ListenOnLoopback returns a listener on a free port.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// StartRelay starts a relay without TLS or authentication.
func StartRelay(t testing.TB) *Relay {
	t.Helper()
	listener := ListenOnLoopback(t)
	relay := &Relay{Config: loopbackRelay, t: t, messages: make(chan []byte, 100)}
	relay.Config.Port = listener.Addr().(*net.TCPAddr).AddrPort().Port()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return relaySession{relay}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return relay
}

// ReceiveMessage waits for the next message.
func (r *Relay) ReceiveMessage() *mail.Message {
	r.t.Helper()
	var content []byte
	select {
	case content = <-r.messages:
	case <-time.After(waitTimeout):
		r.t.Fatalf("relay received no message within %s", waitTimeout)
	}
	message, err := mail.ReadMessage(bytes.NewReader(content))
	require.NoError(r.t, err)
	return message
}

// CountMessages returns the number of accepted messages that ReceiveMessage has not returned.
func (r *Relay) CountMessages() int {
	return len(r.messages)
}

type relaySession struct {
	relay *Relay
}

func (relaySession) Reset()                               {}
func (relaySession) Logout() error                        { return nil }
func (relaySession) Mail(string, *smtp.MailOptions) error { return nil }

func (s relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if code := s.relay.FailureCode.Load(); code != 0 {
		s.relay.FailureCount.Add(1)
		return &smtp.SMTPError{Code: int(code), Message: recipient + " is refused"}
	}
	return nil
}

func (s relaySession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.relay.messages <- content
	return err
}
