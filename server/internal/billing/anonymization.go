package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/database"
)

// AnonymizeUser removes a user's name from labor lines and damage photo captions. It is the only change
// that is ever made to the content of an issued invoice.
func AnonymizeUser(ctx context.Context, tx *database.CompanyTx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH lines AS (
			UPDATE invoice_lines SET description = 'Labor, ' || $3 WHERE company_id = $1 AND technician_id = $2
		), own_photos AS (
			SELECT job_id, storage_key FROM photos WHERE company_id = $1 AND taken_by = $2 AND is_damage
		)
		UPDATE invoices SET damage_photos = to_jsonb(ARRAY(
			SELECT CASE
				WHEN photo ->> 'storageKey' IN (SELECT storage_key FROM own_photos) THEN photo || jsonb_build_object('authorName', $3::text)
				ELSE photo
			END
			FROM jsonb_array_elements(damage_photos) AS photo
		))
		WHERE company_id = $1 AND status <> 'draft' AND job_id IN (SELECT job_id FROM own_photos)`,
		tx.CompanyID, userID, accounts.DeletedUserName)
	if err != nil {
		return fmt.Errorf("anonymize user %s on invoices: %w", userID, err)
	}
	return nil
}
