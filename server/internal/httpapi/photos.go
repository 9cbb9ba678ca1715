package httpapi

import (
	"bytes"
	"context"
	"mime/multipart"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/photos"
)

func (s *Server) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	form, err := readPhotoForm(request.Body)
	if err != nil {
		return nil, err
	}
	defer func() { _ = form.RemoveAll() }()
	photo, err := s.decodePhotoFields(form)
	if err != nil {
		return nil, err
	}
	actor := getActor(ctx)
	// AttachPhoto checks access as well, but only after the files are stored.
	callIDs, pmJobIDs, err := jobs.FilterAccessibleJobs(ctx, s.DB, actor, []uuid.UUID{photo.JobID})
	if err != nil {
		return nil, err
	}
	if len(callIDs)+len(pmJobIDs) == 0 {
		return nil, apperror.NewNotFound("jobId", photo.JobID)
	}

	stored, err := photos.LoadLocation(ctx, s.DB, actor.CompanyID, photo.ID)
	switch {
	case apperror.HasCode(err, openapi.ErrorCodeNotFound):
		stored.StorageKey, err = s.storeNewPhoto(ctx, photo, form.File[photoFileField][0])
	case err == nil && stored.JobID != photo.JobID:
		err = apperror.NewField(openapi.ErrorCodeDuplicateID, "id", "id %s belongs to a photo of another job", photo.ID)
	}
	return openapi.UploadPhoto200JSONResponse{ID: photo.ID, StorageKey: stored.StorageKey}, err
}

// DownloadPhoto serves any user of the company, because a technician may read every machine's history.
func (s *Server) DownloadPhoto(
	ctx context.Context,
	request openapi.DownloadPhotoRequestObject,
) (openapi.DownloadPhotoResponseObject, error) {
	stored, err := photos.LoadLocation(ctx, s.DB, getActor(ctx).CompanyID, request.ID)
	if err != nil {
		return nil, err
	}
	if stored.IsRemoved {
		return nil, apperror.NewNotFound("id", request.ID)
	}
	content, err := s.Photos.ReadPhoto(
		getRequestContext(ctx),
		stored.StorageKey,
		openapi.GetValueOr(request.Params.Size, openapi.PhotoSizeFull),
	)
	if err != nil {
		return nil, err
	}
	getGinContext(ctx).Header("Cache-Control", "private, max-age=2592000, immutable")
	return openapi.DownloadPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

// storeNewPhoto writes the files before the row, so that every row has its files.
func (s *Server) storeNewPhoto(ctx context.Context, photo openapi.Photo, fileHeader *multipart.FileHeader) (storageKey string, err error) {
	file, err := fileHeader.Open()
	if err != nil {
		return "", err
	}
	defer func() { _ = file.Close() }()
	actor := getActor(ctx)
	if photo.StorageKey, err = s.Photos.SavePhoto(getRequestContext(ctx), actor.CompanyID, photo.ID, file); err != nil {
		return "", err
	}
	return photo.StorageKey, database.RunCompanyTx(ctx, s.DB, actor, func(tx *database.CompanyTx) error {
		return jobs.AttachPhoto(ctx, tx, photo)
	})
}

// getRequestContext is for the S3 client, whose goroutines can read a context after Gin has reused its own.
func getRequestContext(ctx context.Context) context.Context {
	return getGinContext(ctx).Request.Context()
}
