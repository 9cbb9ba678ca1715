package maintenance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestVoidingAMistypedReadingCancelsItsJob(t *testing.T) {
	shop := newFixture(t)
	shop.recordReading(1200)
	shop.addSchedule(nil)
	mistypedID := shop.recordReading(12100)
	job := shop.getOpenJob()

	shop.voidReading(mistypedID)
	shop.recordReading(1210)

	require.Equal(t, 1210.0, *shop.getDetail().Machine.LastMeterHours)
	require.Empty(t, shop.listOpenJobs())
	require.Equal(t, "The service is no longer due.", shop.reloadJob(job).CancelReason)
}

func TestJobWithWorkStaysOpenWhenNoLongerDue(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(shop *fixture, job openapi.PmJob){
		"answer":  func(shop *fixture, job openapi.PmJob) { shop.answerChecklist(job, openapi.ChecklistAnswerPass) },
		"reading": func(shop *fixture, job openapi.PmJob) { shop.recordJobReading(job, 700) },
		"part": func(shop *fixture, job openapi.PmJob) {
			shop.Technician.ApplyOperation("addPart", apitest.BuildPartPayload(job.ID, nil))
		},
		"timer": func(shop *fixture, job openapi.PmJob) {
			shop.Technician.ApplyOperation("startTimer", object{"jobId": job.ID, "laborEntryId": uuid.New()})
		},
	}
	for name, addWork := range testCases {
		t.Run(name, func(t *testing.T) {
			shop := newFixture(t)
			shop.addSchedule(object{"lastDoneHours": 500})
			readingID := shop.recordReading(760)
			job := shop.getOpenJob()
			addWork(shop, job)

			shop.voidReading(readingID)

			require.Equal(t, job.ID, shop.getOpenJob().ID)
		})
	}
}

func TestRetiringAMachineCancelsItsUnstartedJob(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()

	shop.setMachineStatus(openapi.MachineStatusRetired)

	require.Equal(t, "The machine was retired.", shop.reloadJob(job).CancelReason)
}

func TestArchivingAScheduleCancelsItsUnstartedJob(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()

	shop.Dispatcher.ApplyOperation("archiveSchedule", object{"scheduleId": job.ScheduleID})

	require.Equal(t, "The schedule was archived.", shop.reloadJob(job).CancelReason)
}

func TestCancellingADueJobShowsThePostponement(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()

	changes := shop.applyAsOffice("cancelJob", object{"jobId": job.ID, "reason": "On rent"})

	require.Equal(t, "2026-03-09", *changes.Schedules[0].PostponedUntil)
}

func TestPostponedScheduleGetsNoJob(t *testing.T) {
	shop := newFixture(t)
	shop.applyAsOffice("cancelJob", object{"jobId": shop.createDueJob().ID, "reason": ""})
	shop.Clock.AdvanceTime(6 * day)

	shop.recordReading(780)
	shop.runScan()

	require.Empty(t, shop.listOpenJobs())
}

func TestPostponementEndsWithANewJob(t *testing.T) {
	shop := newFixture(t)
	shop.applyAsOffice("cancelJob", object{"jobId": shop.createDueJob().ID, "reason": ""})
	shop.Clock.AdvanceTime(7 * day)

	shop.runScan()

	require.Len(t, shop.listOpenJobs(), 1)
	require.Nil(t, shop.getDetail().Schedules[0].Schedule.PostponedUntil)
}

func TestCancellingAnEarlyServicePostponesNothing(t *testing.T) {
	shop := newFixture(t)
	shop.recordReading(100)
	shop.applyAsOffice("cancelJob", object{"jobId": shop.CreatePmJob(shop.machineID).ID, "reason": ""})

	shop.recordReading(350)

	require.Len(t, shop.listOpenJobs(), 1)
}
