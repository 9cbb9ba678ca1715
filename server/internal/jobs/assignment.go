package jobs

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

// AssignJob assigns, reassigns or unassigns an open job, and stops the former assignee's timer.
func AssignJob(ctx context.Context, tx *database.CompanyTx, payload openapi.AssignJobPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	if err := rejectStaleOperation(ctx, tx, job, ""); err != nil {
		return err
	}
	if err := requireOpen(job); err != nil {
		return err
	}
	formerAssigneeID := job.AssigneeID
	if openapi.GetValue(formerAssigneeID) == openapi.GetValue(payload.AssigneeID) {
		return nil
	}
	if err := validateAssignee(ctx, tx, job, payload.AssigneeID); err != nil {
		return err
	}

	setAssignee(tx, job, payload.AssigneeID)
	if job.Type == openapi.JobTypeCall && job.StartedAt == nil {
		job.Status = getUnstartedCallStatus(job.AssigneeID)
	}
	if err := saveJobState(ctx, tx, job); err != nil {
		return err
	}
	if formerAssigneeID != nil {
		if err := stopJobTimers(ctx, tx, job.ID, formerAssigneeID); err != nil {
			return err
		}
		if err := notifications.NotifyUser(ctx, tx, openapi.NotificationKindReassignment, *formerAssigneeID, job.ID); err != nil {
			return err
		}
	}
	return notifyAssignee(ctx, tx, job, openapi.NotificationKindAssignment)
}

func validateAssignee(ctx context.Context, tx *database.CompanyTx, job *Job, assigneeID *uuid.UUID) error {
	if assigneeID == nil {
		if job.StartedAt != nil {
			return apperror.NewField(openapi.ErrorCodeJobStarted, "assigneeId", "job %s has started, so assigneeId is required", job.ID)
		}
		return nil
	}
	isActive, err := isAssigneeActive(ctx, tx, *assigneeID)
	if err != nil {
		return err
	}
	if !isActive {
		return apperror.NewField(openapi.ErrorCodeAssigneeInactive, "assigneeId", "user %s is not active", assigneeID)
	}
	return nil
}

func isAssigneeActive(ctx context.Context, tx *database.CompanyTx, assigneeID uuid.UUID) (bool, error) {
	var isActive bool
	err := tx.QueryRow(ctx, `SELECT active FROM users WHERE company_id = $1 AND id = $2`, tx.CompanyID, assigneeID).Scan(&isActive)
	return isActive, database.MapNotFound(err, "assigneeId", assigneeID)
}

func setAssignee(tx *database.CompanyTx, job *Job, assigneeID *uuid.UUID) {
	if job.AssigneeID != nil && !slices.Contains(job.PastAssigneeIDs, *job.AssigneeID) {
		job.PastAssigneeIDs = append(job.PastAssigneeIDs, *job.AssigneeID)
	}
	assignedAt := getEventTime(tx, job)
	job.AssigneeID, job.AssignedAt, job.DeliveredAt = assigneeID, nil, nil
	if assigneeID != nil {
		job.AssignedAt = &assignedAt
	}
	// A user who takes a job gets no notification to acknowledge.
	if isActor(tx, assigneeID) {
		job.DeliveredAt = &assignedAt
	}
}

func getUnstartedCallStatus(assigneeID *uuid.UUID) openapi.JobStatus {
	if assigneeID == nil {
		return openapi.JobStatusNew
	}
	return openapi.JobStatusAssigned
}
