package maintenance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// correctionPeriod is how long after a baseline reading is voided the next reading counts as its correction.
const correctionPeriod = 7 * 24 * time.Hour

// refreshBaselines derives last_done_hours for the machines' schedules whose baseline is a reading. In order
// of preference that is: the correction of a voided baseline reading, the latest reading at the baseline's
// position, and the first reading after it. Deriving it again after every change to the readings gives
// the same result in whichever order offline devices deliver them.
func refreshBaselines(ctx context.Context, tx *database.CompanyTx, machineIDs []uuid.UUID) error {
	return updateSchedules(ctx, tx, `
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
		WHERE source.company_id = $1 AND source.machine_id = ANY(`+database.IDArraySQL+`) AND source.baseline_at IS NOT NULL AND NOT source.is_archived
			AND (source.last_done_hours, source.baseline_reading_id) IS DISTINCT FROM (baseline.current_meter_hours, baseline.id)
			AND (schedule.company_id, schedule.id) = (source.company_id, source.id)
		RETURNING schedule.id`, tx.CompanyID, machineIDs, tx.Revision)
}

// allowBaselineCorrection makes the next reading the baseline of the schedules that were based on the voided
// one, unless its job had another reading.
func allowBaselineCorrection(ctx context.Context, tx *database.CompanyTx, voided openapi.MeterReading) error {
	_, err := tx.Exec(ctx, `
		UPDATE pm_schedules SET correction_deadline = $5
		WHERE company_id = $1 AND machine_id = $2 AND baseline_reading_id = $3 AND NOT EXISTS (
			SELECT FROM meter_readings
			WHERE company_id = $1 AND source_job_id = $4 AND NOT is_voided AND (taken_at, revision) <= (baseline_at, baseline_revision)
		)`, tx.CompanyID, voided.MachineID, voided.ID, voided.SourceJobID, tx.Origin.PerformedAt.Add(correctionPeriod))
	if err != nil {
		return fmt.Errorf("set the correction deadline for reading %s: %w", voided.ID, err)
	}
	return nil
}

// shiftEnteredBaselines converts the baselines that dispatchers entered to a meter that shows toHours where
// the previous one showed fromHours.
func shiftEnteredBaselines(ctx context.Context, tx *database.CompanyTx, machineID uuid.UUID, fromHours, toHours float64) error {
	return updateSchedules(ctx, tx, `
		UPDATE pm_schedules SET version = $2, last_done_hours = last_done_hours - $4 + $5
		WHERE company_id = $1 AND machine_id = $3 AND baseline_at IS NULL AND NOT is_archived
		RETURNING id`, tx.CompanyID, tx.Revision, machineID, fromHours, toHours)
}

// resetBaselines makes a completed job the last service of its schedules. A completion that arrives after
// that of a later service changes nothing.
func resetBaselines(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, completedAt time.Time) error {
	return updateSchedules(ctx, tx, `
		UPDATE pm_schedules SET version = $2, last_done_at = $4, baseline_at = $4, baseline_revision = $2,
			correction_deadline = NULL, postponed_until = NULL
		WHERE company_id = $1 AND last_done_at <= $4
			AND id IN (SELECT schedule_id FROM pm_job_schedules WHERE company_id = $1 AND job_id = $3)
		RETURNING id`, tx.CompanyID, tx.Revision, jobID, completedAt)
}

// updateSchedules runs a statement that returns schedule ids, and marks those schedules as affected.
func updateSchedules(ctx context.Context, tx *database.CompanyTx, sql string, args ...any) error {
	scheduleIDs, err := database.QueryValues[uuid.UUID](ctx, tx, sql, args...)
	tx.MarkAffected(database.Schedules, scheduleIDs...)
	return err
}
