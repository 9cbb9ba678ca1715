package changefeed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/changefeed"
	"wrenchline/server/internal/openapi"
)

func TestFirstPullReturnsExistingRecords(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machine := shop.CreateMachine("U-104")

	changes := shop.Technician.PullPage().Changes

	require.Equal(t, "Summit Rentals", changes.Company.Name)
	require.Equal(t, []openapi.Machine{machine}, changes.Machines)
}

func TestPullReturnsOnlyRecordsChangedAfterTheCursor(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")
	shop.Dispatcher.PullPage()
	machine := shop.CreateMachine("U-105")

	require.Equal(t, []openapi.Machine{machine}, shop.Dispatcher.PullPage().Changes.Machines)
}

func TestTechnicianReceivesNoOtherUsersEmail(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	body := string(shop.Technician.Get("/sync").Body)

	require.Contains(t, body, *shop.Technician.Email)
	require.NotContains(t, body, *shop.Dispatcher.Email)
}

func TestMalformedCursorNamesTheParameter(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.Technician.Get("/sync?since=yesterday").RequireFieldError(openapi.ErrorCodeFieldInvalid, "since")
}

func TestResetSyncEpochExpiresCursors(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cursor := shop.Technician.PullPage().Cursor

	_, err := changefeed.ResetSyncEpoch(t.Context(), shop.DB)

	require.NoError(t, err)
	shop.Technician.Get("/sync?since="+cursor).RequireError(http.StatusGone, openapi.ErrorCodeCursorExpired)
}

func TestRoleChangeExpiresTheCursor(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cursor := shop.Technician.PullPage().Cursor

	shop.Admin.SendJSON(http.MethodPatch, "/users/"+shop.Technician.ID.String(), apitest.Object{"role": "dispatcher"})

	shop.Technician.Get("/sync?since="+cursor).RequireError(http.StatusGone, openapi.ErrorCodeCursorExpired)
}

func TestCursorAheadOfARestoredDatabaseIsExpired(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cursor := shop.Technician.PullPage().Cursor

	_, err := shop.DB.Exec(t.Context(), `UPDATE companies SET revision = revision - 1`)

	require.NoError(t, err)
	shop.Technician.Get("/sync?since="+cursor).RequireError(http.StatusGone, openapi.ErrorCodeCursorExpired)
}
