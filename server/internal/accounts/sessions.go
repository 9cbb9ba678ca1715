// Package accounts owns companies, users and their sessions.
package accounts

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// RefreshTokenLifetime counts from the token's last use.
const RefreshTokenLifetime = 60 * 24 * time.Hour

var errAccountInactive = apperror.New(openapi.ErrorCodeAccountInactive, "account is disabled")

// Authenticator issues and checks tokens.
type Authenticator struct {
	DB         *database.DB
	Secret     []byte
	BcryptCost int
}

// LogIn checks credentials and starts a session. clientAddress is the key of the rate limit.
func (a *Authenticator) LogIn(ctx context.Context, credentials openapi.Credentials, clientAddress string) (openapi.Session, error) {
	attempt := loginAttempt{email: strings.TrimSpace(credentials.Email), clientAddress: clientAddress}
	if err := checkLoginRate(ctx, a.DB, attempt); err != nil {
		return openapi.Session{}, err
	}

	type account struct {
		openapi.User
		PasswordHash *string
	}
	stored, err := database.QueryRecord[account](ctx, a.DB,
		`SELECT `+userColumns+`, password_hash FROM users WHERE lower(email) = lower($1)`, attempt.email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return openapi.Session{}, err
	}
	isPasswordCorrect := verifyPassword(stored.PasswordHash, credentials.Password, a.BcryptCost)

	// Concurrent attempts all pass the first check before any of them has failed.
	if err := checkLoginRate(ctx, a.DB, attempt); err != nil {
		return openapi.Session{}, err
	}
	if !isPasswordCorrect {
		if err := recordLoginFailure(ctx, a.DB, attempt); err != nil {
			return openapi.Session{}, err
		}
		return openapi.Session{}, apperror.New(openapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
	}
	if !stored.Active {
		return openapi.Session{}, errAccountInactive
	}
	return a.startSession(ctx, stored.User)
}

// RefreshSession extends refreshToken and issues a new access token. The refresh token does not
// rotate, because a lost response would sign a technician out in the field.
func (a *Authenticator) RefreshSession(ctx context.Context, refreshToken string) (openapi.Session, error) {
	now := a.DB.Now()
	user, err := database.QueryRecord[openapi.User](ctx, a.DB, `
		WITH token AS (
			UPDATE refresh_tokens SET expires_at = $3 WHERE token_hash = $1 AND expires_at > $2
			RETURNING company_id, user_id AS id
		)
		SELECT `+userColumns+` FROM users JOIN token USING (company_id, id)`,
		hashToken(refreshToken), now, now.Add(RefreshTokenLifetime))
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return openapi.Session{}, apperror.New(openapi.ErrorCodeUnauthorized, "refresh token is revoked or expired")
	case err != nil:
		return openapi.Session{}, err
	case !user.Active:
		return openapi.Session{}, errAccountInactive
	}
	return a.buildSession(user, refreshToken)
}

// LogOut revokes refreshToken. An unknown token is not an error.
func (a *Authenticator) LogOut(ctx context.Context, refreshToken string) error {
	if _, err := a.DB.Exec(ctx, `DELETE FROM refresh_tokens WHERE token_hash = $1`, hashToken(refreshToken)); err != nil {
		return fmt.Errorf("revoke refresh token: %w", err)
	}
	return nil
}

func (a *Authenticator) startSession(ctx context.Context, user openapi.User) (openapi.Session, error) {
	refreshToken := rand.Text()
	_, err := a.DB.Exec(ctx,
		`INSERT INTO refresh_tokens (token_hash, company_id, user_id, expires_at) VALUES ($1, $2, $3, $4)`,
		hashToken(refreshToken), user.CompanyID, user.ID, a.DB.Now().Add(RefreshTokenLifetime))
	if err != nil {
		return openapi.Session{}, fmt.Errorf("store refresh token: %w", err)
	}
	return a.buildSession(user, refreshToken)
}

func (a *Authenticator) buildSession(user openapi.User, refreshToken string) (openapi.Session, error) {
	accessToken, err := a.IssueAccessToken(user)
	return openapi.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
