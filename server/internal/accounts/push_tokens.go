package accounts

import (
	"context"
	"fmt"

	"wrenchline/server/internal/database"
)

const maxPushTokensPerUser = 10

// RegisterPushToken records token as one of the actor's phones, and drops the oldest beyond maxPushTokensPerUser.
func RegisterPushToken(ctx context.Context, q database.Querier, actor database.Actor, token string) error {
	_, err := q.Exec(ctx, `
		UPDATE users SET push_tokens = (array_prepend($3::text, push_tokens))[:$4]
		WHERE company_id = $1 AND id = $2 AND active AND $3 <> ALL(push_tokens)`,
		actor.CompanyID, actor.UserID, token, maxPushTokensPerUser)
	if err != nil {
		return fmt.Errorf("register push token of user %s: %w", actor.UserID, err)
	}
	return nil
}
