// Package worker runs the scheduled scans and the mail queue.
package worker

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/notifications"
)

const mailScanInterval = 2 * time.Second

// Start runs the worker in the background. stop cancels the scans, then waits for mail in transit.
// An unreachable Redis or relay delays only mail.
func Start(serverConfig config.Server, db *database.DB, logger *slog.Logger) (stop func(), err error) {
	entries := []entry{
		{name: "createReminders", interval: time.Minute, isExclusive: true, scan: jobs.CreateReminders},
		{name: "createDuePmJobs", interval: time.Hour, isExclusive: true, scan: maintenance.CreateDueJobs},
		{name: "deleteExpiredRows", interval: time.Hour, isExclusive: true, scan: deleteExpiredRows},
	}
	if !serverConfig.SMTP.IsConfigured() {
		logger.Warn("SMTP_HOST is not set; the server sends no mail")
		return startScheduler(db, logger, append(entries,
			entry{name: "discardFallbackEmails", interval: time.Minute, scan: notifications.DiscardFallbackEmails},
		)), nil
	}

	queue, err := startMailQueue(serverConfig, db, logger)
	if err != nil {
		return nil, err
	}
	stopScheduler := startScheduler(db, logger, append(entries,
		entry{name: "queueFallbackEmails", interval: mailScanInterval, scan: notifications.QueueFallbackEmails},
		entry{name: "requeuePendingTasks", interval: mailScanInterval, scan: queue.requeuePendingTasks},
	))
	return func() {
		stopScheduler()
		queue.stopProcessing()
	}, nil
}

func deleteExpiredRows(ctx context.Context, db *database.DB) error {
	return errors.Join(accounts.DeleteExpiredRows(ctx, db), notifications.DeleteExpiredRows(ctx, db), mail.DeleteExpiredRows(ctx, db))
}
