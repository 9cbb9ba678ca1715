package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// requireWorkable returns an error unless the job is open and the user is its assignee or a dispatcher.
func requireWorkable(tx *database.CompanyTx, job *Job) error {
	if !canWork(tx, job) {
		return apperror.New(openapi.ErrorCodeForbidden, "job %s is not assigned to user %s", job.ID, tx.UserID)
	}
	return requireOpen(job)
}

func requireOpen(job *Job) error {
	if job.IsClosed() {
		return apperror.New(openapi.ErrorCodeJobClosed, "job %s is %s", job.ID, job.Status)
	}
	return nil
}

func requireOwnEntry(tx *database.CompanyTx, ownerID uuid.UUID) error {
	if ownerID != tx.UserID && !tx.IsDispatcher() {
		return apperror.New(openapi.ErrorCodeForbidden, "changing an entry of user %s requires role dispatcher", ownerID)
	}
	return nil
}

// requireEditableEntry freezes labor and parts once the job is invoiced, except for what a user did
// to their own entry before they could know.
func requireEditableEntry(ctx context.Context, tx *database.CompanyTx, job *Job, ownerID uuid.UUID) error {
	if job.IsStale && ownerID == tx.UserID {
		return nil
	}
	return requireUninvoiced(ctx, tx, job)
}

func requireUninvoiced(ctx context.Context, tx *database.CompanyTx, job *Job) error {
	var isInvoiced bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM invoiced_jobs WHERE company_id = $1 AND job_id = $2)`,
		tx.CompanyID, job.ID).Scan(&isInvoiced)
	if err != nil {
		return fmt.Errorf("read invoice state of job %s: %w", job.ID, err)
	}
	if isInvoiced {
		return apperror.New(openapi.ErrorCodeJobInvoiced, "job %s has an issued invoice", job.ID)
	}
	return nil
}

// canWork includes the creator of a call that nobody is assigned to.
func canWork(tx *database.CompanyTx, job *Job) bool {
	return tx.IsDispatcher() || isActor(tx, job.AssigneeID) || (job.AssigneeID == nil && isActor(tx, job.CreatedBy))
}

func isActor(tx *database.CompanyTx, userID *uuid.UUID) bool {
	return userID != nil && *userID == tx.UserID
}
