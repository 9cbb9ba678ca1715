package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
)

const (
	sendMailTaskType   = "mail:send"
	maxConcurrentSends = 4
	maxRetryDelay      = 30 * time.Second
	rejectedRetryDelay = time.Hour
)

// mailQueue sends mail_messages rows through asynq. A task holds only a row's id, so Redis stores no
// personal data and nothing that requeuePendingTasks cannot restore.
type mailQueue struct {
	config config.Server
	db     *database.DB
	logger *slog.Logger
	client *asynq.Client
	server *asynq.Server
}

func startMailQueue(serverConfig config.Server, db *database.DB, logger *slog.Logger) (*mailQueue, error) {
	redisOptions, err := asynq.ParseRedisURI(serverConfig.RedisURL)
	if err != nil {
		// The parse error can quote the URL's password.
		return nil, errors.New("REDIS_URL is not a URL such as redis://127.0.0.1:6379")
	}
	queue := &mailQueue{config: serverConfig, db: db, logger: logger, client: asynq.NewClient(redisOptions)}
	queue.server = asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:              maxConcurrentSends,
		Queues:                   map[string]int{serverConfig.QueueName: 1},
		RetryDelayFunc:           getRetryDelay,
		DelayedTaskCheckInterval: mailScanInterval,
		Logger:                   queueLogger{logger},
		LogLevel:                 asynq.WarnLevel,
	})
	return queue, queue.server.Start(asynq.HandlerFunc(queue.sendMessage))
}

// requeuePendingTasks ensures that every unsent message has a task. The task id prevents a second one.
func (q *mailQueue) requeuePendingTasks(ctx context.Context, db *database.DB) error {
	messageIDs, err := mail.ListPendingIDs(ctx, db)
	if err != nil || len(messageIDs) == 0 {
		return err
	}
	for _, messageID := range messageIDs {
		// Retries end when the row is deleted: sent, or expired.
		_, err := q.client.EnqueueContext(ctx, asynq.NewTask(sendMailTaskType, []byte(messageID.String())),
			asynq.Queue(q.config.QueueName), asynq.TaskID(messageID.String()), asynq.MaxRetry(math.MaxInt32))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue mail message %s: %w", messageID, err)
		}
	}
	return mail.MarkMessagesEnqueued(ctx, db, messageIDs)
}

func (q *mailQueue) sendMessage(ctx context.Context, task *asynq.Task) error {
	messageID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	if err := mail.SendMessage(ctx, q.db, q.config.SMTP, messageID); err != nil {
		q.logger.Warn("mail message is unsent and will be retried", "messageId", messageID, "error", err)
		return err
	}
	return nil
}

func (q *mailQueue) stopProcessing() {
	q.server.Shutdown()
	_ = q.client.Close()
}

func getRetryDelay(retryCount int, err error, _ *asynq.Task) time.Duration {
	if errors.Is(err, mail.ErrRejected) {
		return rejectedRetryDelay
	}
	return min(time.Duration(retryCount)*mailScanInterval, maxRetryDelay)
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l queueLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l queueLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l queueLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l queueLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
