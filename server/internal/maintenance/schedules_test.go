package maintenance_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func buildScheduleUpdate(schedule openapi.PmSchedule, overrides object) object {
	payload := object{"scheduleId": schedule.ID, "templateId": schedule.TemplateID, "intervalHours": schedule.IntervalHours}
	maps.Copy(payload, overrides)
	return payload
}

func TestInvalidScheduleNamesTheField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		field        string
		value        any
		expectedCode openapi.ErrorCode
	}{
		"zero hours":       {"intervalHours", 0, openapi.ErrorCodeFieldOutOfRange},
		"negative hours":   {"intervalHours", -1, openapi.ErrorCodeFieldOutOfRange},
		"zero days":        {"intervalDays", 0, openapi.ErrorCodeFieldOutOfRange},
		"no interval":      {"intervalHours", nil, openapi.ErrorCodeIntervalRequired},
		"future baseline":  {"lastDoneAt", "2062-03-02T00:00:00Z", openapi.ErrorCodeLastDoneInFuture},
		"unknown template": {"templateId", uuid.New(), openapi.ErrorCodeNotFound},
		"unknown machine":  {"machineId", uuid.New(), openapi.ErrorCodeNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			shop := newFixture(t)
			payload := shop.BuildSchedulePayload(shop.machineID, object{testCase.field: testCase.value})

			shop.Dispatcher.SendOperation("createSchedule", payload).RequireFieldError(testCase.expectedCode, testCase.field)
		})
	}
}

func TestMachineHasOneSchedulePerTemplate(t *testing.T) {
	shop := newFixture(t)
	payload := shop.BuildSchedulePayload(shop.machineID, object{"templateId": shop.addSchedule(nil).TemplateID})

	shop.Dispatcher.SendOperation("createSchedule", payload).RequireFieldError(openapi.ErrorCodeScheduleExists, "templateId")
}

func TestMachineHasAtMostTwentySchedules(t *testing.T) {
	shop := newFixture(t)
	for range 20 {
		shop.addSchedule(nil)
	}

	response := shop.Dispatcher.SendOperation("createSchedule", shop.BuildSchedulePayload(shop.machineID, nil))

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeScheduleLimitReached)
}

func TestOverdueScheduleIsCreatedWithItsJob(t *testing.T) {
	shop := newFixture(t)

	shop.addSchedule(object{"intervalDays": 365, "lastDoneAt": "2025-01-15T20:00:00Z"})

	require.Equal(t, "2026-01-15", *shop.getOpenJob().DueDate)
}

func TestLongerIntervalCancelsTheUnstartedJob(t *testing.T) {
	shop := newFixture(t)
	schedule := shop.addSchedule(object{"lastDoneHours": 500})
	shop.recordReading(760)

	shop.Dispatcher.ApplyOperation("updateSchedule", buildScheduleUpdate(schedule, object{"intervalHours": 500}))

	require.Empty(t, shop.listOpenJobs())
}

func TestEnteredBaselineSurvivesLaterReadings(t *testing.T) {
	shop := newFixture(t)
	shop.recordReading(500)
	shop.Dispatcher.ApplyOperation("updateSchedule", buildScheduleUpdate(shop.addSchedule(nil), object{"lastDoneHours": 420.5}))

	shop.recordReading(510)

	require.Equal(t, []float64{670.5}, shop.listNextDueHours())
}

func TestAppliedScheduleStartsFromEachMachinesReading(t *testing.T) {
	shop := newFixture(t)
	shop.recordReading(1200)
	machineIDs := []uuid.UUID{shop.machineID, shop.CreateMachine("U-105").ID}
	template := shop.CreateTemplate("500-hour service", "Replace fuel filter")

	changes := shop.Dispatcher.ApplyOperation(
		"applySchedule",
		object{"machineIds": machineIDs, "templateId": template.ID, "intervalHours": 500},
	)

	require.Len(t, changes.Schedules, 2)
	require.Equal(t, []float64{1700}, shop.listNextDueHours())
}

func TestApplyScheduleSkipsRetiredAndScheduledMachines(t *testing.T) {
	shop := newFixture(t)
	shop.setMachineStatus(openapi.MachineStatusRetired)
	existing := shop.CreateSchedule(shop.CreateMachine("U-105").ID, nil)

	changes := shop.Dispatcher.ApplyOperation("applySchedule", object{
		"machineIds": []uuid.UUID{shop.machineID, existing.MachineID}, "templateId": existing.TemplateID, "intervalDays": 30,
	})

	require.Empty(t, changes.Schedules)
}

func TestAppliedScheduleIncludesTheMachinesSmallerService(t *testing.T) {
	shop := newFixture(t)
	smaller := shop.addSchedule(nil)

	changes := shop.Dispatcher.ApplyOperation("applySchedule", object{
		"machineIds": []uuid.UUID{shop.machineID}, "templateId": shop.CreateTemplate("500-hour service", "Replace fuel filter").ID,
		"intervalHours": 500, "includedTemplateIds": []uuid.UUID{smaller.TemplateID},
	})

	require.Equal(t, []uuid.UUID{smaller.ID}, changes.Schedules[0].IncludedScheduleIds)
}
