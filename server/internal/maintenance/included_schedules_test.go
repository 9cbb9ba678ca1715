package maintenance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

// addNestedSchedules adds a 250 h schedule and a 500 h one that includes it, both last done at 0 h.
func (f *fixture) addNestedSchedules() (smaller, larger openapi.PmSchedule) {
	smaller = f.addSchedule(object{"lastDoneHours": 0})
	template := f.CreateTemplate("500-hour service", "Replace fuel filter", "inspect hoses")
	larger = f.addSchedule(
		object{"templateId": template.ID, "intervalHours": 500, "lastDoneHours": 0, "includedScheduleIds": []uuid.UUID{smaller.ID}},
	)
	return smaller, larger
}

func listItemTexts(job openapi.PmJob) []string {
	var texts []string
	for _, item := range job.Checklist {
		texts = append(texts, item.Text)
	}
	return texts
}

func TestLargerServiceHasBothChecklistsWithoutRepeats(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()

	shop.recordReading(500)

	require.Len(t, shop.listJobs(), 1)
	require.Equal(t, []string{"Replace fuel filter", "inspect hoses", "Change engine oil"}, listItemTexts(shop.getOpenJob()))
}

func TestLargerServiceCancelsTheUnstartedSmallerJob(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()
	shop.recordReading(490)
	smallerJob := shop.getOpenJob()

	shop.recordReading(500)

	require.Equal(t, "Included in 500-hour service.", shop.reloadJob(smallerJob).CancelReason)
}

func TestLargerServiceKeepsAStartedSmallerJob(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()
	shop.recordReading(490)
	shop.answerChecklist(shop.getOpenJob(), openapi.ChecklistAnswerPass)

	shop.recordReading(500)

	require.Len(t, shop.listOpenJobs(), 2)
}

func TestOpenLargerServicePreventsSmallerJobs(t *testing.T) {
	shop := newFixture(t)
	_, larger := shop.addNestedSchedules()
	shop.Dispatcher.ApplyOperation("startService", object{"id": uuid.New(), "scheduleId": larger.ID})

	shop.recordReading(300)
	shop.runScan()

	require.Len(t, shop.listJobs(), 1)
}

func TestCompletionResetsSchedulesAtEveryDepth(t *testing.T) {
	shop := newFixture(t)
	_, larger := shop.addNestedSchedules()
	shop.addSchedule(object{"intervalHours": 1000, "lastDoneHours": 0, "includedScheduleIds": []uuid.UUID{larger.ID}})
	shop.recordReading(1005)

	shop.completeJob(shop.getOpenJob())

	require.Equal(t, []float64{1255, 1505, 2005}, shop.listNextDueHours())
}

func TestSmallerJobReturnsWhenTheLargerIsNoLongerDue(t *testing.T) {
	shop := newFixture(t)
	smaller, _ := shop.addNestedSchedules()
	shop.recordReading(260)

	shop.voidReading(shop.recordReading(2600))

	require.Equal(t, smaller.ID, shop.getOpenJob().ScheduleID)
}

func TestCancellingTheLargerJobPostponesTheSmallerService(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()
	shop.recordReading(500)

	shop.applyAsOffice("cancelJob", object{"jobId": shop.getOpenJob().ID, "reason": ""})
	shop.runScan()

	require.Empty(t, shop.listOpenJobs())
}

func TestSchedulesCannotIncludeEachOther(t *testing.T) {
	shop := newFixture(t)
	smaller, larger := shop.addNestedSchedules()

	response := shop.Dispatcher.SendOperation(
		"updateSchedule",
		buildScheduleUpdate(smaller, object{"includedScheduleIds": []uuid.UUID{larger.ID}}),
	)

	response.RequireFieldError(openapi.ErrorCodeIncludedScheduleInvalid, "includedScheduleIds")
}

func TestScheduleCannotIncludeThatOfAnotherMachine(t *testing.T) {
	shop := newFixture(t)
	otherSchedule := shop.CreateSchedule(shop.CreateMachine("U-105").ID, nil)
	payload := shop.BuildSchedulePayload(shop.machineID, object{"includedScheduleIds": []uuid.UUID{otherSchedule.ID}})

	response := shop.Dispatcher.SendOperation("createSchedule", payload)

	response.RequireFieldError(openapi.ErrorCodeIncludedScheduleInvalid, "includedScheduleIds")
}

func TestArchivedScheduleIsNoLongerIncluded(t *testing.T) {
	shop := newFixture(t)
	smaller, _ := shop.addNestedSchedules()

	shop.Dispatcher.ApplyOperation("archiveSchedule", object{"scheduleId": smaller.ID})

	require.Empty(t, shop.getDetail().Schedules[0].Schedule.IncludedScheduleIds)
}
