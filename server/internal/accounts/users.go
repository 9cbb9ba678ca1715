package accounts

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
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
	user, err := database.QueryRecord[openapi.User](ctx, tx, `
		INSERT INTO users (company_id, id, name, email, role, password_hash, created_at, version)
		VALUES ($1, gen_random_uuid(), $2, $3, $4, $5, $6, $7)
		RETURNING `+userColumns,
		tx.CompanyID, strings.TrimSpace(account.Name), strings.TrimSpace(account.Email), account.Role,
		account.PasswordHash, tx.Now, tx.Revision)
	return user, mapEmailConflict(err)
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
