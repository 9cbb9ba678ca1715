package jobs

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// ListDamageReports returns one page of the flagged calls that are, or are not, reviewed.
func ListDamageReports(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListDamageReportsParams,
) (page openapi.DamageReportPage, err error) {
	page.Items, page.TotalCount, err = database.QueryPage[openapi.DamageReport](ctx, q, database.PageQuery{
		SQL: `
			SELECT id, damage_note AS note, damage_flagged_at AS flagged_at,
				(SELECT name FROM users WHERE company_id = $1 AND id = job.damage_flagged_by) AS flagged_by_name,
				ARRAY(SELECT id FROM photos WHERE company_id = $1 AND job_id = job.id AND is_damage ORDER BY taken_at, id) AS photo_ids
			FROM jobs AS job
			WHERE company_id = $1 AND damage_flag AND damage_reviewed = $3 AND (` + searchCondition + ` OR damage_note ILIKE $2)`,
		Args:        []any{actor.CompanyID, database.BuildSearchPattern(params.Search), openapi.GetValue(params.IsReviewed)},
		SortColumns: []string{"damage_flagged_at", "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return page, err
	}
	summaries, err := loadSummaries(ctx, q, actor, collectIDs(page.Items, func(report openapi.DamageReport) uuid.UUID { return report.ID }))
	for index, summary := range summaries {
		page.Items[index].Job = summary
	}
	return page, err
}
