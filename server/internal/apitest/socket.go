package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Socket is the client end of GET /push.
type Socket struct {
	conn *websocket.Conn
	t    testing.TB
}

// WaitUntil polls until the SQL condition is true.
func (s *Server) WaitUntil(conditionSQL string, args ...any) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var isTrue bool
		return s.DB.QueryRow(s.t.Context(), "SELECT "+conditionSQL, args...).Scan(&isTrue) == nil && isTrue
	}, waitTimeout, pollInterval, conditionSQL)
}

// DialSocket opens a socket and sends nothing. The first call starts the hub's LISTEN connection.
func (s *Server) DialSocket() *Socket {
	s.t.Helper()
	s.listenerStart.Do(func() {
		s.API.Hub.StartListening()
		s.WaitUntil(`EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%')`)
	})
	conn, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+"/push", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	return &Socket{conn: conn, t: s.t}
}

// AuthenticateSocket opens a socket and sends the user's access token, without waiting for the answer.
func (c *Client) AuthenticateSocket() *Socket {
	c.server.t.Helper()
	accessToken, err := c.server.API.Authenticator.IssueAccessToken(c.User)
	require.NoError(c.server.t, err)
	socket := c.server.DialSocket()
	socket.SendMessage(Object{"type": "authenticate", "accessToken": accessToken})
	return socket
}

// OpenOfficeSocket authenticates a socket and does not register it, as a browser tab does.
func (c *Client) OpenOfficeSocket() *Socket {
	c.server.t.Helper()
	socket := c.AuthenticateSocket()
	socket.ReadUntil(openapi.PushServerMessageTypeReady)
	return socket
}

// OpenPhoneSocket authenticates and registers a socket.
func (c *Client) OpenPhoneSocket() *Socket {
	c.server.t.Helper()
	socket := c.OpenOfficeSocket()
	socket.SendMessage(Object{"type": "register", "token": c.deviceID})
	return socket
}

// SendMessage sends message as JSON.
func (s *Socket) SendMessage(message any) {
	s.t.Helper()
	require.NoError(s.t, s.conn.WriteJSON(message))
}

// ReadUntil returns the messages up to and including the next one of messageType.
func (s *Socket) ReadUntil(messageType openapi.PushServerMessageType) []openapi.PushServerMessage {
	s.t.Helper()
	var messages []openapi.PushServerMessage
	for {
		message, err := s.readMessage()
		require.NoError(s.t, err)
		if messages = append(messages, message); message.Type == messageType {
			return messages
		}
	}
}

// ReadHandshakeStatus returns 101 when the first message is ready, and otherwise the close code.
func (s *Socket) ReadHandshakeStatus() int {
	s.t.Helper()
	message, err := s.readMessage()
	if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
		return closeError.Code
	}
	require.NoError(s.t, err)
	require.Equal(s.t, openapi.PushServerMessageTypeReady, message.Type)
	return http.StatusSwitchingProtocols
}

// ReadNotification returns the next notification.
func (s *Socket) ReadNotification() openapi.Notification {
	s.t.Helper()
	messages := s.ReadUntil(openapi.PushServerMessageTypeNotification)
	return *messages[len(messages)-1].Notification
}

// AcknowledgeNotification returns once the server has processed the acknowledgement.
func (s *Socket) AcknowledgeNotification(notification openapi.Notification) {
	s.t.Helper()
	s.SendMessage(Object{"type": "acknowledge", "notificationId": notification.ID})
	s.ExchangePing()
}

// ExchangePing returns once the server has processed every earlier message.
func (s *Socket) ExchangePing() {
	s.t.Helper()
	s.SendMessage(Object{"type": "ping"})
	s.ReadUntil(openapi.PushServerMessageTypePong)
}

// RequireClose fails the test unless the server closes the socket with expectedCode.
func (s *Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.readMessage()
	}
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "actual: %v", err)
}

func (s *Socket) readMessage() (message openapi.PushServerMessage, err error) {
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	err = s.conn.ReadJSON(&message)
	return message, err
}
