// Package notifications stores what users are told about their jobs, until a phone acknowledges it.
package notifications

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// emailDelay is how long a phone has to acknowledge one of emailedKinds before it is sent by email.
const emailDelay = 30 * time.Second

var emailedKinds = []openapi.NotificationKind{
	openapi.NotificationKindAssignment, openapi.NotificationKindReassignment,
	openapi.NotificationKindCancellation, openapi.NotificationKindReminder,
}

// NotifyUser stores a notification worded from the job's state in tx, so callers update the job first.
// It does nothing when userID is the actor.
func NotifyUser(ctx context.Context, tx *database.CompanyTx, kind openapi.NotificationKind, userID, jobID uuid.UUID) error {
	if userID == tx.UserID {
		return nil
	}
	return InsertNotification(ctx, tx, NewNotification{ID: uuid.NewString(), Kind: kind, UserID: userID, JobID: jobID})
}

// NewNotification is a notification whose id the caller chooses.
type NewNotification struct {
	ID     string
	Kind   openapi.NotificationKind
	UserID uuid.UUID
	JobID  uuid.UUID
}

// InsertNotification stores notification in place of any unacknowledged one of the same user, job and kind.
func InsertNotification(ctx context.Context, tx *database.CompanyTx, notification NewNotification) error {
	job, err := loadJobSummary(ctx, tx, notification.JobID)
	if err != nil {
		return err
	}
	title, body := job.formatNotification(notification.Kind)
	var emailDueAt *time.Time
	if slices.Contains(emailedKinds, notification.Kind) {
		emailDueAt = new(tx.Now.Add(emailDelay))
	}
	_, err = tx.Exec(ctx, `
		WITH superseded AS (
			DELETE FROM notifications
			WHERE company_id = $1 AND user_id = $2 AND kind = $4 AND job_id = $5 AND acknowledged_at IS NULL
		)
		INSERT INTO notifications (company_id, user_id, id, kind, job_id, title, body, created_at, revision, email_due_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		tx.CompanyID, notification.UserID, notification.ID, notification.Kind, notification.JobID,
		title, body, tx.Now, tx.Revision, emailDueAt)
	if err != nil {
		return fmt.Errorf("insert notification %s: %w", notification.ID, err)
	}
	tx.SignalUser(database.SignalNotification, notification.UserID)
	return nil
}
