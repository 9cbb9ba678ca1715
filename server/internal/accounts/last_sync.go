package accounts

import (
	"context"
	"fmt"

	"wrenchline/server/internal/database"
)

// RecordSync stores the time of the actor's latest pull, at most once a minute.
func RecordSync(ctx context.Context, db *database.DB, actor database.Actor) error {
	_, err := db.Exec(ctx, `
		UPDATE users SET last_synced_at = $3
		WHERE company_id = $1 AND id = $2
			AND (last_synced_at IS NULL OR last_synced_at < $3::timestamptz - interval '1 minute')`,
		actor.CompanyID, actor.UserID, db.Now())
	if err != nil {
		return fmt.Errorf("record sync of user %s: %w", actor.UserID, err)
	}
	return nil
}
