package maintenance

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// CreateSchedule adds a schedule to a machine, with its PM job if it is already due.
func CreateSchedule(ctx context.Context, tx *database.CompanyTx, payload openapi.CreateSchedulePayload) error {
	if err := validateSchedule(ctx, tx, payload); err != nil {
		return err
	}
	if err := InsertSchedules(ctx, tx, []openapi.CreateSchedulePayload{payload}); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, payload.MachineID)
}

// ApplySchedule adds the same schedule to each machine that is not retired and lacks its template. Each one
// starts from the current reading and today, so none is due.
func ApplySchedule(ctx context.Context, tx *database.CompanyTx, payload openapi.ApplySchedulePayload) error {
	if err := requireInterval(payload.IntervalHours, payload.IntervalDays); err != nil {
		return err
	}
	schedules, err := database.QueryRecords[openapi.CreateSchedulePayload](ctx, tx, `
		SELECT gen_random_uuid() AS id, id AS machine_id, $3::uuid AS template_id, $4::numeric AS interval_hours,
			$5::integer AS interval_days, $6::uuid AS assignee_id,
			ARRAY(
				SELECT id FROM pm_schedules WHERE company_id = $1 AND machine_id = machine.id AND template_id = ANY($7) AND NOT is_archived
			) AS included_schedule_ids
		FROM machines AS machine
		WHERE company_id = $1 AND id = ANY($2) AND status <> 'retired' AND NOT EXISTS (
			SELECT FROM pm_schedules WHERE company_id = $1 AND machine_id = machine.id AND template_id = $3 AND NOT is_archived
		)`, tx.CompanyID, payload.MachineIds, payload.TemplateID, payload.IntervalHours, payload.IntervalDays,
		payload.AssigneeID, payload.IncludedTemplateIds)
	if err != nil {
		return err
	}
	return InsertSchedules(ctx, tx, schedules)
}

// UpdateSchedule replaces a schedule's settings. A lastDoneHours equal to the stored one stays linked to its
// reading, because forms send back the values that they display.
func UpdateSchedule(ctx context.Context, tx *database.CompanyTx, payload openapi.UpdateSchedulePayload) error {
	machineID, err := getScheduleMachineID(ctx, tx, payload.ScheduleID)
	if err != nil {
		return err
	}
	err = validateSchedule(ctx, tx, openapi.CreateSchedulePayload{
		ID: payload.ScheduleID, MachineID: machineID, IntervalHours: payload.IntervalHours, IntervalDays: payload.IntervalDays,
		LastDoneAt: payload.LastDoneAt, IncludedScheduleIds: payload.IncludedScheduleIds,
	})
	if err != nil {
		return err
	}
	err = updateSchedules(ctx, tx, `
		UPDATE pm_schedules SET version = $3, template_id = $4, interval_hours = $5, interval_days = $6, assignee_id = $7,
			included_schedule_ids = coalesce($8::uuid[], '{}'),
			last_done_at = CASE WHEN $9::timestamptz IS NULL THEN last_done_at ELSE least($9, $10) END,
			last_done_hours = coalesce($11, last_done_hours),
			baseline_at = CASE WHEN $11 IS NULL OR $11 = last_done_hours THEN baseline_at END
		WHERE company_id = $1 AND id = $2
		RETURNING id`,
		tx.CompanyID, payload.ScheduleID, tx.Revision, payload.TemplateID, payload.IntervalHours, payload.IntervalDays,
		payload.AssigneeID, payload.IncludedScheduleIds, payload.LastDoneAt, tx.Origin.PerformedAt, payload.LastDoneHours)
	if err != nil {
		return mapScheduleExists(err)
	}
	if err := restoreTemplates(ctx, tx, machineID); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, machineID)
}

// ArchiveSchedule ends a schedule, removes it from those that include it, and cancels its unstarted job.
func ArchiveSchedule(ctx context.Context, tx *database.CompanyTx, payload openapi.ArchiveSchedulePayload) error {
	machineID, err := getScheduleMachineID(ctx, tx, payload.ScheduleID)
	if err != nil {
		return err
	}
	err = updateSchedules(ctx, tx, `
		UPDATE pm_schedules
		SET version = $4, is_archived = is_archived OR id = $3, included_schedule_ids = array_remove(included_schedule_ids, $3)
		WHERE company_id = $1 AND machine_id = $2 AND (id = $3 OR $3 = ANY(included_schedule_ids))
		RETURNING id`, tx.CompanyID, machineID, payload.ScheduleID, tx.Revision)
	if err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, machineID)
}

// InsertSchedules stores validated schedules in one statement. An absent baseline is the current reading and
// the current time. It creates no PM jobs.
func InsertSchedules(ctx context.Context, tx *database.CompanyTx, schedules []openapi.CreateSchedulePayload) error {
	machineIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		INSERT INTO pm_schedules (company_id, id, machine_id, template_id, interval_hours, interval_days, assignee_id,
			included_schedule_ids, last_done_at, last_done_hours, baseline_at, baseline_revision, version)
		SELECT $1, id, "machineId", "templateId", "intervalHours", "intervalDays", "assigneeId",
			coalesce("includedScheduleIds", '{}'), least("lastDoneAt", $3), "lastDoneHours",
			CASE WHEN "lastDoneHours" IS NULL THEN $3 END, $4, $4
		FROM json_to_recordset($2) AS schedule (id uuid, "machineId" uuid, "templateId" uuid, "intervalHours" numeric,
			"intervalDays" integer, "assigneeId" uuid, "includedScheduleIds" uuid[], "lastDoneAt" timestamptz, "lastDoneHours" numeric)
		RETURNING machine_id`, tx.CompanyID, schedules, tx.Origin.PerformedAt, tx.Revision)
	if err != nil {
		return mapScheduleExists(err)
	}
	for _, schedule := range schedules {
		tx.MarkAffected(database.Schedules, schedule.ID)
	}
	if err := checkScheduleLimit(ctx, tx, machineIDs); err != nil {
		return err
	}
	if err := restoreTemplates(ctx, tx, machineIDs...); err != nil {
		return err
	}
	return refreshBaselines(ctx, tx, machineIDs)
}

func getScheduleMachineID(ctx context.Context, tx *database.CompanyTx, scheduleID uuid.UUID) (uuid.UUID, error) {
	var machineID uuid.UUID
	err := tx.QueryRow(ctx, `SELECT machine_id FROM pm_schedules WHERE company_id = $1 AND id = $2`, tx.CompanyID, scheduleID).
		Scan(&machineID)
	return machineID, database.MapNotFound(err, "scheduleId", scheduleID)
}
