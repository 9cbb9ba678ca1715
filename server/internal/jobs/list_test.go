package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) listJobNumbers(query string) []int {
	f.t.Helper()
	return listNumbers(apitest.DecodeBody[openapi.JobPage](f.Dispatcher.Get("/jobs?" + query)).Items)
}

func listNumbers(summaries []openapi.JobSummary) []int {
	return mapItems(summaries, func(summary openapi.JobSummary) int { return openapi.GetValue(summary.Number) })
}

func TestJobListFiltersAndSearches(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()
	machine, customer := f.CreateMachine("X-7"), f.CreateCustomer("Delta Roofing")
	f.CreateCall(machine.ID, apitest.Object{
		"customerId": customer.ID, "customerName": customer.Name, "complaint": "Battery stuck at 50%", "customerReference": "PO-881",
	})

	for query, expected := range map[string][]int{
		"status=completed":                       {1},
		"assigneeId=" + f.Technician.ID.String(): {1},
		"status=open":                            {2},
		"status=unassigned":                      {2},
		"machineId=" + machine.ID.String():       {2},
		"customerId=" + customer.ID.String():     {2},
		"type=pm":                                nil,
		"search=%232":                            {2},
		"search=Call+2":                          {2},
		"search=sn-x-7":                          {2},
		"search=DELTA":                           {2},
		"search=po-881":                          {2},
		"search=%25":                             {2},
		"search=delta&status=completed":          nil,
	} {
		require.Equal(t, expected, f.listJobNumbers(query), query)
	}
}

func TestJobListSortsByEachColumn(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.Clock.AdvanceTime(time.Minute)
	f.selectJob(f.CreateCall(f.CreateMachine("x-7").ID, apitest.Object{"customerName": "zenith"}).ID).cancelJob()

	for _, sort := range []string{"createdAt", "number", "unitNumber", "customerName", "closedAt"} {
		require.Equal(t, []int{2, 1}, f.listJobNumbers("order=desc&sort="+sort), sort)
	}
}

func TestJobListPageCountsAllMatches(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.CreateCall(f.machineID, nil)
	f.CreateCall(f.machineID, nil)

	page := apitest.DecodeBody[openapi.JobPage](f.Dispatcher.Get("/jobs?sort=number&pageSize=2&page=2"))

	require.Equal(t, []int{3}, listNumbers(page.Items))
	require.Equal(t, 3, page.TotalCount)
}

func TestJobSearchFollowsAnEditedComplaint(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromOffice("updateCall", apitest.Object{"complaint": "Alternator whines"})

	require.Equal(t, []int{1}, f.listJobNumbers("search=alternator"))
}

func TestJobSearchFollowsARenumberedMachine(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.Dispatcher.ApplyOperation("updateMachine", apitest.Object{"machineId": f.machineID, "unitNumber": "B-900"})

	require.Equal(t, []int{1}, f.listJobNumbers("search=b-900"))
}

func TestOfficeRoutesHideAnotherCompanysJobs(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()
	f.flagDamage("Bent boom")
	otherAdmin := f.CreateShop().Admin

	for _, path := range []string{"/jobs", "/dispatch-board", "/damage-reports", "/job-reviews"} {
		require.Contains(t, string(f.Admin.Get(path).Body), f.jobID.String())
		require.NotContains(t, string(otherAdmin.Get(path).Body), f.jobID.String())
	}
	otherAdmin.Get("/jobs/" + f.jobID.String()).RequireStatus(http.StatusNotFound)
	otherAdmin.Get("/jobs/" + f.jobID.String() + "/activity").RequireStatus(http.StatusNotFound)
}
