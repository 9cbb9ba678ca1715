// Package reports computes the service reports in SQL.
package reports

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	// reportedCallsSQL matches the predicate of jobs_reported_calls_idx.
	reportedCallsSQL = `jobs WHERE company_id = @companyID AND type = 'call' AND status <> 'cancelled'`
	// matchesFilterSQL holds for a job created in the range and assigned to the filter's technician.
	matchesFilterSQL = `created_at >= @startAt AND created_at < @endAt AND (@technicianID::uuid IS NULL OR assignee_id = @technicianID)`
)

// filter selects the half-open range from startAt to endAt and, optionally, one technician.
type filter struct {
	companyID    uuid.UUID
	startAt      time.Time
	endAt        time.Time
	technicianID *uuid.UUID
}

// buildFilter converts the inclusive dates from and to into instants in the company's time zone.
func buildFilter(ctx context.Context, q database.Querier, actor database.Actor, from, to string, technicianID *uuid.UUID) (filter, error) {
	if to < from {
		return filter{}, apperror.NewField(openapi.ErrorCodeFieldOutOfRange, "to", "to %s is before from %s", to, from)
	}
	result := filter{companyID: actor.CompanyID, technicianID: technicianID}
	err := q.QueryRow(ctx, `
		SELECT $2::date::timestamp AT TIME ZONE time_zone, ($3::date + 1)::timestamp AT TIME ZONE time_zone
		FROM companies WHERE id = $1`, actor.CompanyID, from, to).Scan(&result.startAt, &result.endAt)
	if err != nil {
		return filter{}, fmt.Errorf("convert the range %s to %s: %w", from, to, err)
	}
	return result, nil
}

// getQueryArgs returns the named arguments, and has the query planned for their values: a week and a
// year need different plans.
func (f filter) getQueryArgs() []any {
	return []any{pgx.QueryExecModeCacheDescribe, pgx.NamedArgs{
		"companyID": f.companyID, "startAt": f.startAt, "endAt": f.endAt, "technicianID": f.technicianID,
	}}
}
