package apitest

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// BuildCallPayload returns a valid createCall payload, with the fields of overrides.
func BuildCallPayload(machineID uuid.UUID, overrides Object) Object {
	payload := Object{
		"id": uuid.New(), "machineId": machineID, "customerName": "Harbor Paving", "complaint": "Boom will not extend",
		"priority": "normal",
	}
	maps.Copy(payload, overrides)
	return payload
}

// BuildPartPayload returns a valid addPart payload for a free-text part, with the fields of overrides.
func BuildPartPayload(jobID uuid.UUID, overrides Object) Object {
	payload := Object{"id": uuid.New(), "jobId": jobID, "name": "Hydraulic hose", "quantity": 1, "unit": "ea", "isFluid": false}
	maps.Copy(payload, overrides)
	return payload
}

// BuildLaborPayload returns a saveLaborEntry payload for the user's work that ends now.
func (c *Client) BuildLaborPayload(jobID uuid.UUID, duration time.Duration) Object {
	now := c.server.Clock.Now()
	return Object{"id": uuid.New(), "jobId": jobID, "userId": c.ID, "startAt": now.Add(-duration), "endAt": now}
}

// CreateCall adds a call as the dispatcher.
func (s *Shop) CreateCall(machineID uuid.UUID, overrides Object) openapi.ServiceCall {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("createCall", BuildCallPayload(machineID, overrides)).Calls[0]
}
