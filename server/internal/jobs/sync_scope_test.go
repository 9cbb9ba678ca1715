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

// pullOnNewPhone returns the changes of a first pull.
func (f *jobFixture) pullOnNewPhone(user *apitest.Client) openapi.Changes {
	f.t.Helper()
	return f.NewClient(user.User).PullPage().Changes
}

func TestTechnicianPullsOnlyTheirOwnJobs(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.CreateCall(f.machineID, nil)
	f.CreateCall(f.machineID, apitest.Object{"assigneeId": f.Admin.ID})

	require.Empty(t, f.Technician.PullPage().Changes.Calls)
	require.Equal(t, []uuid.UUID{f.jobID}, listCallIDs(f.pullOnNewPhone(f.Technician).Calls))
}

func TestReassignedJobArrivesAsARemovedID(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()

	changes := f.Technician.PullPage().Changes

	require.Equal(t, []uuid.UUID{f.jobID}, changes.RemovedJobIds)
	require.Empty(t, changes.Calls)
}

func TestFirstPullListsNoEarlierRemovals(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.reassignJob()

	require.Empty(t, f.pullOnNewPhone(f.Technician).RemovedJobIds)
}

func TestTechnicianPullsClosedJobsFor30Days(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	f.Clock.AdvanceTime(30*24*time.Hour - time.Minute)
	require.Len(t, f.pullOnNewPhone(f.Technician).Calls, 1)
	f.Clock.AdvanceTime(2 * time.Minute)
	require.Empty(t, f.pullOnNewPhone(f.Technician).Calls)
}

func TestDispatcherPullsClosedJobsFor7Days(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	f.Clock.AdvanceTime(7*24*time.Hour - time.Minute)
	require.Len(t, f.pullOnNewPhone(f.Dispatcher).Calls, 1)
	f.Clock.AdvanceTime(2 * time.Minute)
	require.Empty(t, f.pullOnNewPhone(f.Dispatcher).Calls)
}

func TestOldDamageCallStaysWithTheDispatcherUntilReviewed(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.flagDamage("Bent boom")
	f.completeCall()
	f.Clock.AdvanceTime(60 * 24 * time.Hour)
	require.Len(t, f.Admin.PullPage().Changes.Calls, 1)

	f.applyFromOffice("reviewDamage", nil)

	require.Equal(t, []uuid.UUID{f.jobID}, f.Admin.PullPage().Changes.RemovedJobIds)
}

func TestChildChangeSyncsTheWholeJob(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.Dispatcher.PullPage()

	f.addPart(nil)

	require.Len(t, f.Dispatcher.PullPage().Changes.Calls[0].Parts, 1)
}

func TestTechnicianReceivesNoMoneyOrOtherUsersEmails(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.invoiceCall()

	for _, path := range []string{"/sync", "/machines/" + f.machineID.String() + "/history"} {
		response := f.Technician.Get(path)
		response.RequireStatus(http.StatusOK)
		require.NotRegexp(t, `(Cents|Percent)":\d`, string(response.Body))
		require.NotContains(t, string(response.Body), *f.Dispatcher.Email)
	}
}
