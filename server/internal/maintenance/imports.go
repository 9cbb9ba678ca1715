package maintenance

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/openapi"
)

// InsertReadings stores readings and updates their machines' meters and schedules. It creates no PM jobs.
func InsertReadings(ctx context.Context, tx *database.CompanyTx, readings []equipment.NewReading) error {
	machineIDs, err := equipment.InsertReadings(ctx, tx, readings)
	if err != nil {
		return err
	}
	return refreshBaselines(ctx, tx, machineIDs)
}

// InsertSchedules stores validated schedules in one statement. An absent baseline is the current reading and
// the current time. It creates no PM jobs.
func InsertSchedules(ctx context.Context, tx *database.CompanyTx, schedules []openapi.CreateSchedulePayload) error {
	machineIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		INSERT INTO pm_schedules (company_id, id, machine_id, template_id, interval_hours, interval_days, assignee_id,
			included_schedule_ids, last_done_at, last_done_hours, baseline_at, baseline_revision, version)
		SELECT $1, id, "machineId", "templateId", "intervalHours", "intervalDays", "assigneeId",
			coalesce("includedScheduleIds", '{}'), coalesce("lastDoneAt", $3), "lastDoneHours",
			CASE WHEN "lastDoneHours" IS NULL THEN $3 END, $4, $4
		FROM json_to_recordset($2) AS schedule (id uuid, "machineId" uuid, "templateId" uuid, "intervalHours" numeric,
			"intervalDays" integer, "assigneeId" uuid, "includedScheduleIds" uuid[], "lastDoneAt" timestamptz, "lastDoneHours" numeric)
		RETURNING machine_id`, tx.CompanyID, schedules, tx.Origin.PerformedAt, tx.Revision)
	if err != nil {
		return err
	}
	for _, schedule := range schedules {
		tx.MarkAffected(database.Schedules, schedule.ID)
	}
	return refreshBaselines(ctx, tx, machineIDs)
}
