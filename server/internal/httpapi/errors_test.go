package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

var oversizedBody = `{"email": "` + strings.Repeat("a", 256<<10) + `"}`

func postLoginBody(t *testing.T, body io.Reader) apitest.Response {
	client := apitest.StartServer(t).NewAnonymousClient()
	request := client.NewRequest(http.MethodPost, "/auth/login", body)
	request.Header.Set("Content-Type", "application/json")
	return client.SendRequest(request)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	postLoginBody(t, strings.NewReader(oversizedBody)).RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge)
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	chunkedBody := io.MultiReader(strings.NewReader(oversizedBody))

	postLoginBody(t, chunkedBody).RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge)
}

func TestMalformedJSONIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	postLoginBody(t, strings.NewReader(`{"email":`)).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestValidationErrorNamesTheField(t *testing.T) {
	t.Parallel()
	postLoginBody(t, strings.NewReader(`{"email": "a@shop.example"}`)).RequireFieldError(openapi.ErrorCodeFieldRequired, "password")
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()

	client.Post("/outbox", apitest.Object{}).RequireError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func TestUnknownRouteIsACodedError(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).NewAnonymousClient().Get("/unknown").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	_, err := shop.DB.Exec(t.Context(), `DROP TABLE login_failures`)
	require.NoError(t, err)

	response := shop.LogIn(*shop.Admin.Email, shop.Password)

	response.RequireError(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	require.NotContains(t, string(response.Body), "login_failures")
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.DB.Close()

	server.NewAnonymousClient().Get("/healthz").RequireStatus(http.StatusOK)
	server.NewAnonymousClient().Get("/readyz").RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
}
