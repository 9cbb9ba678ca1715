package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// damageRecoveriesSQL holds the calls flagged in the range, with the issued invoices that charge for their
// damage. An invoice recovers the share of its amount that the customer has paid.
const damageRecoveriesSQL = `(
	SELECT job.id AS job_id, damage_flagged_at AS flagged_at, job.damage_note, decision.*,
		coalesce((
			SELECT ` + laborCentsSQL + ` + parts_cents FROM job_costs WHERE company_id = @companyID AND job_id = job.id
		), 0) AS repair_cents
	FROM jobs AS job LEFT JOIN LATERAL (
		SELECT coalesce(sum(net.subtotal_cents), 0) AS billed_cents,
			coalesce(sum(round(net.subtotal_cents * (net.total_cents - balance_cents) / nullif(net.total_cents, 0))), 0) AS recovered_cents,
			CASE WHEN count(invoice.id) > 0 THEN 'billed' WHEN bool_or(damage_decision = 'waived') THEN 'waived' ELSE 'unbilled' END AS outcome
		FROM job_settlements AS settlement
		LEFT JOIN invoices AS invoice ON invoice.company_id = @companyID AND invoice.id = settlement.invoice_id
			AND invoice.status = 'issued' AND damage_decision <> 'waived'
		CROSS JOIN LATERAL (
			SELECT invoice.subtotal_cents - coalesce(sum(total_cents - tax_cents), 0) AS subtotal_cents,
				invoice.total_cents - coalesce(sum(total_cents), 0) AS total_cents
			FROM credit_notes WHERE company_id = @companyID AND invoice_id = invoice.id AND void_date IS NULL
		) AS net
		WHERE settlement.company_id = @companyID AND settlement.job_id = job.id
	) AS decision ON true
	WHERE job.company_id = @companyID AND damage_flag AND damage_flagged_at >= @startAt AND damage_flagged_at < @endAt
) AS recoveries`

// GetDamageTrend returns the damage flagged in each period, and what has been billed and paid for it since.
func GetDamageTrend(ctx context.Context, scope Scope, _ openapi.GetDamageTrendParams) (openapi.DamageTrend, error) {
	totals, periods, err := queryTrend[openapi.DamagePeriod](ctx, scope, `
		count(job_id) AS flagged_count, count(*) FILTER (WHERE outcome = 'billed') AS billed_count,
		count(*) FILTER (WHERE outcome = 'waived') AS waived_count, coalesce(sum(repair_cents), 0) AS repair_cents,
		coalesce(sum(billed_cents), 0) AS billed_cents, coalesce(sum(recovered_cents), 0) AS recovered_cents`,
		`SELECT width_bucket(flagged_at, @periodStartTimes::timestamptz[]) AS period_index, * FROM `+damageRecoveriesSQL, nil)
	return openapi.DamageTrend{Totals: totals, Periods: periods}, err
}

// ListDamageRecoveries returns one page of the calls behind the damage report.
func ListDamageRecoveries(ctx context.Context, scope Scope, params openapi.ListDamageRecoveriesParams) (openapi.DamageRecoveryPage, error) {
	items, totalCount, err := database.QueryPage[openapi.DamageRecovery](ctx, scope, database.PageQuery{
		SQL:         `SELECT * FROM ` + damageRecoveriesSQL + ` WHERE @outcome::text IS NULL OR outcome = @outcome`,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"outcome": params.Outcome})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"flagged_at", "job_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.DamageRecoveryPage{Items: items, TotalCount: totalCount}, err
}
