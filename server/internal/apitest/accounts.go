package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/openapi"
)

// LogIn sends POST /auth/login.
func (s *Server) LogIn(email, password string) Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/login", Object{"email": email, "password": password})
}

// RefreshSession sends POST /auth/refresh.
func (s *Server) RefreshSession(session openapi.Session) Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/refresh", Object{"refreshToken": session.RefreshToken})
}

// StartSession signs user in with the shop's password.
func (s *Shop) StartSession(user *Client) openapi.Session {
	s.t.Helper()
	return DecodeBody[openapi.Session](s.LogIn(*user.Email, s.Password))
}

// UpdateUser sends PATCH /users/{id} as the administrator.
func (s *Shop) UpdateUser(user *Client, patch Object) Response {
	s.t.Helper()
	return s.Admin.SendJSON(http.MethodPatch, "/users/"+user.ID.String(), patch)
}

// DisableUser disables user as the administrator.
func (s *Shop) DisableUser(user *Client) {
	s.t.Helper()
	s.UpdateUser(user, Object{"active": false}).RequireStatus(http.StatusOK)
}

// ListQueuedMail returns the unsent messages, without their attachments.
func (s *Server) ListQueuedMail() []mail.Message {
	s.t.Helper()
	messages, err := database.QueryRecords[mail.Message](s.t.Context(), s.DB,
		`SELECT recipient AS to, subject, body FROM mail_messages ORDER BY created_at`)
	require.NoError(s.t, err)
	return messages
}

// DispatchCall creates a machine and a call for it that is assigned to the shop's technician.
func (s *Shop) DispatchCall(unitNumber string) openapi.ServiceCall {
	s.t.Helper()
	return s.CreateCall(s.CreateMachine(unitNumber).ID, Object{"assigneeId": s.Technician.ID})
}
