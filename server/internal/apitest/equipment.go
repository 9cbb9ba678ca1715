package apitest

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// BuildMachinePayload returns a valid createMachine payload.
func BuildMachinePayload(unitNumber string) Object {
	return Object{
		"id": uuid.New(), "unitNumber": unitNumber, "serial": "SN-" + unitNumber,
		"make": "Genie", "model": "Z-45", "description": "45 ft articulating boom lift",
	}
}

// CreateMachine adds a machine as the dispatcher.
func (s *Shop) CreateMachine(unitNumber string) openapi.Machine {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("createMachine", BuildMachinePayload(unitNumber)).Machines[0]
}
