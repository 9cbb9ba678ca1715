package maintenance_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

func TestReadingPastTheIntervalSyncsAJobToTheAssignee(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})

	shop.Dispatcher.ApplyOperation("recordReading", shop.buildReading(760))

	pmJobs := shop.Technician.PullPage().Changes.PmJobs
	require.Len(t, pmJobs, 1)
	require.Equal(t, "250-hour service", pmJobs[0].Name)
	require.Equal(t, openapi.JobStatusDue, pmJobs[0].Status)
	require.Equal(t, openapi.DueReasonHours, pmJobs[0].DueReason)
	require.Equal(t, 750.0, *pmJobs[0].DueHours)
}

func TestNewJobNotifiesItsAssignee(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})

	shop.Dispatcher.ApplyOperation("recordReading", shop.buildReading(760))

	userIDs, err := database.QueryValues[uuid.UUID](t.Context(), shop.DB, `SELECT user_id FROM notifications WHERE kind = 'pm_due'`)
	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{shop.Technician.ID}, userIDs)
}

func TestHoursAreComparedAsExactDecimals(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500.1})

	shop.recordReading(750)
	require.Empty(t, shop.listJobs())

	shop.recordReading(750.1)
	require.Len(t, shop.listJobs(), 1)
}

func TestDayIntervalEndsAtMidnightInTheCompanyTimeZone(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"intervalHours": nil, "intervalDays": 30})

	shop.Clock.SetTime(time.Date(2026, time.April, 1, 6, 59, 0, 0, time.UTC))
	shop.runScan()
	require.Empty(t, shop.listJobs())

	shop.Clock.AdvanceTime(time.Minute)
	shop.runScan()
	require.Equal(t, openapi.DueReasonDays, shop.getOpenJob().DueReason)
}

func TestConcurrentReadingsAndScansCreateOneJob(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500, "intervalDays": 30})
	shop.Clock.AdvanceTime(31 * day)
	replica := shop.StartReplica()

	var group sync.WaitGroup
	for index, server := range []*apitest.Server{shop.Server, replica} {
		group.Go(func() {
			server.NewClient(shop.Technician.User).ApplyOperation("recordReading", shop.buildReading(760+float64(index)))
		})
		group.Go(func() { assert.NoError(t, maintenance.CreateDueJobs(t.Context(), server.DB)) })
	}
	group.Wait()

	require.Len(t, shop.listJobs(), 1)
}

func TestScanStartsNoTransactionWhenEveryDueScheduleHasAJob(t *testing.T) {
	shop := newFixture(t)
	shop.createDueJob()
	expected := shop.Dispatcher.PullPage().Cursor

	shop.runScan()

	require.Equal(t, expected, shop.Dispatcher.PullPage().Cursor)
}

func TestScanSplitsAFleetIntoSeveralTransactions(t *testing.T) {
	shop := newFixture(t)
	var machineIDs []uuid.UUID
	for index := range 30 {
		machineIDs = append(machineIDs, shop.CreateMachine(fmt.Sprint("F-", index)).ID)
	}
	template := shop.CreateTemplate("Monthly inspection", "Test the horn")
	shop.Dispatcher.ApplyOperation("applySchedule", object{"machineIds": machineIDs, "templateId": template.ID, "intervalDays": 30})
	shop.Clock.AdvanceTime(30 * day)

	shop.runScan()

	jobCountByVersion := map[int64]int{}
	for _, job := range shop.Dispatcher.PullPage().Changes.PmJobs {
		jobCountByVersion[job.Version]++
	}
	require.Equal(t, []int{5, 25}, slices.Sorted(maps.Values(jobCountByVersion)))
}

func TestScanCoversEveryCompany(t *testing.T) {
	shop := newFixture(t)
	otherShop := shop.CreateShop()
	shop.addSchedule(object{"intervalDays": 1})
	otherShop.CreateSchedule(otherShop.CreateMachine("U-104").ID, object{"intervalDays": 1})
	shop.Clock.AdvanceTime(day)

	shop.runScan()

	require.Len(t, shop.Technician.PullPage().Changes.PmJobs, 1)
	require.Len(t, otherShop.Technician.PullPage().Changes.PmJobs, 1)
}

func TestJobIsDatedByTheReadingThatCreatedIt(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})

	shop.recordReadingAt(760, -3*day)

	require.Equal(t, shop.Clock.Now().Add(-3*day), shop.getOpenJob().CreatedAt)
}

func TestLateReadingKeepsAJobThatCameDueSince(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"intervalDays": 30})
	shop.Clock.AdvanceTime(30 * day)
	shop.runScan()

	shop.recordReadingAt(10, -5*day)

	require.Len(t, shop.listOpenJobs(), 1)
}

func TestJobOfADisabledAssigneeIsUnassigned(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})
	shop.Admin.SendJSON(http.MethodPatch, "/users/"+shop.Technician.ID.String(), object{"active": false}).RequireStatus(http.StatusOK)

	shop.Dispatcher.ApplyOperation("recordReading", shop.buildReading(760))

	require.Nil(t, shop.getOpenJob().AssigneeID)
}

func TestRetiredMachineGetsNoJob(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})
	shop.setMachineStatus(openapi.MachineStatusRetired)

	shop.recordReading(760)
	shop.runScan()

	require.Empty(t, shop.listJobs())
}

func TestRestoredMachineGetsItsDueJob(t *testing.T) {
	shop := newFixture(t)
	shop.createDueJob()
	shop.setMachineStatus(openapi.MachineStatusRetired)

	shop.setMachineStatus(openapi.MachineStatusInService)

	require.Len(t, shop.listOpenJobs(), 1)
}

func TestServiceStartedEarlyStaysOpenWhileNotDue(t *testing.T) {
	shop := newFixture(t)
	shop.CreatePmJob(shop.machineID)

	shop.recordReading(10)

	require.Equal(t, openapi.DueReasonManual, shop.getOpenJob().DueReason)
}

func TestStartServiceIsRejected(t *testing.T) {
	t.Parallel()
	testCases := map[openapi.ErrorCode]func(shop *fixture, scheduleID uuid.UUID){
		openapi.ErrorCodeServiceAlreadyOpen: func(shop *fixture, _ uuid.UUID) { shop.recordReading(760) },
		openapi.ErrorCodeMachineRetired:     func(shop *fixture, _ uuid.UUID) { shop.setMachineStatus(openapi.MachineStatusRetired) },
		openapi.ErrorCodeScheduleArchived: func(shop *fixture, scheduleID uuid.UUID) {
			shop.Dispatcher.ApplyOperation("archiveSchedule", object{"scheduleId": scheduleID})
		},
	}
	for expectedCode, arrange := range testCases {
		t.Run(string(expectedCode), func(t *testing.T) {
			shop := newFixture(t)
			schedule := shop.addSchedule(object{"lastDoneHours": 500})
			arrange(shop, schedule.ID)

			response := shop.Dispatcher.SendOperation("startService", object{"id": uuid.New(), "scheduleId": schedule.ID})

			response.RequireError(http.StatusUnprocessableEntity, expectedCode)
		})
	}
}

func TestJobFromTheAssigneesOwnReadingIsDelivered(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})

	shop.Technician.ApplyOperation("recordReading", shop.buildReading(760))

	require.NotNil(t, shop.getOpenJob().DeliveredAt)
}
