package equipment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// NewReading is a meter reading by the transaction's user.
type NewReading struct {
	ID          uuid.UUID  `json:"id"`
	MachineID   uuid.UUID  `json:"machine_id"`
	Hours       float64    `json:"hours"`
	TakenAt     time.Time  `json:"taken_at"`
	SourceJobID *uuid.UUID `json:"source_job_id"`
	// ReplacedMeterHours is the final value of the previous meter, when this is the first reading of a new one.
	ReplacedMeterHours *float64 `json:"replaced_meter_hours"`
}

// InsertReadings stores readings, updates their machines' meters, and returns the ids of those machines.
func InsertReadings(ctx context.Context, tx *database.CompanyTx, readings []NewReading) ([]uuid.UUID, error) {
	machineIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		WITH inserted AS (
			INSERT INTO meter_readings (company_id, id, machine_id, hours, taken_at, source_job_id, replaced_meter_hours,
				by_user_id, revision)
			SELECT $1, id, machine_id, hours, taken_at, source_job_id, replaced_meter_hours, $3, $4
			FROM json_populate_recordset(NULL::meter_readings, $2)
			RETURNING machine_id
		)
		SELECT DISTINCT machine_id FROM inserted`, tx.CompanyID, readings, tx.UserID, tx.Revision)
	if err != nil {
		return nil, err
	}
	return machineIDs, refreshMeters(ctx, tx, machineIDs)
}

// VoidReading excludes a reading from its machine's meter, and returns the reading as it was before.
func VoidReading(ctx context.Context, tx *database.CompanyTx, readingID uuid.UUID) (openapi.MeterReading, error) {
	reading, err := database.QueryRecord[openapi.MeterReading](ctx, tx,
		`SELECT `+readingColumns+` FROM meter_readings WHERE company_id = $1 AND id = $2`, tx.CompanyID, readingID)
	if err != nil {
		return reading, database.MapNotFound(err, "readingId", readingID)
	}
	if reading.ByUserID != tx.UserID && !tx.IsDispatcher() {
		return reading, apperror.New(openapi.ErrorCodeForbidden, "only a dispatcher or its author may void reading %s", readingID)
	}
	_, err = tx.Exec(ctx, `UPDATE meter_readings SET is_voided = true WHERE company_id = $1 AND id = $2`, tx.CompanyID, readingID)
	if err != nil {
		return reading, fmt.Errorf("void reading %s: %w", readingID, err)
	}
	return reading, refreshMeters(ctx, tx, []uuid.UUID{reading.MachineID})
}

// refreshMeters derives last_meter_hours and average_daily_hours from the readings. Usage is measured from
// the oldest reading in the 90 days before the latest one; a machine that is read less often uses its
// previous reading. Less than a day of data, or a rate outside 0 to 24, gives no average.
func refreshMeters(ctx context.Context, tx *database.CompanyTx, machineIDs []uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE machines SET version = $3, last_meter_hours = latest.hours, last_reading_at = latest.taken_at,
			average_daily_hours = CASE WHEN usage.daily_hours BETWEEN 0 AND 24 THEN usage.daily_hours END
		FROM unnest(`+database.IDArraySQL+`) AS requested_id
		LEFT JOIN LATERAL (
			SELECT hours, taken_at FROM valid_readings WHERE company_id = $1 AND machine_id = requested_id
			ORDER BY taken_at DESC, revision DESC, hours DESC LIMIT 1
		) AS latest ON true
		LEFT JOIN LATERAL (
			SELECT (latest.hours - current_meter_hours) / age_days AS daily_hours
			FROM valid_readings, LATERAL (SELECT extract(epoch FROM latest.taken_at - taken_at) / 86400 AS age_days) AS age
			WHERE company_id = $1 AND machine_id = requested_id AND age_days >= 1
			ORDER BY CASE WHEN age_days <= 90 THEN age_days END DESC NULLS LAST, age_days, revision DESC LIMIT 1
		) AS usage ON true
		WHERE company_id = $1 AND id = requested_id`, tx.CompanyID, machineIDs, tx.Revision)
	if err != nil {
		return fmt.Errorf("refresh the meters of %d machines: %w", len(machineIDs), err)
	}
	tx.MarkAffected(database.Machines, machineIDs...)
	return nil
}
