package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/openapi"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(apiContract.Document)
})

// DecodeBody requires a 2xx status and returns the JSON body.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	return decodeJSON[Body](response)
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response has the expected status and error code.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.Equal(r.t, expectedCode, decodeJSON[openapi.APIError](r).Code)
}

// RequireFieldError fails the test unless the response is an error with the expected code and field.
func (r Response) RequireFieldError(expectedCode openapi.ErrorCode, expectedField string) {
	r.t.Helper()
	actual := decodeJSON[openapi.APIError](r)
	require.Equal(r.t, expectedCode, actual.Code, "body: %s", r.Body)
	require.Equal(r.t, expectedField, openapi.GetValue(actual.Field), "body: %s", r.Body)
}

func (r Response) requireContract(request *http.Request) {
	r.t.Helper()
	router, err := loadRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // The office app's files and unknown paths are outside the document.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}

func decodeJSON[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
