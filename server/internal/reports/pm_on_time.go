package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const defaultGraceDays = 7

// reportedPmJobsSQL matches the predicate of jobs_reported_pm_jobs_idx.
const reportedPmJobsSQL = `jobs WHERE company_id = @companyID AND type = 'pm' AND status <> 'cancelled'`

// pmOutcomesSQL holds the PM jobs created in the range. One that the meter made due, or that has
// no due date, is due on the day of its creation.
const pmOutcomesSQL = `(
	SELECT id, created_at, completed_at, due_date,
		CASE WHEN (coalesce(completed_at, @now) AT TIME ZONE @timeZone)::date <= due_date + @graceDays::integer
			THEN CASE WHEN completed_at IS NULL THEN 'pending' ELSE 'on_time' END
			ELSE CASE WHEN completed_at IS NULL THEN 'overdue' ELSE 'late' END
		END AS outcome
	FROM (
		SELECT id, created_at, completed_at,
			CASE WHEN due_reason = 'hours' OR due_date IS NULL THEN (created_at AT TIME ZONE @timeZone)::date ELSE due_date END AS due_date
		FROM ` + reportedPmJobsSQL + ` AND ` + matchesFilterSQL + `
	) AS job
) AS outcomes`

// GetPmOnTimeTrend counts the outcomes of the PM jobs created in each period. The rate ignores pending jobs.
func GetPmOnTimeTrend(ctx context.Context, scope Scope, params openapi.GetPmOnTimeTrendParams) (openapi.PmOnTimeTrend, error) {
	totals, periods, err := queryTrend[openapi.PmOnTimePeriod](ctx, scope, `
		coalesce(sum(job_count) FILTER (WHERE outcome = 'on_time'), 0) AS on_time_count,
		coalesce(sum(job_count) FILTER (WHERE outcome = 'late'), 0) AS late_count,
		coalesce(sum(job_count) FILTER (WHERE outcome = 'overdue'), 0) AS overdue_count,
		coalesce(sum(job_count) FILTER (WHERE outcome = 'pending'), 0) AS pending_count,
		coalesce(sum(job_count) FILTER (WHERE outcome = 'on_time'), 0)::float8
			/ sum(job_count) FILTER (WHERE outcome <> 'pending') AS on_time_rate`, `
		SELECT width_bucket(created_at, @periodStartTimes::timestamptz[]) AS period_index, outcome, count(*) AS job_count
		FROM `+pmOutcomesSQL+` GROUP BY 1, 2`,
		pgx.NamedArgs{"technicianID": params.TechnicianID, "graceDays": openapi.GetValueOr(params.GraceDays, defaultGraceDays)})
	return openapi.PmOnTimeTrend{Totals: totals, Periods: periods}, err
}

// ListPmJobs returns one page of the PM jobs behind the on-time rate.
func ListPmJobs(ctx context.Context, scope Scope, params openapi.ListReportedPmJobsParams) (openapi.ReportedPmJobPage, error) {
	items, totalCount, err := database.QueryPage[openapi.ReportedPmJob](ctx, scope, database.PageQuery{
		SQL: `
			SELECT id AS job_id, created_at, completed_at, due_date::text, outcome
			FROM ` + pmOutcomesSQL + ` WHERE @outcome::text IS NULL OR outcome = @outcome`,
		Args: []any{scope.buildArgs(pgx.NamedArgs{
			"technicianID": params.TechnicianID,
			"graceDays":    openapi.GetValueOr(params.GraceDays, defaultGraceDays),
			"outcome":      params.Outcome,
		})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"created_at", "job_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.ReportedPmJobPage{Items: items, TotalCount: totalCount}, err
}
