package maintenance

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// refreshBaselines derives last_done_hours for the machines' schedules whose baseline is a reading. In order
// of preference that is: the correction of a voided baseline reading, the latest reading at the baseline's
// position, and the first reading after it. Deriving it again after every change to the readings gives
// the same result in whichever order offline devices deliver them.
func refreshBaselines(ctx context.Context, tx *database.CompanyTx, machineIDs []uuid.UUID) error {
	scheduleIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE pm_schedules AS schedule
		SET last_done_hours = baseline.current_meter_hours, baseline_reading_id = baseline.id, version = $3
		FROM pm_schedules AS source
		LEFT JOIN LATERAL (
			SELECT reading.id, current_meter_hours
			FROM valid_readings AS reading,
				LATERAL (SELECT (taken_at, revision) > (source.baseline_at, source.baseline_revision) AS is_later) AS ordering
			WHERE reading.company_id = source.company_id AND reading.machine_id = source.machine_id
			ORDER BY
				CASE WHEN is_later AND taken_at <= source.correction_deadline THEN 1 WHEN NOT is_later THEN 2 ELSE 3 END,
				abs(extract(epoch FROM taken_at - source.baseline_at)), abs(revision - source.baseline_revision)
			LIMIT 1
		) AS baseline ON true
		WHERE source.company_id = $1 AND source.machine_id = ANY($2) AND source.baseline_at IS NOT NULL AND NOT source.is_archived
			AND (source.last_done_hours, source.baseline_reading_id) IS DISTINCT FROM (baseline.current_meter_hours, baseline.id)
			AND (schedule.company_id, schedule.id) = (source.company_id, source.id)
		RETURNING schedule.id`, tx.CompanyID, machineIDs, tx.Revision)
	tx.MarkAffected(database.Schedules, scheduleIDs...)
	return err
}
