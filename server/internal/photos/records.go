package photos

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// InsertRecord stores the row of a photo taken by the user, whose TakenAt becomes the server's time
// when it is zero or in the future. It returns false when the job already has the photo, removed or not.
func InsertRecord(ctx context.Context, tx *database.CompanyTx, photo openapi.Photo) (bool, error) {
	if photo.TakenAt.IsZero() || photo.TakenAt.After(tx.Now) {
		photo.TakenAt = tx.Now
	}
	result, err := tx.Exec(ctx, `
		INSERT INTO photos (company_id, id, job_id, checklist_item_id, is_damage, storage_key, taken_by, taken_at)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8
		WHERE NOT EXISTS (SELECT FROM photos WHERE company_id = $1 AND id = $2 AND job_id = $3)`,
		tx.CompanyID, photo.ID, photo.JobID, photo.ChecklistItemID, photo.IsDamage, photo.StorageKey, tx.UserID, photo.TakenAt)
	if err != nil {
		return false, fmt.Errorf("insert photo %s: %w", photo.ID, err)
	}
	return result.RowsAffected() > 0, nil
}

// RemoveRecord marks a photo removed and returns its IsDamage and TakenBy, or pgx.ErrNoRows.
func RemoveRecord(ctx context.Context, tx *database.CompanyTx, jobID, photoID uuid.UUID) (openapi.Photo, error) {
	return database.QueryRecord[openapi.Photo](ctx, tx, `
		UPDATE photos SET removed_at = $4 WHERE company_id = $1 AND id = $2 AND job_id = $3 AND removed_at IS NULL
		RETURNING is_damage, taken_by`, tx.CompanyID, photoID, jobID, tx.Now)
}

// CopyToFollowUpCalls gives the PM job's follow-up calls the photos of its failed items that they
// lack, and returns the ids of the calls that gained any. The copies share the stored files.
func CopyToFollowUpCalls(ctx context.Context, tx *database.CompanyTx, pmJobID uuid.UUID) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, tx, `
		WITH copies AS (
			INSERT INTO photos (company_id, id, job_id, storage_key, taken_at, taken_by)
			SELECT $1, gen_random_uuid(), call.id, photo.storage_key, photo.taken_at, photo.taken_by
			FROM photos AS photo
			JOIN checklist_items AS item ON item.company_id = $1 AND item.id = photo.checklist_item_id
			JOIN jobs AS call ON call.company_id = $1 AND call.source_pm_job_id = photo.job_id
			WHERE photo.company_id = $1 AND photo.job_id = $2 AND photo.removed_at IS NULL AND item.result = 'fail'
				AND NOT EXISTS (SELECT FROM photos WHERE company_id = $1 AND job_id = call.id AND storage_key = photo.storage_key)
			RETURNING job_id
		)
		SELECT DISTINCT job_id FROM copies`, tx.CompanyID, pmJobID)
}
