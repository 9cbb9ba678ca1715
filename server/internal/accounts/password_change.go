package accounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// ChangePassword ends every session of the actor and starts a new one. An incorrect current password
// counts as a failed sign-in from clientAddress.
func (a *Authenticator) ChangePassword(
	ctx context.Context, actor database.Actor, change openapi.PasswordChange, clientAddress string,
) (openapi.Session, error) {
	account, err := LoadAccount(ctx, a.DB, actor.CompanyID, actor.UserID)
	if err != nil {
		return openapi.Session{}, err
	}
	user, err := a.verifyCredentials(ctx, openapi.Credentials{Email: *account.Email, Password: change.CurrentPassword}, clientAddress)
	if errors.Is(err, errInvalidCredentials) {
		return openapi.Session{}, apperror.NewField(openapi.ErrorCodeCurrentPasswordIncorrect, "currentPassword",
			"currentPassword is incorrect")
	}
	if err != nil {
		return openapi.Session{}, err
	}
	passwordHash, err := hashPasswordField("newPassword", change.NewPassword, a.BcryptCost)
	if err != nil {
		return openapi.Session{}, err
	}
	err = database.RunCompanyTx(ctx, a.DB, actor, func(tx *database.CompanyTx) error {
		return storePasswordHash(ctx, tx, passwordHash)
	})
	if err != nil {
		return openapi.Session{}, err
	}
	user.PasswordHash = &passwordHash
	return a.startSession(ctx, user)
}

// SetPasswordByEmail lets the server's operator restore access when no administrator can sign in.
func SetPasswordByEmail(ctx context.Context, db *database.DB, email, passwordHash string) error {
	actor, err := database.QueryRecord[database.Actor](ctx, db,
		`SELECT company_id, id AS user_id FROM users WHERE lower(email) = lower($1)`, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("email %q matches no account", email)
	}
	if err != nil {
		return err
	}
	return database.RunCompanyTx(ctx, db, actor, func(tx *database.CompanyTx) error {
		return storePasswordHash(ctx, tx, passwordHash)
	})
}

// storePasswordHash replaces the actor's password and revokes their tokens.
func storePasswordHash(ctx context.Context, tx *database.CompanyTx, passwordHash string) error {
	_, err := tx.Exec(ctx, `UPDATE users SET password_hash = $3 WHERE company_id = $1 AND id = $2 AND NOT is_deleted`,
		tx.CompanyID, tx.UserID, passwordHash)
	if err != nil {
		return fmt.Errorf("store password of user %s: %w", tx.UserID, err)
	}
	return revokeTokens(ctx, tx, tx.UserID)
}
