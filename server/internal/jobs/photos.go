package jobs

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/photos"
)

// AttachPhoto adds a stored photo to its job, at most once for each id. Photos upload separately from
// the outbox, so a closed job accepts them.
func AttachPhoto(ctx context.Context, tx *database.CompanyTx, photo openapi.Photo) error {
	job, err := LoadJobForUpdate(ctx, tx, photo.JobID)
	if err != nil {
		return err
	}
	if err := validatePhotoTarget(ctx, tx, job, photo); err != nil {
		return err
	}
	isNew, err := photos.InsertRecord(ctx, tx, photo)
	if err != nil || !isNew {
		return err
	}
	if photo.ChecklistItemID != nil {
		if err := shareFailedItemPhotos(ctx, tx, job.ID); err != nil {
			return err
		}
	}
	return FlagLateEntry(ctx, tx, job, openapi.ReviewKindLatePhoto, "")
}

// RemovePhoto hides a photo other than a damage photo. An id that matches none is already removed.
func RemovePhoto(ctx context.Context, tx *database.CompanyTx, payload openapi.RemovePhotoPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	photo, err := photos.RemoveRecord(ctx, tx, job.ID, payload.PhotoID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return err
	case photo.IsDamage:
		return apperror.NewField(openapi.ErrorCodeDamagePhotoPermanent, "photoId", "photo %s documents damage", payload.PhotoID)
	}
	return acceptRemoval(ctx, tx, job, photo.TakenBy, "Photo")
}

func validatePhotoTarget(ctx context.Context, tx *database.CompanyTx, job *Job, photo openapi.Photo) error {
	if photo.JobType != job.Type {
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "jobType", "job %s has type %s", job.ID, job.Type)
	}
	if photo.ChecklistItemID == nil {
		return nil
	}
	var isFound bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM checklist_items WHERE company_id = $1 AND id = $2 AND job_id = $3)`,
		tx.CompanyID, photo.ChecklistItemID, job.ID).Scan(&isFound)
	if err != nil {
		return fmt.Errorf("find checklist item %s: %w", photo.ChecklistItemID, err)
	}
	if !isFound {
		return apperror.NewNotFound("checklistItemId", photo.ChecklistItemID)
	}
	return nil
}
