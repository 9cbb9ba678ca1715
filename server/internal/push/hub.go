// Package push holds the WebSockets of GET /push and relays PostgreSQL's commit events to them.
package push

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Small read buffers and pooled write buffers keep an idle socket cheap.
const socketBufferBytes = 1024

// Hub is the sockets of one server process.
type Hub struct {
	db            *database.DB
	authenticator *accounts.Authenticator
	logger        *slog.Logger
	upgrader      websocket.Upgrader
	registry      *registry

	// ctx governs the listener and the sockets, which outlive their HTTP requests.
	ctx        context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// NewHub returns a hub without sockets. It relays commits after StartListening.
func NewHub(db *database.DB, authenticator *accounts.Authenticator, logger *slog.Logger) *Hub {
	hub := &Hub{db: db, authenticator: authenticator, logger: logger, registry: newRegistry()}
	hub.ctx, hub.cancel = context.WithCancel(context.Background())
	hub.upgrader = websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		WriteBufferPool: &sync.Pool{},
		// The access token arrives in a message and not in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// AcceptSocket returns the error for the caller to write.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	return hub
}

// AcceptSocket upgrades request and serves the socket in the background.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request) error {
	// http.Server.Shutdown stops waiting for the request at the upgrade, so Close must count it before then.
	h.goroutines.Add(1)
	defer h.goroutines.Done()
	conn, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.New(openapi.ErrorCodeInvalidRequest, "request is not a WebSocket handshake")
	}
	h.goroutines.Go(func() { newSocket(h, conn).serveConnection(h.ctx) })
	return nil
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return len(h.registry.listAllSockets())
}

// Close stops the listener, closes every socket and waits until none uses the database.
func (h *Hub) Close() {
	h.cancel()
	h.goroutines.Wait()
}
