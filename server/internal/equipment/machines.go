package equipment

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// CreateMachine adds a machine to the registry. Unit numbers are unique without regard to case.
func CreateMachine(ctx context.Context, tx *database.CompanyTx, payload openapi.CreateMachinePayload) error {
	payload.UnitNumber = strings.TrimSpace(payload.UnitNumber)
	tx.MarkAffected(database.Machines, payload.ID)
	return mapUnitNumberTaken(InsertMachines(ctx, tx, []openapi.CreateMachinePayload{payload}), payload.UnitNumber)
}

// InsertMachines adds machines in one statement. Their unit numbers must be trimmed.
func InsertMachines(ctx context.Context, tx *database.CompanyTx, machines []openapi.CreateMachinePayload) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO machines (company_id, id, unit_number, serial, make, model, year, description,
			owner_customer_id, created_at, version)
		SELECT $1, id, "unitNumber", btrim(serial), btrim(make), btrim(model), year, btrim(description), "ownerCustomerId", $3, $4
		FROM json_to_recordset($2) AS machine (id uuid, "unitNumber" text, serial text, make text, model text,
			year integer, description text, "ownerCustomerId" uuid)`,
		tx.CompanyID, machines, tx.Origin.PerformedAt, tx.Revision)
	if err != nil {
		return fmt.Errorf("insert %d machines: %w", len(machines), err)
	}
	return nil
}

// UpdateMachine changes the fields that payload holds.
func UpdateMachine(ctx context.Context, tx *database.CompanyTx, payload openapi.UpdateMachinePayload) error {
	unitNumber := strings.TrimSpace(openapi.GetValue(payload.UnitNumber))
	result, err := tx.Exec(ctx, `
		UPDATE machines SET version = $3,
			unit_number = coalesce(nullif($4, ''), unit_number),
			serial = coalesce(btrim(patch ->> 'serial'), serial),
			make = coalesce(btrim(patch ->> 'make'), make),
			model = coalesce(btrim(patch ->> 'model'), model),
			description = coalesce(btrim(patch ->> 'description'), description),
			status = coalesce(patch ->> 'status', status),
			year = CASE WHEN patch ? 'year' THEN (patch ->> 'year')::integer ELSE year END,
			owner_customer_id = CASE WHEN patch ? 'ownerCustomerId' THEN (patch ->> 'ownerCustomerId')::uuid ELSE owner_customer_id END
		FROM (SELECT $5::jsonb AS patch) AS request
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.MachineID, tx.Revision, unitNumber, payload)
	if err != nil {
		return mapUnitNumberTaken(fmt.Errorf("update machine %s: %w", payload.MachineID, err), unitNumber)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("machineId", payload.MachineID)
	}
	tx.MarkAffected(database.Machines, payload.MachineID)
	return nil
}

// SetMachineStatus marks a machine down or in service. A retired machine stays retired.
func SetMachineStatus(ctx context.Context, tx *database.CompanyTx, machineID uuid.UUID, status openapi.MachineStatus) error {
	changedIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE machines SET status = $3, version = $4
		WHERE company_id = $1 AND id = $2 AND status NOT IN ('retired', $3)
		RETURNING id`, tx.CompanyID, machineID, status, tx.Revision)
	tx.MarkAffected(database.Machines, changedIDs...)
	return err
}

func mapUnitNumberTaken(err error, unitNumber string) error {
	if database.IsConstraintViolation(err, "machines_unit_number_key") {
		return apperror.NewField(openapi.ErrorCodeUnitNumberTaken, "unitNumber", "unitNumber %q belongs to another machine", unitNumber)
	}
	return err
}
