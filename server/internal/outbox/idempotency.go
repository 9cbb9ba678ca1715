package outbox

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

type idempotencyRecord struct {
	IsConflict  bool
	AffectedIDs database.RecordIDs
}

func findRecord(
	ctx context.Context, q database.Querier, actor database.Actor, operation openapi.Operation,
) (idempotencyRecord, bool, error) {
	var record idempotencyRecord
	var isSameOperation bool
	err := q.QueryRow(ctx, `
		SELECT is_conflict, affected_ids, user_id = $3 AND op = $4 AND payload = $5
		FROM operations WHERE company_id = $1 AND id = $2`,
		actor.CompanyID, operation.ID, actor.UserID, operation.Op, operation.Payload,
	).Scan(&record.IsConflict, &record.AffectedIDs, &isSameOperation)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return record, false, nil
	case err != nil:
		return record, false, fmt.Errorf("read idempotency record %s: %w", operation.ID, err)
	case !isSameOperation:
		return record, false, apperror.NewField(openapi.ErrorCodeDuplicateID, "id",
			"id %s belongs to a different operation", operation.ID)
	}
	return record, true, nil
}

// queueRecord adds the record to the timeline of the first job that the handler marked as affected.
func queueRecord(tx *database.CompanyTx, operation openapi.Operation, record idempotencyRecord) {
	tx.QueueBeforeCommit(`
		INSERT INTO operations (company_id, id, user_id, op, payload, is_conflict, affected_ids,
			performed_at, received_at, revision, job_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, ($7::jsonb -> 'jobs' ->> 0)::uuid)`,
		tx.CompanyID, operation.ID, tx.UserID, operation.Op, operation.Payload, record.IsConflict, record.AffectedIDs,
		tx.Origin.PerformedAt, tx.Now, tx.Revision)
}
