package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func requestDeletion(user *apitest.Client) {
	user.Post("/me/deletion-request", nil).RequireStatus(http.StatusNoContent)
}

func deletePersonalData(shop *apitest.Shop, user *apitest.Client) apitest.Response {
	return shop.Admin.SendJSON(http.MethodDelete, "/users/"+user.ID.String()+"/personal-data", nil)
}

func fulfillDeletionRequest(shop *apitest.Shop) {
	requestDeletion(shop.Technician)
	deletePersonalData(shop, shop.Technician).RequireStatus(http.StatusNoContent)
}

func countRows(t *testing.T, shop *apitest.Shop, table string) (rowCount int) {
	require.NoError(t, shop.DB.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func findTablesContaining(t *testing.T, shop *apitest.Shop, text string) (matchingTables []string) {
	tables, err := database.QueryValues[string](t.Context(), shop.DB, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(t, err)
	for _, table := range tables {
		rows, err := database.QueryValues[string](t.Context(), shop.DB,
			`SELECT record::text FROM `+table+` AS record WHERE strpos(record::text, $1) > 0`, text)
		require.NoError(t, err)
		if len(rows) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestRepeatedDeletionRequestMailsTheAdministratorOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	requestDeletion(shop.Technician)
	requestDeletion(shop.Technician)

	messages := shop.ListQueuedMail()
	require.Len(t, messages, 1)
	require.Equal(t, *shop.Admin.Email, messages[0].To)
}

func TestDeletionRequestIsListedUntilDismissed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	requestDeletion(shop.Technician)
	require.Len(t, listAccounts(shop, "hasDeletionRequest=true"), 1)

	shop.Admin.SendJSON(http.MethodDelete, "/users/"+shop.Technician.ID.String()+"/deletion-request", nil)

	require.Empty(t, listAccounts(shop, "hasDeletionRequest=true"))
}

func TestDeletionRemovesTheNameFromEveryTable(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	startTimedCall(shop)
	issuePasswordLink(shop, shop.Technician)

	fulfillDeletionRequest(shop)

	require.Empty(t, findTablesContaining(t, shop, shop.Technician.Name))
}

func TestDeletionLeavesTheEmailOnlyInTheUnsentConfirmation(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	issuePasswordLink(shop, shop.Technician)

	fulfillDeletionRequest(shop)

	messages := shop.ListQueuedMail()
	require.Equal(t, []string{"mail_messages"}, findTablesContaining(t, shop, *shop.Technician.Email))
	require.Len(t, messages, 1)
	require.Equal(t, "Your Wrenchline data has been deleted", messages[0].Subject)
}

func TestDeletionRemovesCredentialsTokensAndNotifications(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	startTimedCall(shop)
	shop.StartSession(shop.Technician)
	shop.LogIn(*shop.Technician.Email, "incorrect")
	issuePasswordLink(shop, shop.Technician)
	shop.Technician.OpenPhoneSocket().ExchangePing()

	fulfillDeletionRequest(shop)

	for _, table := range []string{"refresh_tokens", "password_links", "login_failures", "notifications"} {
		require.Zero(t, countRows(t, shop, table), table)
	}
	require.Equal(t, 1, countRows(t, shop, "users WHERE password_hash IS NULL AND push_tokens = '{}' AND NOT active"))
}

func TestDeletionKeepsServiceRecords(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	startTimedCall(shop)
	shop.Clock.AdvanceTime(time.Hour)

	fulfillDeletionRequest(shop)

	require.Equal(t, 60, shop.Dispatcher.PullPage().Changes.Calls[0].LaborEntries[0].Minutes)
}

func TestDeletedAccountCannotBeEnabled(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	fulfillDeletionRequest(shop)

	shop.UpdateUser(shop.Technician, apitest.Object{"active": true}).RequireStatus(http.StatusNotFound)
}

func TestActiveUserIsDeletedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	deletePersonalData(shop, shop.Technician).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeDeletionNotRequested)
}

func TestDisabledUserIsDeletedWithoutARequest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DisableUser(shop.Technician)

	deletePersonalData(shop, shop.Technician).RequireStatus(http.StatusNoContent)
}

func TestLastAdministratorCannotBeDeleted(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	requestDeletion(shop.Admin)

	deletePersonalData(shop, shop.Admin).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLastAdministrator)
}

func TestDeletionRemovesTheNameFromAnIssuedInvoice(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	updateSettings(shop, apitest.Object{"laborRateCents": 120_00})
	shop.CreateCustomer("Harbor Paving")
	callID, invoiceID := shop.DispatchCall("U-104").ID, uuid.New()
	shop.Technician.ApplyOperation("saveLaborEntry", shop.Technician.BuildLaborPayload(callID, time.Hour))
	shop.Technician.ApplyOperation("flagDamage", apitest.Object{"jobId": callID, "note": "Bent boom"})
	photoFields := apitest.Object{"id": uuid.New(), "jobId": callID, "jobType": "call", "isDamage": true}
	shop.Technician.UploadPhoto(photoFields, apitest.BuildJPEG(t, 16, 12)).RequireStatus(http.StatusOK)
	shop.Technician.ApplyOperation("completeCall", apitest.Object{"jobId": callID, "findings": "Straightened the boom"})
	shop.Dispatcher.ApplyOperation("draftInvoice", apitest.Object{"invoiceId": invoiceID, "jobId": callID, "damageDecision": "repair_only"})
	shop.Dispatcher.ApplyOperation("issueInvoice", apitest.Object{"invoiceId": invoiceID, "expectedTotalCents": 120_00})

	fulfillDeletionRequest(shop)

	require.Empty(t, findTablesContaining(t, shop, shop.Technician.Name))
}
