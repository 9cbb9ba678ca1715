package accounts

import (
	"context"
	"fmt"
	"time"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Failures within loginRateWindow that block further attempts. The lowest limit applies to an email
// and an address together, so that one stranger cannot lock a user out.
const (
	loginRateWindow               = 15 * time.Minute
	maxFailuresPerEmailAndAddress = 10
	maxFailuresPerEmail           = 50
	maxFailuresPerAddress         = 100
)

const emailHashSQL = `sha256(convert_to(lower($1), 'UTF8'))`

type loginAttempt struct {
	email         string
	clientAddress string
}

func checkLoginRate(ctx context.Context, db *database.DB, attempt loginAttempt) error {
	var emailCount, addressCount, bothCount int
	err := db.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE email_hash = `+emailHashSQL+`),
			count(*) FILTER (WHERE client_address = $2),
			count(*) FILTER (WHERE email_hash = `+emailHashSQL+` AND client_address = $2)
		FROM login_failures
		WHERE (email_hash = `+emailHashSQL+` OR client_address = $2) AND failed_at > $3`,
		attempt.email, attempt.clientAddress, db.Now().Add(-loginRateWindow),
	).Scan(&emailCount, &addressCount, &bothCount)
	if err != nil {
		return fmt.Errorf("count login failures: %w", err)
	}
	if bothCount >= maxFailuresPerEmailAndAddress || emailCount >= maxFailuresPerEmail || addressCount >= maxFailuresPerAddress {
		return apperror.New(openapi.ErrorCodeRateLimited, "too many failed sign-ins within %s", loginRateWindow)
	}
	return nil
}

func recordLoginFailure(ctx context.Context, db *database.DB, attempt loginAttempt) error {
	_, err := db.Exec(context.WithoutCancel(ctx), `
		INSERT INTO login_failures (email_hash, client_address, failed_at) VALUES (`+emailHashSQL+`, $2, $3)`,
		attempt.email, attempt.clientAddress, db.Now())
	if err != nil {
		return fmt.Errorf("record login failure: %w", err)
	}
	return nil
}
