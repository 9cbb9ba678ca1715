package push

import (
	"context"
	"time"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

const (
	writeTimeout    = 10 * time.Second
	minSyncInterval = time.Second
)

func (s *socket) writeMessages(ctx context.Context) error {
	// syncSignal is nil for minSyncInterval after each sync_required. A signal raised in that interval
	// stays raised, and becomes the trailing message.
	syncSignal := s.syncSignal
	var syncIntervalEnd <-chan time.Time

	err := s.writeMessage(openapi.PushServerMessage{Type: openapi.PushServerMessageTypeReady})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-s.pingSignal:
			err = s.writeMessage(openapi.PushServerMessage{Type: openapi.PushServerMessageTypePong})
		case <-s.accountSignal:
			err = s.checkAccount(ctx)
		case <-s.notificationSignal:
			err = s.writeNotifications(ctx)
		case <-syncSignal:
			err = s.writeMessage(openapi.PushServerMessage{Type: openapi.PushServerMessageTypeSyncRequired})
			syncSignal, syncIntervalEnd = nil, time.After(minSyncInterval)
		case <-syncIntervalEnd:
			syncSignal = s.syncSignal
		}
	}
	return err
}

// checkAccount fails after a role change too, because the registry indexes sockets by role.
func (s *socket) checkAccount(ctx context.Context) error {
	actor, err := s.hub.authenticator.RecheckToken(ctx, s.accessToken)
	if apperror.HasCode(err, openapi.ErrorCodeUnauthorized) {
		return errTokenRevoked
	}
	if err == nil && actor.Role != s.actor.Role {
		return apperror.New(openapi.ErrorCodeUnauthorized, "role changed from %s to %s", s.actor.Role, actor.Role)
	}
	return err
}

func (s *socket) writeNotifications(ctx context.Context) error {
	if !s.isPhone.Load() {
		return nil
	}
	pending, err := notifications.ListPendingNotifications(ctx, s.hub.db, s.actor, s.sentRevision)
	if err != nil {
		return err
	}
	for _, stored := range pending {
		message := openapi.PushServerMessage{Type: openapi.PushServerMessageTypeNotification, Notification: &stored.Notification}
		if err := s.writeMessage(message); err != nil {
			return err
		}
		s.sentRevision = stored.Revision
	}
	return nil
}

func (s *socket) writeMessage(message openapi.PushServerMessage) error {
	_ = s.conn.SetWriteDeadline(time.Now().Add(writeTimeout))
	if s.conn.WriteJSON(message) != nil {
		return errDisconnected
	}
	return nil
}
