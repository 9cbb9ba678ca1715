package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func logInOffice(shop *apitest.Shop, user *apitest.Client) apitest.Response {
	return shop.NewAnonymousClient().Post("/auth/office/login", apitest.Object{"email": user.Email, "password": shop.Password})
}

func parseCookie(t *testing.T, response apitest.Response) *http.Cookie {
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	return cookie
}

func postWithCookie(shop *apitest.Shop, path string, cookie *http.Cookie) apitest.Response {
	client := shop.NewAnonymousClient()
	request := client.NewRequest(http.MethodPost, path, nil)
	request.AddCookie(cookie)
	return client.SendRequest(request)
}

func TestOfficeLoginHidesTheRefreshTokenFromScripts(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := logInOffice(shop, shop.Dispatcher)

	cookie := parseCookie(t, response)
	require.True(t, cookie.HttpOnly)
	require.True(t, cookie.Secure)
	require.Equal(t, http.SameSiteStrictMode, cookie.SameSite)
	require.NotContains(t, string(response.Body), cookie.Value)
}

func TestOfficeCookieRestoresTheSession(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cookie := parseCookie(t, logInOffice(shop, shop.Dispatcher))

	session := apitest.DecodeBody[openapi.OfficeSession](postWithCookie(shop, "/auth/office/refresh", cookie))

	require.Equal(t, shop.Dispatcher.User, session.User)
}

func TestOfficeRefreshWithoutACookieIsUnauthorized(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).NewAnonymousClient().Post("/auth/office/refresh", nil).RequireStatus(http.StatusUnauthorized)
}

func TestTechnicianCannotLogInToTheOffice(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := logInOffice(shop, shop.Technician)

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	require.Empty(t, response.Header.Get("Set-Cookie"))
}

func TestDemotedDispatcherLosesTheOfficeSession(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cookie := parseCookie(t, logInOffice(shop, shop.Dispatcher))

	shop.UpdateUser(shop.Dispatcher, apitest.Object{"role": "technician"})

	postWithCookie(shop, "/auth/office/refresh", cookie).RequireStatus(http.StatusForbidden)
}

func TestOfficeLogoutRevokesTheCookie(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cookie := parseCookie(t, logInOffice(shop, shop.Dispatcher))

	response := postWithCookie(shop, "/auth/office/logout", cookie)

	require.Negative(t, parseCookie(t, response).MaxAge)
	postWithCookie(shop, "/auth/office/refresh", cookie).RequireStatus(http.StatusUnauthorized)
}

func TestOfficePasswordChangeReplacesTheCookie(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	oldCookie := parseCookie(t, logInOffice(shop, shop.Dispatcher))

	response := shop.Dispatcher.Post(
		"/auth/office/password",
		apitest.Object{"currentPassword": shop.Password, "newPassword": "torque wrench"},
	)

	postWithCookie(shop, "/auth/office/refresh", oldCookie).RequireStatus(http.StatusUnauthorized)
	postWithCookie(shop, "/auth/office/refresh", parseCookie(t, response)).RequireStatus(http.StatusOK)
}
