package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/photos"
)

// linkFollowUpCall gives a new call the notes and photos of the PM job's failed items.
func linkFollowUpCall(ctx context.Context, tx *database.CompanyTx, call *Job, pmJobID uuid.UUID) error {
	pmJob, err := LoadJobForUpdate(ctx, tx, pmJobID)
	if err != nil {
		return err
	}
	if pmJob.Type != openapi.JobTypePm || pmJob.MachineID != call.MachineID {
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "sourcePmJobId",
			"sourcePmJobId %s is not a PM job of machine %s", pmJobID, call.MachineID)
	}
	// Notes sort by time, so a microsecond per item keeps them in checklist order.
	_, err = tx.Exec(ctx, `
		INSERT INTO job_notes (company_id, id, job_id, kind, text, author_id, created_at)
		SELECT company_id, gen_random_uuid(), $3, 'follow_up', concat_ws(': ', text, nullif(note, '')),
			coalesce(answered_by, $4), $5::timestamptz + item_index * interval '1 microsecond'
		FROM checklist_items WHERE company_id = $1 AND job_id = $2 AND result = 'fail'`,
		tx.CompanyID, pmJobID, call.ID, tx.UserID, call.CreatedAt)
	if err != nil {
		return fmt.Errorf("copy failed items of PM job %s: %w", pmJobID, err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE review_items SET resolved_at = $3
		WHERE company_id = $1 AND job_id = $2 AND kind = 'failed_item' AND resolved_at IS NULL`, tx.CompanyID, pmJobID, tx.Now)
	if err != nil {
		return fmt.Errorf("resolve failed items of PM job %s: %w", pmJobID, err)
	}
	return shareFailedItemPhotos(ctx, tx, pmJobID)
}

// shareFailedItemPhotos also runs after each upload, because photos usually arrive after the call.
func shareFailedItemPhotos(ctx context.Context, tx *database.CompanyTx, pmJobID uuid.UUID) error {
	callIDs, err := photos.CopyToFollowUpCalls(ctx, tx, pmJobID)
	if err != nil {
		return err
	}
	for _, callID := range callIDs {
		if _, err := TouchJob(ctx, tx, callID); err != nil {
			return err
		}
	}
	return nil
}
