package photos

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"wrenchline/server/internal/config"
)

type s3Store struct {
	client *minio.Client
	bucket string
}

func newS3Store(s3Config config.S3) (s3Store, error) {
	client, err := minio.New(s3Config.Endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(s3Config.AccessKey, s3Config.SecretKey, ""),
		Secure: s3Config.Endpoint.Scheme == "https",
		Region: s3Config.Region,
	})
	if err != nil {
		return s3Store{}, fmt.Errorf("S3_ENDPOINT: %w", err)
	}
	return s3Store{client: client, bucket: s3Config.Bucket}, nil
}

func (s s3Store) writeObject(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(content), int64(len(content)),
		minio.PutObjectOptions{ContentType: "image/jpeg"})
	return err
}

func (s s3Store) readObject(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer func() { _ = object.Close() }()
	return io.ReadAll(object)
}
