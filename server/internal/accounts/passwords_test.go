package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/openapi"
)

const newPassword = "torque wrench 42"

func changePassword(shop *apitest.Shop, currentPassword, password string) apitest.Response {
	return shop.Technician.Post("/me/password", apitest.Object{"currentPassword": currentPassword, "newPassword": password})
}

func issuePasswordLink(shop *apitest.Shop, user *apitest.Client) openapi.PasswordLink {
	return apitest.DecodeBody[openapi.PasswordLink](shop.Admin.Post("/users/"+user.ID.String()+"/password-link", nil))
}

func redeemLink(shop *apitest.Shop, link openapi.PasswordLink, password string) apitest.Response {
	return shop.NewAnonymousClient().Post("/auth/password-link/redeem", apitest.Object{"token": getLinkToken(link), "password": password})
}

func getLinkToken(link openapi.PasswordLink) string {
	return strings.TrimPrefix(link.URL, "https://wrenchline.example/office/set-password#")
}

func requireInvalidLink(shop *apitest.Shop, link openapi.PasswordLink) {
	redeemLink(shop, link, newPassword).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodePasswordLinkInvalid)
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	changePassword(shop, shop.Password, newPassword).RequireStatus(http.StatusOK)

	shop.LogIn(*shop.Technician.Email, shop.Password).RequireStatus(http.StatusUnauthorized)
	shop.LogIn(*shop.Technician.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordChangeLeavesOnlyTheNewSession(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	oldSession := shop.StartSession(shop.Technician)
	shop.Clock.AdvanceTime(1500 * time.Millisecond)

	newSession := apitest.DecodeBody[openapi.Session](changePassword(shop, shop.Password, newPassword))

	shop.RefreshSession(oldSession).RequireStatus(http.StatusUnauthorized)
	pullWithToken(shop, oldSession.AccessToken).RequireStatus(http.StatusUnauthorized)
	shop.RefreshSession(newSession).RequireStatus(http.StatusOK)
	pullWithToken(shop, newSession.AccessToken).RequireStatus(http.StatusOK)
}

func TestPasswordChangeRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	changePassword(shop, "incorrect", newPassword).RequireFieldError(openapi.ErrorCodeCurrentPasswordIncorrect, "currentPassword")
}

func TestPasswordLengthIsLimitedInBytes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	changePassword(shop, shop.Password, strings.Repeat("ä", 37)).RequireFieldError(openapi.ErrorCodeFieldTooLong, "newPassword")
}

func TestInvitationLinkSetsTheFirstPassword(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	account := apitest.DecodeBody[openapi.Account](inviteUser(shop, "nina@shop.example"))

	redeemLink(shop, *account.Invitation, newPassword).RequireStatus(http.StatusNoContent)

	shop.LogIn("nina@shop.example", newPassword).RequireStatus(http.StatusOK)
}

func TestInvitationLinkIsMailed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	account := apitest.DecodeBody[openapi.Account](inviteUser(shop, "nina@shop.example"))

	message := shop.ListQueuedMail()[0]
	require.True(t, account.Invitation.IsMailed)
	require.Equal(t, "nina@shop.example", message.To)
	require.Contains(t, message.Body, account.Invitation.URL)
}

func TestLinkIsOnlyReturnedWithoutARelay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	serverConfig := server.API.Config
	serverConfig.SMTP = config.SMTP{}
	shop := server.StartProcess(serverConfig).CreateShop()

	link := issuePasswordLink(shop, shop.Technician)

	require.False(t, link.IsMailed)
	require.Empty(t, shop.ListQueuedMail())
}

func TestInspectionDescribesTheAccountOfALink(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	link := issuePasswordLink(shop, shop.Technician)

	response := shop.NewAnonymousClient().Post("/auth/password-link/inspect", apitest.Object{"token": getLinkToken(link)})

	expected := openapi.PasswordLinkAccount{
		Name: "Tomas Technician", Email: *shop.Technician.Email, Role: "technician", CompanyName: "Summit Rentals", HasPassword: true,
	}
	require.Equal(t, expected, apitest.DecodeBody[openapi.PasswordLinkAccount](response))
}

func TestPasswordResetRevokesSessions(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)

	redeemLink(shop, issuePasswordLink(shop, shop.Technician), newPassword).RequireStatus(http.StatusNoContent)

	shop.RefreshSession(session).RequireStatus(http.StatusUnauthorized)
}

func TestRejectedPasswordDoesNotUseTheLink(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	link := issuePasswordLink(shop, shop.Technician)

	redeemLink(shop, link, strings.Repeat("ä", 37)).RequireFieldError(openapi.ErrorCodeFieldTooLong, "password")

	redeemLink(shop, link, newPassword).RequireStatus(http.StatusNoContent)
}

func TestLinkWorksOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	link := issuePasswordLink(shop, shop.Technician)

	redeemLink(shop, link, newPassword).RequireStatus(http.StatusNoContent)

	requireInvalidLink(shop, link)
}

func TestLinkBecomesInvalid(t *testing.T) {
	t.Parallel()
	for name, invalidateLink := range map[string]func(*apitest.Shop){
		"after two days":     func(shop *apitest.Shop) { shop.Clock.AdvanceTime(2 * day) },
		"after a newer link": func(shop *apitest.Shop) { issuePasswordLink(shop, shop.Technician) },
		"after disabling":    func(shop *apitest.Shop) { shop.DisableUser(shop.Technician) },
		"after an email change": func(shop *apitest.Shop) {
			shop.UpdateUser(shop.Technician, apitest.Object{"email": "new@shop.example"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			shop := apitest.NewShop(t)
			link := issuePasswordLink(shop, shop.Technician)

			invalidateLink(shop)

			requireInvalidLink(shop, link)
		})
	}
}
