package accounts

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zoneinfo files.

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// CreateCompany inserts a company with its first administrator, and returns the administrator.
func CreateCompany(ctx context.Context, db *database.DB, name, timeZone string, admin NewAccount) (openapi.User, error) {
	if err := validateTimeZone(ctx, db, timeZone); err != nil {
		return openapi.User{}, err
	}
	admin.Role = openapi.RoleAdmin

	var user openapi.User
	err := pgx.BeginFunc(ctx, db, func(pgxTx pgx.Tx) error {
		tx := &database.CompanyTx{Querier: pgxTx, Actor: database.Actor{CompanyID: uuid.New()}, Now: db.Now()}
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

// LoadCompanySettings returns a company's settings, except IsMailConfigured, which is the server's.
func LoadCompanySettings(ctx context.Context, q database.Querier, companyID uuid.UUID, now time.Time) (openapi.CompanySettings, error) {
	return database.QueryRecord[openapi.CompanySettings](ctx, q, `
		SELECT name, address, time_zone, currency, labor_rate_cents, tax_rate_percent, is_labor_taxable, are_parts_taxable,
			payment_terms_days, first_invoice_number, ($2::timestamptz AT TIME ZONE time_zone)::date::text AS company_date,
			EXISTS (SELECT FROM receivable_entries WHERE company_id = $1) AS has_receivables
		FROM companies WHERE id = $1`, companyID, now)
}

// UpdateCompanySettings applies the fields present in patch. A new time zone can move the due date of
// every schedule, so it expires the sync cursors.
func UpdateCompanySettings(ctx context.Context, tx *database.CompanyTx, patch openapi.CompanySettingsPatch) error {
	if err := validateSettings(ctx, tx, patch); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE companies SET version = $2, name = coalesce(trim($3), name), address = coalesce(trim($4), address),
			sync_epoch = CASE WHEN time_zone <> $5 THEN gen_random_uuid() ELSE sync_epoch END,
			time_zone = coalesce($5, time_zone), currency = coalesce($6, currency),
			labor_rate_cents = coalesce($7, labor_rate_cents), tax_rate_percent = coalesce($8, tax_rate_percent),
			is_labor_taxable = coalesce($9, is_labor_taxable), are_parts_taxable = coalesce($10, are_parts_taxable),
			payment_terms_days = coalesce($11, payment_terms_days), first_invoice_number = coalesce($12, first_invoice_number)
		WHERE id = $1`,
		tx.CompanyID, tx.Revision, patch.Name, patch.Address, patch.TimeZone, patch.Currency, patch.LaborRateCents,
		patch.TaxRatePercent, patch.IsLaborTaxable, patch.ArePartsTaxable, patch.PaymentTermsDays, patch.FirstInvoiceNumber)
	if err != nil {
		return fmt.Errorf("update settings of company %s: %w", tx.CompanyID, err)
	}
	return nil
}

func validateSettings(ctx context.Context, tx *database.CompanyTx, patch openapi.CompanySettingsPatch) error {
	if patch.TimeZone != nil {
		if err := validateTimeZone(ctx, tx, *patch.TimeZone); err != nil {
			return err
		}
	}
	if patch.Currency != nil {
		if digitCount, _ := currency.GetDigits(*patch.Currency); digitCount != 2 {
			return apperror.NewField(openapi.ErrorCodeFieldInvalid, "currency",
				"currency %q is not an ISO 4217 code with two decimal places", *patch.Currency)
		}
	}
	current, err := LoadCompanySettings(ctx, tx, tx.CompanyID, tx.Now)
	switch {
	case err != nil || !current.HasReceivables:
		return err
	case openapi.GetValueOr(patch.Currency, current.Currency) != current.Currency:
		return newSettingLockedError("currency")
	case openapi.GetValueOr(patch.FirstInvoiceNumber, current.FirstInvoiceNumber) != current.FirstInvoiceNumber:
		return newSettingLockedError("firstInvoiceNumber")
	default:
		return nil
	}
}

func newSettingLockedError(field string) error {
	return apperror.NewField(openapi.ErrorCodeSettingLocked, field, "%s cannot change once an invoice or a payment exists", field)
}

// validateTimeZone asks both Go and PostgreSQL, because each has its own copy of the time zone database.
func validateTimeZone(ctx context.Context, q database.Querier, timeZone string) error {
	errUnknown := apperror.NewField(openapi.ErrorCodeFieldInvalid, "timeZone",
		"timeZone %q is not an IANA name such as America/Chicago", timeZone)
	if _, err := time.LoadLocation(timeZone); err != nil {
		return errUnknown
	}
	_, err := q.Exec(ctx, `SELECT now() AT TIME ZONE $1`, timeZone)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.InvalidParameterValue {
		return errUnknown
	}
	return err
}
