package outbox

import (
	"context"
	"maps"

	"github.com/oapi-codegen/runtime"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

var errMalformedPayload = apperror.NewField(openapi.ErrorCodeFieldInvalid, "payload", "payload does not match the schema of op")

// applyFunc is a feature function bound to its decoded payload.
type applyFunc func(ctx context.Context, tx *database.CompanyTx) error

// handler binds a validated JSON payload to a feature function.
type handler func(payload any) (applyFunc, error)

// handlerTable maps each op to its handler.
type handlerTable map[string]handler

func buildHandlerTable() handlerTable {
	table := handlerTable{}
	for _, handlers := range []handlerTable{jobHandlers, equipmentHandlers, customerHandlers, inventoryHandlers, billingHandlers} {
		maps.Copy(table, handlers)
	}
	return table
}

func newHandler[Payload any](apply func(context.Context, *database.CompanyTx, Payload) error) handler {
	return func(value any) (applyFunc, error) {
		var payload Payload
		if err := runtime.BindJSONValue(value, &payload); err != nil {
			return nil, errMalformedPayload
		}
		return func(ctx context.Context, tx *database.CompanyTx) error { return apply(ctx, tx, payload) }, nil
	}
}
