// Package database connects to PostgreSQL and runs the transactions that order a company's writes.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"golang.org/x/sync/semaphore"
)

const (
	defaultPoolSize = 16
	// maxWritersPerCompany allows one transaction that holds the company's lock and one that waits for it
	// in PostgreSQL. The others wait without a connection, so a busy company cannot exhaust the pool.
	maxWritersPerCompany = 2
)

// DB is the connection pool and the clock that timestamps its transactions.
type DB struct {
	*pgxpool.Pool
	clock func() time.Time
	// writerLimits maps a company id to its *semaphore.Weighted.
	writerLimits sync.Map
}

// Connect opens a pool to databaseURL and checks that PostgreSQL answers.
func Connect(ctx context.Context, databaseURL string, clock func() time.Time) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parse error can quote the URL's password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultPoolSize
	}
	poolConfig.ConnConfig.RuntimeParams["timezone"] = "UTC"
	// JIT compilation takes longer than the report queries that trigger it.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	// A frozen or powered-off server would otherwise hold its company's lock until TCP gives up.
	poolConfig.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "10s"
	poolConfig.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("PostgreSQL is unreachable; check DATABASE_URL: %w", err)
	}
	return &DB{Pool: pool, clock: clock}, nil
}

// Now returns the clock's time in UTC, at PostgreSQL's precision.
func (db *DB) Now() time.Time {
	return db.clock().UTC().Truncate(time.Microsecond)
}

func (db *DB) getWriterLimit(companyID uuid.UUID) *semaphore.Weighted {
	limit, _ := db.writerLimits.LoadOrStore(companyID, semaphore.NewWeighted(maxWritersPerCompany))
	return limit.(*semaphore.Weighted)
}

func registerTypes(_ context.Context, conn *pgx.Conn) error {
	pgxuuid.Register(conn.TypeMap())
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
