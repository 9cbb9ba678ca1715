package photos

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"io"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const (
	maxUploadPixels = 25_000_000
	// maxConcurrentPixels bounds the memory of all decodes: four photos from the app, or one larger photo alone.
	maxConcurrentPixels = 8_000_000
	jpegQuality         = 80
)

// outputSizes is ordered from large to small, because each size is scaled from the previous one.
var outputSizes = []struct {
	size          openapi.PhotoSize
	maxEdgePixels int
}{{openapi.PhotoSizeFull, 1600}, {openapi.PhotoSizeThumbnail, 400}}

var errInvalidPhoto = apperror.NewField(openapi.ErrorCodePhotoInvalid, "file", "file is not a complete JPEG image")

// convertPhoto applies the EXIF orientation and encodes each size anew, which drops all metadata.
func convertPhoto(ctx context.Context, upload io.ReadSeeker, pixelBudget *semaphore.Weighted) (map[openapi.PhotoSize][]byte, error) {
	pixelCount, err := readPixelCount(upload)
	if err != nil {
		return nil, err
	}
	weight := min(pixelCount, maxConcurrentPixels)
	if err := pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer pixelBudget.Release(weight)

	photo, err := imaging.Decode(upload, imaging.AutoOrientation(true))
	if err != nil {
		return nil, errInvalidPhoto
	}
	contentBySize := map[openapi.PhotoSize][]byte{}
	for _, output := range outputSizes {
		if max(photo.Bounds().Dx(), photo.Bounds().Dy()) > output.maxEdgePixels {
			photo = imaging.Fit(photo, output.maxEdgePixels, output.maxEdgePixels, imaging.Linear)
		}
		var content bytes.Buffer
		if err := imaging.Encode(&content, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, fmt.Errorf("encode photo size %s: %w", output.size, err)
		}
		contentBySize[output.size] = content.Bytes()
	}
	return contentBySize, nil
}

// readPixelCount validates the dimensions in the JPEG header and rewinds upload.
func readPixelCount(upload io.ReadSeeker) (int64, error) {
	header, err := jpeg.DecodeConfig(upload)
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, errInvalidPhoto
	}
	if pixelCount > maxUploadPixels {
		return 0, apperror.NewField(openapi.ErrorCodePhotoTooLarge, "file",
			"file has %d x %d pixels; the maximum is %d in total", header.Width, header.Height, maxUploadPixels)
	}
	_, err = upload.Seek(0, io.SeekStart)
	return pixelCount, err
}
