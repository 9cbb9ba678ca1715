package jobs

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// completeJob stops the job's timers and marks it completed. The caller has checked that it may be.
func completeJob(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	job.CompletedAt, job.ClosedBy = new(getEventTime(tx, job)), &tx.UserID
	job.CancelReason, job.IsAutoCancelled = "", false
	return closeJob(ctx, tx, job, openapi.JobStatusCompleted)
}

// CancelJob cancels an open call or PM job.
func CancelJob(ctx context.Context, tx *database.CompanyTx, payload openapi.CancelJobPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	if err := rejectStaleOperation(ctx, tx, job, payload.Reason); err != nil {
		return err
	}
	if err := requireOpen(job); err != nil {
		return err
	}
	job.ClosedBy = &tx.UserID
	if err := saveCancellation(ctx, tx, job, payload.Reason); err != nil {
		return err
	}
	if job.IsMachineDown {
		return RefreshMachineStatus(ctx, tx, job.MachineID)
	}
	return nil
}

// AutoCancelJob cancels an open job that the server no longer needs. Users read reason.
func AutoCancelJob(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, reason string) error {
	job, err := TouchJob(ctx, tx, jobID)
	if err != nil {
		return err
	}
	job.IsAutoCancelled = true
	return saveCancellation(ctx, tx, job, reason)
}

func saveCancellation(ctx context.Context, tx *database.CompanyTx, job *Job, reason string) error {
	job.CancelReason = strings.TrimSpace(reason)
	if err := closeJob(ctx, tx, job, openapi.JobStatusCancelled); err != nil {
		return err
	}
	return notifyAssignee(ctx, tx, job, openapi.NotificationKindCancellation)
}

func closeJob(ctx context.Context, tx *database.CompanyTx, job *Job, status openapi.JobStatus) error {
	job.Status, job.ClosedAt, job.HoldReason = status, new(getEventTime(tx, job)), ""
	if err := stopJobTimers(ctx, tx, job.ID, nil); err != nil {
		return err
	}
	return saveJobState(ctx, tx, job)
}
