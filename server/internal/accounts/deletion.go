package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

// DeletedUserName replaces the name of a user whose personal data is deleted.
const DeletedUserName = "Deleted user"

// RequestDeletion records the actor's request and mails the administrators. A repeated request does nothing.
func RequestDeletion(ctx context.Context, tx *database.CompanyTx, mailer Mailer) error {
	requester, err := LoadAccount(ctx, tx, tx.CompanyID, tx.UserID)
	if err != nil || requester.DeletionRequestedAt != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE users SET deletion_requested_at = $3 WHERE company_id = $1 AND id = $2`, tx.CompanyID, tx.UserID, tx.Now)
	if err != nil {
		return fmt.Errorf("record deletion request of user %s: %w", tx.UserID, err)
	}
	admins, err := database.QueryRecords[openapi.User](ctx, tx,
		`SELECT `+userColumns+` FROM users WHERE company_id = $1 AND role = 'admin' AND active`, tx.CompanyID)
	if err != nil {
		return err
	}
	for _, admin := range admins {
		if err := mailer.queueDeletionRequest(ctx, tx, requester, admin); err != nil {
			return err
		}
	}
	return nil
}

// DismissDeletionRequest closes a user's request without deleting anything.
func DismissDeletionRequest(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, `UPDATE users SET deletion_requested_at = NULL WHERE company_id = $1 AND id = $2`, tx.CompanyID, userID)
	if err != nil {
		return fmt.Errorf("dismiss deletion request of user %s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("id", userID)
	}
	return nil
}

// DeletePersonalData anonymizes a user and mails them a confirmation. A disabled user needs no
// recorded request, because they cannot sign in to make one.
func DeletePersonalData(ctx context.Context, tx *database.CompanyTx, mailer Mailer, userID uuid.UUID) error {
	account, err := LoadAccount(ctx, tx, tx.CompanyID, userID)
	if err != nil {
		return err
	}
	if account.Active && account.DeletionRequestedAt == nil {
		return apperror.New(openapi.ErrorCodeDeletionNotRequested, "user %s is active and has not requested deletion", userID)
	}
	if err := anonymizeUser(ctx, tx, account); err != nil {
		return err
	}
	if err := requireActiveAdministrator(ctx, tx); err != nil {
		return err
	}
	if err := notifications.DeleteUserNotifications(ctx, tx, userID); err != nil {
		return err
	}
	if err := mail.DeleteUserMessages(ctx, tx, userID); err != nil {
		return err
	}
	return mailer.queueDeletionConfirmation(ctx, tx, *account.Email)
}

func anonymizeUser(ctx context.Context, tx *database.CompanyTx, account openapi.Account) error {
	_, err := tx.Exec(ctx, `
		WITH failures AS (DELETE FROM login_failures WHERE email_hash = `+emailHashSQL+`)
		UPDATE users SET name = $4, email = NULL, password_hash = NULL, active = false, last_synced_at = NULL,
			deletion_requested_at = NULL, is_deleted = true, version = $5
		WHERE company_id = $2 AND id = $3`, account.Email, tx.CompanyID, account.ID, DeletedUserName, tx.Revision)
	if err != nil {
		return fmt.Errorf("anonymize user %s: %w", account.ID, err)
	}
	return revokeTokens(ctx, tx, account.ID)
}
