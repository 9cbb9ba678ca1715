package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"wrenchline/server/internal/apperror"
)

// IDArraySQL is the parameter $2 as an array of ids. The subquery hides the array's length from the planner,
// which would otherwise plan the statement anew for every short array, at several times the cost of running it.
const IDArraySQL = `(SELECT $2::uuid[])::uuid[]`

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// QueryRecords scans each row into a Record, matching columns to fields by name (unit_number to
// UnitNumber). A field without a column keeps its zero value. The result is never nil.
func QueryRecords[Record any](ctx context.Context, q Querier, sql string, args ...any) ([]Record, error) {
	return collectRows(ctx, q, pgx.RowToStructByNameLax[Record], sql, args)
}

// QueryRecord is QueryRecords for one row. It returns pgx.ErrNoRows when there is none.
func QueryRecord[Record any](ctx context.Context, q Querier, sql string, args ...any) (Record, error) {
	rows, _ := q.Query(ctx, sql, args...) // pgx reports the query's error through rows.
	record, err := pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[Record])
	if err != nil {
		return record, fmt.Errorf("query %T: %w", record, err)
	}
	return record, nil
}

// QueryValues returns the only column of each row. The result is never nil.
func QueryValues[Value any](ctx context.Context, q Querier, sql string, args ...any) ([]Value, error) {
	return collectRows(ctx, q, pgx.RowTo[Value], sql, args)
}

// RequireRecord returns not_found unless the company has the record that a route's id parameter names.
func RequireRecord(ctx context.Context, q Querier, collection Collection, companyID, id uuid.UUID) error {
	err := q.QueryRow(ctx, `SELECT FROM `+string(collection)+` WHERE company_id = $1 AND id = $2`, companyID, id).Scan()
	return MapNotFound(err, "id", id)
}

// MapNotFound converts pgx.ErrNoRows to a not_found error for field, and returns any other err as is.
func MapNotFound(err error, field string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NewNotFound(field, id)
	}
	return err
}

func collectRows[T any](ctx context.Context, q Querier, scan pgx.RowToFunc[T], sql string, args []any) ([]T, error) {
	rows, _ := q.Query(ctx, sql, args...) // pgx reports the query's error through rows.
	results, err := pgx.CollectRows(rows, scan)
	if err != nil {
		return nil, fmt.Errorf("query %T: %w", results, err)
	}
	return results, nil
}
