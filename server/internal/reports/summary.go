package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const completionSQL = `
	SELECT count(completed_at) AS completed_count, count(*) - count(completed_at) AS open_count,
		count(completed_at)::float8 / nullif(count(*), 0) AS completion_rate,
		-- Two devices supply the two times, so their difference can be slightly negative.
		percentile_cont(0.5) WITHIN GROUP (ORDER BY greatest(date_part('epoch', completed_at - created_at), 0) / 60)
			FILTER (WHERE completed_at IS NOT NULL) AS median_turnaround_minutes
	FROM ` + reportedCallsSQL + ` AND ` + matchesFilterSQL

// repeatMachinesSQL selects the machines with a call that matches the filter and follows another by at most 30 days.
const repeatMachinesSQL = `
	SELECT machine_id, max(created_at) AS last_call_at,
		count(*) + count(*) FILTER (WHERE is_repeat AND previous_call_at < @startAt) AS call_count
	FROM (
		SELECT machine_id, assignee_id, created_at, lag(created_at) OVER (PARTITION BY machine_id ORDER BY created_at) AS previous_call_at
		FROM ` + reportedCallsSQL + ` AND created_at >= @startAt::timestamptz - interval '30 days' AND created_at < @endAt
	) AS calls, LATERAL (SELECT created_at - previous_call_at <= interval '30 days' AS is_repeat) AS repetition
	WHERE created_at >= @startAt
	GROUP BY machine_id HAVING bool_or(is_repeat AND ` + matchesFilterSQL + `)`

// technicianLoadSQL selects every active technician, and any other user who has open work.
const technicianLoadSQL = `
	SELECT id AS user_id, name, coalesce(call_count, 0) AS call_count, coalesce(pm_job_count, 0) AS pm_job_count
	FROM users LEFT JOIN (
		SELECT assignee_id, count(*) FILTER (WHERE type = 'call') AS call_count, count(*) FILTER (WHERE type = 'pm') AS pm_job_count
		FROM jobs WHERE company_id = @companyID AND closed_at IS NULL GROUP BY assignee_id
	) AS open_work ON assignee_id = id
	WHERE company_id = @companyID AND (@technicianID::uuid IS NULL OR id = @technicianID)
		AND (active AND role = 'technician' OR assignee_id IS NOT NULL)
	ORDER BY coalesce(call_count + pm_job_count, 0) DESC, lower(name), id`

// GetSummary returns the completion rate, median turnaround, repeat machines and technician load.
func GetSummary(
	ctx context.Context, db *database.DB, actor database.Actor, params openapi.GetSummaryReportParams,
) (report openapi.SummaryReport, err error) {
	err = database.RunSnapshotTx(ctx, db, func(tx pgx.Tx) error {
		reportFilter, err := buildFilter(ctx, tx, actor, params.From, params.To, params.TechnicianID)
		if err != nil {
			return err
		}
		if report, err = database.QueryRecord[openapi.SummaryReport](ctx, tx, completionSQL, reportFilter.getQueryArgs()...); err != nil {
			return err
		}
		if report.RepeatMachines, report.RepeatMachineCount, err = listRepeatMachines(ctx, tx, reportFilter); err != nil {
			return err
		}
		report.TechnicianLoad, err = database.QueryRecords[openapi.TechnicianLoad](
			ctx,
			tx,
			technicianLoadSQL,
			reportFilter.getQueryArgs()...)
		return err
	})
	return report, err
}

// listRepeatMachines returns the 100 repeat machines with the most calls, and the count of all.
func listRepeatMachines(ctx context.Context, q database.Querier, reportFilter filter) ([]openapi.RepeatMachine, int, error) {
	type countedMachine struct {
		openapi.RepeatMachine
		TotalCount int
	}
	rows, err := database.QueryRecords[countedMachine](ctx, q, `
		SELECT ranked.*, unit_number, description
		FROM (
			SELECT *, count(*) OVER () AS total_count FROM (`+repeatMachinesSQL+`) AS repeat_machines
			ORDER BY call_count DESC, last_call_at DESC, machine_id LIMIT 100
		) AS ranked
		JOIN machines ON company_id = @companyID AND id = machine_id
		ORDER BY call_count DESC, last_call_at DESC, machine_id`, reportFilter.getQueryArgs()...)
	machines, totalCount := make([]openapi.RepeatMachine, len(rows)), 0
	for index, row := range rows {
		machines[index], totalCount = row.RepeatMachine, row.TotalCount
	}
	return machines, totalCount, err
}
