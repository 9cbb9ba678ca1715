package jobs

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

// Job is the state of a call or PM job that the operations' rules read and change.
type Job struct {
	ID              uuid.UUID
	Type            openapi.JobType
	MachineID       uuid.UUID
	ScheduleID      *uuid.UUID
	Status          openapi.JobStatus
	AssigneeID      *uuid.UUID
	PastAssigneeIDs []uuid.UUID
	CreatedBy       *uuid.UUID
	CreatedAt       time.Time
	AssignedAt      *time.Time
	DeliveredAt     *time.Time
	StartedAt       *time.Time
	CompletedAt     *time.Time
	ClosedAt        *time.Time
	ClosedBy        *uuid.UUID
	CancelReason    string
	HoldReason      string
	Findings        string
	IsMachineDown   bool
	IsAutoCancelled bool
	// IsStale is true when another device changed the status, assignee or findings after the
	// operation's baseVersion.
	IsStale bool
}

// IsClosed reports whether the job is completed or cancelled.
func (job *Job) IsClosed() bool {
	return job.ClosedAt != nil
}

// TouchJob gives the job the transaction's revision, marks it as affected, signals its assignee and
// returns its state. It checks no access, so an operation's own job goes through LoadJobForUpdate.
func TouchJob(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (*Job, error) {
	// A request from the assignee shows that the assignment has reached their phone.
	job, err := database.QueryRecord[Job](ctx, tx, `
		UPDATE jobs SET version = $3, updated_at = $4,
			delivered_at = coalesce(delivered_at, CASE WHEN assignee_id = $7 THEN $4::timestamptz END)
		WHERE company_id = $1 AND id = $2
		RETURNING id, type, machine_id, schedule_id, status, assignee_id, past_assignee_ids, created_by, created_at,
			assigned_at, delivered_at, started_at, completed_at, closed_at, closed_by, cancel_reason, hold_reason,
			findings, is_machine_down, is_auto_cancelled, conflict_version > $5 AND conflict_device_id <> $6 AS is_stale`,
		tx.CompanyID, jobID, tx.Revision, tx.Now, tx.Origin.BaseVersion, tx.Origin.DeviceID, tx.UserID)
	if err != nil {
		return nil, database.MapNotFound(err, "jobId", jobID)
	}
	tx.MarkAffected(database.Jobs, jobID)
	signalAssignee(tx, job.AssigneeID)
	return &job, nil
}

// LoadJobForUpdate is TouchJob for a dispatcher, the job's creator, or a present or past assignee.
func LoadJobForUpdate(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (*Job, error) {
	job, err := TouchJob(ctx, tx, jobID)
	if err != nil {
		return nil, err
	}
	if !canWork(tx, job) && !isActor(tx, job.CreatedBy) && !slices.Contains(job.PastAssigneeIDs, tx.UserID) {
		return nil, apperror.New(openapi.ErrorCodeForbidden, "user %s has no access to job %s", tx.UserID, jobID)
	}
	return job, nil
}

func loadCallForUpdate(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (*Job, error) {
	return loadJobOfType(ctx, tx, jobID, openapi.JobTypeCall)
}

func loadJobOfType(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, expectedType openapi.JobType) (*Job, error) {
	job, err := LoadJobForUpdate(ctx, tx, jobID)
	if err != nil {
		return nil, err
	}
	if job.Type != expectedType {
		return nil, apperror.NewField(
			openapi.ErrorCodeFieldInvalid,
			"jobId",
			"job %s has type %s, expected %s",
			jobID,
			job.Type,
			expectedType,
		)
	}
	return job, nil
}

// saveJobState writes a change to the status, assignee or findings. Operations that other devices
// based on an earlier version are stale from then on.
func saveJobState(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	deviceID := tx.Origin.DeviceID
	if job.IsAutoCancelled {
		// The device whose operation caused the cancellation does not know of it either.
		deviceID = ""
	}
	_, err := tx.Exec(ctx, `
		UPDATE jobs SET conflict_version = $3, conflict_device_id = $4, status = $5, assignee_id = $6,
			past_assignee_ids = $7, assigned_at = $8, delivered_at = $9, started_at = $10, completed_at = $11,
			closed_at = $12, closed_by = $13, cancel_reason = $14, hold_reason = $15, findings = $16,
			is_auto_cancelled = $17
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, job.ID, tx.Revision, deviceID, job.Status, job.AssigneeID,
		job.PastAssigneeIDs, job.AssignedAt, job.DeliveredAt, job.StartedAt, job.CompletedAt,
		job.ClosedAt, job.ClosedBy, job.CancelReason, job.HoldReason, job.Findings, job.IsAutoCancelled)
	if err != nil {
		return fmt.Errorf("save state of job %s: %w", job.ID, err)
	}
	signalAssignee(tx, job.AssigneeID)
	return nil
}

// getEventTime returns when the user acted, but no earlier than the job's previous events, which a
// device with a different clock may have timed.
func getEventTime(tx *database.CompanyTx, job *Job) time.Time {
	return slices.MaxFunc([]time.Time{
		tx.Origin.PerformedAt, job.CreatedAt, openapi.GetValue(job.AssignedAt), openapi.GetValue(job.StartedAt),
	}, time.Time.Compare)
}

func signalAssignee(tx *database.CompanyTx, assigneeID *uuid.UUID) {
	if assigneeID != nil {
		tx.SignalUser(database.SignalSyncRequired, *assigneeID)
	}
}

func notifyAssignee(ctx context.Context, tx *database.CompanyTx, job *Job, kind openapi.NotificationKind) error {
	if job.AssigneeID == nil {
		return nil
	}
	return notifications.NotifyUser(ctx, tx, kind, *job.AssigneeID, job.ID)
}
