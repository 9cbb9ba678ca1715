package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/openapi"
)

const (
	// reportedCallsSQL matches the predicate of jobs_reported_calls_idx.
	reportedCallsSQL     = `jobs WHERE company_id = @companyID AND type = 'call' AND status <> 'cancelled'`
	matchesTechnicianSQL = `(@technicianID::uuid IS NULL OR assignee_id = @technicianID)`
	// matchesFilterSQL holds for a job created in the range and assigned to the technician, if one is given.
	matchesFilterSQL = `created_at >= @startAt AND created_at < @endAt AND ` + matchesTechnicianSQL
	// turnaroundMinutesSQL is never negative, although two devices supply the two times.
	turnaroundMinutesSQL = `CASE WHEN completed_at < created_at THEN 0 ELSE date_part('epoch', completed_at - created_at) / 60 END`
)

const completionAggregates = `
	count(completed_at) AS completed_count, count(*) - count(completed_at) AS open_count,
	count(completed_at)::float8 / nullif(count(*), 0) AS completion_rate,
	percentile_cont(0.5) WITHIN GROUP (ORDER BY ` + turnaroundMinutesSQL + `) AS median_turnaround_minutes`

// sequencedCallsSQL holds the calls in the range. A repeat follows another call on its machine by at most 30 days.
const sequencedCallsSQL = `(
		SELECT machine_id, assignee_id, created_at, lag(created_at) OVER (PARTITION BY machine_id ORDER BY created_at) AS previous_call_at
		FROM ` + reportedCallsSQL + ` AND created_at >= @startAt::timestamptz - interval '30 days' AND created_at < @endAt
	) AS calls, LATERAL (SELECT created_at - previous_call_at <= interval '30 days' AS is_repeat) AS repetition
	WHERE created_at >= @startAt`

// repeatMachinesSQL selects the 100 repeat machines with the most calls, each with the count of all.
const repeatMachinesSQL = `
	SELECT ranked.*, unit_number, description
	FROM (
		SELECT machine_id, max(created_at) AS last_call_at, count(*) OVER () AS total_count,
			count(*) + count(*) FILTER (WHERE is_repeat AND previous_call_at < @startAt) AS call_count
		FROM ` + sequencedCallsSQL + `
		GROUP BY machine_id HAVING bool_or(is_repeat AND ` + matchesTechnicianSQL + `)
		ORDER BY call_count DESC, last_call_at DESC, machine_id LIMIT 100
	) AS ranked
	JOIN machines ON company_id = @companyID AND id = machine_id
	ORDER BY call_count DESC, last_call_at DESC, machine_id`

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

type countedMachine struct {
	openapi.RepeatMachine
	TotalCount int
}

// GetSummary returns the completion rate, median turnaround, repeat machines and technician load.
func GetSummary(ctx context.Context, scope Scope, params openapi.GetSummaryReportParams) (report openapi.SummaryReport, err error) {
	args := pgx.NamedArgs{"technicianID": params.TechnicianID}
	rows, err := queryRows[openapi.SummaryReport](ctx, scope,
		`SELECT `+completionAggregates+` FROM `+reportedCallsSQL+` AND `+matchesFilterSQL, args)
	if err != nil {
		return report, err
	}
	report = rows[0]

	machines, err := queryRows[countedMachine](ctx, scope, repeatMachinesSQL, args)
	if err != nil {
		return report, err
	}
	report.RepeatMachines = make([]openapi.RepeatMachine, len(machines))
	for index, machine := range machines {
		report.RepeatMachines[index], report.RepeatMachineCount = machine.RepeatMachine, machine.TotalCount
	}

	report.TechnicianLoad, err = queryRows[openapi.TechnicianLoad](ctx, scope, technicianLoadSQL, args)
	return report, err
}
