package outbox_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestReplacingARecordThatChangedAfterBaseVersionIsRefused(t *testing.T) {
	t.Parallel()
	payloadsByOp := map[string]apitest.Object{
		"saveCustomer":    {"id": uuid.New(), "name": "Ridgeway Builders"},
		"saveTemplate":    {"id": uuid.New(), "name": "Annual", "items": []apitest.Object{{"id": uuid.New(), "text": "Brakes"}}},
		"saveCatalogPart": {"id": uuid.New(), "name": "Oil filter", "partNumber": "OF-1", "unit": "ea", "isFluid": false},
	}
	for op, payload := range payloadsByOp {
		t.Run(op, func(t *testing.T) {
			shop := apitest.NewShop(t)
			shop.Admin.ApplyOperation(op, payload)
			operation := shop.Dispatcher.BuildOperation(op, payload)
			operation["baseVersion"] = 1

			shop.Dispatcher.Post("/outbox", operation).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeRecordChanged)
		})
	}
}
