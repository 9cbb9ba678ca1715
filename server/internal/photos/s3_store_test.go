//go:build s3

package photos_test

import (
	"context"
	"crypto/rand"
	"image"
	"net/http"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

// startS3Shop returns a shop whose bucket does not exist yet.
func startS3Shop(t *testing.T) *apitest.Shop {
	server := apitest.StartServer(t)
	serverConfig := server.API.Config
	require.NoError(t, env.ParseWithOptions(&serverConfig.S3, env.Options{Prefix: "S3_"}))
	require.NotEmpty(t, serverConfig.S3.Endpoint.Host, "set S3_ENDPOINT, S3_ACCESS_KEY and S3_SECRET_KEY")
	serverConfig.PhotoDirectory, serverConfig.S3.Bucket = "", "test-"+strings.ToLower(rand.Text())
	return server.StartProcess(serverConfig).CreateShop()
}

func createBucket(t *testing.T, shop *apitest.Shop) {
	s3Config := shop.API.Config.S3
	client, err := minio.New(s3Config.Endpoint.Host, &minio.Options{
		Creds: credentials.NewStaticV4(s3Config.AccessKey, s3Config.SecretKey, ""), Secure: s3Config.Endpoint.Scheme == "https",
	})
	require.NoError(t, err)
	require.NoError(t, client.MakeBucket(t.Context(), s3Config.Bucket, minio.MakeBucketOptions{}))
	t.Cleanup(func() {
		require.NoError(
			t,
			client.RemoveBucketWithOptions(context.Background(), s3Config.Bucket, minio.RemoveBucketOptions{ForceDelete: true}),
		)
	})
}

func TestPhotoInS3IsServedByEveryProcess(t *testing.T) {
	t.Parallel()
	shop := startS3Shop(t)
	createBucket(t, shop)
	fields := apitest.BuildPhotoFields(shop.DispatchCall("U-104").ID)

	uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusOK)

	client := shop.StartReplica().NewClient(shop.Dispatcher.User)
	require.Equal(t, image.Pt(800, 600), decodeImage(t, downloadPhoto(client, fields, "full")).Bounds().Size())
	require.Equal(t, image.Pt(400, 300), decodeImage(t, downloadPhoto(client, fields, "thumbnail")).Bounds().Size())
}

func TestS3FailureAttachesNoPhoto(t *testing.T) {
	t.Parallel()
	shop := startS3Shop(t)
	fields := apitest.BuildPhotoFields(shop.DispatchCall("U-104").ID)

	uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusInternalServerError)

	require.Empty(t, shop.Dispatcher.PullPage().Changes.Calls[0].Photos)
}
