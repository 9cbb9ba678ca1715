package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// laborCentsSQL rounds once per job, so that the sums by period and by machine agree.
const laborCentsSQL = `(labor_minutes * @laborRateCents + 30) / 60`

const jobCostsSQL = `(
	SELECT *, ` + laborCentsSQL + ` AS labor_cents, 1 AS job_count FROM job_costs
	WHERE company_id = @companyID AND closed_at >= @startAt AND closed_at < @endAt AND (@machineID::uuid IS NULL OR machine_id = @machineID)
) AS costs`

// costAggregates sums the rows of jobCostsSQL, or its own results.
const costAggregates = `
	coalesce(sum(job_count), 0) AS job_count, coalesce(sum(uncosted_part_count), 0) AS uncosted_part_count,
	coalesce(sum(labor_minutes), 0) AS labor_minutes, coalesce(sum(labor_cents), 0) AS labor_cents,
	coalesce(sum(parts_cents), 0) AS parts_cents, coalesce(sum(labor_cents) + sum(parts_cents), 0)::bigint AS total_cents`

// GetCostTrend returns the cost of the jobs closed in each period.
func GetCostTrend(ctx context.Context, scope Scope, params openapi.GetCostTrendParams) (openapi.CostTrend, error) {
	totals, periods, err := queryTrend[openapi.CostPeriod](ctx, scope, costAggregates, `
		SELECT width_bucket(closed_at, @periodStartTimes::timestamptz[]) AS period_index, `+costAggregates+`
		FROM `+jobCostsSQL+` GROUP BY 1`, pgx.NamedArgs{"machineID": params.MachineID})
	return openapi.CostTrend{Totals: totals, Periods: periods}, err
}

// ListMachineCosts returns one page of the machines with a job closed in the range.
func ListMachineCosts(ctx context.Context, scope Scope, params openapi.ListMachineCostsParams) (openapi.MachineCostPage, error) {
	type countedCost struct {
		database.CountedRow
		openapi.MachineCost
	}
	costsSQL := `SELECT machine_id, count(*) OVER () AS total_count, ` + costAggregates + ` FROM ` + jobCostsSQL + ` GROUP BY 1`
	// Meter hours are looked up for one page, unless the order depends on them.
	pageSQL, sortColumn := addMeterHours(`TABLE page`), "total_cents"
	switch openapi.GetValue(params.Sort) {
	case openapi.MachineCostSortJobCount:
		sortColumn = "job_count"
	case openapi.MachineCostSortCentsPerMeterHour:
		costsSQL, pageSQL, sortColumn = addMeterHours(costsSQL+` ORDER BY 1`), `TABLE page`, "coalesce(cents_per_meter_hour, -1)"
	}
	rows, totalCount, err := database.QueryPage[countedCost](ctx, scope, database.PageQuery{
		SQL:  costsSQL,
		Args: []any{scope.buildArgs(pgx.NamedArgs{"machineID": params.MachineID})},
		DetailSQL: `
			SELECT cost.*, unit_number, description
			FROM (` + pageSQL + `) AS cost JOIN machines ON company_id = @companyID AND id = machine_id`,
		SortColumns: []string{sortColumn, "machine_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	items := make([]openapi.MachineCost, len(rows))
	for index, row := range rows {
		items[index] = row.MachineCost
	}
	return openapi.MachineCostPage{Items: items, TotalCount: totalCount}, err
}

// addMeterHours extends the machines of costsSQL with the hours from the last reading before the range,
// or else the first in it, to the last in it. OFFSET 0 keeps PostgreSQL from repeating the lookups.
func addMeterHours(costsSQL string) string {
	const readingsSQL = `SELECT current_meter_hours FROM valid_readings WHERE company_id = @companyID AND machine_id = cost.machine_id`
	return `
		SELECT cost.*, meter_hours, cents_per_meter_hour
		FROM (` + costsSQL + `) AS cost, LATERAL (
			SELECT nullif(greatest(0,
				(` + readingsSQL + ` AND taken_at < @endAt ORDER BY taken_at DESC, revision DESC LIMIT 1) - coalesce(
					(` + readingsSQL + ` AND taken_at < @startAt ORDER BY taken_at DESC, revision DESC LIMIT 1),
					(` + readingsSQL + ` ORDER BY taken_at, revision LIMIT 1))
			), 0) AS meter_hours OFFSET 0
		) AS meter, LATERAL (SELECT round(total_cents / meter_hours)::bigint AS cents_per_meter_hour) AS rate`
}

// ListJobCosts returns one page of the jobs behind the maintenance cost.
func ListJobCosts(ctx context.Context, scope Scope, params openapi.ListJobCostsParams) (openapi.JobCostPage, error) {
	items, totalCount, err := database.QueryPage[openapi.JobCost](ctx, scope, database.PageQuery{
		SQL: `
			SELECT job_id, closed_at, labor_minutes, labor_cents, parts_cents, labor_cents + parts_cents AS total_cents, uncosted_part_count
			FROM ` + jobCostsSQL,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"machineID": params.MachineID})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"closed_at", "job_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.JobCostPage{Items: items, TotalCount: totalCount}, err
}
