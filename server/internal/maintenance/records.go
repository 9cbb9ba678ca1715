// Package maintenance owns PM templates, schedules and checklists, and coordinates readings with schedules.
package maintenance

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// LoadTemplates returns the templates with the given ids.
func LoadTemplates(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.PmTemplate, error) {
	return database.QueryRecords[openapi.PmTemplate](ctx, q, `
		SELECT id, company_id, name, items, is_archived, version
		FROM pm_templates WHERE company_id = $1 AND id = ANY($2)`, actor.CompanyID, ids)
}

// LoadSchedules returns the schedules with the given ids.
func LoadSchedules(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.PmSchedule, error) {
	return database.QueryRecords[openapi.PmSchedule](ctx, q, `
		SELECT schedule.id, machine_id, template_id, interval_hours, interval_days, assignee_id, last_done_at,
			last_done_hours, included_schedule_ids, is_archived, schedule.version,
			last_done_hours + interval_hours AS next_due_hours,
			((last_done_at AT TIME ZONE company.time_zone)::date + interval_days)::text AS next_due_date
		FROM pm_schedules AS schedule JOIN companies AS company ON company.id = schedule.company_id
		WHERE schedule.company_id = $1 AND schedule.id = ANY($2)`, actor.CompanyID, ids)
}
