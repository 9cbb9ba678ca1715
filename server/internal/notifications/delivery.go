package notifications

import (
	"context"
	"fmt"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// StoredNotification is a notification with the revision that created it.
type StoredNotification struct {
	openapi.Notification
	Revision int64
}

// ListPendingNotifications returns the actor's unacknowledged notifications created after afterRevision, oldest first.
func ListPendingNotifications(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	afterRevision int64,
) ([]StoredNotification, error) {
	return database.QueryRecords[StoredNotification](ctx, q, `
		SELECT id, kind, job_id, job_type, title, body, created_at, revision FROM pending_notifications
		WHERE company_id = $1 AND user_id = $2 AND revision > $3 ORDER BY revision`,
		actor.CompanyID, actor.UserID, afterRevision)
}

// AcknowledgeNotification stops the redelivery and the email of one of the actor's notifications.
func AcknowledgeNotification(ctx context.Context, db *database.DB, actor database.Actor, notificationID string) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET acknowledged_at = $4, email_due_at = NULL
		WHERE company_id = $1 AND user_id = $2 AND id = $3 AND acknowledged_at IS NULL`,
		actor.CompanyID, actor.UserID, notificationID, db.Now())
	if err != nil {
		return fmt.Errorf("acknowledge notification %s: %w", notificationID, err)
	}
	return nil
}
