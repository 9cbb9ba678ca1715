// Package equipment owns machines and their meter readings.
package equipment

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	machineColumns = `id, company_id, unit_number, serial, make, model, year, description, status,
		owner_customer_id, last_meter_hours, average_daily_hours, created_at, version`
	readingColumns = `id, machine_id, hours, taken_at, by_user_id, source_job_id, replaced_meter_hours, is_voided`
)

// LoadMachines returns the machines with the given ids.
func LoadMachines(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.Machine, error) {
	return database.QueryRecords[openapi.Machine](ctx, q,
		`SELECT `+machineColumns+` FROM machines WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)`, actor.CompanyID, ids)
}

// LoadLatestReadings returns the 3 newest unvoided readings of each machine.
func LoadLatestReadings(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	machineIDs []uuid.UUID,
) ([]openapi.MeterReading, error) {
	return database.QueryRecords[openapi.MeterReading](ctx, q, `
		SELECT latest.*
		FROM unnest(`+database.IDArraySQL+`) AS requested_id, LATERAL (
			SELECT `+readingColumns+` FROM meter_readings
			WHERE company_id = $1 AND machine_id = requested_id AND NOT is_voided
			ORDER BY taken_at DESC, revision DESC, hours DESC LIMIT 3
		) AS latest`, actor.CompanyID, machineIDs)
}
