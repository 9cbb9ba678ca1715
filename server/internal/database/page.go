package database

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/openapi"
)

const defaultPageSize = 50

// PageQuery describes one page of an office list.
type PageQuery struct {
	// SQL is a SELECT without ORDER BY or LIMIT.
	SQL  string
	Args []any
	// DetailSQL, if set, selects the records from the relation named page, so that its joins read one page's rows.
	// Both queries must then output the SortColumns.
	DetailSQL string
	// SortColumns are SQL expressions, never request text. The last one must be unique.
	SortColumns []string
	Order       *openapi.SortOrder
	Page        *int
	PageSize    *int
}

// CountedRow is embedded in a record whose SQL selects count(*) OVER () AS total_count. That is faster than
// a second query when every row must be computed to sort them.
type CountedRow struct {
	TotalCount int
}

func (row CountedRow) getTotalCount() int {
	return row.TotalCount
}

// QueryPage returns the requested page and the row count of all pages.
func QueryPage[Record any](ctx context.Context, q Querier, query PageQuery) ([]Record, int, error) {
	// Planning with the argument values removes unused filters such as ($2 IS NULL OR status = $2).
	args := append([]any{pgx.QueryExecModeCacheDescribe}, query.Args...)

	direction := " ASC"
	if openapi.GetValue(query.Order) == openapi.SortOrderDesc {
		direction = " DESC"
	}
	pageSize := openapi.GetValueOr(query.PageSize, defaultPageSize)
	offset := (openapi.GetValueOr(query.Page, 1) - 1) * pageSize
	orderClause := " ORDER BY " + strings.Join(query.SortColumns, direction+", ") + direction
	sql := fmt.Sprintf(`%s%s LIMIT %d OFFSET %d`, query.SQL, orderClause, pageSize, offset)
	if query.DetailSQL != "" {
		sql = `WITH page AS (` + sql + `) ` + query.DetailSQL + orderClause
	}
	records, err := QueryRecords[Record](ctx, q, sql, args...)
	isLastPage := len(records) < pageSize && (len(records) > 0 || offset == 0)
	if err != nil || isLastPage {
		return records, offset + len(records), err
	}
	if len(records) > 0 {
		if row, isCounted := any(records[0]).(interface{ getTotalCount() int }); isCounted {
			return records, row.getTotalCount(), nil
		}
	}

	var totalCount int
	if err := q.QueryRow(ctx, `SELECT count(*) FROM (`+query.SQL+`) AS list`, args...).Scan(&totalCount); err != nil {
		return nil, 0, fmt.Errorf("count list rows: %w", err)
	}
	return records, totalCount, nil
}

// BuildSearchPattern returns an ILIKE pattern that matches search literally, or nil for a blank search.
func BuildSearchPattern(search *string) *string {
	text := strings.TrimSpace(openapi.GetValue(search))
	if text == "" {
		return nil
	}
	return new("%" + strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`).Replace(text) + "%")
}
