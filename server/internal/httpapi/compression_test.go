package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

func getContentEncoding(t *testing.T, client *apitest.Client, path string) string {
	request := client.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", "gzip")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusOK, response.StatusCode)
	return response.Header.Get("Content-Encoding")
}

func TestLargeSyncPageIsCompressed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for index := range 20 {
		shop.CreateMachine(fmt.Sprintf("U-%d", index))
	}

	require.Equal(t, "gzip", getContentEncoding(t, shop.Technician, "/sync"))
}

func TestPhotoIsNotCompressed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	fields := apitest.BuildPhotoFields(shop.DispatchCall("U-104").ID)
	shop.Technician.UploadPhoto(fields, apitest.BuildJPEG(t, 1600, 1200))

	require.Empty(t, getContentEncoding(t, shop.Technician, fmt.Sprintf("/photos/%s", fields["id"])))
}
