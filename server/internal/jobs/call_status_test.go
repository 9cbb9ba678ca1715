package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestCompletionRequiresFindings(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.sendFromPhone("completeCall", apitest.Object{"findings": " \n"}).RequireFieldError(openapi.ErrorCodeFindingsRequired, "findings")
}

func TestCompletionRequiresAStoppedTimer(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()

	f.sendFromPhone("completeCall", apitest.Object{"findings": "Fixed"}).
		RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeTimerRunning)
}

func TestCompletionKeepsTheTimeOfTheWork(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	expected := f.Clock.Now().Add(time.Hour)
	f.Clock.AdvanceTime(8 * time.Hour)

	f.applyFromPhoneAt(expected, "completeCall", apitest.Object{"findings": "Fixed"})

	require.Equal(t, &expected, f.getCall().CompletedAt)
}

func TestSlowPhoneClockCannotCompleteACallBeforeItsCreation(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromPhoneAt(f.Clock.Now().Add(-time.Hour), "completeCall", apitest.Object{"findings": "Fixed"})

	call := f.getCall()
	require.Equal(t, &call.CreatedAt, call.CompletedAt)
}

func TestHoldRequiresAReason(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()

	f.sendFromPhone("holdCall", apitest.Object{"reason": " "}).RequireFieldError(openapi.ErrorCodeReasonRequired, "reason")
}

func TestHoldStopsTheTimer(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()
	f.Clock.AdvanceTime(20 * time.Minute)

	f.applyFromPhone("holdCall", apitest.Object{"reason": "Waiting for a part"})

	require.Equal(t, []int{20}, f.listLaborMinutes())
}

func TestResumingClearsTheHoldReason(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()
	f.applyFromPhone("holdCall", apitest.Object{"reason": "Waiting for a part"})

	f.applyFromPhone("resumeCall", nil)

	require.Empty(t, f.getCall().HoldReason)
}

func TestReopeningClearsTheCompletion(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	f.applyFromOffice("reopenCall", nil)

	call := f.getCall()
	require.Nil(t, call.CompletedAt)
	require.Nil(t, call.ClosedAt)
}

func TestCompletedCallIsReadOnlyToItsTechnician(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	partID := f.addPart(nil)
	f.completeCall()

	for op, fields := range map[string]apitest.Object{
		"saveFindings":   {"findings": "More"},
		"startTimer":     {"laborEntryId": uuid.New()},
		"addPart":        apitest.BuildPartPayload(f.jobID, nil),
		"removePart":     {"partId": partID},
		"saveLaborEntry": f.Technician.BuildLaborPayload(f.jobID, time.Hour),
		"flagDamage":     {"note": "Bent boom"},
		"signJob":        {"signerName": "Lee Park", "path": ""},
	} {
		f.sendFromPhone(op, fields).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJobClosed)
	}
}
