package push

import (
	"context"
	"encoding/json"
	"strings"
	"time"

	"golang.org/x/time/rate"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

const (
	authenticationTimeout = 10 * time.Second
	// idleTimeout tolerates one lost ping.
	idleTimeout          = 70 * time.Second
	maxMessageBytes      = 2048
	maxMessagesPerSecond = 200
	maxIdentifierBytes   = 200
)

func (s *socket) authenticateClient(ctx context.Context) error {
	message, err := s.readMessage(authenticationTimeout)
	if err != nil {
		return err
	}
	s.accessToken = openapi.GetValue(message.AccessToken)
	s.actor, err = s.hub.authenticator.AuthenticateToken(ctx, s.accessToken)
	return err
}

func (s *socket) readMessages(ctx context.Context) error {
	limiter := rate.NewLimiter(maxMessagesPerSecond, maxMessagesPerSecond)
	for limiter.Wait(ctx) == nil {
		message, err := s.readMessage(idleTimeout)
		if err != nil {
			return err
		}
		if err := s.handleMessage(ctx, message); err != nil {
			return err
		}
	}
	return ctx.Err()
}

func (s *socket) readMessage(timeout time.Duration) (openapi.PushClientMessage, error) {
	var message openapi.PushClientMessage
	_ = s.conn.SetReadDeadline(time.Now().Add(timeout))
	_, content, err := s.conn.ReadMessage()
	if err != nil {
		return message, errDisconnected
	}
	if json.Unmarshal(content, &message) != nil {
		return message, errInvalidMessage
	}
	return message, nil
}

// handleMessage ignores unknown types, which a newer app can send.
func (s *socket) handleMessage(ctx context.Context, message openapi.PushClientMessage) error {
	switch message.Type {
	case openapi.PushClientMessageTypePing:
		s.pingSignal.raiseSignal()
	case openapi.PushClientMessageTypeRegister:
		return s.registerPhone(ctx, openapi.GetValue(message.Token))
	case openapi.PushClientMessageTypeAcknowledge:
		return s.acknowledgeNotification(ctx, openapi.GetValue(message.NotificationID))
	}
	return nil
}

func (s *socket) registerPhone(ctx context.Context, token string) error {
	if !isValidIdentifier(token) {
		return errInvalidMessage
	}
	s.isPhone.Store(true)
	s.notificationSignal.raiseSignal()
	return accounts.RegisterPushToken(ctx, s.hub.db, s.actor, token)
}

func (s *socket) acknowledgeNotification(ctx context.Context, notificationID string) error {
	if !s.isPhone.Load() || !isValidIdentifier(notificationID) {
		return errInvalidMessage
	}
	return jobs.RecordDelivery(ctx, s.hub.db, s.actor, notificationID)
}

func isValidIdentifier(text string) bool {
	return text != "" && len(text) <= maxIdentifierBytes && !strings.ContainsRune(text, 0)
}
