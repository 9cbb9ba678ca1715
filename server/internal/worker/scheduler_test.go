package worker

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
)

func TestExclusiveScanIsSkippedWhileAnotherProcessRunsIt(t *testing.T) {
	t.Parallel()
	runCount := 0
	exclusive := entry{name: "scan", isExclusive: true}
	exclusive.scan = func(ctx context.Context, db *database.DB) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return runScan(ctx, db, exclusive)
	}

	require.NoError(t, runScan(t.Context(), apitest.StartServer(t).DB, exclusive))

	require.Equal(t, 1, runCount)
}

func TestScanRunsAgainAfterAPanic(t *testing.T) {
	t.Parallel()
	var runCount atomic.Int32
	panicking := entry{name: "scan", interval: time.Second, scan: func(context.Context, *database.DB) error {
		panic(runCount.Add(1))
	}}

	t.Cleanup(startScheduler(nil, slog.New(slog.DiscardHandler), []entry{panicking}))

	require.Eventually(t, func() bool { return runCount.Load() > 1 }, 30*time.Second, 20*time.Millisecond)
}
