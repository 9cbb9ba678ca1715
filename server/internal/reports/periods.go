package reports

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const maxTrendYears = 30

// periodsSQL numbers the periods as width_bucket does over @periodStartDates and @periodStartTimes.
const periodsSQL = `(
	SELECT period_index::integer, start_date::text AS from_date,
		coalesce(lead(start_date) OVER (ORDER BY period_index) - 1, @toDate)::text AS to_date
	FROM unnest(@periodStartDates::date[]) WITH ORDINALITY AS period (start_date, period_index)
) AS periods`

// choosePeriodUnit returns the date_trunc unit that gives a chart at most about 37 periods.
func choosePeriodUnit(fromDate, toDate time.Time) (string, error) {
	switch {
	case toDate.Before(fromDate.AddDate(0, 0, 31)):
		return "day", nil
	case toDate.Before(fromDate.AddDate(0, 4, 0)):
		return "week", nil
	case toDate.Before(fromDate.AddDate(3, 0, 0)):
		return "month", nil
	case toDate.Before(fromDate.AddDate(maxTrendYears, 0, 0)):
		return "year", nil
	default:
		return "", apperror.NewField(openapi.ErrorCodeFieldOutOfRange, "from", "the range exceeds %d years", maxTrendYears)
	}
}

// queryPeriods runs sql with the start of each period of the range in @periodStartDates and @periodStartTimes.
func queryPeriods[Period any](ctx context.Context, scope Scope, sql string, args pgx.NamedArgs) ([]Period, error) {
	unit, err := choosePeriodUnit(scope.fromDate, scope.toDate)
	if err != nil {
		return nil, err
	}
	var startDates, startTimes []time.Time
	err = scope.QueryRow(ctx, `
		SELECT array_agg(start_date ORDER BY start_date), array_agg(start_date::timestamp AT TIME ZONE $4 ORDER BY start_date)
		FROM generate_series(date_trunc($3, $1::date::timestamp), $2::date::timestamp, ('1 ' || $3)::interval) AS unit_start,
			greatest(unit_start::date, $1) AS start_date`,
		scope.fromDate, scope.toDate, unit, scope.timeZone).Scan(&startDates, &startTimes)
	if err != nil {
		return nil, fmt.Errorf("divide the range by %s: %w", unit, err)
	}
	periodArgs := pgx.NamedArgs{"periodStartDates": startDates, "periodStartTimes": startTimes}
	maps.Copy(periodArgs, args)
	return queryRows[Period](ctx, scope, sql, periodArgs)
}

// queryTrend applies aggregates to the rows of sourceSQL, which have a period_index: once for the
// whole range, and once for each period.
func queryTrend[Period any](
	ctx context.Context, scope Scope, aggregates, sourceSQL string, args pgx.NamedArgs,
) (totals Period, periods []Period, err error) {
	rows, err := queryPeriods[Period](ctx, scope, `
		SELECT min(from_date) AS from_date, max(to_date) AS to_date, `+aggregates+`
		FROM `+periodsSQL+` LEFT JOIN (`+sourceSQL+`) AS source USING (period_index)
		GROUP BY ROLLUP (period_index) ORDER BY period_index NULLS FIRST`, args)
	if err != nil {
		return totals, nil, err
	}
	return rows[0], rows[1:], nil
}
