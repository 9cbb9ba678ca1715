package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// revokeTokens invalidates every token and link of a user and closes their sockets. A disabled user's
// refresh tokens stay stored until the account is enabled, so that a refresh answers account_inactive.
func revokeTokens(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH account AS (
			UPDATE users SET tokens_revoked_at = $3, push_tokens = '{}' WHERE company_id = $1 AND id = $2
			RETURNING active, is_deleted
		)
		DELETE FROM refresh_tokens USING account WHERE company_id = $1 AND user_id = $2 AND (active OR is_deleted)`,
		tx.CompanyID, userID, tx.Now)
	if err != nil {
		return fmt.Errorf("revoke tokens of user %s: %w", userID, err)
	}
	tx.SignalUser(database.SignalAccountChanged, userID)
	return deletePasswordLink(ctx, tx, userID)
}

// DeleteExpiredRows deletes the refresh tokens, password links and login failures that have no further effect.
func DeleteExpiredRows(ctx context.Context, db *database.DB) error {
	_, err := db.Exec(ctx, `
		WITH tokens AS (DELETE FROM refresh_tokens WHERE expires_at <= $1),
			links AS (DELETE FROM password_links WHERE expires_at <= $1)
		DELETE FROM login_failures WHERE failed_at <= $2`, db.Now(), db.Now().Add(-loginRateWindow))
	if err != nil {
		return fmt.Errorf("delete expired account rows: %w", err)
	}
	return nil
}
