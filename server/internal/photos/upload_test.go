package photos_test

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// preparePhoto returns a shop and the form fields of a photo for its technician's call.
func preparePhoto(t *testing.T) (*apitest.Shop, apitest.Object) {
	shop := apitest.NewShop(t)
	return shop, apitest.BuildPhotoFields(shop.DispatchCall("U-104").ID)
}

func uploadSmallPhoto(t *testing.T, client *apitest.Client, fields apitest.Object) apitest.Response {
	return client.UploadPhoto(fields, apitest.BuildJPEG(t, 800, 600))
}

func downloadPhoto(client *apitest.Client, fields apitest.Object, size string) apitest.Response {
	return client.Get(fmt.Sprintf("/photos/%s?size=%s", fields["id"], size))
}

func decodeImage(t *testing.T, response apitest.Response) image.Image {
	response.RequireStatus(http.StatusOK)
	photo, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return photo
}

func listStoredFiles(t *testing.T, shop *apitest.Shop) []string {
	paths, err := filepath.Glob(filepath.Join(shop.API.Config.PhotoDirectory, "*", "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadedPhotoIsAttachedToItsJob(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	takenAt := shop.Clock.Now().Add(-time.Hour)
	fields["isDamage"], fields["takenAt"] = true, takenAt.Format(time.RFC3339)

	stored := apitest.DecodeBody[openapi.StoredPhoto](uploadSmallPhoto(t, shop.Technician, fields))

	call := shop.Dispatcher.PullPage().Changes.Calls[0]
	require.Len(t, call.Photos, 1)
	call.Photos[0].TakenAt = call.Photos[0].TakenAt.UTC()
	require.Equal(t, openapi.Photo{
		ID: stored.ID, JobID: call.ID, JobType: "call", IsDamage: true,
		StorageKey: stored.StorageKey, TakenAt: takenAt, TakenBy: shop.Technician.ID,
	}, call.Photos[0])
}

func TestTakenAtDefaultsToTheUploadTime(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	uploadSmallPhoto(t, shop.Technician, fields)

	require.Equal(t, shop.Clock.Now(), shop.Dispatcher.PullPage().Changes.Calls[0].Photos[0].TakenAt.UTC())
}

func TestRepeatedUploadKeepsTheFirstPhoto(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	expected := uploadSmallPhoto(t, shop.Technician, fields)

	actual := shop.Technician.UploadPhoto(fields, apitest.BuildJPEG(t, 20, 10))

	require.Equal(t, expected.Body, actual.Body)
	require.Equal(t, image.Pt(800, 600), decodeImage(t, downloadPhoto(shop.Technician, fields, "full")).Bounds().Size())
}

func TestConcurrentRetriesStoreOnePhoto(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	var uploads sync.WaitGroup
	for range 4 {
		uploads.Go(func() { uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusOK) })
	}
	uploads.Wait()

	require.Len(t, shop.Dispatcher.PullPage().Changes.Calls[0].Photos, 1)
	require.Len(t, listStoredFiles(t, shop), 2, "one file for each size")
}

func TestPhotoIDCannotBeReusedForAnotherJob(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	uploadSmallPhoto(t, shop.Technician, fields)

	fields["jobId"] = shop.DispatchCall("U-105").ID

	uploadSmallPhoto(t, shop.Technician, fields).RequireFieldError(openapi.ErrorCodeDuplicateID, "id")
}

func TestUploadToAnotherTechniciansJobStoresNothing(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	response := uploadSmallPhoto(t, shop.CreateUser("Omar Other", openapi.RoleTechnician), fields)

	response.RequireFieldError(openapi.ErrorCodeNotFound, "jobId")
	require.Empty(t, listStoredFiles(t, shop))
}

func TestInvalidFormFieldIsNamed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")

	for _, field := range []string{"id", "jobId", "jobType", "checklistItemId", "isDamage", "takenAt"} {
		fields := apitest.BuildPhotoFields(call.ID)
		fields[field] = "invalid"

		uploadSmallPhoto(t, shop.Technician, fields).RequireFieldError(openapi.ErrorCodeFieldInvalid, field)
	}
}

func TestFileIsRequired(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	shop.Technician.UploadPhoto(fields, nil).RequireFieldError(openapi.ErrorCodeFieldRequired, "file")
}

func TestInterruptedUploadIsRetryable(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	body := "--boundary\r\nContent-Disposition: form-data; name=file; filename=photo.jpg\r\n\r\n" + strings.Repeat("x", 1000)
	request := shop.Technician.NewRequest(http.MethodPost, "/photos", strings.NewReader(body))
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	var encoded bytes.Buffer
	require.NoError(t, request.Write(&encoded))
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.URL.Host)
	require.NoError(t, err)
	defer func() { _ = conn.Close() }()

	_, err = conn.Write(encoded.Bytes()[:encoded.Len()-500])
	require.NoError(t, err)
	require.NoError(t, conn.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(conn), request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusRequestTimeout, response.StatusCode)
}

func TestUploadSucceedsOnRetryAfterAStoreFailure(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	companyDirectory := filepath.Join(shop.API.Config.PhotoDirectory, shop.Admin.CompanyID.String())
	require.NoError(t, os.WriteFile(companyDirectory, nil, 0o600))
	uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusInternalServerError)
	require.NoError(t, os.Remove(companyDirectory))

	uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusOK)

	downloadPhoto(shop.Technician, fields, "full").RequireStatus(http.StatusOK)
}

func TestDownloadIsLimitedToTheCompany(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	uploadSmallPhoto(t, shop.Technician, fields)

	downloadPhoto(shop.CreateUser("Omar Other", openapi.RoleTechnician), fields, "full").RequireStatus(http.StatusOK)
	downloadPhoto(shop.CreateShop().Admin, fields, "full").RequireStatus(http.StatusNotFound)
	downloadPhoto(shop.NewAnonymousClient(), fields, "full").RequireStatus(http.StatusUnauthorized)
}

func TestRepeatedUploadDoesNotRestoreARemovedPhoto(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	uploadSmallPhoto(t, shop.Technician, fields)
	shop.Technician.ApplyOperation("removePhoto", apitest.Object{"jobId": fields["jobId"], "photoId": fields["id"]})

	uploadSmallPhoto(t, shop.Technician, fields).RequireStatus(http.StatusOK)

	downloadPhoto(shop.Technician, fields, "full").RequireStatus(http.StatusNotFound)
}

// An unmounted volume looks like this, and files written meanwhile would be hidden once it is mounted.
func TestUploadDoesNotRecreateAMissingPhotoDirectory(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	fields := apitest.BuildPhotoFields(shop.DispatchCall("U-104").ID)
	require.NoError(t, os.Remove(shop.API.Config.PhotoDirectory))

	shop.Technician.UploadPhoto(fields, apitest.BuildJPEG(t, 16, 12)).RequireStatus(http.StatusInternalServerError)
}
