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
		FROM pm_templates WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)`, actor.CompanyID, ids)
}

// LoadSchedules returns the schedules with the given ids.
func LoadSchedules(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.PmSchedule, error) {
	return database.QueryRecords[openapi.PmSchedule](ctx, q, `
		SELECT id, machine_id, template_id, interval_hours, interval_days, assignee_id, last_done_at, last_done_hours,
			next_due_hours, next_due_date::text, postponed_until::text, included_schedule_ids, is_archived, version
		FROM pm_schedule_states WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)`, actor.CompanyID, ids)
}
