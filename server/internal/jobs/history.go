package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const historyPageSize = 20

type historyPosition struct {
	CreatedAt *time.Time `json:"t"`
	ID        uuid.UUID  `json:"i"`
}

// ListMachineHistory returns the page of a machine's calls and PM jobs that follows cursor, newest first.
func ListMachineHistory(
	ctx context.Context,
	db *database.DB,
	actor database.Actor,
	machineID uuid.UUID,
	cursor string,
) (page openapi.HistoryPage, err error) {
	var after historyPosition
	if cursor != "" {
		if after, err = database.DecodeCursor[historyPosition]("cursor", cursor); err != nil {
			return page, err
		}
	}
	if err := database.RequireRecord(ctx, db, database.Machines, actor.CompanyID, machineID); err != nil {
		return page, err
	}
	positions, err := database.QueryRecords[historyPosition](ctx, db, `
		SELECT created_at, id FROM jobs
		WHERE company_id = $1 AND machine_id = $2 AND (created_at, id) < (coalesce($3, timestamptz 'infinity'), $4)
		ORDER BY created_at DESC, id DESC LIMIT $5`,
		actor.CompanyID, machineID, after.CreatedAt, after.ID, historyPageSize+1)
	if err != nil {
		return page, err
	}
	if len(positions) > historyPageSize {
		positions = positions[:historyPageSize]
		nextCursor, err := database.EncodeCursor(positions[historyPageSize-1])
		if err != nil {
			return page, err
		}
		page.NextCursor = &nextCursor
	}

	jobIDs := collectIDs(positions, func(position historyPosition) uuid.UUID { return position.ID })
	var loads errgroup.Group
	loads.Go(func() (err error) {
		page.Calls, err = LoadCalls(ctx, db, actor, jobIDs)
		return err
	})
	loads.Go(func() (err error) {
		page.PmJobs, err = LoadPmJobs(ctx, db, actor, jobIDs)
		return err
	})
	err = loads.Wait()
	return page, err
}
