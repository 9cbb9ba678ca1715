package maintenance

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/openapi"
)

// expectedDateSQL is the earlier of the due date and the day on which average usage reaches the due hours.
// Like the phone's forecast, it looks at most 3,660 days ahead.
const expectedDateSQL = `least(next_due_date, ` + todaySQL + ` + CASE
	WHEN next_due_hours <= schedule.last_meter_hours THEN 0
	WHEN next_due_hours - schedule.last_meter_hours <= schedule.average_daily_hours * 3660
		THEN ceil((next_due_hours - schedule.last_meter_hours) / schedule.average_daily_hours)::integer
	END)`

// overviewSourceSQL joins each unarchived schedule to its template, the open job that covers it, and whoever
// will do the work.
const overviewSourceSQL = `
	FROM pm_schedule_states AS schedule
	JOIN pm_templates AS template ON template.company_id = schedule.company_id AND template.id = schedule.template_id
	LEFT JOIN (
		SELECT DISTINCT ON (schedule_id) * FROM open_pm_job_schedules WHERE company_id = @companyID
		ORDER BY schedule_id, schedule_id = own_schedule_id DESC
	) AS job ON job.schedule_id = schedule.id
	LEFT JOIN users AS assignee ON assignee.company_id = schedule.company_id
		AND assignee.id = CASE WHEN job.id IS NULL THEN schedule.assignee_id ELSE job.assignee_id END AND assignee.active
	WHERE schedule.company_id = @companyID AND NOT schedule.is_archived`

var scheduleSortColumns = map[openapi.ScheduleSort][]string{
	openapi.ScheduleSortExpectedDate: {expectedDateSQL, "next_due_hours - last_meter_hours", "schedule.id"},
	openapi.ScheduleSortUnitNumber:   {"lower(unit_number)", expectedDateSQL, "schedule.id"},
	openapi.ScheduleSortTemplateName: {"lower(template.name)", expectedDateSQL, "schedule.id"},
}

// ListUpcomingServices returns one page of the schedules that have an open job or are expected to be due within
// params.WithinDays. Without a usage forecast, a schedule is upcoming in the last tenth of its hours. A schedule
// that a larger open job includes is omitted, so that each job is listed once.
func ListUpcomingServices(
	ctx context.Context, db *database.DB, actor database.Actor, params openapi.ListUpcomingServicesParams,
) (openapi.SchedulePage, error) {
	type match struct {
		database.CountedRow
		ID uuid.UUID
	}
	matches, totalCount, err := database.QueryPage[match](ctx, db, database.PageQuery{
		SQL: `SELECT schedule.id, count(*) OVER () AS total_count` + overviewSourceSQL + `
			AND is_active AND (job.id IS NULL OR job.own_schedule_id = schedule.id)
			AND (job.id IS NOT NULL OR ` + expectedDateSQL + ` <= ` + todaySQL + ` + @withinDays::integer
				OR @withinDays > 0 AND coalesce(average_daily_hours, 0) = 0 AND next_due_hours - last_meter_hours <= interval_hours / 10)
			AND (cardinality(@patterns::text[]) = 0 OR search_text || ' ' || lower(template.name) LIKE ALL (
				ARRAY(SELECT lower(unnest(@patterns)))))
			AND (@assigneeID::uuid IS NULL OR assignee.id = @assigneeID) AND (@isAssigned::boolean IS NULL OR (assignee.id IS NOT NULL) = @isAssigned)`,
		Args: []any{pgx.NamedArgs{
			"companyID": actor.CompanyID, "now": db.Now(), "withinDays": params.WithinDays,
			"patterns":   equipment.BuildWordPatterns(params.Search),
			"assigneeID": params.AssigneeID, "isAssigned": params.IsAssigned,
		}},
		SortColumns: scheduleSortColumns[openapi.GetValueOr(params.Sort, openapi.ScheduleSortExpectedDate)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return openapi.SchedulePage{}, err
	}
	ids := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		ids[index] = match.ID
	}
	items, err := loadOverviews(ctx, db, actor, ids)
	return openapi.SchedulePage{Items: items, TotalCount: totalCount}, err
}

// GetMachineDetail returns a machine with its latest reading and its unarchived schedules, shortest interval first.
func GetMachineDetail(ctx context.Context, db *database.DB, actor database.Actor, id uuid.UUID) (openapi.MachineDetail, error) {
	machine, err := equipment.GetMachine(ctx, db, actor, id)
	if err != nil {
		return openapi.MachineDetail{}, err
	}
	scheduleIDs, err := database.QueryValues[uuid.UUID](
		ctx,
		db,
		`SELECT id FROM pm_schedules WHERE company_id = $1 AND machine_id = $2 ORDER BY interval_hours, interval_days, id`,
		actor.CompanyID,
		id,
	)
	if err != nil {
		return openapi.MachineDetail{}, err
	}
	detail := openapi.MachineDetail{Machine: machine.Machine, OwnerName: machine.OwnerName}
	if detail.Schedules, err = loadOverviews(ctx, db, actor, scheduleIDs); err != nil {
		return detail, err
	}
	readings, err := equipment.LoadLatestReadings(ctx, db, actor, []uuid.UUID{id})
	if len(readings) > 0 {
		detail.LatestReading = &readings[0]
	}
	return detail, err
}

// loadOverviews returns the unarchived schedules among ids, in that order.
func loadOverviews(ctx context.Context, db *database.DB, actor database.Actor, ids []uuid.UUID) ([]openapi.ScheduleOverview, error) {
	overviews, err := database.QueryRecords[openapi.ScheduleOverview](ctx, db, `
		SELECT schedule.id, template.name AS template_name, unit_number, description, last_meter_hours, average_daily_hours,
			`+todaySQL+`::text AS company_date, `+expectedDateSQL+`::text AS expected_date, coalesce(assignee.name, '') AS assignee_name,
			CASE WHEN job.id IS NOT NULL THEN json_build_object('id', job.id, 'scheduleId', job.own_schedule_id, 'name', job.name,
				'status', job.status, 'assigneeId', job.assignee_id, 'version', job.version) END AS open_job
		`+overviewSourceSQL+` AND schedule.id = ANY(@ids) ORDER BY array_position(@ids, schedule.id)`,
		pgx.NamedArgs{"companyID": actor.CompanyID, "now": db.Now(), "ids": ids})
	if err != nil {
		return nil, err
	}
	schedules, err := LoadSchedules(ctx, db, actor, ids)
	schedulesByID := make(map[uuid.UUID]openapi.PmSchedule, len(schedules))
	for _, schedule := range schedules {
		schedulesByID[schedule.ID] = schedule
	}
	for index, overview := range overviews {
		overviews[index].Schedule = schedulesByID[overview.ID]
	}
	return overviews, err
}
