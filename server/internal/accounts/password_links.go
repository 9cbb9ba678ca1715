package accounts

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	invitationLifetimeDays = 7
	resetLifetimeDays      = 2
)

type linkedAccount struct {
	openapi.PasswordLinkAccount
	CompanyID uuid.UUID
	UserID    uuid.UUID
}

// IssuePasswordLink creates and mails an invitation link, or a reset link when the user has a password.
func IssuePasswordLink(ctx context.Context, tx *database.CompanyTx, mailer Mailer, userID uuid.UUID) (openapi.PasswordLink, error) {
	account, err := LoadAccount(ctx, tx, tx.CompanyID, userID)
	if err != nil {
		return openapi.PasswordLink{}, err
	}
	if !account.Active {
		return openapi.PasswordLink{}, apperror.New(openapi.ErrorCodeUserDisabled, "user %s is disabled", userID)
	}
	lifetimeDays, queueMessage := invitationLifetimeDays, mailer.queueInvitation
	if account.HasPassword {
		lifetimeDays, queueMessage = resetLifetimeDays, mailer.queuePasswordReset
	}

	token := rand.Text()
	link := openapi.PasswordLink{
		// A browser does not send the fragment, which keeps the token out of proxy logs.
		URL:       mailer.PublicURL + "/office/set-password#" + token,
		ExpiresAt: tx.Now.AddDate(0, 0, lifetimeDays),
		IsMailed:  mailer.IsEnabled,
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO password_links (company_id, user_id, token_hash, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (company_id, user_id) DO UPDATE SET token_hash = $3, expires_at = $4`,
		tx.CompanyID, userID, hashToken(token), link.ExpiresAt)
	if err != nil {
		return openapi.PasswordLink{}, fmt.Errorf("store password link of user %s: %w", userID, err)
	}
	return link, queueMessage(ctx, tx, account, link.URL)
}

// InspectPasswordLink describes the account of an unused, unexpired link.
func (a *Authenticator) InspectPasswordLink(ctx context.Context, token string) (openapi.PasswordLinkAccount, error) {
	account, err := findLinkedAccount(ctx, a.DB, token, a.DB.Now())
	return account.PasswordLinkAccount, err
}

// RedeemPasswordLink sets the password of the link's account, which invalidates the link.
func (a *Authenticator) RedeemPasswordLink(ctx context.Context, token, password string) error {
	account, err := findLinkedAccount(ctx, a.DB, token, a.DB.Now())
	if err != nil {
		return err
	}
	passwordHash, err := HashPassword(password, a.BcryptCost)
	if err != nil {
		return err
	}
	actor := database.Actor{CompanyID: account.CompanyID, UserID: account.UserID}
	return database.RunCompanyTx(ctx, a.DB, actor, func(tx *database.CompanyTx) error {
		// A concurrent request can have redeemed the link before this one obtained the lock.
		if _, err := findLinkedAccount(ctx, tx, token, tx.Now); err != nil {
			return err
		}
		return storePasswordHash(ctx, tx, passwordHash)
	})
}

func findLinkedAccount(ctx context.Context, q database.Querier, token string, now time.Time) (linkedAccount, error) {
	account, err := database.QueryRecord[linkedAccount](ctx, q, `
		SELECT link.company_id, link.user_id, users.name, users.email, users.role, companies.name AS company_name,
			users.password_hash IS NOT NULL AS has_password
		FROM password_links AS link
		JOIN users ON users.company_id = link.company_id AND users.id = link.user_id
		JOIN companies ON companies.id = link.company_id
		WHERE link.token_hash = $1 AND link.expires_at > $2`, hashToken(token), now)
	if errors.Is(err, pgx.ErrNoRows) {
		return account, apperror.New(openapi.ErrorCodePasswordLinkInvalid, "token is unknown, used or expired")
	}
	return account, err
}

func deletePasswordLink(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM password_links WHERE company_id = $1 AND user_id = $2`, tx.CompanyID, userID); err != nil {
		return fmt.Errorf("delete password link of user %s: %w", userID, err)
	}
	return nil
}
