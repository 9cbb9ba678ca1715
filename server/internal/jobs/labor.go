package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	maxManualLaborDuration = 24 * time.Hour
	// futureEndTolerance lets a user round the end of an entry up to the next quarter of an hour.
	futureEndTolerance = 15 * time.Minute
)

type laborEntry struct {
	UserID  uuid.UUID
	EndAt   *time.Time
	IsFinal bool
}

// SaveLaborEntry adds a finished labor entry, or corrects an existing one.
func SaveLaborEntry(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveLaborEntryPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	entry, err := findLaborEntry(ctx, tx, job.ID, payload.ID)
	if err != nil {
		return err
	}
	sql := `INSERT INTO labor_entries (company_id, id, job_id, user_id, start_at, end_at) VALUES ($1, $2, $3, $4, $5, $6)`
	if entry != nil {
		if err := requireOwnEntry(tx, entry.UserID); err != nil {
			return err
		}
		sql = `UPDATE labor_entries SET user_id = $4, start_at = $5, end_at = $6, is_final = true
			WHERE company_id = $1 AND id = $2 AND job_id = $3`
	}
	if err := acceptLaborChange(ctx, tx, job, payload.UserID); err != nil {
		return err
	}
	if err := validateLaborRange(tx, payload.StartAt, payload.EndAt); err != nil {
		return err
	}

	// The clock skew moves the entry only as far as is needed for it to end in the past.
	shift := -min(tx.Origin.ClockSkew, max(payload.EndAt.Sub(tx.Now), 0))
	_, err = tx.Exec(ctx, sql, tx.CompanyID, payload.ID, job.ID, payload.UserID, payload.StartAt.Add(shift), payload.EndAt.Add(shift))
	if err != nil {
		return fmt.Errorf("save labor entry %s: %w", payload.ID, err)
	}
	return nil
}

// RemoveLaborEntry deletes a labor entry. An id that matches none is already removed.
func RemoveLaborEntry(ctx context.Context, tx *database.CompanyTx, payload openapi.RemoveLaborEntryPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	entry, err := findLaborEntry(ctx, tx, job.ID, payload.LaborEntryID)
	if err != nil || entry == nil {
		return err
	}
	if err := acceptLaborChange(ctx, tx, job, entry.UserID); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `DELETE FROM labor_entries WHERE company_id = $1 AND id = $2`, tx.CompanyID, payload.LaborEntryID)
	if err != nil {
		return fmt.Errorf("delete labor entry %s: %w", payload.LaborEntryID, err)
	}
	return nil
}

func acceptLaborChange(ctx context.Context, tx *database.CompanyTx, job *Job, ownerID uuid.UUID) error {
	if err := requireOwnEntry(tx, ownerID); err != nil {
		return err
	}
	if err := acceptEntry(ctx, tx, job, openapi.ReviewKindLateLabor, ""); err != nil {
		return err
	}
	return requireEditableEntry(ctx, tx, job, ownerID)
}

func validateLaborRange(tx *database.CompanyTx, startAt, endAt time.Time) error {
	if duration := endAt.Sub(startAt); duration <= 0 || duration > maxManualLaborDuration {
		return apperror.NewField(openapi.ErrorCodeLaborRangeInvalid, "endAt",
			"endAt must be after startAt, by at most %s", maxManualLaborDuration)
	}
	if endAt.Add(-tx.Origin.ClockSkew).After(tx.Now.Add(futureEndTolerance)) {
		return apperror.NewField(openapi.ErrorCodeLaborRangeInvalid, "endAt", "endAt is in the future")
	}
	return nil
}

// findLaborEntry returns nil when the job has no entry with this id.
func findLaborEntry(ctx context.Context, tx *database.CompanyTx, jobID, entryID uuid.UUID) (*laborEntry, error) {
	entries, err := database.QueryRecords[laborEntry](ctx, tx, `
		SELECT user_id, end_at, is_final FROM labor_entries WHERE company_id = $1 AND id = $2 AND job_id = $3`,
		tx.CompanyID, entryID, jobID)
	if err != nil || len(entries) == 0 {
		return nil, err
	}
	return &entries[0], nil
}
