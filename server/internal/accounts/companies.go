package accounts

import (
	"context"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zoneinfo files.

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// CreateCompany inserts a company with its first administrator, and returns the administrator.
func CreateCompany(ctx context.Context, db *database.DB, name, timeZone string, admin NewAccount) (openapi.User, error) {
	if err := validateTimeZone(timeZone); err != nil {
		return openapi.User{}, err
	}
	admin.Role = openapi.RoleAdmin

	var user openapi.User
	err := pgx.BeginFunc(ctx, db, func(pgxTx pgx.Tx) error {
		tx := &database.CompanyTx{Tx: pgxTx, Actor: database.Actor{CompanyID: uuid.New()}, Now: db.Now()}
		err := tx.QueryRow(ctx, `INSERT INTO companies (id, name, time_zone) VALUES ($1, $2, $3) RETURNING revision`,
			tx.CompanyID, strings.TrimSpace(name), timeZone).Scan(&tx.Revision)
		if err != nil {
			return fmt.Errorf("insert company: %w", err)
		}
		user, err = CreateUser(ctx, tx, admin)
		return err
	})
	return user, err
}

// LoadCompany returns the synced fields of a company.
func LoadCompany(ctx context.Context, q database.Querier, companyID uuid.UUID) (openapi.Company, error) {
	return database.QueryRecord[openapi.Company](ctx, q,
		`SELECT id, name, time_zone, version FROM companies WHERE id = $1`, companyID)
}

func validateTimeZone(timeZone string) error {
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "" || timeZone == "Local" {
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "timeZone",
			"timeZone %q is not an IANA name such as America/Chicago", timeZone)
	}
	return nil
}
