package accounts

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/openapi"
)

const userColumns = `id, company_id, name, email, role, active, version`

// NewAccount is a user to create, with the password already hashed.
type NewAccount struct {
	Name         string
	Email        string
	Role         openapi.Role
	PasswordHash *string
}

// CreateUser inserts an active user.
func CreateUser(ctx context.Context, tx *database.CompanyTx, account NewAccount) (openapi.User, error) {
	if err := mail.ValidateAddress("email", account.Email); err != nil {
		return openapi.User{}, err
	}
	user, err := database.QueryRecord[openapi.User](ctx, tx, `
		INSERT INTO users (company_id, id, name, email, role, password_hash, created_at, version)
		VALUES ($1, gen_random_uuid(), $2, $3, $4, $5, $6, $7)
		RETURNING `+userColumns,
		tx.CompanyID, strings.TrimSpace(account.Name), strings.TrimSpace(account.Email), account.Role,
		account.PasswordHash, tx.Now, tx.Revision)
	return user, mapEmailConflict(err)
}

// IssueAccount creates a user, with an invitation link when newAccount has no password.
func IssueAccount(ctx context.Context, tx *database.CompanyTx, mailer Mailer, newAccount NewAccount) (openapi.Account, error) {
	user, err := CreateUser(ctx, tx, newAccount)
	if err != nil {
		return openapi.Account{}, err
	}
	account, err := LoadAccount(ctx, tx, tx.CompanyID, user.ID)
	if err != nil || account.HasPassword {
		return account, err
	}
	invitation, err := IssuePasswordLink(ctx, tx, mailer, user.ID)
	account.Invitation = &invitation
	return account, err
}

// UpdateUser applies the fields present in patch.
func UpdateUser(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID, patch openapi.UserPatch) error {
	user, err := LoadAccount(ctx, tx, tx.CompanyID, userID)
	if err != nil {
		return err
	}
	email := strings.TrimSpace(openapi.GetValueOr(patch.Email, *user.Email))
	if err := mail.ValidateAddress("email", email); err != nil {
		return err
	}
	isActive := openapi.GetValueOr(patch.Active, user.Active)
	_, err = tx.Exec(ctx, `
		UPDATE users SET name = $3, email = $4, role = $5, active = $6, version = $7 WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, userID, strings.TrimSpace(openapi.GetValueOr(patch.Name, user.Name)), email,
		openapi.GetValueOr(patch.Role, user.Role), isActive, tx.Revision)
	if err != nil {
		return mapEmailConflict(err)
	}
	if err := requireActiveAdministrator(ctx, tx); err != nil {
		return err
	}
	tx.SignalUser(database.SignalAccountChanged, userID)

	switch {
	case isActive != user.Active:
		return revokeTokens(ctx, tx, userID)
	case email != *user.Email:
		// The link was sent to the previous address.
		return deletePasswordLink(ctx, tx, userID)
	default:
		return nil
	}
}

// LoadUsers returns the users with the given ids. A technician receives no email but their own.
func LoadUsers(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.User, error) {
	return database.QueryRecords[openapi.User](ctx, q, `
		SELECT id, company_id, name, CASE WHEN $3 OR id = $4 THEN email END AS email, role, active, version
		FROM users WHERE company_id = $1 AND id = ANY($2)`,
		actor.CompanyID, ids, actor.IsDispatcher(), actor.UserID)
}

func mapEmailConflict(err error) error {
	if database.IsConstraintViolation(err, "users_email_key") {
		return apperror.NewField(openapi.ErrorCodeEmailTaken, "email", "email belongs to another account")
	}
	return err
}

func requireActiveAdministrator(ctx context.Context, tx *database.CompanyTx) error {
	var hasAdministrator bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE company_id = $1 AND role = 'admin' AND active)`,
		tx.CompanyID).Scan(&hasAdministrator)
	if err != nil {
		return fmt.Errorf("find an active administrator: %w", err)
	}
	if !hasAdministrator {
		return apperror.New(openapi.ErrorCodeLastAdministrator, "the company must keep one active administrator")
	}
	return nil
}
