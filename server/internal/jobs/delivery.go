package jobs

import (
	"context"
	"fmt"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/notifications"
)

// undeliveredJobSQL matches the job whose assignment to user $2 the notification $3 announces.
const undeliveredJobSQL = `
	company_id = $1 AND assignee_id = $2 AND delivered_at IS NULL AND id = (
		SELECT job_id FROM notifications
		WHERE company_id = $1 AND user_id = $2 AND id = $3 AND kind IN ('assignment', 'pm_due') AND acknowledged_at IS NULL
	)`

// RecordDelivery acknowledges a notification that reached the actor's phone. For an assignment it also
// sets the job's deliveredAt, and only then takes the company's lock.
func RecordDelivery(ctx context.Context, db *database.DB, actor database.Actor, notificationID string) error {
	var isUndelivered bool
	err := db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM jobs WHERE `+undeliveredJobSQL+`)`,
		actor.CompanyID, actor.UserID, notificationID).Scan(&isUndelivered)
	if err == nil && isUndelivered {
		err = database.RunCompanyTx(ctx, db, actor, func(tx *database.CompanyTx) error {
			_, err := tx.Exec(ctx, `UPDATE jobs SET delivered_at = $4, version = $5 WHERE `+undeliveredJobSQL,
				tx.CompanyID, tx.UserID, notificationID, tx.Now, tx.Revision)
			return err
		})
	}
	if err != nil {
		return fmt.Errorf("record delivery of notification %s: %w", notificationID, err)
	}
	return notifications.AcknowledgeNotification(ctx, db, actor, notificationID)
}
