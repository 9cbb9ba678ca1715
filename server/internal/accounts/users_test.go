package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func inviteUser(shop *apitest.Shop, email string) apitest.Response {
	return shop.Admin.Post("/users", apitest.Object{"name": "Nina Novak", "email": email, "role": "technician"})
}

func listAccounts(shop *apitest.Shop, query string) []openapi.Account {
	return apitest.DecodeBody[openapi.AccountPage](shop.Admin.Get("/users?" + query)).Items
}

func startTimedCall(shop *apitest.Shop) {
	call := shop.DispatchCall("U-104")
	shop.Technician.PullPage()
	shop.Technician.ApplyOperation("startTimer", apitest.Object{"jobId": call.ID, "laborEntryId": uuid.New()})
}

func TestAccountIssuedWithAPasswordCanLogIn(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.Admin.Post("/users", apitest.Object{
		"name": "Nina Novak", "email": "nina@shop.example", "role": "dispatcher", "password": newPassword,
	}).RequireStatus(http.StatusCreated)

	require.Equal(t, openapi.RoleDispatcher, apitest.DecodeBody[openapi.Session](shop.LogIn("nina@shop.example", newPassword)).User.Role)
}

func TestEmailIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	inviteUser(shop, strings.ToUpper(*shop.Technician.Email)).RequireFieldError(openapi.ErrorCodeEmailTaken, "email")
}

func TestUndeliverableEmailIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	inviteUser(shop, "nina@shop,example").RequireFieldError(openapi.ErrorCodeFieldInvalid, "email")
}

func TestLastAdministratorKeepsTheirAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for _, patch := range []apitest.Object{{"active": false}, {"role": "dispatcher"}} {
		shop.UpdateUser(shop.Admin, patch).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLastAdministrator)
	}
}

func TestAdministratorCanBeDemotedWhenAnotherRemains(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateUser("Second Admin", openapi.RoleAdmin)

	shop.UpdateUser(shop.Admin, apitest.Object{"role": "technician"}).RequireStatus(http.StatusOK)

	shop.Admin.Get("/users").RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestUserOfAnotherCompanyCannotBeUpdated(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.UpdateUser(shop.CreateShop().Technician, apitest.Object{"active": false}).RequireStatus(http.StatusNotFound)
}

func TestUpdatedUserIsSynced(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Dispatcher.PullPage()

	shop.UpdateUser(shop.Technician, apitest.Object{"name": " Tomas Berg "}).RequireStatus(http.StatusOK)

	require.Equal(t, "Tomas Berg", shop.Dispatcher.PullPage().Changes.Users[0].Name)
}

func TestTokensOfADisabledAccountAnswerAccountInactive(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)

	shop.DisableUser(shop.Technician)

	pullWithToken(shop, session.AccessToken).RequireError(http.StatusForbidden, openapi.ErrorCodeAccountInactive)
	shop.RefreshSession(session).RequireError(http.StatusForbidden, openapi.ErrorCodeAccountInactive)
}

func TestEnablingAnAccountDoesNotRestoreItsTokens(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)
	shop.Clock.AdvanceTime(time.Second)
	shop.DisableUser(shop.Technician)

	shop.UpdateUser(shop.Technician, apitest.Object{"active": true}).RequireStatus(http.StatusOK)

	pullWithToken(shop, session.AccessToken).RequireStatus(http.StatusUnauthorized)
	shop.RefreshSession(session).RequireStatus(http.StatusUnauthorized)
}

func TestDisablingStopsTheRunningTimer(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	startTimedCall(shop)
	shop.Clock.AdvanceTime(20 * time.Minute)

	shop.DisableUser(shop.Technician)

	require.Equal(t, 20, shop.Dispatcher.PullPage().Changes.Calls[0].LaborEntries[0].Minutes)
}

func TestAccountReportsLastSyncAndOpenWork(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	startTimedCall(shop)

	account := listAccounts(shop, "role=technician")[0]

	require.Equal(t, shop.Clock.Now(), *account.LastSyncedAt)
	require.Equal(t, 1, account.OpenJobCount)
	require.True(t, account.HasRunningTimer)
}

func TestAccountListIsFilteredSortedAndPaged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateShop()
	shop.DisableUser(shop.Dispatcher)

	for query, expected := range map[string][]string{
		"":                                       {"Avery Admin", "Dana Dispatcher", "Tomas Technician"},
		"search=tomas+tech":                      {"Tomas Technician"},
		"active=false":                           {"Dana Dispatcher"},
		"sort=role&order=desc&pageSize=2&page=2": {"Avery Admin"},
	} {
		var actual []string
		for _, account := range listAccounts(shop, query) {
			actual = append(actual, account.Name)
		}
		require.Equal(t, expected, actual, query)
	}
}
