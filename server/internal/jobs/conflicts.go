package jobs

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// rejectStaleOperation returns version_conflict when the operation is stale, after saving text as a note.
func rejectStaleOperation(ctx context.Context, tx *database.CompanyTx, job *Job, text string) error {
	if !job.IsStale {
		return nil
	}
	if err := SaveConflictNote(ctx, tx, job, text); err != nil {
		return err
	}
	return apperror.New(openapi.ErrorCodeVersionConflict, "job %s changed after baseVersion %d", job.ID, tx.Origin.BaseVersion)
}

// SaveConflictNote keeps the text of an operation that cannot be applied, and puts the job in the
// review list. It skips text that is blank or already on the job: saveFindings and completeCall
// usually carry the same findings.
func SaveConflictNote(ctx context.Context, tx *database.CompanyTx, job *Job, text string) error {
	text = strings.TrimSpace(text)
	if text == "" || text == strings.TrimSpace(job.Findings) {
		return nil
	}
	result, err := tx.Exec(ctx, `
		INSERT INTO job_notes (company_id, id, job_id, kind, text, author_id, created_at)
		SELECT $1, $2, $3, 'conflict', $4, $5, $6
		WHERE NOT EXISTS (SELECT FROM job_notes WHERE company_id = $1 AND job_id = $3 AND text = $4 AND author_id = $5)`,
		tx.CompanyID, tx.Origin.OperationID, job.ID, text, tx.UserID, tx.Origin.PerformedAt)
	if err != nil {
		return fmt.Errorf("insert conflict note on job %s: %w", job.ID, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return addReviewItem(ctx, tx, job.ID, openapi.ReviewKindConflictNote, text)
}

// acceptEntry applies the rules for a record of what happened, such as a part or a checklist answer.
// A closed job is read-only to a technician who knew that it was closed; any other entry is accepted.
func acceptEntry(ctx context.Context, tx *database.CompanyTx, job *Job, lateKind openapi.ReviewKind, detail string) error {
	if !job.IsStale && !tx.IsDispatcher() {
		if err := requireOpen(job); err != nil {
			return err
		}
	}
	return FlagLateEntry(ctx, tx, job, lateKind, detail)
}

// acceptRemoval is acceptEntry for removing a part or photo. Only a user who can work the job may
// remove what another user added.
func acceptRemoval(ctx context.Context, tx *database.CompanyTx, job *Job, ownerID uuid.UUID, detail string) error {
	if !canWork(tx, job) {
		if err := requireOwnEntry(tx, ownerID); err != nil {
			return err
		}
	}
	return acceptEntry(ctx, tx, job, openapi.ReviewKindLateRemoval, detail)
}

// FlagLateEntry adds a review item when someone else has closed the job or taken it from the user. A
// dispatcher who edits the job's current version needs no review.
func FlagLateEntry(ctx context.Context, tx *database.CompanyTx, job *Job, lateKind openapi.ReviewKind, detail string) error {
	if tx.IsDispatcher() && !job.IsStale {
		return nil
	}
	isClosedByOtherUser := job.IsClosed() && !isActor(tx, job.ClosedBy)
	isReassigned := !isActor(tx, job.AssigneeID) && slices.Contains(job.PastAssigneeIDs, tx.UserID)
	if !isClosedByOtherUser && !isReassigned {
		return nil
	}
	return addReviewItem(ctx, tx, job.ID, lateKind, detail)
}
