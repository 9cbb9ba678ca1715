package mail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

const (
	// requeueInterval is how long a task that Redis has lost goes unnoticed.
	requeueInterval = 20 * time.Second
	maxPendingBatch = 1000
	retentionPeriod = 14 * 24 * time.Hour
)

// ListPendingIDs returns the unsent messages that were not enqueued within requeueInterval, new ones first.
func ListPendingIDs(ctx context.Context, db *database.DB) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, db, `
		SELECT id FROM mail_messages WHERE enqueued_at IS NULL OR enqueued_at <= $1
		ORDER BY enqueued_at NULLS FIRST, created_at LIMIT $2`, db.Now().Add(-requeueInterval), maxPendingBatch)
}

// MarkMessagesEnqueued records that Redis has a task for each of messageIDs.
func MarkMessagesEnqueued(ctx context.Context, db *database.DB, messageIDs []uuid.UUID) error {
	if _, err := db.Exec(ctx, `UPDATE mail_messages SET enqueued_at = $2 WHERE id = ANY($1)`, messageIDs, db.Now()); err != nil {
		return fmt.Errorf("mark mail messages as enqueued: %w", err)
	}
	return nil
}

// CountMessages returns the number of unsent messages.
func CountMessages(ctx context.Context, db *database.DB) (messageCount int, err error) {
	err = db.QueryRow(ctx, `SELECT count(*) FROM mail_messages`).Scan(&messageCount)
	return messageCount, err
}

// DeleteExpiredRows deletes the messages that the relay has not accepted within retentionPeriod.
func DeleteExpiredRows(ctx context.Context, db *database.DB) error {
	if _, err := db.Exec(ctx, `DELETE FROM mail_messages WHERE created_at < $1`, db.Now().Add(-retentionPeriod)); err != nil {
		return fmt.Errorf("delete expired mail messages: %w", err)
	}
	return nil
}
