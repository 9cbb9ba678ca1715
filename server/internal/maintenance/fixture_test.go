package maintenance_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

const day = 24 * time.Hour

type object = apitest.Object

// fixture is a shop with one machine. Its clock starts on March 2, 2026 at 07:00 local time.
type fixture struct {
	*apitest.Shop
	t         *testing.T
	machineID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	shop := apitest.NewShop(t)
	return &fixture{Shop: shop, t: t, machineID: shop.CreateMachine("U-104").ID}
}

func (f *fixture) addSchedule(overrides object) openapi.PmSchedule {
	return f.CreateSchedule(f.machineID, overrides)
}

// createDueJob returns the job of a 250 h schedule that was last done at 500 h, with the meter at 755 h.
func (f *fixture) createDueJob() openapi.PmJob {
	f.addSchedule(object{"lastDoneHours": 500})
	f.recordReading(755)
	return f.getOpenJob()
}

func (f *fixture) buildReading(hours float64) object {
	return object{"id": uuid.New(), "machineId": f.machineID, "hours": hours}
}

func (f *fixture) recordReading(hours float64) uuid.UUID {
	reading := f.buildReading(hours)
	f.Technician.ApplyOperation("recordReading", reading)
	return reading["id"].(uuid.UUID)
}

func (f *fixture) recordJobReading(job openapi.PmJob, hours float64) uuid.UUID {
	reading := f.buildReading(hours)
	reading["sourceJobId"] = job.ID
	f.Technician.ApplyOperation("recordReading", reading)
	return reading["id"].(uuid.UUID)
}

// recordReadingAt sends a reading whose performedAt differs from the server time by offset.
func (f *fixture) recordReadingAt(hours float64, offset time.Duration) {
	operation := f.Technician.BuildOperation("recordReading", f.buildReading(hours))
	operation["performedAt"] = f.Clock.Now().Add(offset)
	f.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)
}

func (f *fixture) voidReading(readingID uuid.UUID) {
	f.Dispatcher.ApplyOperation("voidReading", object{"readingId": readingID})
}

func (f *fixture) replaceMeter(oldHours, newHours float64) uuid.UUID {
	id := uuid.New()
	f.Technician.ApplyOperation("replaceMeter", object{"id": id, "machineId": f.machineID, "oldHours": oldHours, "newHours": newHours})
	return id
}

func (f *fixture) setMachineStatus(status openapi.MachineStatus) {
	f.Dispatcher.ApplyOperation("updateMachine", object{"machineId": f.machineID, "status": status})
}

// applyAsOffice sends an operation that is based on the current version of every job.
func (f *fixture) applyAsOffice(op string, payload object) openapi.Changes {
	f.Dispatcher.PullPage()
	return f.Dispatcher.ApplyOperation(op, payload)
}

func buildAnswer(item openapi.ChecklistResult, result openapi.ChecklistAnswer, note string) object {
	return object{"jobId": item.PmJobID, "itemId": item.ID, "result": result, "note": note}
}

func (f *fixture) answerChecklist(job openapi.PmJob, result openapi.ChecklistAnswer) {
	for _, item := range job.Checklist {
		f.Technician.SendOperation("answerChecklistItem", buildAnswer(item, result, "")).RequireStatus(http.StatusOK)
	}
}

// completeJob sends every operation with the baseVersion that the technician last received, as an offline phone does.
func (f *fixture) completeJob(job openapi.PmJob) {
	f.answerChecklist(job, openapi.ChecklistAnswerPass)
	f.Technician.ApplyOperation("completePmJob", object{"jobId": job.ID})
}

func (f *fixture) runScan() {
	require.NoError(f.t, maintenance.CreateDueJobs(f.t.Context(), f.DB))
}

func (f *fixture) getDetail() openapi.MachineDetail {
	return apitest.DecodeBody[openapi.MachineDetail](f.Dispatcher.Get("/machines/" + f.machineID.String()))
}

// listNextDueHours is ordered by interval.
func (f *fixture) listNextDueHours() []float64 {
	var hours []float64
	for _, overview := range f.getDetail().Schedules {
		hours = append(hours, *overview.Schedule.NextDueHours)
	}
	return hours
}

func (f *fixture) listJobs() []openapi.PmJob {
	return apitest.DecodeBody[openapi.HistoryPage](f.Dispatcher.Get("/machines/" + f.machineID.String() + "/history")).PmJobs
}

func (f *fixture) listOpenJobs() []openapi.PmJob {
	return slices.DeleteFunc(f.listJobs(), func(job openapi.PmJob) bool { return job.ClosedAt != nil })
}

func (f *fixture) getOpenJob() openapi.PmJob {
	f.t.Helper()
	openJobs := f.listOpenJobs()
	require.Len(f.t, openJobs, 1)
	return openJobs[0]
}

func (f *fixture) reloadJob(job openapi.PmJob) openapi.PmJob {
	allJobs := f.listJobs()
	return allJobs[slices.IndexFunc(allJobs, func(candidate openapi.PmJob) bool { return candidate.ID == job.ID })]
}

func (f *fixture) listReviewKinds() []openapi.ReviewKind {
	kinds, err := database.QueryValues[openapi.ReviewKind](f.t.Context(), f.DB, `SELECT kind FROM review_items WHERE resolved_at IS NULL`)
	require.NoError(f.t, err)
	return kinds
}
