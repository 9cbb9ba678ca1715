package jobs_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// answerChecklist fails one item and passes the other, and returns their ids.
func (f *jobFixture) answerChecklist() (failedItemID, passedItemID uuid.UUID) {
	f.t.Helper()
	checklist := f.getDetail().PmJob.Checklist
	f.applyFromPhone("answerChecklistItem", apitest.Object{"itemId": checklist[1].ID, "result": "fail", "note": "Chafed at the elbow"})
	f.applyFromPhone("answerChecklistItem", apitest.Object{"itemId": checklist[0].ID, "result": "pass", "note": "New set"})
	return checklist[1].ID, checklist[0].ID
}

func (f *jobFixture) createFollowUpCall() *jobFixture {
	f.t.Helper()
	payload := apitest.BuildCallPayload(f.machineID, apitest.Object{"sourcePmJobId": f.jobID})
	return f.selectJob(f.Technician.ApplyOperation("createCall", payload).Calls[0].ID)
}

func (f *jobFixture) uploadItemPhoto(itemID uuid.UUID) (storageKey string) {
	f.t.Helper()
	return f.uploadPhoto(apitest.Object{"jobType": "pm", "checklistItemId": itemID}).StorageKey
}

func listStorageKeys(photos []openapi.Photo) []string {
	return mapItems(photos, func(photo openapi.Photo) string { return photo.StorageKey })
}

func TestFollowUpCallShowsTheNotesAndPhotosOfFailedItemsOnly(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)
	failedItemID, passedItemID := f.answerChecklist()
	expectedKeys := []string{f.uploadItemPhoto(failedItemID), f.uploadItemPhoto(failedItemID)}
	f.uploadItemPhoto(passedItemID)

	followUp := f.createFollowUpCall()

	require.Equal(t, []string{"Inspect hoses: Chafed at the elbow"}, followUp.listNoteTexts())
	require.ElementsMatch(t, expectedKeys, listStorageKeys(followUp.getCall().Photos))
}

func TestFollowUpCallSyncsPhotosThatUploadAfterIt(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)
	failedItemID, _ := f.answerChecklist()
	f.createFollowUpCall()
	f.Dispatcher.PullPage()

	expectedKeys := []string{f.uploadItemPhoto(failedItemID), f.uploadItemPhoto(failedItemID)}

	require.ElementsMatch(t, expectedKeys, listStorageKeys(f.Dispatcher.PullPage().Changes.Calls[0].Photos))
}

func TestFollowUpCallResolvesTheFailedItemReview(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)
	f.answerChecklist()
	f.applyFromPhone("completePmJob", apitest.Object{"isMeterUnreadable": true})
	require.Contains(t, f.listReviewKinds(), openapi.ReviewKindFailedItem)

	f.createFollowUpCall()

	require.NotContains(t, f.listReviewKinds(), openapi.ReviewKindFailedItem)
}

func TestFollowUpCallMustBeForThePmJobsMachine(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)
	payload := apitest.BuildCallPayload(f.CreateMachine("U-105").ID, apitest.Object{"sourcePmJobId": f.jobID})

	f.Technician.SendOperation("createCall", payload).RequireFieldError(openapi.ErrorCodeFieldInvalid, "sourcePmJobId")
}
