package changefeed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
)

// pageSize is exceeded only to finish the page's last revision.
const pageSize = 2000

// A scope is the set of jobs that a role keeps on its phone.
const (
	technicianScopeSQL       = `assignee_id = @userID AND (closed_at IS NULL OR closed_at > @closedAfter)`
	technicianClosedJobLimit = 30 * 24 * time.Hour

	dispatcherScopeSQL       = `closed_at IS NULL OR closed_at > @closedAfter OR (damage_flag AND NOT damage_reviewed)`
	dispatcherClosedJobLimit = 7 * 24 * time.Hour
)

var (
	technicianChangesSQL = buildChangesSQL(technicianScopeSQL)
	dispatcherChangesSQL = buildChangesSQL(dispatcherScopeSQL)
)

type changedRecord struct {
	Collection database.Collection
	ID         uuid.UUID
	Version    int64
	IsInScope  bool
}

// listChangedRecords returns one page of the records changed after position, in version order.
func listChangedRecords(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	position cursor,
	now time.Time,
) ([]changedRecord, error) {
	sql, closedJobLimit := technicianChangesSQL, technicianClosedJobLimit
	if actor.IsDispatcher() {
		sql, closedJobLimit = dispatcherChangesSQL, dispatcherClosedJobLimit
	}
	return database.QueryRecords[changedRecord](ctx, q, sql, pgx.NamedArgs{
		"companyID":         actor.CompanyID,
		"userID":            actor.UserID,
		"since":             position.Revision,
		"firstPullRevision": position.FirstPullRevision,
		"closedAfter":       now.Add(-closedJobLimit),
	})
}

func buildChangesSQL(scopeSQL string) string {
	limitSQL := fmt.Sprintf(` ORDER BY version FETCH FIRST %d ROWS WITH TIES`, pageSize)
	branches := []string{
		`SELECT 'companies' AS collection, id, version, true AS is_in_scope FROM companies
			WHERE id = @companyID AND version > @since`,
		`SELECT 'jobs', id, version, true FROM first_pull_jobs WHERE version > @since AND version <= @firstPullRevision`,
		`SELECT 'jobs', id, version, (` + scopeSQL + `) IS TRUE FROM jobs
			WHERE company_id = @companyID AND version > greatest(@since, @firstPullRevision)` + limitSQL,
	}
	for _, collection := range []database.Collection{
		database.Users, database.Customers, database.Machines, database.Schedules, database.Templates, database.CatalogParts,
	} {
		branches = append(branches, fmt.Sprintf(
			`SELECT '%[1]s', id, version, true FROM %[1]s WHERE company_id = @companyID AND version > @since`, collection)+limitSQL)
	}
	// MATERIALIZED makes a first pull use the scope's indexes instead of scanning all jobs in version order.
	return `
		WITH first_pull_jobs AS MATERIALIZED (
			SELECT id, version FROM jobs
			WHERE @since::bigint < @firstPullRevision::bigint AND company_id = @companyID AND (` + scopeSQL + `)
		)
		(` + strings.Join(branches, `) UNION ALL (`) + `)` + limitSQL
}
