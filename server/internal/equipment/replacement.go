package equipment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// BuildReplacementReading returns the first reading of a new meter. A replacement is often recorded after
// the new meter has already been read, which shows as a drop from near oldHours to near newHours. The
// reading is then dated just before that drop, so that each reading belongs to the right meter.
func BuildReplacementReading(ctx context.Context, tx *database.CompanyTx, payload openapi.ReplaceMeterPayload) (NewReading, error) {
	reading := NewReading{ID: payload.ID, MachineID: payload.MachineID, Hours: payload.NewHours, ReplacedMeterHours: &payload.OldHours}
	err := tx.QueryRow(ctx, `
		WITH readings AS (
			SELECT taken_at, replaced_meter_hours IS NOT NULL OR abs(hours - $4) <= abs(hours - $5) AS is_old_meter,
				hours < lag(hours) OVER (ORDER BY taken_at, revision) AS is_drop
			FROM meter_readings
			WHERE company_id = $1 AND machine_id = $2 AND NOT is_voided AND taken_at <= $3 AND $5::numeric < $4::numeric
		)
		SELECT coalesce(min(taken_at) - interval '1 millisecond', $3) FROM readings
		WHERE is_drop AND taken_at > (SELECT max(taken_at) FROM readings WHERE is_old_meter)`,
		tx.CompanyID, payload.MachineID, tx.Origin.PerformedAt, payload.OldHours, payload.NewHours).Scan(&reading.TakenAt)
	if err != nil {
		return NewReading{}, fmt.Errorf("find the first reading of the new meter of machine %s: %w", payload.MachineID, err)
	}
	return reading, nil
}

// IsReplacementRecorded reports whether the machine has a replacement within 7 days whose two values are within
// an hour of payload's. The office and an offline technician can both record one, and it must count once.
func IsReplacementRecorded(ctx context.Context, tx *database.CompanyTx, payload openapi.ReplaceMeterPayload) (bool, error) {
	readingIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT id FROM meter_readings
		WHERE company_id = $1 AND machine_id = $2 AND NOT is_voided AND abs(replaced_meter_hours - $3) <= 1 AND abs(hours - $5) <= 1
			AND taken_at BETWEEN $4::timestamptz - interval '7 days' AND $4::timestamptz + interval '7 days'`,
		tx.CompanyID, payload.MachineID, payload.OldHours, tx.Origin.PerformedAt, payload.NewHours)
	return len(readingIDs) > 0, err
}
