package maintenance

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

var templateSortColumns = map[openapi.TemplateSort][]string{
	openapi.TemplateSortName:         {"lower(name)", "id"},
	openapi.TemplateSortItemCount:    {"jsonb_array_length(items)", "id"},
	openapi.TemplateSortMachineCount: {"machine_count", "id"},
}

// SaveTemplate creates a template or replaces its content, which restores an archived one. Existing PM jobs
// keep their checklists.
func SaveTemplate(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveTemplatePayload) error {
	if err := tx.RequireBaseVersion(ctx, database.Templates, payload.ID); err != nil {
		return err
	}
	for index, item := range payload.Items {
		payload.Items[index].Text = strings.TrimSpace(item.Text)
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO pm_templates (company_id, id, name, items, version) VALUES ($1, $2, btrim($3), $4, $5)
		ON CONFLICT (company_id, id) DO UPDATE SET name = excluded.name, items = $4, is_archived = false, version = $5`,
		tx.CompanyID, payload.ID, payload.Name, payload.Items, tx.Revision)
	if err != nil {
		return fmt.Errorf("save template %s: %w", payload.ID, err)
	}
	tx.MarkAffected(database.Templates, payload.ID)
	return nil
}

// ArchiveTemplate hides a template that no machine in the fleet is scheduled for.
func ArchiveTemplate(ctx context.Context, tx *database.CompanyTx, payload openapi.ArchiveTemplatePayload) error {
	var scheduleCount int
	err := tx.QueryRow(ctx, `
		UPDATE pm_templates SET is_archived = true, version = $3 WHERE company_id = $1 AND id = $2
		RETURNING (SELECT count(*) FROM pm_schedule_states WHERE company_id = $1 AND template_id = $2 AND is_active)`,
		tx.CompanyID, payload.TemplateID, tx.Revision).Scan(&scheduleCount)
	if err != nil {
		return database.MapNotFound(err, "templateId", payload.TemplateID)
	}
	if scheduleCount > 0 {
		return apperror.New(openapi.ErrorCodeTemplateInUse, "template %s is used by %d active schedules", payload.TemplateID, scheduleCount)
	}
	tx.MarkAffected(database.Templates, payload.TemplateID)
	return nil
}

// ListTemplates returns one page of the unarchived templates.
func ListTemplates(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListTemplatesParams,
) (openapi.TemplatePage, error) {
	items, totalCount, err := database.QueryPage[openapi.TemplateListItem](ctx, q, database.PageQuery{
		SQL: `
			SELECT id, name, items, version, coalesce(schedule_count, 0) AS machine_count
			FROM pm_templates LEFT JOIN (
				SELECT template_id, count(*) AS schedule_count FROM pm_schedule_states WHERE company_id = $1 AND is_active GROUP BY template_id
			) AS usage ON template_id = id
			WHERE company_id = $1 AND NOT is_archived AND ($2::text IS NULL OR name ILIKE $2)`,
		Args:        []any{actor.CompanyID, database.BuildSearchPattern(params.Search)},
		SortColumns: templateSortColumns[openapi.GetValueOr(params.Sort, openapi.TemplateSortName)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.TemplatePage{Items: items, TotalCount: totalCount}, err
}

// restoreTemplates unarchives the templates of the machines' active schedules. One can be archived while a schedule
// waits in an outbox, or while its machine is retired.
func restoreTemplates(ctx context.Context, tx *database.CompanyTx, machineIDs ...uuid.UUID) error {
	templateIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE pm_templates SET is_archived = false, version = $3
		WHERE company_id = $1 AND is_archived
			AND id IN (SELECT template_id FROM pm_schedule_states WHERE company_id = $1 AND machine_id = ANY(`+database.IDArraySQL+`) AND is_active)
		RETURNING id`, tx.CompanyID, machineIDs, tx.Revision)
	tx.MarkAffected(database.Templates, templateIDs...)
	return err
}
