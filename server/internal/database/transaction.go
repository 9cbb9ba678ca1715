package database

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// MaxRecordsPerTx is the most synced records that one transaction may write.
const MaxRecordsPerTx = 1000

const (
	rollbackTimeout = 5 * time.Second
	txStatusIdle    = 'I'
)

// Collection is the table name of a kind of synced record.
type Collection string

// The synced collections.
const (
	Companies    Collection = "companies"
	Users        Collection = "users"
	Customers    Collection = "customers"
	Machines     Collection = "machines"
	Schedules    Collection = "pm_schedules"
	Templates    Collection = "pm_templates"
	CatalogParts Collection = "catalog_parts"
	Jobs         Collection = "jobs"
)

// RecordIDs lists synced records by collection.
type RecordIDs map[Collection][]uuid.UUID

// CompanyTx is a transaction that holds its company's revision lock.
type CompanyTx struct {
	Querier
	Actor
	// Revision is the version of every synced record that this transaction changes.
	Revision int64
	// Now is the server time, read once under the lock.
	Now time.Time
	// Origin describes the outbox operation being applied, if there is one.
	Origin Origin
	// AffectedIDs holds the records passed to MarkAffected.
	AffectedIDs RecordIDs

	signals     []Signal
	commitBatch pgx.Batch
}

// Origin is the device context of a write. Outside the outbox only PerformedAt is set.
type Origin struct {
	OperationID uuid.UUID
	DeviceID    string
	BaseVersion int64
	// PerformedAt is when the user acted. It is never later than CompanyTx.Now.
	PerformedAt time.Time
	// ClockSkew is the duration subtracted from a future device time to obtain PerformedAt.
	ClockSkew time.Duration
}

// MarkAffected adds records to the changes that POST /outbox returns.
func (tx *CompanyTx) MarkAffected(collection Collection, ids ...uuid.UUID) {
	for _, id := range ids {
		if !slices.Contains(tx.AffectedIDs[collection], id) {
			tx.AffectedIDs[collection] = append(tx.AffectedIDs[collection], id)
		}
	}
}

// RequireBaseVersion keeps an operation that replaces a whole record from undoing a change that its user has
// not seen. A baseVersion of 0 skips the check.
func (tx *CompanyTx) RequireBaseVersion(ctx context.Context, collection Collection, id uuid.UUID) error {
	if tx.Origin.BaseVersion == 0 {
		return nil
	}
	newerVersions, err := QueryValues[int64](ctx, tx,
		`SELECT version FROM `+string(collection)+` WHERE company_id = $1 AND id = $2 AND version > $3`,
		tx.CompanyID, id, tx.Origin.BaseVersion)
	if len(newerVersions) > 0 {
		return apperror.New(openapi.ErrorCodeRecordChanged, "record %s changed after baseVersion %d", id, tx.Origin.BaseVersion)
	}
	return err
}

// QueueBeforeCommit defers a statement to the round trip that commits, which shortens the time that the
// lock is held. No query of the transaction sees its effect.
func (tx *CompanyTx) QueueBeforeCommit(sql string, args ...any) {
	tx.commitBatch.Queue(sql, args...)
}

// RunCompanyTx increments the company's revision, calls write, and commits unless write fails.
// The row lock serializes the company's writes, so write must do no network I/O, hashing or image work.
func RunCompanyTx(ctx context.Context, db *DB, actor Actor, write func(tx *CompanyTx) error) error {
	writerLimit := db.getWriterLimit(actor.CompanyID)
	if err := writerLimit.Acquire(ctx, 1); err != nil {
		return err
	}
	defer writerLimit.Release(1)
	conn, err := db.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer releaseConnection(ctx, conn)

	tx := &CompanyTx{Querier: conn, Actor: actor, AffectedIDs: RecordIDs{}}
	var beginBatch pgx.Batch
	beginBatch.Queue(`BEGIN`)
	beginBatch.Queue(`UPDATE companies SET revision = revision + 1 WHERE id = $1 RETURNING revision`, actor.CompanyID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&tx.Revision) })
	if err := conn.SendBatch(ctx, &beginBatch).Close(); err != nil {
		return fmt.Errorf("increment revision of company %s: %w", actor.CompanyID, err)
	}
	tx.Now = db.Now()
	tx.Origin.PerformedAt = tx.Now

	if err := write(tx); err != nil {
		return translateConstraintError(err)
	}
	tx.queueCommitEvent()
	tx.commitBatch.Queue(`COMMIT`)
	return translateConstraintError(conn.SendBatch(ctx, &tx.commitBatch).Close())
}

// RunSnapshotTx calls read in a read-only transaction whose queries all see one snapshot.
func RunSnapshotTx(ctx context.Context, db *DB, read func(tx pgx.Tx) error) error {
	conn, err := db.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer releaseConnection(ctx, conn)
	tx, err := conn.BeginTx(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly})
	if err != nil {
		return fmt.Errorf("begin snapshot transaction: %w", err)
	}
	return read(tx)
}

// releaseConnection rolls back an open transaction. It ignores the cancellation of ctx, which would
// otherwise close the connection. The pool discards a connection whose rollback failed.
func releaseConnection(ctx context.Context, conn *pgxpool.Conn) {
	defer conn.Release()
	if conn.Conn().PgConn().TxStatus() != txStatusIdle {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_, _ = conn.Exec(ctx, `ROLLBACK`)
	}
}
