package worker_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/worker"
)

func startWorker(t *testing.T, shop *apitest.Shop, serverConfig config.Server) {
	stopWorker, err := worker.Start(serverConfig, shop.DB, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(stopWorker)
}

// startMailWorker returns an inspector of the worker's queue, which is deleted when the test ends.
func startMailWorker(t *testing.T, shop *apitest.Shop, relay *apitest.Relay) *asynq.Inspector {
	serverConfig := shop.API.Config
	serverConfig.SMTP = relay.Config
	redisOptions, err := asynq.ParseRedisURI(serverConfig.RedisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redisOptions)
	t.Cleanup(func() {
		_ = inspector.DeleteQueue(serverConfig.QueueName, true)
		_ = inspector.Close()
	})
	startWorker(t, shop, serverConfig)
	return inspector
}

func queueMessage(shop *apitest.Shop) {
	shop.Technician.Post("/me/deletion-request", nil).RequireStatus(http.StatusNoContent)
}

func waitUntil(t *testing.T, condition func() bool) {
	require.Eventually(t, condition, 30*time.Second, 20*time.Millisecond)
}

func TestTwoWorkersEmailAnUnacknowledgedAssignmentOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	relay := apitest.StartRelay(t)
	shop.DispatchCall("U-104")
	shop.Clock.AdvanceTime(30 * time.Second)

	startMailWorker(t, shop, relay)
	startMailWorker(t, shop, relay)

	require.Equal(t, "Call 1 assigned to you", relay.ReceiveMessage().Header.Get("Subject"))
	shop.WaitUntil(`NOT EXISTS (SELECT FROM mail_messages)`)
	require.Zero(t, relay.CountMessages())
}

func TestMailIsSentOnceTheRelayRecovers(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	relay := apitest.StartRelay(t)
	relay.FailureCode.Store(451)
	queueMessage(shop)
	startMailWorker(t, shop, relay)
	waitUntil(t, func() bool { return relay.FailureCount.Load() > 0 })

	relay.FailureCode.Store(0)

	require.Contains(t, relay.ReceiveMessage().Header.Get("To"), *shop.Admin.Email)
}

func TestTaskThatRedisLostIsRequeued(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	relay := apitest.StartRelay(t)
	relay.FailureCode.Store(550)
	queueMessage(shop)
	inspector := startMailWorker(t, shop, relay)
	shop.WaitUntil(`EXISTS (SELECT FROM mail_messages WHERE enqueued_at IS NOT NULL)`)
	waitUntil(t, func() bool {
		return relay.FailureCount.Load() > 0 && inspector.DeleteQueue(shop.API.Config.QueueName, true) == nil
	})
	relay.FailureCode.Store(0)

	shop.Clock.AdvanceTime(20 * time.Second)

	require.Contains(t, relay.ReceiveMessage().Header.Get("To"), *shop.Admin.Email)
}

func TestRemindersContinueWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	shop.Clock.AdvanceTime(2 * time.Hour)
	serverConfig := shop.API.Config
	serverConfig.SMTP = apitest.StartRelay(t).Config
	serverConfig.RedisURL = "redis-socket://" + t.TempDir() + "/missing.sock"

	startWorker(t, shop, serverConfig)

	shop.WaitUntil(`EXISTS (SELECT FROM notifications WHERE kind = 'reminder')`)
}

func TestInvalidRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	serverConfig := config.Server{RedisURL: "redis://:secret@%", SMTP: apitest.StartRelay(t).Config}

	_, err := worker.Start(serverConfig, nil, nil)

	require.ErrorContains(t, err, "REDIS_URL")
	require.NotContains(t, err.Error(), "secret")
}

func TestDuePmJobIsCreatedAtStartup(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateSchedule(shop.CreateMachine("U-104").ID, apitest.Object{"intervalDays": 30, "assigneeId": shop.Technician.ID})
	shop.Clock.AdvanceTime(31 * 24 * time.Hour)

	startWorker(t, shop, config.Server{})

	shop.WaitUntil(`EXISTS (SELECT FROM notifications WHERE kind = 'pm_due')`)
}

func TestWorkerWithoutARelayLeavesNoBacklogOfFallbackEmails(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	shop.Clock.AdvanceTime(time.Minute)

	startWorker(t, shop, config.Server{})

	shop.WaitUntil(`(SELECT email_due_at IS NULL FROM notifications)`)
}
