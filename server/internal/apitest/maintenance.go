package apitest

import (
	"maps"

	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// BuildTemplatePayload returns a saveTemplate payload for a new template.
func BuildTemplatePayload(name string, itemTexts ...string) Object {
	items := make([]Object, len(itemTexts))
	for index, text := range itemTexts {
		items[index] = Object{"id": uuid.New(), "text": text}
	}
	return Object{"id": uuid.New(), "name": name, "items": items}
}

// CreateTemplate adds a PM template as the dispatcher.
func (s *Shop) CreateTemplate(name string, itemTexts ...string) openapi.PmTemplate {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("saveTemplate", BuildTemplatePayload(name, itemTexts...)).Templates[0]
}

// BuildSchedulePayload returns a createSchedule payload for a 250 h service assigned to the technician, with the
// fields of overrides. It creates a template of two items unless overrides names one.
func (s *Shop) BuildSchedulePayload(machineID uuid.UUID, overrides Object) Object {
	s.t.Helper()
	payload := Object{"id": uuid.New(), "machineId": machineID, "intervalHours": 250, "assigneeId": s.Technician.ID}
	maps.Copy(payload, overrides)
	if payload["templateId"] == nil {
		payload["templateId"] = s.CreateTemplate("250-hour service", "Change engine oil", "Inspect hoses").ID
	}
	return payload
}

// CreateSchedule adds a schedule as the dispatcher.
func (s *Shop) CreateSchedule(machineID uuid.UUID, overrides Object) openapi.PmSchedule {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("createSchedule", s.BuildSchedulePayload(machineID, overrides)).Schedules[0]
}

// CreatePmJob adds a schedule and starts its service early. The job is assigned to the technician.
func (s *Shop) CreatePmJob(machineID uuid.UUID) openapi.PmJob {
	s.t.Helper()
	schedule := s.CreateSchedule(machineID, nil)
	return s.Dispatcher.ApplyOperation("startService", Object{"id": uuid.New(), "scheduleId": schedule.ID}).PmJobs[0]
}
