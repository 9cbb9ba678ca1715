// Package outbox answers POST /outbox: it applies each operation at most once.
package outbox

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"time"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/changefeed"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Processor applies operations.
type Processor struct {
	db       *database.DB
	contract *contract.Contract
	handlers handlerTable
}

// Result is the outcome of an operation with the current state of the records that it affected.
type Result struct {
	IsConflict bool
	Changes    openapi.Changes
}

// NewProcessor returns a Processor for every operation of apiContract.
func NewProcessor(db *database.DB, apiContract *contract.Contract) *Processor {
	return &Processor{db: db, contract: apiContract, handlers: buildHandlerTable()}
}

// ApplyOperation applies operation, or returns its stored outcome when it is a replay. A rejected
// operation stores nothing, so the device can retry it.
func (p *Processor) ApplyOperation(ctx context.Context, actor database.Actor, operation openapi.Operation) (Result, error) {
	apply, err := p.decodeOperation(operation)
	if err != nil {
		return Result{}, err
	}

	record, commitErr := p.commitOperation(ctx, actor, operation, apply)
	if commitErr != nil {
		// A replay always fails and rolls back, at the latest on the primary key of its idempotency record.
		var isReplay bool
		if record, isReplay, err = findRecord(ctx, p.db, actor, operation); !isReplay {
			return Result{}, cmp.Or(err, commitErr)
		}
	}

	changes, err := changefeed.LoadRecords(ctx, p.db, actor, record.AffectedIDs)
	return Result{IsConflict: record.IsConflict, Changes: changes}, err
}

// commitOperation stores the operation's effect and its idempotency record in one transaction.
func (p *Processor) commitOperation(
	ctx context.Context, actor database.Actor, operation openapi.Operation, apply applyFunc,
) (record idempotencyRecord, err error) {
	if minimumRole := p.contract.GetOperationRole(operation.Op); !actor.HasRole(minimumRole) {
		return record, apperror.New(openapi.ErrorCodeForbidden, "op %s requires role %s", operation.Op, minimumRole)
	}
	err = database.RunCompanyTx(ctx, p.db, actor, func(tx *database.CompanyTx) error {
		tx.Origin = buildOrigin(operation, tx.Now)

		// A conflict commits, because its handler has saved the operation's text as a note.
		err := apply(ctx, tx)
		isConflict := apperror.HasCode(err, openapi.ErrorCodeVersionConflict)
		if err != nil && !isConflict {
			return err
		}
		record = idempotencyRecord{IsConflict: isConflict, AffectedIDs: tx.AffectedIDs}
		queueRecord(tx, operation, record)
		return nil
	})
	return record, err
}

func (p *Processor) decodeOperation(operation openapi.Operation) (applyFunc, error) {
	bindPayload, isKnown := p.handlers[operation.Op]
	if !isKnown {
		return nil, apperror.NewField(openapi.ErrorCodeUnknownOperation, "op", "op %q is not implemented", operation.Op)
	}
	// runtime.BindJSONValue cannot bind a float64 of 1,000,000 or more to an integer field.
	decoder := json.NewDecoder(bytes.NewReader(operation.Payload))
	decoder.UseNumber()
	var payload any
	if err := decoder.Decode(&payload); err != nil {
		return nil, errMalformedPayload
	}
	if err := contract.ValidateValue(p.contract.GetPayloadSchema(operation.Op), payload); err != nil {
		return nil, err
	}
	return bindPayload(payload)
}

func buildOrigin(operation openapi.Operation, now time.Time) database.Origin {
	origin := database.Origin{
		OperationID: operation.ID,
		DeviceID:    operation.DeviceID,
		BaseVersion: operation.BaseVersion,
		PerformedAt: operation.PerformedAt.UTC(),
	}
	if origin.PerformedAt.After(now) {
		origin.PerformedAt, origin.ClockSkew = now, origin.PerformedAt.Sub(now)
	}
	return origin
}
