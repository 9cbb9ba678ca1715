package jobs

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/customers"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/openapi"
)

// GetJobDetail returns a job with the records that it refers to. q must be a snapshot.
func GetJobDetail(ctx context.Context, q database.Querier, actor database.Actor, jobID uuid.UUID) (openapi.JobDetail, error) {
	detail, err := database.QueryRecord[openapi.JobDetail](ctx, q, `
		SELECT `+reviewItemsColumn+`,
			EXISTS (SELECT FROM invoiced_jobs WHERE company_id = $1 AND job_id = $2) AS is_invoiced,
			(
				SELECT coalesce(json_object_agg(id, name), '{}') FROM users WHERE company_id = $1 AND id IN (
					VALUES (job.created_by), (job.assignee_id)
					UNION SELECT user_id FROM labor_entries WHERE company_id = $1 AND job_id = $2
					UNION SELECT added_by FROM part_usages WHERE company_id = $1 AND job_id = $2
					UNION SELECT taken_by FROM photos WHERE company_id = $1 AND job_id = $2
					UNION SELECT author_id FROM job_notes WHERE company_id = $1 AND job_id = $2
					UNION SELECT answered_by FROM checklist_items WHERE company_id = $1 AND job_id = $2
					UNION SELECT by_user_id FROM meter_readings WHERE company_id = $1 AND source_job_id = $2
				)
			) AS user_names
		FROM jobs AS job WHERE company_id = $1 AND id = $2`, actor.CompanyID, jobID)
	if err != nil {
		return detail, database.MapNotFound(err, "id", jobID)
	}
	summary, err := loadRecord(ctx, q, actor, jobID, loadSummaries)
	if err != nil {
		return detail, err
	}
	machine, err := loadRecord(ctx, q, actor, summary.MachineID, equipment.LoadMachines)
	if err != nil {
		return detail, err
	}
	detail.Summary, detail.Machine = *summary, *machine

	if summary.Type == openapi.JobTypePm {
		detail.PmJob, err = loadRecord(ctx, q, actor, jobID, LoadPmJobs)
	} else {
		detail.Call, err = loadRecord(ctx, q, actor, jobID, LoadCalls)
	}
	if err != nil {
		return detail, err
	}

	customerID := machine.OwnerCustomerID
	if detail.Call != nil {
		customerID = detail.Call.CustomerID
	}
	if customerID != nil {
		detail.Customer, err = loadRecord(ctx, q, actor, *customerID, customers.LoadCustomers)
	}
	return detail, err
}

// ListJobActivity returns one page of the job's timeline, which is its operations, newest first.
func ListJobActivity(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	jobID uuid.UUID,
	params openapi.ListJobActivityParams,
) (page openapi.JobActivityPage, err error) {
	if err := database.RequireRecord(ctx, q, database.Jobs, actor.CompanyID, jobID); err != nil {
		return page, err
	}
	page.Items, page.TotalCount, err = database.QueryPage[openapi.JobActivity](ctx, q, database.PageQuery{
		SQL: `
			SELECT operation.id, op, payload, is_conflict, performed_at, received_at, author.name AS user_name,
				coalesce(assignee.name, '') AS assignee_name
			FROM operations AS operation
			JOIN users AS author ON author.company_id = $1 AND author.id = operation.user_id
			LEFT JOIN users AS assignee ON assignee.company_id = $1 AND assignee.id::text = lower(payload ->> 'assigneeId')
			WHERE operation.company_id = $1 AND job_id = $2`,
		Args:        []any{actor.CompanyID, jobID},
		SortColumns: []string{"performed_at", "revision"},
		Order:       new(openapi.SortOrderDesc),
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return page, err
}

// loadRecord calls load for one record that is known to exist.
func loadRecord[Record any](
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	id uuid.UUID,
	load func(context.Context, database.Querier, database.Actor, []uuid.UUID) ([]Record, error),
) (*Record, error) {
	records, err := load(ctx, q, actor, []uuid.UUID{id})
	if err != nil {
		return nil, err
	}
	return &records[0], nil
}
