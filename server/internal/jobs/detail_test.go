package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestJobDetailNamesAPastAssigneeWhoLeftEntries(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.addPart(nil)
	f.reassignJob()

	require.Equal(t, "Tomas Technician", f.getDetail().UserNames[f.Technician.ID.String()])
}

func TestActivityListsOperationsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob()
	f.sendFromPhone("saveFindings", apitest.Object{"findings": "Typed offline"})

	page := apitest.DecodeBody[openapi.JobActivityPage](f.Dispatcher.Get("/jobs/" + f.jobID.String() + "/activity"))

	expected := [][]any{
		{"saveFindings", "Tomas Technician", "", true},
		{"assignJob", "Dana Dispatcher", "Priya Nair", false},
		{"createCall", "Dana Dispatcher", "Tomas Technician", false},
	}
	require.Equal(t, expected, mapItems(page.Items, func(item openapi.JobActivity) []any {
		return []any{item.Op, item.UserName, item.AssigneeName, item.IsConflict}
	}))
}
