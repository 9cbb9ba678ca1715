package jobs_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) getHistory(user *apitest.Client, query string) apitest.Response {
	f.t.Helper()
	return user.Get("/machines/" + f.machineID.String() + "/history?" + query)
}

func TestAnyTechnicianReadsAMachinesCallsAndPmJobs(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)
	f.CreateCall(f.machineID, nil)
	f.CreateCall(f.CreateMachine("U-105").ID, nil)

	page := apitest.DecodeBody[openapi.HistoryPage](f.getHistory(f.CreateUser("Priya Nair", openapi.RoleTechnician), ""))

	require.Len(t, page.Calls, 1)
	require.Len(t, page.PmJobs, 1)
}

func TestHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	expected := []uuid.UUID{f.jobID}
	for range 21 {
		f.Clock.AdvanceTime(time.Minute)
		expected = slices.Insert(expected, 0, f.CreateCall(f.machineID, nil).ID)
	}

	firstPage := apitest.DecodeBody[openapi.HistoryPage](f.getHistory(f.Technician, ""))
	lastPage := apitest.DecodeBody[openapi.HistoryPage](f.getHistory(f.Technician, "cursor="+*firstPage.NextCursor))

	require.Equal(t, expected, listCallIDs(slices.Concat(firstPage.Calls, lastPage.Calls)))
	require.Nil(t, lastPage.NextCursor)
}

func TestHistoryRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.getHistory(f.Technician, "cursor=abc").RequireFieldError(openapi.ErrorCodeFieldInvalid, "cursor")
}

func TestHistoryOfAnotherCompanysMachineIsNotFound(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.getHistory(f.CreateShop().Admin, "").RequireStatus(http.StatusNotFound)
}
