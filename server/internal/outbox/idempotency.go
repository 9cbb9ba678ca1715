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

func findRecord(ctx context.Context, tx *database.CompanyTx, operation openapi.Operation) (idempotencyRecord, bool, error) {
	var record idempotencyRecord
	var isSameOperation bool
	err := tx.QueryRow(ctx, `
		SELECT is_conflict, affected_ids, user_id = $3 AND op = $4 AND payload = $5
		FROM operations WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, operation.ID, tx.UserID, operation.Op, operation.Payload,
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

// insertRecord adds the record to the timeline of the first job that the handler marked as affected.
func insertRecord(ctx context.Context, tx *database.CompanyTx, operation openapi.Operation, record idempotencyRecord) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO operations (company_id, id, user_id, op, payload, is_conflict, affected_ids,
			performed_at, received_at, revision, job_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, ($7::jsonb -> 'jobs' ->> 0)::uuid)`,
		tx.CompanyID, operation.ID, tx.UserID, operation.Op, operation.Payload, record.IsConflict, record.AffectedIDs,
		tx.Origin.PerformedAt, tx.Now, tx.Revision)
	if err != nil {
		return fmt.Errorf("insert idempotency record %s: %w", operation.ID, err)
	}
	return nil
}
