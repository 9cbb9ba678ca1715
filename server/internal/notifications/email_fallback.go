package notifications

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
)

const emailFooter = "\n\nOpen Wrenchline on your phone for the details. This was emailed because the app could not be reached.\n"

type overdueNotification struct {
	UserID uuid.UUID
	Email  string
	Title  string
	Body   string
}

// QueueFallbackEmails queues one email for each notification that no phone acknowledged within emailDelay.
func QueueFallbackEmails(ctx context.Context, db *database.DB) error {
	companyIDs, err := database.QueryValues[uuid.UUID](ctx, db,
		`SELECT DISTINCT company_id FROM notifications WHERE email_due_at <= $1`, db.Now())
	for _, companyID := range companyIDs {
		err = errors.Join(err, database.RunCompanyTx(ctx, db, database.Actor{CompanyID: companyID}, func(tx *database.CompanyTx) error {
			return queueCompanyEmails(ctx, tx)
		}))
	}
	return err
}

// DiscardFallbackEmails replaces QueueFallbackEmails on a server without a relay. A relay that is
// configured later would otherwise send weeks of outdated assignments.
func DiscardFallbackEmails(ctx context.Context, db *database.DB) error {
	if _, err := db.Exec(ctx, `UPDATE notifications SET email_due_at = NULL WHERE email_due_at <= $1`, db.Now()); err != nil {
		return fmt.Errorf("discard fallback emails: %w", err)
	}
	return nil
}

func queueCompanyEmails(ctx context.Context, tx *database.CompanyTx) error {
	overdue, err := database.QueryRecords[overdueNotification](ctx, tx, `
		WITH due AS (
			UPDATE notifications SET email_due_at = NULL WHERE company_id = $1 AND email_due_at <= $2
			RETURNING company_id, user_id, id
		)
		SELECT user_id, email, title, body
		FROM due JOIN pending_notifications USING (company_id, user_id, id)
		JOIN users ON users.company_id = due.company_id AND users.id = due.user_id AND users.active`, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	for _, notification := range overdue {
		err := mail.QueueMessage(ctx, tx, mail.Message{
			To:      notification.Email,
			Subject: notification.Title,
			Body:    notification.Body + emailFooter,
			UserIDs: []uuid.UUID{notification.UserID},
		})
		if err != nil {
			return err
		}
	}
	return nil
}
