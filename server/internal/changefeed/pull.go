// Package changefeed answers GET /sync.
package changefeed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

type companyHead struct {
	Revision  int64
	SyncEpoch uuid.UUID
	LocalDate string
}

// PullChanges returns the page of changes that follows the cursor since.
func PullChanges(ctx context.Context, db *database.DB, actor database.Actor, since string) (openapi.SyncPage, error) {
	now := db.Now()
	head, err := database.QueryRecord[companyHead](ctx, db, `
		SELECT revision, sync_epoch, ($2::timestamptz AT TIME ZONE time_zone)::date::text AS local_date
		FROM companies WHERE id = $1`, actor.CompanyID, now)
	if err != nil {
		return openapi.SyncPage{}, err
	}
	position, err := resolveCursor(since, actor.Role, head)
	if err != nil {
		return openapi.SyncPage{}, err
	}

	page := openapi.SyncPage{ServerTime: now, CompanyDate: head.LocalDate}
	if position.Revision == head.Revision {
		page.Changes, err = LoadRecords(ctx, db, actor, nil)
	} else {
		err = database.RunSnapshotTx(ctx, db, func(tx pgx.Tx) error {
			changed, err := listChangedRecords(ctx, tx, actor, position, now)
			if err != nil {
				return err
			}
			page.HasMore = len(changed) >= pageSize
			position.Revision = getPageEnd(changed, head)
			page.Changes, err = loadChangedRecords(ctx, tx, actor, changed)
			return err
		})
	}
	if err != nil {
		return openapi.SyncPage{}, err
	}
	page.Cursor, err = database.EncodeCursor(position)
	return page, err
}

// getPageEnd returns the revision up to which changed is complete. head was read before the snapshot,
// so the snapshot contains every commit up to it.
func getPageEnd(changed []changedRecord, head companyHead) int64 {
	if len(changed) == 0 {
		return head.Revision
	}
	lastVersion := changed[len(changed)-1].Version
	if len(changed) >= pageSize {
		return lastVersion
	}
	return max(lastVersion, head.Revision)
}

func loadChangedRecords(ctx context.Context, q database.Querier, actor database.Actor, changed []changedRecord) (openapi.Changes, error) {
	ids := database.RecordIDs{}
	removedJobIDs := []uuid.UUID{}
	for _, record := range changed {
		if record.IsInScope {
			ids[record.Collection] = append(ids[record.Collection], record.ID)
		} else {
			removedJobIDs = append(removedJobIDs, record.ID)
		}
	}
	changes, err := LoadRecords(ctx, q, actor, ids)
	changes.RemovedJobIds = removedJobIDs
	return changes, err
}
