package push

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"wrenchline/server/internal/database"
)

const (
	reconnectDelay = time.Second
	// listenerTimeout bounds every wait on the LISTEN connection, which detects a failover that leaves it half open.
	listenerTimeout = 10 * time.Second
)

// StartListening relays commit events until Close, and reconnects whenever the connection is lost.
func (h *Hub) StartListening() {
	h.goroutines.Go(func() { h.listenForCommits(h.ctx) })
}

func (h *Hub) listenForCommits(ctx context.Context) {
	for {
		err := h.relayEvents(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.Warn("reconnecting the commit listener", "error", err)
		}
	}
}

func (h *Hub) relayEvents(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(connectCtx, h.db.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { _ = conn.Close(ctx) }()
	if _, err := conn.Exec(connectCtx, "LISTEN "+database.CommitChannel); err != nil {
		return err
	}

	// Any socket can have missed any event while no connection was listening.
	for _, s := range h.registry.listAllSockets() {
		s.accountSignal.raiseSignal()
		s.notificationSignal.raiseSignal()
		s.syncSignal.raiseSignal()
	}
	for {
		err := h.relayNextEvent(ctx, conn)
		if pgconn.Timeout(err) {
			err = pingConnection(ctx, conn)
		}
		if err != nil {
			return err
		}
	}
}

func (h *Hub) relayNextEvent(ctx context.Context, conn *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	notification, err := conn.WaitForNotification(ctx)
	if err != nil {
		return err
	}
	var event database.CommitEvent
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode commit event: %w", err)
	}
	h.registry.dispatchEvent(event)
	return nil
}

func pingConnection(ctx context.Context, conn *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return conn.Ping(ctx)
}
