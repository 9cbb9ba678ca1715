package jobs

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// searchCondition matches the row aliased job, in company $1, against the search pattern $2.
const searchCondition = `($2::text IS NULL OR
	(SELECT search_text FROM job_list_entries WHERE company_id = $1 AND job_id = job.id) LIKE lower($2))`

var jobSortColumns = map[openapi.JobSort][]string{
	openapi.JobSortCreatedAt:    {"created_at", "job_id"},
	openapi.JobSortNumber:       {"number", "created_at", "job_id"},
	openapi.JobSortUnitNumber:   {"unit_number", "created_at", "job_id"},
	openapi.JobSortCustomerName: {"customer_name", "created_at", "job_id"},
	openapi.JobSortClosedAt:     {"coalesce(closed_at, '-infinity')", "job_id"},
}

var closedStatusFilters = []openapi.JobStatusFilter{openapi.JobStatusFilterCompleted, openapi.JobStatusFilterCancelled}

type jobKey struct {
	JobID uuid.UUID
}

// ListJobs returns one page of the calls and PM jobs that match every given filter.
func ListJobs(ctx context.Context, q database.Querier, actor database.Actor, params openapi.ListJobsParams) (openapi.JobPage, error) {
	// Open jobs are few, and jobs has an index for them, which job_list_entries omits to keep writes cheap.
	var openCondition string
	if params.Status != nil && !slices.Contains(closedStatusFilters, *params.Status) {
		openCondition = ` AND job_id IN (SELECT id FROM jobs WHERE company_id = $1 AND closed_at IS NULL)`
	}
	matches, totalCount, err := database.QueryPage[jobKey](ctx, q, database.PageQuery{
		SQL: `
			SELECT job_id FROM job_list_entries
			WHERE company_id = $1
				AND ($2::text IS NULL OR search_text LIKE lower($2))
				AND ($3::text IS NULL OR type = $3)
				AND ($4::text IS NULL OR CASE $4
					WHEN 'open' THEN closed_at IS NULL
					WHEN 'unassigned' THEN closed_at IS NULL AND assignee_id IS NULL
					ELSE status = $4
				END)
				AND ($5::uuid IS NULL OR assignee_id = $5)
				AND ($6::uuid IS NULL OR customer_id = $6)
				AND ($7::uuid IS NULL OR machine_id = $7)` + openCondition,
		Args: []any{
			actor.CompanyID, database.BuildSearchPattern(params.Search), params.Type, params.Status,
			params.AssigneeID, params.CustomerID, params.MachineID,
		},
		SortColumns: jobSortColumns[openapi.GetValueOr(params.Sort, openapi.JobSortCreatedAt)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return openapi.JobPage{}, err
	}
	items, err := loadSummaries(ctx, q, actor, collectIDs(matches, func(match jobKey) uuid.UUID { return match.JobID }))
	return openapi.JobPage{Items: items, TotalCount: totalCount}, err
}

// loadSummaries returns the summaries of the jobs in the order of ids.
func loadSummaries(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.JobSummary, error) {
	return database.QueryRecords[openapi.JobSummary](ctx, q, `
		SELECT job.id, type, number, job.version, job.status, priority, job.name || complaint AS title, customer_name,
			machine_id, unit_number, is_machine_down, hold_reason, assignee_id, job.created_at, assigned_at, delivered_at,
			started_at, closed_at, due_at, due_date::text,
			coalesce(nullif(machine.description, ''), btrim(make || ' ' || model)) AS machine_description,
			coalesce(assignee.name, '') AS assignee_name,
			(SELECT min(start_at) FROM labor_entries WHERE company_id = $1 AND job_id = job.id AND end_at IS NULL) AS timer_start_at
		FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
		JOIN jobs AS job ON job.company_id = $1 AND job.id = requested.id
		JOIN machines AS machine ON machine.company_id = $1 AND machine.id = job.machine_id
		LEFT JOIN users AS assignee ON assignee.company_id = $1 AND assignee.id = job.assignee_id
		ORDER BY ordinal`, actor.CompanyID, ids)
}

func collectIDs[Row any](rows []Row, getID func(Row) uuid.UUID) []uuid.UUID {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = getID(row)
	}
	return ids
}
