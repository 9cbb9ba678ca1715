package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/robfig/cron/v3"

	"wrenchline/server/internal/database"
)

// entry is an idempotent scan that runs at startup and then at every interval.
type entry struct {
	name     string
	interval time.Duration
	// isExclusive skips a run while another process is running the same scan.
	isExclusive bool
	scan        func(context.Context, *database.DB) error
}

func startScheduler(db *database.DB, logger *slog.Logger, entries []entry) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper, because SkipIfStillRunning would skip an entry forever after a panic.
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	var startupRuns sync.WaitGroup
	for _, entry := range entries {
		entryID := scheduler.Schedule(cron.Every(entry.interval), cron.FuncJob(func() {
			if err := runScan(ctx, db, entry); err != nil && ctx.Err() == nil {
				logger.Error("scheduled scan failed", "scan", entry.name, "error", err)
			}
		}))
		startupRuns.Go(scheduler.Entry(entryID).WrappedJob.Run)
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
		startupRuns.Wait()
	}
}

func runScan(ctx context.Context, db *database.DB, entry entry) error {
	if !entry.isExclusive {
		return entry.scan(ctx, db)
	}
	// The advisory lock has its own connection, which leaves the pool to the scan. Closing it releases the lock.
	conn, err := pgx.ConnectConfig(ctx, db.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { _ = conn.Close(ctx) }()
	var isLocked bool
	if err := conn.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtext($1))`, entry.name).Scan(&isLocked); err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	if !isLocked {
		return nil
	}
	return entry.scan(ctx, db)
}
