package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// loadChangesSQL counts an assigned job as +1 in the period of its creation and -1 in that of its
// completion. A job that was already open counts in the first period.
const loadChangesSQL = `
	SELECT change.period_index, sum(change.job_count) AS load_change
	FROM (
		SELECT greatest(width_bucket(created_at, @periodStartTimes::timestamptz[]), 1) AS creation_index, count(*) AS job_count,
			CASE WHEN completed_at < @endAt THEN width_bucket(greatest(completed_at, created_at), @periodStartTimes) END AS completion_index
		FROM (
			SELECT assignee_id, created_at, completed_at FROM ` + reportedCallsSQL + `
			UNION ALL
			SELECT assignee_id, created_at, completed_at FROM ` + reportedPmJobsSQL + `
		) AS job
		WHERE created_at < @endAt AND (completed_at >= @startAt OR completed_at IS NULL)
			AND assignee_id IS NOT NULL AND ` + matchesTechnicianSQL + `
		GROUP BY creation_index, completion_index
	) AS spans, LATERAL (VALUES (creation_index, job_count), (completion_index, -job_count)) AS change (period_index, job_count)
	GROUP BY 1`

// GetServiceTrend returns the summary's four figures for each period.
func GetServiceTrend(ctx context.Context, scope Scope, params openapi.GetServiceTrendParams) (openapi.ServiceTrend, error) {
	periods, err := queryPeriods[openapi.ServicePeriod](ctx, scope, `
		WITH completion AS MATERIALIZED (
			SELECT width_bucket(created_at, @periodStartTimes::timestamptz[]) AS period_index, `+completionAggregates+`
			FROM `+reportedCallsSQL+` AND `+matchesFilterSQL+` GROUP BY 1
		), repeats AS MATERIALIZED (
			SELECT width_bucket(created_at, @periodStartTimes) AS period_index, count(DISTINCT machine_id) AS machine_count
			FROM `+sequencedCallsSQL+` AND is_repeat AND `+matchesTechnicianSQL+` GROUP BY 1
		), load_changes AS MATERIALIZED (`+loadChangesSQL+`)
		SELECT from_date, to_date, coalesce(completed_count, 0) AS completed_count, coalesce(open_count, 0) AS open_count,
			completion_rate, median_turnaround_minutes, coalesce(machine_count, 0) AS repeat_machine_count,
			coalesce(sum(load_change) OVER (ORDER BY period_index), 0) AS load_count
		FROM `+periodsSQL+`
		LEFT JOIN completion USING (period_index)
		LEFT JOIN repeats USING (period_index)
		LEFT JOIN load_changes USING (period_index)
		ORDER BY period_index`, pgx.NamedArgs{"technicianID": params.TechnicianID})
	return openapi.ServiceTrend{Periods: periods}, err
}

// ListCalls returns one page of the calls behind the completion rate and turnaround.
func ListCalls(ctx context.Context, scope Scope, params openapi.ListReportedCallsParams) (openapi.ReportedCallPage, error) {
	items, totalCount, err := database.QueryPage[openapi.ReportedCall](ctx, scope, database.PageQuery{
		SQL: `
			SELECT id AS job_id, created_at, ` + turnaroundMinutesSQL + ` AS turnaround_minutes
			FROM ` + reportedCallsSQL + ` AND ` + matchesFilterSQL,
		Args:        []any{scope.buildArgs(pgx.NamedArgs{"technicianID": params.TechnicianID})},
		DetailSQL:   jobDetailSQL,
		SortColumns: []string{"created_at", "job_id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.ReportedCallPage{Items: items, TotalCount: totalCount}, err
}
