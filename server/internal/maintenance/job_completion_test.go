package maintenance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestCompletionRequiresEveryResult(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.Technician.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[0], openapi.ChecklistAnswerNa, ""))

	response := shop.Technician.SendOperation("completePmJob", object{"jobId": job.ID})

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeChecklistIncomplete)
}

func TestCompletionRestartsBothIntervals(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.Clock.AdvanceTime(2 * day)
	shop.recordJobReading(job, 762)

	shop.completeJob(job)

	schedule := shop.getDetail().Schedules[0].Schedule
	require.Equal(t, 762.0, *schedule.LastDoneHours)
	require.Equal(t, shop.Clock.Now(), *schedule.LastDoneAt)
}

func TestCompletionReturnsTheMachineToService(t *testing.T) {
	shop := newFixture(t)
	shop.setMachineStatus(openapi.MachineStatusDown)

	shop.completeJob(shop.createDueJob())

	require.Equal(t, openapi.MachineStatusInService, shop.getDetail().Machine.Status)
}

func TestMachineStaysDownWhileACallMarksItDown(t *testing.T) {
	shop := newFixture(t)
	shop.CreateCall(shop.machineID, object{"isMachineDown": true})

	shop.completeJob(shop.createDueJob())

	require.Equal(t, openapi.MachineStatusDown, shop.getDetail().Machine.Status)
}

func TestOfflineCompletionKeepsAMachineRetired(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.setMachineStatus(openapi.MachineStatusRetired)

	shop.completeJob(job)

	require.Equal(t, openapi.MachineStatusRetired, shop.getDetail().Machine.Status)
}

func TestCompletionStopsTheTimer(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.Technician.ApplyOperation("startTimer", object{"jobId": job.ID, "laborEntryId": uuid.New()})
	shop.Clock.AdvanceTime(45 * time.Minute)

	shop.completeJob(job)

	require.Equal(t, 45, shop.reloadJob(job).LaborEntries[0].Minutes)
}

func TestCompletionAfterAReassignmentConflicts(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.reassignJob(job)
	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	response := shop.Technician.SendOperation("completePmJob", object{"jobId": job.ID})

	response.RequireError(http.StatusConflict, openapi.ErrorCodeVersionConflict)
}

func TestCompletionAfterADispatchersCancellationConflicts(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.applyAsOffice("cancelJob", object{"jobId": job.ID, "reason": ""})
	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	response := shop.Technician.SendOperation("completePmJob", object{"jobId": job.ID})

	response.RequireError(http.StatusConflict, openapi.ErrorCodeVersionConflict)
}

func TestCompletionOverridesTheServersCancellation(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})
	readingID := shop.recordReading(760)
	job := shop.getOpenJob()
	shop.voidReading(readingID)

	shop.completeJob(job)

	actual := shop.reloadJob(job)
	require.Equal(t, openapi.JobStatusCompleted, actual.Status)
	require.Empty(t, actual.CancelReason)
}

func TestLateCompletionCancelsTheUnstartedSuccessor(t *testing.T) {
	shop := newFixture(t)
	schedule := shop.addSchedule(object{"lastDoneHours": 500})
	readingID := shop.recordReading(760)
	job := shop.getOpenJob()
	shop.voidReading(readingID)
	successor := shop.Dispatcher.ApplyOperation("startService", object{"id": uuid.New(), "scheduleId": schedule.ID}).PmJobs[0]

	shop.completeJob(job)

	require.Equal(t, "The service has already been done.", shop.reloadJob(successor).CancelReason)
	require.Empty(t, shop.listOpenJobs())
}

func TestItemAddedByTheOfficeDoesNotBlockAnOfflineCompletion(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.applyAsOffice("addChecklistItem", object{"id": uuid.New(), "jobId": job.ID, "text": "Check beacon"})

	shop.completeJob(job)

	require.Contains(t, shop.reloadJob(job).Notes[0].Text, "Check beacon")
}

func TestUnreadableMeterGoesToTheReviewList(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	changes := shop.Technician.ApplyOperation("completePmJob", object{"jobId": job.ID, "isMeterUnreadable": true})

	require.True(t, changes.PmJobs[0].IsMeterUnreadable)
	require.Equal(t, []openapi.ReviewKind{openapi.ReviewKindMeterUnreadable}, shop.listReviewKinds())
}

func TestFailedItemWithoutAFollowUpGoesToTheReviewList(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerFail)

	shop.Technician.ApplyOperation("completePmJob", object{"jobId": job.ID})

	require.Equal(t, []openapi.ReviewKind{openapi.ReviewKindFailedItem}, shop.listReviewKinds())
}

func TestFailedItemWithAFollowUpNeedsNoReview(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerFail)
	shop.Technician.ApplyOperation("createCall", apitest.BuildCallPayload(shop.machineID, object{"sourcePmJobId": job.ID}))

	shop.Technician.ApplyOperation("completePmJob", object{"jobId": job.ID})

	require.Empty(t, shop.listReviewKinds())
}
