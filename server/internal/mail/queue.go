// Package mail stores outgoing messages and sends them through the SMTP relay.
package mail

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
	// Attachment is optional.
	Attachment Attachment
	// UserIDs lists the users whose personal data the message contains. Deleting one's data deletes the message.
	UserIDs []uuid.UUID
}

// Attachment is a file whose content type follows from the extension of FileName.
type Attachment struct {
	FileName string
	Content  []byte
}

// QueueMessage stores message in tx. The worker sends it after the commit and retries while the relay is down.
func QueueMessage(ctx context.Context, tx *database.CompanyTx, message Message) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO mail_messages (company_id, user_ids, recipient, subject, body, attachment_name, attachment, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		tx.CompanyID, message.UserIDs, message.To, message.Subject, message.Body,
		message.Attachment.FileName, message.Attachment.Content, tx.Now)
	if err != nil {
		return fmt.Errorf("insert mail message: %w", err)
	}
	return nil
}

// DeleteUserMessages deletes the unsent messages that contain a user's personal data.
func DeleteUserMessages(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM mail_messages WHERE company_id = $1 AND $2 = ANY(user_ids)`, tx.CompanyID, userID); err != nil {
		return fmt.Errorf("delete mail messages of user %s: %w", userID, err)
	}
	return nil
}
