package jobs

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// RequireWorkable returns an error unless the job is open and the user is its assignee or a dispatcher.
func RequireWorkable(tx *database.CompanyTx, job *Job) error {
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

// canWork includes the creator of a call that nobody is assigned to.
func canWork(tx *database.CompanyTx, job *Job) bool {
	return tx.IsDispatcher() || isActor(tx, job.AssigneeID) || (job.AssigneeID == nil && isActor(tx, job.CreatedBy))
}

func isActor(tx *database.CompanyTx, userID *uuid.UUID) bool {
	return userID != nil && *userID == tx.UserID
}
