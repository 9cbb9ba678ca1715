package outbox_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestReplayReturnsTheStoredOutcome(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	operation := shop.Dispatcher.BuildOperation("createMachine", apitest.BuildMachinePayload("U-104"))
	expected := apitest.DecodeBody[openapi.OperationResult](shop.Dispatcher.Post("/outbox", operation))

	actual := apitest.DecodeBody[openapi.OperationResult](shop.Dispatcher.Post("/outbox", operation))

	require.Equal(t, expected, actual)
}

// A receipt has no id of its own, so its replay fails only in the commit batch.
func TestConcurrentReplaysOfAReceiptAddStockOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	partID := shop.CreateCatalogPart("HF-1").ID
	operation := shop.Dispatcher.BuildOperation("receiveStock", apitest.Object{"catalogPartId": partID, "quantity": 5})
	responses := make([]apitest.Response, 8)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = shop.Dispatcher.Post("/outbox", operation) })
	}
	requests.Wait()

	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
	require.Equal(t, 5.0, shop.GetStock(partID).Part.TotalQuantity)
}

func TestOperationIDCannotBeReusedForAnotherPayload(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	operation := shop.Dispatcher.BuildOperation("createMachine", apitest.BuildMachinePayload("U-104"))
	shop.Dispatcher.Post("/outbox", operation).RequireStatus(http.StatusOK)

	operation["payload"] = apitest.BuildMachinePayload("U-105")

	shop.Dispatcher.Post("/outbox", operation).RequireFieldError(openapi.ErrorCodeDuplicateID, "id")
}

func TestUnknownOperationIsNotImplemented(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Technician.SendOperation("calibrateSensor", apitest.Object{})

	response.RequireError(http.StatusNotImplemented, openapi.ErrorCodeUnknownOperation)
}

func TestFuturePerformedAtIsClampedToServerTime(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	operation := shop.Dispatcher.BuildOperation("createMachine", apitest.BuildMachinePayload("U-104"))
	operation["performedAt"] = shop.Clock.Now().Add(24 * time.Hour)

	result := apitest.DecodeBody[openapi.OperationResult](shop.Dispatcher.Post("/outbox", operation))

	require.Equal(t, shop.Clock.Now(), result.Changes.Machines[0].CreatedAt)
}

func TestInvalidPayloadNamesTheField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		field        string
		value        any
		expectedCode openapi.ErrorCode
	}{
		"blank text":     {"unitNumber", "  ", openapi.ErrorCodeFieldRequired},
		"no-break space": {"unitNumber", "\u00a0", openapi.ErrorCodeFieldRequired},
		"null":           {"serial", nil, openapi.ErrorCodeFieldRequired},
		"long text":      {"unitNumber", strings.Repeat("U", 51), openapi.ErrorCodeFieldTooLong},
		"NUL character":  {"make", "Gen\x00ie", openapi.ErrorCodeFieldInvalid},
		"number too low": {"year", 21, openapi.ErrorCodeFieldOutOfRange},
		"malformed id":   {"id", "104", openapi.ErrorCodeFieldInvalid},
		"unknown id":     {"ownerCustomerId", uuid.New(), openapi.ErrorCodeNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			payload := apitest.BuildMachinePayload("U-104")
			payload[testCase.field] = testCase.value

			shop.Dispatcher.SendOperation("createMachine", payload).RequireFieldError(testCase.expectedCode, testCase.field)
		})
	}
}
