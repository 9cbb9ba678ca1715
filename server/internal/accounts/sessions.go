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

var (
	errAccountInactive    = apperror.New(openapi.ErrorCodeAccountInactive, "account is disabled")
	errInvalidCredentials = apperror.New(openapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
)

// Authenticator issues and checks tokens.
type Authenticator struct {
	DB         *database.DB
	Secret     []byte
	BcryptCost int
}

// verifiedUser is a user with the hash that their password was checked against.
type verifiedUser struct {
	openapi.User
	PasswordHash *string
}

// LogIn checks credentials and starts a session. clientAddress is the key of the rate limit.
func (a *Authenticator) LogIn(ctx context.Context, credentials openapi.Credentials, clientAddress string) (openapi.Session, error) {
	user, err := a.verifyCredentials(ctx, credentials, clientAddress)
	if err != nil {
		return openapi.Session{}, err
	}
	return a.startSession(ctx, user)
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

func (a *Authenticator) verifyCredentials(
	ctx context.Context,
	credentials openapi.Credentials,
	clientAddress string,
) (verifiedUser, error) {
	attempt := loginAttempt{email: strings.TrimSpace(credentials.Email), clientAddress: clientAddress}
	if err := checkLoginRate(ctx, a.DB, attempt); err != nil {
		return verifiedUser{}, err
	}
	user, err := database.QueryRecord[verifiedUser](ctx, a.DB,
		`SELECT `+userColumns+`, password_hash FROM users WHERE lower(email) = lower($1)`, attempt.email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return verifiedUser{}, err
	}
	isPasswordCorrect := verifyPassword(user.PasswordHash, credentials.Password, a.BcryptCost)

	// Concurrent attempts all pass the first check before any of them has failed.
	if err := checkLoginRate(ctx, a.DB, attempt); err != nil {
		return verifiedUser{}, err
	}
	if !isPasswordCorrect {
		if err := recordLoginFailure(ctx, a.DB, attempt); err != nil {
			return verifiedUser{}, err
		}
		return verifiedUser{}, errInvalidCredentials
	}
	if !user.Active {
		return verifiedUser{}, errAccountInactive
	}
	return user, nil
}

// startSession fails when the password has changed since it was verified, so that no session outlives the change.
func (a *Authenticator) startSession(ctx context.Context, user verifiedUser) (openapi.Session, error) {
	refreshToken := rand.Text()
	result, err := a.DB.Exec(ctx, `
		INSERT INTO refresh_tokens (token_hash, company_id, user_id, expires_at)
		SELECT $1, company_id, id, $4 FROM users WHERE company_id = $2 AND id = $3 AND password_hash = $5 FOR SHARE`,
		hashToken(refreshToken), user.CompanyID, user.ID, a.DB.Now().Add(RefreshTokenLifetime), user.PasswordHash)
	if err != nil {
		return openapi.Session{}, fmt.Errorf("store refresh token: %w", err)
	}
	if result.RowsAffected() == 0 {
		return openapi.Session{}, errInvalidCredentials
	}
	return a.buildSession(user.User, refreshToken)
}

func (a *Authenticator) buildSession(user openapi.User, refreshToken string) (openapi.Session, error) {
	accessToken, err := a.IssueAccessToken(user)
	return openapi.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
