package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

const retentionPeriod = 30 * 24 * time.Hour

// DeleteUserNotifications deletes every notification of a user.
func DeleteUserNotifications(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM notifications WHERE company_id = $1 AND user_id = $2`, tx.CompanyID, userID); err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	return nil
}

// DeleteExpiredRows deletes notifications older than retentionPeriod. The notice for a timer that
// is still running stays, because its row is what prevents a second notice.
func DeleteExpiredRows(ctx context.Context, db *database.DB) error {
	_, err := db.Exec(ctx, `
		DELETE FROM notifications
		WHERE created_at < $1 AND id NOT IN (SELECT 'long_timer:' || id FROM labor_entries WHERE end_at IS NULL)`,
		db.Now().Add(-retentionPeriod))
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
