package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const day = 24 * time.Hour

func pullWithToken(shop *apitest.Shop, accessToken string) apitest.Response {
	client := shop.NewAnonymousClient()
	request := client.NewRequest(http.MethodGet, "/sync", nil)
	request.Header.Set("Authorization", "Bearer "+accessToken)
	return client.SendRequest(request)
}

func exhaustLoginAttempts(shop *apitest.Shop, user *apitest.Client) {
	for range 10 {
		shop.LogIn(*user.Email, "incorrect").RequireStatus(http.StatusUnauthorized)
	}
}

func TestLoginIssuesAnAccessTokenThatAuthorizesRequests(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	session := shop.StartSession(shop.Technician)

	require.Equal(t, shop.Technician.User, session.User)
	pullWithToken(shop, session.AccessToken).RequireStatus(http.StatusOK)
}

func TestLoginIgnoresCaseAndPaddingOfTheEmail(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.LogIn(" "+strings.ToUpper(*shop.Technician.Email)+" ", shop.Password).RequireStatus(http.StatusOK)
}

func TestUnknownEmailAndIncorrectPasswordAreIndistinguishable(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	unknownEmail := shop.LogIn("nobody@shop.example", shop.Password)
	incorrectPassword := shop.LogIn(*shop.Technician.Email, "incorrect")

	unknownEmail.RequireError(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
	require.Equal(t, unknownEmail.Body, incorrectPassword.Body)
}

func TestDisabledAccountCannotLogIn(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DisableUser(shop.Technician)

	shop.LogIn(*shop.Technician.Email, shop.Password).RequireError(http.StatusForbidden, openapi.ErrorCodeAccountInactive)
}

func TestLoginRejectsBytesBeyondTheBcryptLimit(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	password := strings.Repeat("p", 72)
	changePassword(shop, shop.Password, password).RequireStatus(http.StatusOK)

	shop.LogIn(*shop.Technician.Email, password+"x").RequireStatus(http.StatusUnauthorized)
}

func TestRepeatedFailuresBlockEvenTheCorrectPassword(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	exhaustLoginAttempts(shop, shop.Technician)

	shop.LogIn(*shop.Technician.Email, shop.Password).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestRateLimitSparesOtherUsersAtTheSameAddress(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	exhaustLoginAttempts(shop, shop.Technician)

	shop.LogIn(*shop.Dispatcher.Email, shop.Password).RequireStatus(http.StatusOK)
}

func TestRateLimitEndsAfterItsWindow(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	exhaustLoginAttempts(shop, shop.Technician)

	shop.Clock.AdvanceTime(15 * time.Minute)

	shop.LogIn(*shop.Technician.Email, shop.Password).RequireStatus(http.StatusOK)
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)

	shop.Clock.AdvanceTime(15 * time.Minute)

	pullWithToken(shop, session.AccessToken).RequireError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func TestAccessTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	otherIssuer := accounts.Authenticator{DB: shop.DB, Secret: []byte("another secret")}
	accessToken, err := otherIssuer.IssueAccessToken(shop.Admin.User)
	require.NoError(t, err)

	pullWithToken(shop, accessToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshExtendsTheRefreshToken(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)
	shop.Clock.AdvanceTime(59 * day)
	shop.RefreshSession(session).RequireStatus(http.StatusOK)
	shop.Clock.AdvanceTime(59 * day)

	refreshed := apitest.DecodeBody[openapi.Session](shop.RefreshSession(session))

	pullWithToken(shop, refreshed.AccessToken).RequireStatus(http.StatusOK)
}

func TestUnusedRefreshTokenExpires(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session := shop.StartSession(shop.Technician)

	shop.Clock.AdvanceTime(60 * day)

	shop.RefreshSession(session).RequireStatus(http.StatusUnauthorized)
}

func TestLogoutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	session, otherSession := shop.StartSession(shop.Technician), shop.StartSession(shop.Technician)

	shop.Technician.Post("/auth/logout", apitest.Object{"refreshToken": session.RefreshToken}).RequireStatus(http.StatusNoContent)

	shop.RefreshSession(session).RequireStatus(http.StatusUnauthorized)
	shop.RefreshSession(otherSession).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.StartSession(shop.Technician)
	issuePasswordLink(shop, shop.Technician)
	shop.LogIn(*shop.Technician.Email, "incorrect")
	shop.Clock.AdvanceTime(60 * day)
	shop.StartSession(shop.Dispatcher)

	require.NoError(t, accounts.DeleteExpiredRows(t.Context(), shop.DB))

	require.Equal(t, 1, countRows(t, shop, "refresh_tokens"))
	require.Zero(t, countRows(t, shop, "password_links"))
	require.Zero(t, countRows(t, shop, "login_failures"))
}
