package systemtest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

type object = apitest.Object

// caller is a user together with the credentials that the sign-in routes take.
type caller struct {
	*apitest.Client
	email        string
	password     string
	refreshToken string
}

// step is one request that is valid at its position in the scenario.
type step struct {
	// name is a route, such as "GET /jobs/{id}", or an outbox op.
	name string
	// path is set for a GET request.
	path        string
	sendRequest func(caller) apitest.Response
	// operation is the body of POST /outbox, and nil for other routes.
	operation object
}

// scenario is a shop's work, from setup to a voided invoice.
type scenario struct {
	*apitest.Shop
	t testing.TB
	// author sends the steps that intercept does not complete.
	author caller
	// intercept sees each step first. It returns a response when it has applied the step itself.
	intercept func(step) *apitest.Response
}

// runScenario uses the same record ids in every company.
func runScenario(t testing.TB, shop *apitest.Shop, intercept func(step) *apitest.Response) {
	s := &scenario{Shop: shop, t: t, author: signInCaller(shop, shop.Admin), intercept: intercept}
	s.setUpShop()
	s.workOnCall()
	s.workOnPmJob()
	s.billCall()
	s.readRecords()
	s.manageAccounts()
	s.useSessions()
}

// recordScenario runs the scenario and returns its steps.
func recordScenario(t testing.TB, shop *apitest.Shop) (steps []step) {
	runScenario(t, shop, func(current step) *apitest.Response {
		steps = append(steps, current)
		return nil
	})
	return steps
}

func signInCaller(shop *apitest.Shop, user *apitest.Client) caller {
	return caller{Client: user, email: *user.Email, password: shop.Password, refreshToken: shop.StartSession(user).RefreshToken}
}

func (s *scenario) runStep(current step) apitest.Response {
	if response := s.intercept(current); response != nil {
		return *response
	}
	response := current.sendRequest(s.author)
	require.True(s.t, isSuccess(response), "step %s has status %d: %s", current.name, response.Status, response.Body)
	return response
}

// applyOperation sends an operation that is never stale.
func (s *scenario) applyOperation(op string, payload object) apitest.Response {
	operation := s.Admin.BuildOperation(op, payload)
	operation["baseVersion"] = 1 << 40
	return s.runStep(step{name: op, operation: operation, sendRequest: func(c caller) apitest.Response {
		return c.Post("/outbox", operation)
	}})
}

// sendJSON takes a route such as "PATCH /users/{id}", and the id if the route has one.
func (s *scenario) sendJSON(route string, body object, id ...uuid.UUID) apitest.Response {
	method, path, _ := strings.Cut(route, " ")
	return s.runStep(step{name: route, sendRequest: func(c caller) apitest.Response {
		return c.SendJSON(method, formatPath(path, id), body)
	}})
}

// getPath takes a path pattern with an optional query string, and the id if the pattern has one.
func (s *scenario) getPath(pattern string, id ...uuid.UUID) apitest.Response {
	route, _, _ := strings.Cut("GET "+pattern, "?")
	path := formatPath(pattern, id)
	return s.runStep(step{name: route, path: path, sendRequest: func(c caller) apitest.Response { return c.Get(path) }})
}

func formatPath(pattern string, id []uuid.UUID) string {
	if len(id) == 0 {
		return pattern
	}
	return strings.Replace(pattern, "{id}", id[0].String(), 1)
}

func isSuccess(response apitest.Response) bool {
	return response.Status < http.StatusMultipleChoices
}

func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(name))
}
