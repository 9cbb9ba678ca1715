package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// LoadPmJobForUpdate is LoadJobForUpdate for an operation that applies only to PM jobs.
func LoadPmJobForUpdate(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (*Job, error) {
	return loadJobOfType(ctx, tx, jobID, openapi.JobTypePm)
}

// AcceptChecklistChange applies the rules for an answer or an added item. The assignee's first one starts the job.
func AcceptChecklistChange(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	if err := acceptEntry(ctx, tx, job, openapi.ReviewKindLateChecklist, ""); err != nil {
		return err
	}
	// A start by the office would make the assignee's queued completion stale.
	if job.AssigneeID != nil && !isActor(tx, job.AssigneeID) {
		return nil
	}
	return startJob(ctx, tx, job)
}

// CompletePmJob closes a PM job and returns its machine to service. The caller checks the checklist.
func CompletePmJob(ctx context.Context, tx *database.CompanyTx, payload openapi.CompletePmJobPayload) (*Job, error) {
	job, err := LoadPmJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return nil, err
	}
	if err := requireCompletable(ctx, tx, job); err != nil {
		return nil, err
	}
	if err := completeJob(ctx, tx, job); err != nil {
		return nil, err
	}
	if openapi.GetValue(payload.IsMeterUnreadable) {
		if err := flagUnreadableMeter(ctx, tx, job.ID); err != nil {
			return nil, err
		}
	}
	return job, RefreshMachineStatus(ctx, tx, job.MachineID)
}

// FlagMissingFollowUp puts a PM job in the review list unless it has a follow-up call. failedItems names its failed items.
func FlagMissingFollowUp(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, failedItems string) error {
	callIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT id FROM jobs WHERE company_id = $1 AND source_pm_job_id = $2 AND status <> 'cancelled'`, tx.CompanyID, jobID)
	if err != nil || len(callIDs) > 0 {
		return err
	}
	return addReviewItem(ctx, tx, jobID, openapi.ReviewKindFailedItem, failedItems)
}

func requireCompletable(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	// Work that was done outranks the server's own decision that it was not needed.
	if job.IsStale && job.IsAutoCancelled {
		return nil
	}
	if err := rejectStaleOperation(ctx, tx, job, ""); err != nil {
		return err
	}
	return requireWorkable(tx, job)
}

func flagUnreadableMeter(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE jobs SET is_meter_unreadable = true WHERE company_id = $1 AND id = $2`, tx.CompanyID, jobID)
	if err != nil {
		return fmt.Errorf("flag the meter of job %s as unreadable: %w", jobID, err)
	}
	return addReviewItem(ctx, tx, jobID, openapi.ReviewKindMeterUnreadable, "")
}
