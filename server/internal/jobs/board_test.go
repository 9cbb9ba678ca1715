package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) getBoard(query string) openapi.DispatchBoard {
	f.t.Helper()
	return apitest.DecodeBody[openapi.DispatchBoard](f.Dispatcher.Get("/dispatch-board?" + query))
}

func (f *jobFixture) listColumnNames(query string) []string {
	f.t.Helper()
	return mapItems(f.getBoard(query).Items, func(column openapi.BoardColumn) string { return column.AssigneeName })
}

func TestBoardGroupsOpenJobsByAssignee(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.CreateCall(f.machineID, nil)
	f.selectJob(f.CreateCall(f.machineID, nil).ID).cancelJob()

	board := f.getBoard("")

	require.Equal(t, []int{1}, listNumbers(board.Items[0].Jobs))
	require.Equal(t, []int{2}, listNumbers(board.Unassigned.Jobs))
}

func TestBoardOrdersByStatusThenPriority(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.CreateCall(f.machineID, apitest.Object{"assigneeId": f.Technician.ID, "priority": "urgent"})
	f.selectJob(f.CreateCall(f.machineID, apitest.Object{"assigneeId": f.Technician.ID, "priority": "low"}).ID).startTimer()

	require.Equal(t, []int{3, 2, 1}, listNumbers(f.getBoard("").Items[0].Jobs))
}

func TestBoardShowsADisabledTechnicianOnlyWithOpenWork(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.DisableUser(f.Technician)
	f.DisableUser(f.CreateUser("Priya Nair", openapi.RoleTechnician))

	require.Equal(t, []string{"Tomas Technician"}, f.listColumnNames(""))
}

func TestBoardSearchesTechnicians(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.CreateUser("Priya Nair", openapi.RoleTechnician)

	require.Equal(t, []string{"Priya Nair"}, f.listColumnNames("search=priya"))
}

func TestBoardColumnCountsJobsBeyondItsLimit(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	for range 26 {
		f.CreateCall(f.machineID, nil)
	}

	column := f.getBoard("").Unassigned

	require.Len(t, column.Jobs, 25)
	require.Equal(t, 26, column.JobCount)
}

func TestBoardFiltersByJobType(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)

	require.Len(t, f.getBoard("type=pm").Items[0].Jobs, 1)
	require.Empty(t, f.getBoard("type=call").Items[0].Jobs)
}
