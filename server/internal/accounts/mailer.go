package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/openapi"
)

const invitationBody = `Hello %s,

%s has set up a Wrenchline account for you. Choose your password here:

%s

The link works once, within %d days. Then sign in with %s.
`

const passwordResetBody = `Hello %s,

Your administrator has sent you a link to choose a new Wrenchline password:

%s

The link works once, within %d days. Your current password works until you use it.
`

const deletionRequestBody = `%s (%s) has asked for their personal data to be deleted from Wrenchline.

Review the request here:

%s/office/deletion-requests
`

const deletionConfirmationBody = `Your name, email address, password and sign-ins have been deleted from Wrenchline, and your account is closed.

The shop keeps its service and billing records, which no longer show your name.
`

// Mailer queues the messages about accounts.
type Mailer struct {
	PublicURL string
	// IsEnabled is false without a relay. Nothing is stored then, because the messages hold links and addresses.
	IsEnabled bool
}

func (m Mailer) queueInvitation(ctx context.Context, tx *database.CompanyTx, account openapi.Account, linkURL string) error {
	company, err := LoadCompany(ctx, tx, tx.CompanyID)
	if err != nil {
		return err
	}
	return m.queueMessage(ctx, tx, mail.Message{
		To:      *account.Email,
		Subject: "Your Wrenchline account at " + company.Name,
		Body:    fmt.Sprintf(invitationBody, account.Name, company.Name, linkURL, invitationLifetimeDays, *account.Email),
		UserIDs: []uuid.UUID{account.ID},
	})
}

func (m Mailer) queuePasswordReset(ctx context.Context, tx *database.CompanyTx, account openapi.Account, linkURL string) error {
	return m.queueMessage(ctx, tx, mail.Message{
		To:      *account.Email,
		Subject: "Reset your Wrenchline password",
		Body:    fmt.Sprintf(passwordResetBody, account.Name, linkURL, resetLifetimeDays),
		UserIDs: []uuid.UUID{account.ID},
	})
}

func (m Mailer) queueDeletionRequest(ctx context.Context, tx *database.CompanyTx, requester openapi.Account, admin openapi.User) error {
	return m.queueMessage(ctx, tx, mail.Message{
		To:      *admin.Email,
		Subject: "Data deletion request from " + requester.Name,
		Body:    fmt.Sprintf(deletionRequestBody, requester.Name, *requester.Email, m.PublicURL),
		UserIDs: []uuid.UUID{requester.ID, admin.ID},
	})
}

func (m Mailer) queueDeletionConfirmation(ctx context.Context, tx *database.CompanyTx, email string) error {
	return m.queueMessage(
		ctx,
		tx,
		mail.Message{To: email, Subject: "Your Wrenchline data has been deleted", Body: deletionConfirmationBody},
	)
}

func (m Mailer) queueMessage(ctx context.Context, tx *database.CompanyTx, message mail.Message) error {
	if !m.IsEnabled {
		return nil
	}
	return mail.QueueMessage(ctx, tx, message)
}
