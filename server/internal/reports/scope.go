// Package reports computes the service and financial reports in SQL.
package reports

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Scope is one snapshot of a company's data, and the range that a report covers.
type Scope struct {
	database.Querier
	companyID      uuid.UUID
	timeZone       string
	laborRateCents int64
	now            time.Time
	// fromDate and toDate are inclusive.
	fromDate, toDate time.Time
	// startAt and endAt bound the same days in the company's time zone. endAt is exclusive.
	startAt, endAt time.Time
}

// RunReport calls compute with the scope of the inclusive dates from and to.
func RunReport[Params, Report any](
	ctx context.Context, db *database.DB, actor database.Actor, from, to string,
	compute func(context.Context, Scope, Params) (Report, error), params Params,
) (report Report, err error) {
	if to < from {
		return report, apperror.NewField(openapi.ErrorCodeFieldOutOfRange, "to", "to %s is before from %s", to, from)
	}
	err = database.RunSnapshotTx(ctx, db, func(tx pgx.Tx) error {
		// The default of 4 MB makes a year's sorts and hash tables spill to disk.
		if _, err := tx.Exec(ctx, `SET LOCAL work_mem = '64MB'`); err != nil {
			return fmt.Errorf("set work_mem: %w", err)
		}
		scope := Scope{Querier: tx, companyID: actor.CompanyID, now: db.Now()}
		err := tx.QueryRow(ctx, `
			SELECT time_zone, coalesce(labor_rate_cents, 0), $2::date, $3::date,
				$2::date::timestamp AT TIME ZONE time_zone, ($3::date + 1)::timestamp AT TIME ZONE time_zone
			FROM companies WHERE id = $1`, actor.CompanyID, from, to).
			Scan(&scope.timeZone, &scope.laborRateCents, &scope.fromDate, &scope.toDate, &scope.startAt, &scope.endAt)
		if err != nil {
			return fmt.Errorf("convert the range %s to %s: %w", from, to, err)
		}
		report, err = compute(ctx, scope, params)
		return err
	})
	return report, err
}

// buildArgs returns the scope's named arguments together with those of one query.
func (s Scope) buildArgs(queryArgs pgx.NamedArgs) pgx.NamedArgs {
	args := pgx.NamedArgs{
		"companyID": s.companyID, "timeZone": s.timeZone, "laborRateCents": s.laborRateCents, "now": s.now,
		"fromDate": s.fromDate, "toDate": s.toDate, "startAt": s.startAt, "endAt": s.endAt,
	}
	maps.Copy(args, queryArgs)
	return args
}

// queryRows has the query planned for its arguments' values, because a week and a year need different plans.
func queryRows[Row any](ctx context.Context, scope Scope, sql string, args pgx.NamedArgs) ([]Row, error) {
	return database.QueryRecords[Row](ctx, scope, sql, pgx.QueryExecModeCacheDescribe, scope.buildArgs(args))
}

// jobDetailSQL adds the fields of ReportJob to a page whose rows have a job_id.
const jobDetailSQL = `
	SELECT page.*, ` + billing.JobTitleExpression + ` AS job_title, unit_number, job.customer_name,
		coalesce((SELECT name FROM users WHERE company_id = @companyID AND id = job.assignee_id), '') AS assignee_name
	FROM page
	JOIN jobs AS job ON job.company_id = @companyID AND job.id = page.job_id
	JOIN machines AS machine ON machine.company_id = @companyID AND machine.id = job.machine_id`
