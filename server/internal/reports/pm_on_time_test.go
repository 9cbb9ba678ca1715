package reports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func (s reportShop) completePmJob(job openapi.PmJob) {
	for _, item := range job.Checklist {
		s.Dispatcher.ApplyOperation("answerChecklistItem", object{"jobId": job.ID, "itemId": item.ID, "result": "pass", "note": ""})
	}
	s.Dispatcher.ApplyOperation("completePmJob", object{"jobId": job.ID, "isMeterUnreadable": true})
}

func getPmTotals(shop reportShop, query string) openapi.PmOnTimePeriod {
	return getReport[openapi.PmOnTimeTrend](shop, "pm-on-time", query).Totals
}

func TestPmOutcomeDependsOnTheSeventhDayAfterItCameDue(t *testing.T) {
	t.Parallel()
	for expected, testCase := range map[openapi.PmOutcome]struct {
		age         time.Duration
		isCompleted bool
	}{
		openapi.PmOutcomeOnTime:  {7 * day, true},
		openapi.PmOutcomeLate:    {8 * day, true},
		openapi.PmOutcomePending: {7 * day, false},
		openapi.PmOutcomeOverdue: {8 * day, false},
	} {
		t.Run(string(expected), func(t *testing.T) {
			t.Parallel()
			shop := newShop(t)
			job := shop.CreatePmJob(shop.machineID)
			shop.Clock.AdvanceTime(testCase.age)
			if testCase.isCompleted {
				shop.completePmJob(job)
			}

			require.Equal(t, expected, getReport[openapi.ReportedPmJobPage](shop, "pm-on-time/jobs", march).Items[0].Outcome)
		})
	}
}

func TestOnTimeRateCountsOverdueJobsAndIgnoresPendingOnes(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.completePmJob(shop.CreatePmJob(shop.machineID))
	shop.CreatePmJob(shop.machineID)
	shop.Clock.AdvanceTime(10 * day)
	shop.CreatePmJob(shop.machineID)

	require.Equal(t, openapi.PmOnTimePeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", OnTimeCount: 1, OverdueCount: 1, PendingCount: 1, OnTimeRate: new(0.5),
	}, getPmTotals(shop, march))
}

func TestGraceDaysExtendTheDeadline(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	job := shop.CreatePmJob(shop.machineID)
	shop.Clock.AdvanceTime(10 * day)
	shop.completePmJob(job)

	require.Equal(t, 1, getPmTotals(shop, march+"&graceDays=14").OnTimeCount)
}

func TestJobCreatedLongAfterItsDueDateIsOverdue(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.CreateSchedule(shop.machineID, object{"intervalDays": 30, "lastDoneAt": "2026-01-01T20:00:00Z"})

	require.Equal(t, 1, getPmTotals(shop, march).OverdueCount)
}
