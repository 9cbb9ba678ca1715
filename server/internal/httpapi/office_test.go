package httpapi_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

var officeScript = strings.Repeat("console.log(1);", 5000)

func TestOfficePagePathServesTheIndexWithThePolicysNonce(t *testing.T) {
	t.Parallel()

	response := startOfficeClient(t).Get("/office/customers/42")

	response.RequireStatus(http.StatusOK)
	require.Contains(t, response.Header.Get("Content-Security-Policy"), "style-src 'self' 'nonce-"+string(response.Body)+"'")
}

func TestOfficePolicyAdmitsNoInlineCodeOrOtherOrigin(t *testing.T) {
	t.Parallel()

	policy := startOfficeClient(t).Get("/office/").Header.Get("Content-Security-Policy")

	require.Subset(t, strings.Split(policy, "; "), []string{
		"default-src 'none'", "script-src 'self'", "connect-src 'self'", "base-uri 'none'", "form-action 'self'", "frame-ancestors 'none'",
	})
	require.NotRegexp(t, `unsafe-|\*|https?:`, policy)
}

func TestOfficeNonceDiffersForEachResponse(t *testing.T) {
	t.Parallel()
	client := startOfficeClient(t)

	first, second := client.Get("/office/"), client.Get("/office/")

	require.NotEqual(t, first.Body, second.Body)
}

func TestOfficeIndexIsNotCached(t *testing.T) {
	t.Parallel()

	require.Equal(t, "no-store", startOfficeClient(t).Get("/office/").Header.Get("Cache-Control"))
}

func TestOfficeAssetIsImmutable(t *testing.T) {
	t.Parallel()

	response := startOfficeClient(t).Get("/office/assets/app.js")

	require.Equal(t, officeScript, string(response.Body))
	require.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestOfficeServesOnlyFilesInsideAssets(t *testing.T) {
	t.Parallel()
	client := startOfficeClient(t)

	for _, path := range []string{"/office/assets/missing.js", "/office/assets/", "/office/assets/..%2Findex.html"} {
		client.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func startOfficeClient(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.StartServer(t)
	serverConfig := server.API.Config
	serverConfig.WebDirectory = t.TempDir()
	require.NoError(t, os.CopyFS(serverConfig.WebDirectory, fstest.MapFS{
		"index.html":    {Data: []byte("__CSP_NONCE__")},
		"assets/app.js": {Data: []byte(officeScript)},
	}))
	return server.StartProcess(serverConfig).NewAnonymousClient()
}
