package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// sendOfflineWork sends a start, findings, a part, a stop and a completion, and returns the completion's response.
func (f *jobFixture) sendOfflineWork() apitest.Response {
	f.t.Helper()
	timer := f.startTimer()
	f.sendFromPhone("saveFindings", apitest.Object{"findings": "Replaced the hose"})
	f.addPart(nil)
	f.Clock.AdvanceTime(time.Hour)
	f.applyFromPhone("stopTimer", timer)
	return f.sendFromPhone("completeCall", apitest.Object{"findings": "Replaced the hose"})
}

func TestOfficeEditDoesNotBlockAnOfflineCompletion(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.applyFromOffice("updateCall", apitest.Object{"complaint": "Boom drifts down"})

	f.sendOfflineWork().RequireStatus(http.StatusOK)

	require.Equal(t, openapi.JobStatusCompleted, f.getCall().Status)
	require.Empty(t, f.listReviewKinds())
}

func TestReassignmentStandsAgainstAnOfflineCompletion(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	assignee := f.reassignJob()

	f.sendOfflineWork().RequireError(http.StatusConflict, openapi.ErrorCodeVersionConflict)

	call := f.getCall()
	require.Equal(t, &assignee.ID, call.AssigneeID)
	require.Equal(t, openapi.JobStatusAssigned, call.Status)
}

func TestOfflineWorkOnAReassignedCallIsKeptOnce(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()

	f.sendOfflineWork()

	require.Equal(t, []int{60}, f.listLaborMinutes())
	require.Len(t, f.getCall().Parts, 1)
	require.Equal(t, []string{"Replaced the hose"}, f.listNoteTexts())
}

func TestOfflineWorkOnAReassignedCallGoesToReview(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()

	f.sendOfflineWork()

	require.ElementsMatch(t, []openapi.ReviewKind{"late_labor", "late_part", "conflict_note"}, f.listReviewKinds())
}

func TestCancelledCallAcceptsOfflineDamageAndSignatureForReview(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.cancelJob()

	f.applyFromPhone("flagDamage", apitest.Object{"note": "Bent boom"})
	f.applyFromPhone("signJob", apitest.Object{"signerName": "Lee Park", "path": ""})

	require.ElementsMatch(t, []openapi.ReviewKind{"late_damage", "late_signature"}, f.listReviewKinds())
}

func TestStaleStartLeavesACallOnHoldWithoutARunningTimer(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.applyFromPhone("stopTimer", f.startTimer())
	f.applyFromOffice("holdCall", apitest.Object{"reason": "Credit hold"})

	f.startTimer()

	summary := f.getDetail().Summary
	require.Equal(t, openapi.JobStatusOnHold, summary.Status)
	require.Nil(t, summary.TimerStartAt)
}

func TestStaleHoldKeepsItsReasonAsANote(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()
	f.cancelJob()

	f.sendFromPhone("holdCall", apitest.Object{"reason": "Needs a new pump"}).RequireStatus(http.StatusConflict)

	require.Equal(t, []string{"Needs a new pump"}, f.listNoteTexts())
}

func TestStaleFindingsDoNotOverwriteAnotherDevicesFindings(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.applyFromOffice("saveFindings", apitest.Object{"findings": "Dictated by phone"})

	f.sendFromPhone("saveFindings", apitest.Object{"findings": "Typed offline"}).RequireStatus(http.StatusConflict)

	require.Equal(t, "Dictated by phone", f.getCall().Findings)
}

func TestStaleCancellationDoesNotCancelAStartedCall(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()

	f.Dispatcher.SendOperation("cancelJob", f.buildPayload(apitest.Object{"reason": ""})).RequireStatus(http.StatusConflict)

	require.Equal(t, openapi.JobStatusInProgress, f.getCall().Status)
}

func TestReplayedConflictReturnsTheSameResponse(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()
	operation := f.Technician.BuildOperation("saveFindings", f.buildPayload(apitest.Object{"findings": "Typed offline"}))
	expected := f.Technician.Post("/outbox", operation)

	actual := f.Technician.Post("/outbox", operation)

	actual.RequireStatus(http.StatusConflict)
	require.JSONEq(t, string(expected.Body), string(actual.Body))
}
