package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// draftsSQL dates a draft by its job's closing, or by its own creation while that job is reopened.
const draftsSQL = `(
	SELECT id, job_id, coalesce((SELECT closed_at FROM jobs WHERE company_id = @companyID AND id = job_id), created_at) AS closed_at
	FROM invoices WHERE company_id = @companyID AND status = 'draft'
) AS draft`

// unbilledWorkSQL holds the drafts, and the work in Ready to bill at current prices, before tax.
const unbilledWorkSQL = `(
	SELECT job_id, closed_at, 'draft' AS stage, id AS draft_invoice_id,
		(SELECT coalesce(sum(amount_cents), 0) FROM invoice_lines WHERE company_id = @companyID AND invoice_id = draft.id) AS estimated_cents
	FROM ` + draftsSQL + `
	UNION ALL
	SELECT job_id, billable.closed_at, ` + billing.DefaultBillingTypeExpression + `, NULL,
		(SELECT coalesce(sum(calculate_line_cents(kind, quantity, unit_price_cents)), 0) FROM list_unbilled_lines(@companyID, job_id))
	FROM billable_jobs AS billable
	LEFT JOIN jobs AS job ON job.company_id = @companyID AND job.id = billable.job_id
	LEFT JOIN machines AS machine ON machine.company_id = @companyID AND machine.id = job.machine_id
	WHERE billable.company_id = @companyID
) AS work WHERE closed_at >= @startAt AND closed_at < @endAt`

// GetUnbilledTrend returns the work closed in each period that is on no issued invoice and has no other billing decision.
func GetUnbilledTrend(ctx context.Context, scope Scope, _ openapi.GetUnbilledTrendParams) (openapi.UnbilledTrend, error) {
	trend, err := database.QueryRecord[openapi.UnbilledTrend](ctx, scope, `
		SELECT least(min(closed_at), (SELECT min(closed_at) FROM billable_jobs WHERE company_id = @companyID)) AS earliest_closed_at
		FROM `+draftsSQL, scope.buildArgs(nil))
	if err != nil {
		return trend, err
	}
	trend.Totals, trend.Periods, err = queryTrend[openapi.UnbilledPeriod](ctx, scope, `
		count(DISTINCT job_id) AS job_count,
		coalesce(sum(estimated_cents) FILTER (WHERE stage = 'draft'), 0) AS draft_cents,
		coalesce(sum(estimated_cents) FILTER (WHERE stage = 'customer'), 0) AS customer_cents,
		coalesce(sum(estimated_cents) FILTER (WHERE stage = 'internal'), 0) AS internal_cents`,
		`SELECT width_bucket(closed_at, @periodStartTimes::timestamptz[]) AS period_index, * FROM `+unbilledWorkSQL, nil)
	return trend, err
}

// ListUnbilledWork returns one page of the jobs and drafts behind the unbilled work.
func ListUnbilledWork(ctx context.Context, scope Scope, params openapi.ListUnbilledWorkParams) (openapi.UnbilledWorkPage, error) {
	items, totalCount, err := database.QueryPage[openapi.UnbilledWork](ctx, scope, database.PageQuery{
		SQL:         `SELECT * FROM ` + unbilledWorkSQL + ` AND (@stage::text IS NULL OR stage = @stage)`,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"stage": params.Stage})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"closed_at", "job_id", "draft_invoice_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.UnbilledWorkPage{Items: items, TotalCount: totalCount}, err
}
