package equipment

import (
	"context"
	"fmt"
	"strings"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// CreateMachine adds a machine to the registry. Unit numbers are unique without regard to case.
func CreateMachine(ctx context.Context, tx *database.CompanyTx, payload openapi.CreateMachinePayload) error {
	unitNumber := strings.TrimSpace(payload.UnitNumber)
	_, err := tx.Exec(ctx, `
		INSERT INTO machines (company_id, id, unit_number, serial, make, model, year, description,
			owner_customer_id, created_at, version)
		VALUES ($1, $2, $3, btrim($4), btrim($5), btrim($6), $7, btrim($8), $9, $10, $11)`,
		tx.CompanyID, payload.ID, unitNumber, payload.Serial, payload.Make, payload.Model, payload.Year,
		payload.Description, payload.OwnerCustomerID, tx.Origin.PerformedAt, tx.Revision)
	if database.IsConstraintViolation(err, "machines_unit_number_key") {
		return apperror.NewField(openapi.ErrorCodeUnitNumberTaken, "unitNumber",
			"unitNumber %q belongs to another machine", unitNumber)
	}
	if err != nil {
		return fmt.Errorf("insert machine %s: %w", payload.ID, err)
	}
	tx.MarkAffected(database.Machines, payload.ID)
	return nil
}
