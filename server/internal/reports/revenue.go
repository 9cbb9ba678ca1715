package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const revenueEntriesSQL = `revenue_entries
	WHERE company_id = @companyID AND entry_date BETWEEN @fromDate AND @toDate AND (@customerID::uuid IS NULL OR customer_id = @customerID)`

// revenueAggregates reads entries that are already summed by kind.
const revenueAggregates = `
	coalesce(sum(entry_count) FILTER (WHERE kind = 'invoice'), 0) AS invoice_count,
	coalesce(sum(amount_cents) FILTER (WHERE kind IN ('invoice', 'invoice_void')), 0) AS invoiced_cents,
	coalesce(-sum(amount_cents) FILTER (WHERE kind IN ('credit_note', 'credit_note_void')), 0) AS credited_cents,
	coalesce(sum(amount_cents), 0) AS revenue_cents`

// GetRevenueTrend returns the revenue of each period.
func GetRevenueTrend(ctx context.Context, scope Scope, params openapi.GetRevenueTrendParams) (openapi.RevenueTrend, error) {
	totals, periods, err := queryTrend[openapi.RevenuePeriod](ctx, scope, revenueAggregates, `
		SELECT width_bucket(entry_date, @periodStartDates::date[]) AS period_index, kind,
			count(*) AS entry_count, sum(amount_cents) AS amount_cents
		FROM `+revenueEntriesSQL+` GROUP BY 1, 2`, pgx.NamedArgs{"customerID": params.CustomerID})
	return openapi.RevenueTrend{Totals: totals, Periods: periods}, err
}

// ListCustomerRevenue returns one page of the customers with an entry in the range.
func ListCustomerRevenue(ctx context.Context, scope Scope, params openapi.ListCustomerRevenueParams) (openapi.CustomerRevenuePage, error) {
	items, totalCount, err := database.QueryPage[openapi.CustomerRevenue](ctx, scope, database.PageQuery{
		SQL: `
			SELECT customer_id, customer.name AS customer_name, ` + revenueAggregates + `
			FROM (
				SELECT customer_id, kind, count(*) AS entry_count, sum(amount_cents) AS amount_cents
				FROM ` + revenueEntriesSQL + ` GROUP BY 1, 2
			) AS entries
			JOIN customers AS customer ON customer.company_id = @companyID AND customer.id = customer_id
			WHERE @searchPattern::text IS NULL OR customer.name ILIKE @searchPattern
			GROUP BY 1, 2`,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"customerID": nil, "searchPattern": database.BuildSearchPattern(params.Search)})},
		SortColumns: []string{"revenue_cents", "customer_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.CustomerRevenuePage{Items: items, TotalCount: totalCount}, err
}

// ListRevenueEntries returns one page of the invoices, credit notes and voids behind the revenue.
func ListRevenueEntries(ctx context.Context, scope Scope, params openapi.ListRevenueEntriesParams) (openapi.RevenueEntryPage, error) {
	items, totalCount, err := database.QueryPage[openapi.RevenueEntry](ctx, scope, database.PageQuery{
		SQL:  `SELECT entry_date AS posting_date, kind, number, invoice_id, amount_cents FROM ` + revenueEntriesSQL,
		Args: []any{scope.buildArgs(pgx.NamedArgs{"customerID": params.CustomerID})},
		DetailSQL: `
			SELECT posting_date::text AS entry_date, kind, page.number, invoice_id, amount_cents, job_title, customer_name
			FROM page JOIN invoices ON company_id = @companyID AND id = invoice_id`,
		SortColumns: []string{"posting_date", "number", "kind"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.RevenueEntryPage{Items: items, TotalCount: totalCount}, err
}
