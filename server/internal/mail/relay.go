package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	gomail "github.com/wneessen/go-mail"

	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

const relayTimeout = 20 * time.Second

// ErrRejected marks a permanent SMTP failure. It can mean an unknown recipient or a misconfigured relay.
var ErrRejected = errors.New("message is rejected")

type storedMessage struct {
	ID             uuid.UUID
	CompanyName    string
	Recipient      string
	Subject        string
	Body           string
	AttachmentName string
	Attachment     []byte
}

// SendMessage hands a stored message to the relay and deletes it. A message that is already deleted is
// not an error. It holds no database connection while it waits for the relay.
func SendMessage(ctx context.Context, db *database.DB, relay config.SMTP, messageID uuid.UUID) error {
	stored, err := database.QueryRecord[storedMessage](ctx, db, `
		SELECT message.id, companies.name AS company_name, recipient, subject, body, attachment_name, attachment
		FROM mail_messages AS message JOIN companies ON companies.id = message.company_id WHERE message.id = $1`, messageID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	message, err := buildMessage(stored, relay.From)
	if err != nil {
		return fmt.Errorf("%w: recipient is not a valid address", ErrRejected)
	}
	client, err := newClient(relay)
	if err != nil {
		return err
	}
	// An error after the relay accepted the message must not cause a second copy.
	if err := client.DialAndSendWithContext(ctx, message); !message.IsDelivered() {
		return convertSendError(err)
	}
	if _, err := db.Exec(context.WithoutCancel(ctx), `DELETE FROM mail_messages WHERE id = $1`, messageID); err != nil {
		return fmt.Errorf("delete sent mail message %s: %w", messageID, err)
	}
	return nil
}

func buildMessage(stored storedMessage, fromAddress string) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(&netmail.Address{Name: collapseWhitespace(stored.CompanyName), Address: fromAddress})
	// A stable Message-ID lets a mailbox discard the copy that follows a crash between sending and deleting.
	_, domain, _ := strings.Cut(fromAddress, "@")
	message.SetMessageIDWithValue(stored.ID.String() + "@" + domain)
	message.Subject(collapseWhitespace(stored.Subject))
	message.SetBodyString(gomail.TypeTextPlain, stored.Body)
	if stored.AttachmentName != "" {
		message.AttachReadSeeker(stored.AttachmentName, bytes.NewReader(stored.Attachment))
	}
	return message, message.To(stored.Recipient)
}

func newClient(relay config.SMTP) (*gomail.Client, error) {
	options := []gomail.Option{gomail.WithPort(int(relay.Port)), gomail.WithTimeout(relayTimeout)}
	switch relay.TLSMode {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if relay.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(relay.Username), gomail.WithPassword(relay.Password))
	}
	return gomail.NewClient(relay.Host, options...)
}

// convertSendError keeps the status codes of the relay's reply and omits its text, which quotes the recipient.
func convertSendError(err error) error {
	const minPermanentFailureCode = 500
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	err = fmt.Errorf("%s: SMTP status %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	if sendError.ErrorCode() >= minPermanentFailureCode {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	return err
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
