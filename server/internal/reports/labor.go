package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// recordedLaborSQL matches the predicate of labor_entries_reported_idx. An entry counts on the day that it starts.
const recordedLaborSQL = `labor_entries WHERE company_id = @companyID AND minutes > 0 AND start_at >= @startAt AND start_at < @endAt`

// billedLaborSQL holds the labor lines of the invoices issued in the range, and with sign -1 of those voided in it.
const billedLaborSQL = `(
		SELECT id, job_id, 1 AS sign FROM invoices WHERE company_id = @companyID AND issue_date BETWEEN @fromDate AND @toDate
		UNION ALL
		SELECT id, job_id, -1 FROM invoices WHERE company_id = @companyID AND void_date BETWEEN @fromDate AND @toDate
	) AS invoice
	JOIN invoice_lines AS line ON line.company_id = @companyID AND line.invoice_id = invoice.id
	WHERE line.kind = 'labor'`

const (
	recordedLaborColumns = `sum(minutes) AS recorded_minutes, 0 AS billed_minutes, 0 AS billed_cents`
	billedLaborColumns   = `0, sum(sign * quantity::integer), sum(sign * amount_cents)`
	laborAggregates      = `sum(recorded_minutes) AS recorded_minutes, sum(billed_minutes) AS billed_minutes, sum(billed_cents) AS billed_cents`
)

// GetLaborReport returns the minutes that each technician recorded, and the minutes billed for them.
func GetLaborReport(ctx context.Context, scope Scope, _ openapi.GetLaborReportParams) (openapi.LaborReport, error) {
	technicians, err := queryRows[openapi.TechnicianLabor](ctx, scope, `
		SELECT user_id, coalesce(name, '') AS name, `+laborAggregates+`
		FROM (
			SELECT user_id, `+recordedLaborColumns+` FROM `+recordedLaborSQL+` GROUP BY 1
			UNION ALL
			SELECT technician_id, `+billedLaborColumns+` FROM `+billedLaborSQL+` GROUP BY 1
		) AS labor
		LEFT JOIN users ON company_id = @companyID AND id = user_id
		GROUP BY 1, 2 ORDER BY recorded_minutes DESC, name, user_id`, nil)
	return openapi.LaborReport{Technicians: technicians}, err
}

// ListJobLabor returns one page of the jobs behind the labor report, ordered by recorded minutes.
func ListJobLabor(ctx context.Context, scope Scope, params openapi.ListJobLaborParams) (openapi.JobLaborPage, error) {
	items, totalCount, err := database.QueryPage[openapi.JobLabor](ctx, scope, database.PageQuery{
		SQL: `
			SELECT job_id, ` + laborAggregates + `
			FROM (
				SELECT job_id, ` + recordedLaborColumns + ` FROM ` + recordedLaborSQL + ` AND user_id = @technicianID GROUP BY 1
				UNION ALL
				SELECT job_id, ` + billedLaborColumns + ` FROM ` + billedLaborSQL + ` AND technician_id = @technicianID GROUP BY 1
			) AS labor
			GROUP BY 1`,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"technicianID": params.TechnicianID})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"recorded_minutes", "job_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.JobLaborPage{Items: items, TotalCount: totalCount}, err
}
