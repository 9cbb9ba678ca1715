package jobs

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const minDamageNoteLength = 5

// FlagDamage flags a call for damage caused by the customer. A changed note needs review again.
func FlagDamage(ctx context.Context, tx *database.CompanyTx, payload openapi.FlagDamagePayload) error {
	call, err := loadCallForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	note := strings.TrimSpace(payload.Note)
	if err := acceptEntry(ctx, tx, call, openapi.ReviewKindLateDamage, note); err != nil {
		return err
	}
	if utf8.RuneCountInString(note) < minDamageNoteLength {
		return apperror.NewField(openapi.ErrorCodeDamageNoteTooShort, "note", "note has fewer than %d characters", minDamageNoteLength)
	}
	if err := keepReplacedDamageNote(ctx, tx, call, note); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE jobs SET damage_flag = true, damage_reviewed = false, damage_note = $3, damage_flagged_at = $4,
			damage_flagged_by = $5
		WHERE company_id = $1 AND id = $2 AND damage_note <> $3`,
		tx.CompanyID, call.ID, note, getEventTime(tx, call), tx.UserID)
	if err != nil {
		return fmt.Errorf("flag damage on call %s: %w", call.ID, err)
	}
	return nil
}

// keepReplacedDamageNote turns another user's damage note into a job note, unless newNote contains it.
func keepReplacedDamageNote(ctx context.Context, tx *database.CompanyTx, call *Job, newNote string) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO job_notes (company_id, id, job_id, kind, text, author_id, created_at)
		SELECT company_id, gen_random_uuid(), id, 'conflict', damage_note, damage_flagged_by, damage_flagged_at
		FROM jobs WHERE company_id = $1 AND id = $2 AND damage_flagged_by <> $3 AND strpos($4, damage_note) = 0`,
		tx.CompanyID, call.ID, tx.UserID, newNote)
	if err != nil {
		return fmt.Errorf("keep replaced damage note of call %s: %w", call.ID, err)
	}
	return nil
}

// ReviewDamage takes a flagged call out of the Damage inbox.
func ReviewDamage(ctx context.Context, tx *database.CompanyTx, payload openapi.ReviewDamagePayload) error {
	call, err := loadCallForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	var isFlagged, isReviewed bool
	err = tx.QueryRow(ctx, `
		UPDATE jobs SET damage_reviewed = damage_reviewed OR damage_note = coalesce($3, damage_note)
		WHERE company_id = $1 AND id = $2
		RETURNING damage_flag, damage_reviewed`, tx.CompanyID, call.ID, payload.Note).Scan(&isFlagged, &isReviewed)
	switch {
	case err != nil:
		return fmt.Errorf("review damage on call %s: %w", call.ID, err)
	case !isFlagged:
		return apperror.New(openapi.ErrorCodeInvalidTransition, "call %s has no damage flag", call.ID)
	case !isReviewed:
		return apperror.New(openapi.ErrorCodeVersionConflict, "the damage note of call %s differs from note", call.ID)
	}
	return nil
}
