package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Object is a JSON object.
type Object = map[string]any

// Client is one user on one device. Its access token is valid at any time of the clock.
type Client struct {
	openapi.User
	server   *Server
	deviceID string
	cursor   string
	// jobVersions holds the version of each job as this device last received it.
	jobVersions map[uuid.UUID]int64
}

// NewClient returns a client for user on a new device.
func (s *Server) NewClient(user openapi.User) *Client {
	return &Client{User: user, server: s, deviceID: uuid.NewString(), jobVersions: map[uuid.UUID]int64{}}
}

// NewAnonymousClient returns a client that sends no access token.
func (s *Server) NewAnonymousClient() *Client {
	return s.NewClient(openapi.User{})
}

// BindTest returns a client for the same user that reports failures to t. A fuzz target must not use its testing.F.
func (c *Client) BindTest(t testing.TB) *Client {
	s := c.server
	bound := &Server{Application: s.Application, URL: s.URL, DB: s.DB, Clock: s.Clock, t: t, httpClient: s.httpClient}
	return bound.NewClient(c.User)
}

// GetActor returns the client's user for direct calls to a feature package.
func (c *Client) GetActor() database.Actor {
	return database.Actor{CompanyID: c.CompanyID, UserID: c.ID, Role: c.Role}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.SendRequest(c.NewRequest(http.MethodGet, path, nil))
}

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// SendJSON sends a request with body as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.server.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	request := c.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(request)
}

// NewRequest builds a request that carries the user's access token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if c.ID != uuid.Nil {
		accessToken, err := c.server.API.Authenticator.IssueAccessToken(c.User)
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// SendRequest sends request and validates the response against the OpenAPI document.
func (c *Client) SendRequest(request *http.Request) Response {
	t := c.server.t
	t.Helper()
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
	response.requireContract(request)
	return response
}
