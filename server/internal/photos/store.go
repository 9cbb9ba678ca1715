// Package photos owns the records of job photos and their files.
package photos

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"wrenchline/server/internal/config"
	"wrenchline/server/internal/openapi"
)

// objectStore holds immutable files by key.
type objectStore interface {
	// writeObject returns once content is durable.
	writeObject(ctx context.Context, key string, content []byte) error
	readObject(ctx context.Context, key string) ([]byte, error)
}

// Store converts uploaded photos and keeps them on disk or in an S3 bucket.
type Store struct {
	objects     objectStore
	pixelBudget *semaphore.Weighted
}

// NewStore returns the store that serverConfig selects.
func NewStore(serverConfig config.Server) (*Store, error) {
	store := &Store{pixelBudget: semaphore.NewWeighted(maxConcurrentPixels)}
	var err error
	if serverConfig.S3.Bucket != "" {
		store.objects, err = newS3Store(serverConfig.S3)
	} else {
		store.objects, err = newDiskStore(serverConfig.PhotoDirectory)
	}
	return store, err
}

// SavePhoto stores both sizes of the JPEG in upload and returns their storage key. The key includes a
// hash of the content, so a retry adds no file and no upload can replace another's.
func (s *Store) SavePhoto(ctx context.Context, companyID, photoID uuid.UUID, upload io.ReadSeeker) (string, error) {
	contentBySize, err := convertPhoto(ctx, upload, s.pixelBudget)
	if err != nil {
		return "", err
	}
	hash := sha256.Sum256(contentBySize[openapi.PhotoSizeFull])
	storageKey := fmt.Sprintf("%s/%x/%s-%x.jpg", companyID, photoID[:1], photoID, hash[:8])
	for size, content := range contentBySize {
		if err := s.objects.writeObject(ctx, getObjectKey(storageKey, size), content); err != nil {
			return "", fmt.Errorf("write photo %s: %w", storageKey, err)
		}
	}
	return storageKey, nil
}

// ReadPhoto returns an upright JPEG without metadata.
func (s *Store) ReadPhoto(ctx context.Context, storageKey string, size openapi.PhotoSize) ([]byte, error) {
	content, err := s.objects.readObject(ctx, getObjectKey(storageKey, size))
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", storageKey, err)
	}
	return content, nil
}

func getObjectKey(storageKey string, size openapi.PhotoSize) string {
	if size == openapi.PhotoSizeThumbnail {
		return strings.TrimSuffix(storageKey, ".jpg") + ".thumbnail.jpg"
	}
	return storageKey
}
