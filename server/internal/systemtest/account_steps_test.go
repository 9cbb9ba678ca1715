package systemtest

import (
	"crypto/rand"
	"net/http"
	"strings"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (s *scenario) manageAccounts() {
	created := s.runStep(step{name: "POST /users", sendRequest: func(c caller) apitest.Response {
		return c.Post("/users", object{"name": "Noor Haddad", "email": rand.Text() + "@shop.example", "role": "technician"})
	}})
	userID := apitest.DecodeBody[openapi.Account](created).ID
	link := apitest.DecodeBody[openapi.PasswordLink](s.sendJSON("POST /users/{id}/password-link", nil, userID))
	_, token, _ := strings.Cut(link.URL, "#")
	s.sendJSON("POST /auth/password-link/inspect", object{"token": token})
	s.sendJSON("POST /auth/password-link/redeem", object{"token": token, "password": rand.Text()})
	s.sendJSON("PATCH /users/{id}", object{"active": false}, userID)
	s.sendJSON("DELETE /users/{id}/personal-data", nil, userID)
	s.sendJSON("POST /me/deletion-request", nil)
	s.sendJSON("DELETE /users/{id}/deletion-request", nil, s.Admin.ID)
}

// useSessions sends each caller's own credentials.
func (s *scenario) useSessions() {
	s.runStep(step{name: "GET /push", sendRequest: func(c caller) apitest.Response {
		return apitest.Response{Status: c.AuthenticateSocket().ReadHandshakeStatus()}
	}})
	s.postCredentials("/auth/login")
	s.postCredentials("/auth/office/login")
	s.postCredentials("/auth/refresh")
	s.postCookie("/auth/office/refresh")
	s.postCredentials("/auth/logout")
	s.postCookie("/auth/office/logout")
	s.postCredentials("/me/password")
	s.postCredentials("/auth/office/password")
}

// postCredentials sends the fields of every session route, each of which ignores those of the others.
func (s *scenario) postCredentials(path string) {
	s.runStep(step{name: "POST " + path, sendRequest: func(c caller) apitest.Response {
		return c.Post(path, object{
			"email": c.email, "password": c.password, "refreshToken": c.refreshToken,
			"currentPassword": c.password, "newPassword": c.password,
		})
	}})
}

func (s *scenario) postCookie(path string) {
	s.runStep(step{name: "POST " + path, sendRequest: func(c caller) apitest.Response {
		request := c.NewRequest(http.MethodPost, path, nil)
		request.AddCookie(&http.Cookie{Name: "wrenchline_refresh", Value: c.refreshToken})
		return c.SendRequest(request)
	}})
}
