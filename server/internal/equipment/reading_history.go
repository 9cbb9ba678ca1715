package equipment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const readingPageSize = 100

// readingPosition is the sort key of the last reading on a page.
type readingPosition struct {
	TakenAt  *time.Time `json:"t"`
	Revision int64      `json:"r"`
	ID       uuid.UUID  `json:"i"`
}

// ListReadingsAfter returns the page of a machine's readings that follows cursor, newest first.
func ListReadingsAfter(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	machineID uuid.UUID,
	cursor *string,
) (openapi.ReadingPage, error) {
	page := openapi.ReadingPage{Readings: []openapi.MeterReading{}}
	_, err := GetMachine(ctx, q, actor, machineID)
	if err != nil {
		return page, err
	}
	var position readingPosition
	if cursor != nil {
		if position, err = database.DecodeCursor[readingPosition]("cursor", *cursor); err != nil {
			return page, err
		}
	}

	type orderedReading struct {
		openapi.MeterReading
		Revision int64
	}
	rows, err := database.QueryRecords[orderedReading](ctx, q, `
		SELECT `+readingColumns+`, revision FROM meter_readings
		WHERE company_id = $1 AND machine_id = $2 AND (taken_at, revision, id) < (coalesce($3::timestamptz, 'infinity'), $4, $5)
		ORDER BY taken_at DESC, revision DESC, id DESC LIMIT $6`,
		actor.CompanyID, machineID, position.TakenAt, position.Revision, position.ID, readingPageSize+1)
	if err != nil {
		return page, err
	}
	for _, row := range rows[:min(len(rows), readingPageSize)] {
		page.Readings = append(page.Readings, row.MeterReading)
	}
	if len(rows) <= readingPageSize {
		return page, nil
	}
	last := rows[readingPageSize-1]
	nextCursor, err := database.EncodeCursor(readingPosition{TakenAt: &last.TakenAt, Revision: last.Revision, ID: last.ID})
	page.NextCursor = &nextCursor
	return page, err
}

// ListReadings returns one numbered page of a machine's readings, newest first.
func ListReadings(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListReadingsParams,
) (openapi.ReadingList, error) {
	items, totalCount, err := database.QueryPage[openapi.MeterReading](ctx, q, database.PageQuery{
		SQL:         `SELECT ` + readingColumns + ` FROM meter_readings WHERE company_id = $1 AND machine_id = $2`,
		Args:        []any{actor.CompanyID, params.MachineID},
		SortColumns: []string{"taken_at", "revision", "id"},
		Order:       new(openapi.SortOrderDesc),
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.ReadingList{Items: items, TotalCount: totalCount}, err
}
