package maintenance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestScheduleStartsFromTheCurrentReadingAndToday(t *testing.T) {
	shop := newFixture(t)
	shop.recordReading(1200)

	schedule := shop.addSchedule(object{"intervalDays": 90})

	require.Equal(t, 1450.0, *schedule.NextDueHours)
	require.Equal(t, "2026-05-31", *schedule.NextDueDate)
}

func TestFirstReadingIsTheBaselineOfAMachineWithoutOne(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(nil)

	shop.recordReading(3000)
	shop.recordReading(3100)

	require.Equal(t, []float64{3250}, shop.listNextDueHours())
}

func TestVoidedFirstReadingIsNoLongerTheBaseline(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(nil)

	shop.voidReading(shop.recordReading(30000))

	require.Nil(t, shop.getDetail().Schedules[0].Schedule.LastDoneHours)
}

// completeWithMistypedReading returns the id of a 7,600 h reading that a 250 h service was completed with.
func (f *fixture) completeWithMistypedReading() uuid.UUID {
	job := f.createDueJob()
	f.Clock.AdvanceTime(time.Hour)
	readingID := f.recordJobReading(job, 7600)
	f.completeJob(job)
	f.Clock.AdvanceTime(day)
	return readingID
}

func TestCorrectionReplacesAVoidedServiceReading(t *testing.T) {
	shop := newFixture(t)
	mistypedID := shop.completeWithMistypedReading()

	shop.voidReading(mistypedID)
	shop.recordReading(760)
	shop.recordReading(770)

	require.Equal(t, []float64{1010}, shop.listNextDueHours())
}

func TestCorrectionCanPrecedeTheVoiding(t *testing.T) {
	shop := newFixture(t)
	mistypedID := shop.completeWithMistypedReading()

	shop.recordReading(760)
	shop.voidReading(mistypedID)

	require.Equal(t, []float64{1010}, shop.listNextDueHours())
}

func TestReadingLongAfterAVoidingIsNoCorrection(t *testing.T) {
	shop := newFixture(t)
	shop.voidReading(shop.completeWithMistypedReading())
	shop.Clock.AdvanceTime(60 * day)

	shop.recordReading(990)

	require.Equal(t, []float64{1005}, shop.listNextDueHours())
}

func TestMeterReplacementKeepsTheHoursRemaining(t *testing.T) {
	t.Parallel()
	for name, overrides := range map[string]object{"entered baseline": {"lastDoneHours": 4900}, "baseline from a reading": nil} {
		t.Run(name, func(t *testing.T) {
			shop := newFixture(t)
			shop.recordReading(4900)
			shop.addSchedule(overrides)

			shop.replaceMeter(5000, 0)

			require.Equal(t, []float64{150}, shop.listNextDueHours())
		})
	}
}

func TestMeterReplacementConvertsTheDueHoursOfAnOpenJob(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()

	shop.replaceMeter(760, 100)

	require.Equal(t, 90.0, *shop.reloadJob(job).DueHours)
	require.Equal(t, job.ID, shop.getOpenJob().ID)
}

func TestLateReadingOfTheOldMeterCreatesNoJob(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 4900})
	shop.replaceMeter(5000, 0)

	shop.recordReadingAt(4990, -day)

	require.Equal(t, 0.0, *shop.getDetail().Machine.LastMeterHours)
	require.Empty(t, shop.listJobs())
}

func TestLateCompletionOnTheOldMeterIsConverted(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerPass)
	completion := shop.Technician.BuildOperation("completePmJob", object{"jobId": job.ID})
	shop.Clock.AdvanceTime(day)
	shop.replaceMeter(765, 0)

	shop.Technician.Post("/outbox", completion).RequireStatus(http.StatusOK)

	require.Equal(t, []float64{240}, shop.listNextDueHours())
}

func TestReplacementRecordedAfterAServiceOnTheNewMeter(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.Clock.AdvanceTime(day)
	shop.recordJobReading(job, 3)
	shop.completeJob(job)
	shop.Clock.AdvanceTime(day)

	shop.replaceMeter(760, 0)

	require.Equal(t, 3.0, *shop.getDetail().Machine.LastMeterHours)
	require.Equal(t, []float64{253}, shop.listNextDueHours())
}

func TestReplacementRecordedByTwoUsersShiftsOnce(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 4900})
	shop.replaceMeter(5000, 0)

	shop.Dispatcher.ApplyOperation("replaceMeter", object{"id": uuid.New(), "machineId": shop.machineID, "oldHours": 5000, "newHours": 0})

	require.Equal(t, []float64{150}, shop.listNextDueHours())
}

func TestVoidingAReplacementRestoresTheBaselineOnce(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 4900})
	replacementID := shop.replaceMeter(5000, 0)

	shop.voidReading(replacementID)
	shop.voidReading(replacementID)

	require.Equal(t, []float64{5150}, shop.listNextDueHours())
}
