package push

import (
	"cmp"
	"context"
	"errors"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/sync/errgroup"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	closeCodeUnauthorized    = 4401
	closeCodeAccountInactive = 4403
)

var (
	errDisconnected   = errors.New("connection is closed or timed out")
	errInvalidMessage = errors.New("message is not a PushClientMessage")
	// errTokenRevoked asks for a reconnection, not for a refresh: the client that is changing its
	// password has yet to receive the new refresh token, and the old one would sign it out.
	errTokenRevoked = errors.New("access token was revoked after the socket opened")
)

// signal is a flag that the writer receives from. Raising it twice has the effect of raising it once,
// so a slow client neither blocks the hub nor accumulates a queue.
type signal chan struct{}

func (s signal) raiseSignal() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// socket is one connection, with one goroutine that reads and one that writes.
type socket struct {
	hub         *Hub
	conn        *websocket.Conn
	accessToken string
	actor       database.Actor
	// isPhone is set by the register message, which an office browser tab does not send.
	isPhone atomic.Bool
	// sentRevision is the revision of the last notification written.
	sentRevision int64

	pingSignal         signal
	syncSignal         signal
	notificationSignal signal
	accountSignal      signal
}

func newSocket(hub *Hub, conn *websocket.Conn) *socket {
	conn.SetReadLimit(maxMessageBytes)
	return &socket{
		hub:                hub,
		conn:               conn,
		pingSignal:         make(signal, 1),
		syncSignal:         make(signal, 1),
		notificationSignal: make(signal, 1),
		accountSignal:      make(signal, 1),
	}
}

func (s *socket) serveConnection(ctx context.Context) {
	stopWatching := context.AfterFunc(ctx, func() { s.closeConnection(ctx.Err()) })
	err := s.authenticateClient(ctx)
	stopWatching()
	if err != nil {
		s.closeConnection(err)
		return
	}
	s.hub.registry.addSocket(s)
	defer s.hub.registry.removeSocket(s)
	// The account can have been disabled between authenticateClient and addSocket.
	s.accountSignal.raiseSignal()

	// The reader's error stops the writer and becomes the cause of ctx. Closing the connection stops the reader.
	reader, ctx := errgroup.WithContext(ctx)
	reader.Go(func() error { return s.readMessages(ctx) })
	err = s.writeMessages(ctx)
	s.closeConnection(cmp.Or(context.Cause(ctx), err))
	_ = reader.Wait()
}

func (s *socket) closeConnection(cause error) {
	code := getCloseCode(cause)
	if code == websocket.CloseInternalServerErr {
		s.hub.logger.Error("push socket failed", "error", cause)
	}
	_ = s.conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = s.conn.Close()
}

func getCloseCode(cause error) int {
	switch {
	case apperror.HasCode(cause, openapi.ErrorCodeUnauthorized):
		return closeCodeUnauthorized
	case apperror.HasCode(cause, openapi.ErrorCodeAccountInactive):
		return closeCodeAccountInactive
	case errors.Is(cause, errInvalidMessage):
		return websocket.ClosePolicyViolation
	case errors.Is(cause, errDisconnected), errors.Is(cause, errTokenRevoked), errors.Is(cause, context.Canceled):
		return websocket.CloseGoingAway
	default:
		return websocket.CloseInternalServerErr
	}
}
