package changefeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

type cursor struct {
	Epoch uuid.UUID    `json:"e"`
	Role  openapi.Role `json:"o"`
	// Revision is the highest version that the device has received.
	Revision int64 `json:"r"`
	// FirstPullRevision is the company's revision when the device began its first pull. The device
	// has never held a job that left its scope before then.
	FirstPullRevision int64 `json:"f"`
}

// resolveCursor decodes since, or starts a first pull when it is empty.
func resolveCursor(since string, role openapi.Role, head companyHead) (cursor, error) {
	if since == "" {
		return cursor{Epoch: head.SyncEpoch, Role: role, FirstPullRevision: head.Revision}, nil
	}
	position, err := database.DecodeCursor[cursor]("since", since)
	if err != nil {
		return cursor{}, err
	}
	if position.Epoch != head.SyncEpoch || position.Role != role || position.Revision > head.Revision {
		return cursor{}, apperror.NewField(openapi.ErrorCodeCursorExpired, "since",
			"since predates a role change or a restore; omit it for a first pull")
	}
	return position, nil
}

// ResetSyncEpoch expires every cursor after a restore, and returns the number of companies. It adds
// 2^32 to each revision so that no version issued after the backup is issued again.
func ResetSyncEpoch(ctx context.Context, db *database.DB) (int64, error) {
	result, err := db.Exec(ctx, `UPDATE companies SET sync_epoch = gen_random_uuid(), revision = revision + (1::bigint << 32)`)
	if err != nil {
		return 0, fmt.Errorf("reset sync epoch: %w", err)
	}
	return result.RowsAffected(), nil
}
