package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// StartTimer opens a labor entry for the user and puts the job in progress. It closes any other timer
// of the user.
func StartTimer(ctx context.Context, tx *database.CompanyTx, payload openapi.StartTimerPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	workError := requireWorkable(tx, job)
	if job.IsStale && (workError != nil || job.Status == openapi.JobStatusOnHold) {
		// The entry has zero length until its stopTimer gives the end.
		if err := insertTimer(ctx, tx, payload, &tx.Origin.PerformedAt); err != nil {
			return err
		}
		return FlagLateEntry(ctx, tx, job, openapi.ReviewKindLateLabor, "")
	}
	if workError != nil {
		return workError
	}
	if err := StopUserTimer(ctx, tx, tx.UserID); err != nil {
		return err
	}
	if err := insertTimer(ctx, tx, payload, nil); err != nil {
		return err
	}
	return startJob(ctx, tx, job)
}

// startJob puts the job in progress, and assigns an unassigned job to the user. It does nothing for a
// stale operation or a job that the user cannot work.
func startJob(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	canStart := !job.IsStale && !job.IsClosed() && canWork(tx, job)
	if !canStart || job.Status == openapi.JobStatusInProgress {
		return nil
	}
	if job.AssigneeID == nil {
		setAssignee(tx, job, &tx.UserID)
	}
	if job.StartedAt == nil {
		job.StartedAt = new(getEventTime(tx, job))
	}
	job.Status, job.HoldReason = openapi.JobStatusInProgress, ""
	return saveJobState(ctx, tx, job)
}

// StopTimer gives a timer its end, also when the server has stopped it since. It leaves alone an
// entry that was corrected or removed.
func StopTimer(ctx context.Context, tx *database.CompanyTx, payload openapi.StopTimerPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	entry, err := findLaborEntry(ctx, tx, job.ID, payload.LaborEntryID)
	if err == nil && entry == nil {
		entry, err = restoreTimer(ctx, tx, job, payload.LaborEntryID)
	}
	if err != nil || entry == nil || entry.IsFinal {
		return err
	}
	if err := requireOwnEntry(tx, entry.UserID); err != nil {
		return err
	}
	if entry.UserID != tx.UserID {
		if entry.EndAt != nil {
			return nil
		}
		return stopJobTimers(ctx, tx, job.ID, &entry.UserID)
	}

	// Both ends move by the clock skew, which preserves the duration that the device measured.
	startAt, endAt := payload.StartAt.Add(-tx.Origin.ClockSkew), tx.Origin.PerformedAt
	_, err = tx.Exec(ctx, `
		UPDATE labor_entries
		SET start_at = CASE WHEN $3::timestamptz <= $4 THEN $3 ELSE least(start_at, $4) END, end_at = $4, is_final = true
		WHERE company_id = $1 AND id = $2`, tx.CompanyID, payload.LaborEntryID, startAt, endAt)
	if err != nil {
		return fmt.Errorf("stop timer %s: %w", payload.LaborEntryID, err)
	}
	return FlagLateEntry(ctx, tx, job, openapi.ReviewKindLateLabor, "")
}

// restoreTimer inserts the user's entry whose startTimer the database lacks, as it does after a restore.
// It returns nil for a removed entry, and for a dispatcher who can be stopping another user's timer.
func restoreTimer(ctx context.Context, tx *database.CompanyTx, job *Job, entryID uuid.UUID) (*laborEntry, error) {
	if tx.IsDispatcher() && !isActor(tx, job.AssigneeID) {
		return nil, nil
	}
	startIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT id FROM operations
		WHERE company_id = $1 AND job_id = $2 AND op = 'startTimer' AND lower(payload ->> 'laborEntryId') = $3`,
		tx.CompanyID, job.ID, entryID.String())
	if err != nil || len(startIDs) > 0 {
		return nil, err
	}
	entry := &laborEntry{UserID: tx.UserID, EndAt: &tx.Origin.PerformedAt}
	return entry, insertTimer(ctx, tx, openapi.StartTimerPayload{JobID: job.ID, LaborEntryID: entryID}, entry.EndAt)
}

// StopUserTimer gives the user's running timer, if there is one, a provisional end.
func StopUserTimer(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	jobIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE labor_entries SET end_at = greatest(start_at, $3)
		WHERE company_id = $1 AND user_id = $2 AND end_at IS NULL
		RETURNING job_id`, tx.CompanyID, userID, tx.Origin.PerformedAt)
	if err != nil || len(jobIDs) == 0 {
		return err
	}
	_, err = TouchJob(ctx, tx, jobIDs[0])
	return err
}

// stopJobTimers gives the job's running timers a provisional end. A nil userID selects every user's.
func stopJobTimers(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, userID *uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE labor_entries SET end_at = greatest(start_at, $3)
		WHERE company_id = $1 AND job_id = $2 AND end_at IS NULL AND user_id = coalesce($4, user_id)`,
		tx.CompanyID, jobID, tx.Origin.PerformedAt, userID)
	if err != nil {
		return fmt.Errorf("stop timers of job %s: %w", jobID, err)
	}
	return nil
}

func insertTimer(ctx context.Context, tx *database.CompanyTx, payload openapi.StartTimerPayload, endAt *time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO labor_entries (company_id, id, job_id, user_id, start_at, end_at, is_final)
		VALUES ($1, $2, $3, $4, $5, $6, false)`,
		tx.CompanyID, payload.LaborEntryID, payload.JobID, tx.UserID, tx.Origin.PerformedAt, endAt)
	if err != nil {
		return fmt.Errorf("insert timer %s: %w", payload.LaborEntryID, err)
	}
	return nil
}
