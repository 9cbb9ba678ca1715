package database

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// MaxRecordsPerTx is the most synced records that one transaction may write.
const MaxRecordsPerTx = 1000

const rollbackTimeout = 5 * time.Second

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
	pgx.Tx
	Actor
	// Revision is the version of every synced record that this transaction changes.
	Revision int64
	// Now is the server time, read once under the lock.
	Now time.Time
	// Origin describes the outbox operation being applied, if there is one.
	Origin Origin
	// AffectedIDs holds the records passed to MarkAffected.
	AffectedIDs RecordIDs

	signals []Signal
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

// RunCompanyTx increments the company's revision, calls write, and commits unless write fails.
// The row lock serializes the company's writes, so write must do no network I/O, hashing or image work.
func RunCompanyTx(ctx context.Context, db *DB, actor Actor, write func(tx *CompanyTx) error) error {
	pgxTx, err := db.Begin(ctx)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer rollBackTx(ctx, pgxTx)

	tx := &CompanyTx{Tx: pgxTx, Actor: actor, AffectedIDs: RecordIDs{}}
	err = tx.QueryRow(ctx, `UPDATE companies SET revision = revision + 1 WHERE id = $1 RETURNING revision`,
		actor.CompanyID).Scan(&tx.Revision)
	if err != nil {
		return fmt.Errorf("increment revision of company %s: %w", actor.CompanyID, err)
	}
	tx.Now = db.Now()
	tx.Origin.PerformedAt = tx.Now

	if err := write(tx); err != nil {
		return translateConstraintError(err)
	}
	if err := tx.publishCommitEvent(ctx); err != nil {
		return err
	}
	return tx.Commit(ctx)
}

// RunSnapshotTx calls read in a read-only transaction whose queries all see one snapshot.
func RunSnapshotTx(ctx context.Context, db *DB, read func(tx pgx.Tx) error) error {
	tx, err := db.BeginTx(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly})
	if err != nil {
		return fmt.Errorf("begin snapshot transaction: %w", err)
	}
	defer rollBackTx(ctx, tx)
	return read(tx)
}

// rollBackTx ignores the cancellation of ctx, which would otherwise close the pooled connection.
func rollBackTx(ctx context.Context, tx pgx.Tx) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	_ = tx.Rollback(ctx)
}
