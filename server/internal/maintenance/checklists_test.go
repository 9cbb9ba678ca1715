package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// reassignJob returns the new assignee, who has pulled the job.
func (f *fixture) reassignJob(job openapi.PmJob) *apitest.Client {
	assignee := f.CreateUser("Noor Technician", openapi.RoleTechnician)
	f.applyAsOffice("assignJob", object{"jobId": job.ID, "assigneeId": assignee.ID})
	assignee.PullPage()
	return assignee
}

func TestFirstAnswerStartsTheJob(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()

	changes := shop.Technician.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[0], openapi.ChecklistAnswerPass, ""))

	require.Equal(t, openapi.JobStatusInProgress, changes.PmJobs[0].Status)
}

func TestTechnicianCanChangeTheirOwnAnswer(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	shop.Technician.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[1], openapi.ChecklistAnswerFail, "Chafed"))

	item := shop.reloadJob(job).Checklist[1]
	require.Equal(t, openapi.ChecklistAnswerFail, *item.Result)
	require.Equal(t, "Chafed", item.Note)
	require.Equal(t, shop.Technician.ID, *item.AnsweredBy)
}

func TestAddedItemComesLast(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	itemID := uuid.New()

	changes := shop.Technician.ApplyOperation("addChecklistItem", object{"id": itemID, "jobId": job.ID, "text": " Check beacon "})

	require.Equal(
		t,
		openapi.ChecklistResult{ID: itemID, PmJobID: job.ID, Text: "Check beacon", AdHoc: true},
		changes.PmJobs[0].Checklist[2],
	)
}

func TestAnswerOfAPastAssigneeIsKeptWithoutStartingTheJob(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.reassignJob(job)

	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	actual := shop.reloadJob(job)
	require.Equal(t, openapi.ChecklistAnswerPass, *actual.Checklist[0].Result)
	require.Equal(t, openapi.JobStatusDue, actual.Status)
}

func TestAnswersOfAPastAssigneeMakeOneReviewItem(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.reassignJob(job)

	shop.answerChecklist(job, openapi.ChecklistAnswerPass)

	require.Equal(t, []openapi.ReviewKind{openapi.ReviewKindLateChecklist}, shop.listReviewKinds())
}

func TestStaleAnswerToAnAnsweredItemBecomesANote(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.reassignJob(job).ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[1], openapi.ChecklistAnswerPass, ""))

	shop.Technician.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[1], openapi.ChecklistAnswerFail, "Chafed"))

	actual := shop.reloadJob(job)
	require.Equal(t, openapi.ChecklistAnswerPass, *actual.Checklist[1].Result)
	require.Equal(t, "Inspect hoses: Fail\nChafed", actual.Notes[0].Text)
}

func TestAssigneeDoesNotOverwriteAnAnswerTheyHaveNotPulled(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	assignee := shop.reassignJob(job)
	shop.Technician.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[1], openapi.ChecklistAnswerFail, "Chafed"))

	assignee.ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[1], openapi.ChecklistAnswerPass, ""))

	require.Equal(t, "Chafed", shop.reloadJob(job).Checklist[1].Note)
}

func TestAssigneeCanChangeAnAnswerTheyHavePulled(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.answerChecklist(job, openapi.ChecklistAnswerFail)

	shop.reassignJob(job).ApplyOperation("answerChecklistItem", buildAnswer(job.Checklist[0], openapi.ChecklistAnswerPass, ""))

	require.Equal(t, openapi.ChecklistAnswerPass, *shop.reloadJob(job).Checklist[0].Result)
}

func TestCompletedChecklistIsReadOnlyToTheTechnician(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	shop.completeJob(job)

	response := shop.Technician.SendOperation("answerChecklistItem", buildAnswer(job.Checklist[0], openapi.ChecklistAnswerFail, ""))

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJobClosed)
}

func TestUnrelatedTechnicianCannotAnswer(t *testing.T) {
	shop := newFixture(t)
	answer := buildAnswer(shop.createDueJob().Checklist[0], openapi.ChecklistAnswerPass, "")

	response := shop.CreateUser("Noor Technician", openapi.RoleTechnician).SendOperation("answerChecklistItem", answer)

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestCallHasNoChecklist(t *testing.T) {
	shop := newFixture(t)
	call := shop.CreateCall(shop.machineID, nil)

	response := shop.Dispatcher.SendOperation("addChecklistItem", object{"id": uuid.New(), "jobId": call.ID, "text": "Check beacon"})

	response.RequireFieldError(openapi.ErrorCodeFieldInvalid, "jobId")
}
