package jobs

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// SaveFindings replaces the findings of an open call.
func SaveFindings(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveFindingsPayload) error {
	call, err := loadWorkableCall(ctx, tx, payload.JobID, payload.Findings)
	if err != nil || call.Findings == payload.Findings {
		return err
	}
	call.Findings = payload.Findings
	return saveJobState(ctx, tx, call)
}

// CompleteCall completes a call that has findings and no running timer.
func CompleteCall(ctx context.Context, tx *database.CompanyTx, payload openapi.CompleteCallPayload) error {
	call, err := loadWorkableCall(ctx, tx, payload.JobID, payload.Findings)
	if err != nil {
		return err
	}
	if strings.TrimSpace(payload.Findings) == "" {
		return apperror.NewField(openapi.ErrorCodeFindingsRequired, "findings", "findings is blank")
	}
	if err := requireNoRunningTimer(ctx, tx, call.ID); err != nil {
		return err
	}
	call.Findings = payload.Findings
	if err := completeJob(ctx, tx, call); err != nil {
		return err
	}
	if openapi.GetValue(payload.IsBackInService) {
		if err := RefreshMachineStatus(ctx, tx, call.MachineID); err != nil {
			return err
		}
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindUpdate)
}

// HoldCall puts a call that is in progress on hold, and stops its timers.
func HoldCall(ctx context.Context, tx *database.CompanyTx, payload openapi.HoldCallPayload) error {
	call, err := loadWorkableCall(ctx, tx, payload.JobID, payload.Reason)
	if err != nil {
		return err
	}
	if call.Status != openapi.JobStatusInProgress {
		return newTransitionError("holdCall", call)
	}
	call.Status, call.HoldReason = openapi.JobStatusOnHold, strings.TrimSpace(payload.Reason)
	if call.HoldReason == "" {
		return apperror.NewField(openapi.ErrorCodeReasonRequired, "reason", "reason is blank")
	}
	if err := stopJobTimers(ctx, tx, call.ID, nil); err != nil {
		return err
	}
	if err := saveJobState(ctx, tx, call); err != nil {
		return err
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindHold)
}

// ResumeCall puts a held call back in progress.
func ResumeCall(ctx context.Context, tx *database.CompanyTx, payload openapi.ResumeCallPayload) error {
	call, err := loadWorkableCall(ctx, tx, payload.JobID, "")
	if err != nil {
		return err
	}
	if call.Status != openapi.JobStatusOnHold {
		return newTransitionError("resumeCall", call)
	}
	if err := startJob(ctx, tx, call); err != nil {
		return err
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindUpdate)
}

// ReopenCall returns a completed or cancelled call to its assignee as a new assignment.
func ReopenCall(ctx context.Context, tx *database.CompanyTx, payload openapi.ReopenCallPayload) error {
	call, err := loadCallForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	if err := rejectStaleOperation(ctx, tx, call, ""); err != nil {
		return err
	}
	if !call.IsClosed() {
		return newTransitionError("reopenCall", call)
	}
	if err := requireUninvoiced(ctx, tx, call); err != nil {
		return err
	}

	call.CompletedAt, call.ClosedAt, call.ClosedBy, call.CancelReason = nil, nil, nil, ""
	setAssignee(tx, call, call.AssigneeID)
	call.Status = openapi.JobStatusInProgress
	if call.StartedAt == nil {
		call.Status = getUnstartedCallStatus(call.AssigneeID)
	}
	if err := saveJobState(ctx, tx, call); err != nil {
		return err
	}
	if call.IsMachineDown {
		if err := RefreshMachineStatus(ctx, tx, call.MachineID); err != nil {
			return err
		}
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindAssignment)
}

// loadWorkableCall checks access, conflict and permission, in that order. A conflict saves text as a note.
func loadWorkableCall(ctx context.Context, tx *database.CompanyTx, callID uuid.UUID, text string) (*Job, error) {
	call, err := loadCallForUpdate(ctx, tx, callID)
	if err != nil {
		return nil, err
	}
	if err := rejectStaleOperation(ctx, tx, call, text); err != nil {
		return nil, err
	}
	return call, requireWorkable(tx, call)
}

func requireNoRunningTimer(ctx context.Context, tx *database.CompanyTx, callID uuid.UUID) error {
	var isRunning bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM labor_entries WHERE company_id = $1 AND job_id = $2 AND end_at IS NULL)`,
		tx.CompanyID, callID).Scan(&isRunning)
	if err != nil {
		return fmt.Errorf("find running timers of call %s: %w", callID, err)
	}
	if isRunning {
		return apperror.New(openapi.ErrorCodeTimerRunning, "call %s has an open labor entry", callID)
	}
	return nil
}

func newTransitionError(op string, call *Job) error {
	return apperror.New(openapi.ErrorCodeInvalidTransition, "op %s does not apply to status %s", op, call.Status)
}
