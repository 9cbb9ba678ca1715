package systemtest

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const releasesDirectory = "testdata/releases"

// clientState is what the clients of a release knew when its database was dumped.
type clientState struct {
	Admin  openapi.User `json:"admin"`
	Cursor string       `json:"cursor"`
	// Operation is already applied.
	Operation object         `json:"operation"`
	Responses map[string]any `json:"responses"`
}

func TestUpgradeKeepsEveryResponse(t *testing.T) {
	runOnUpgradedReleases(t, func(t *testing.T, client *apitest.Client, state clientState) {
		actual := flattenJSON("", readPaths(client, slices.Sorted(maps.Keys(state.Responses))))

		// A later release can add fields.
		for fieldPath, expected := range flattenJSON("", state.Responses) {
			assert.Equal(t, expected, actual[fieldPath], fieldPath)
		}
	})
}

func TestUpgradeKeepsSyncCursorsValid(t *testing.T) {
	runOnUpgradedReleases(t, func(t *testing.T, client *apitest.Client, state clientState) {
		expected := client.ApplyOperation("createCall", apitest.BuildCallPayload(machineID, nil)).Calls[0]

		page := apitest.DecodeBody[openapi.SyncPage](client.Get("/sync?since=" + state.Cursor))

		require.Contains(t, page.Changes.Calls, expected)
	})
}

func TestUpgradeKeepsIdempotencyRecords(t *testing.T) {
	runOnUpgradedReleases(t, func(_ *testing.T, client *apitest.Client, state clientState) {
		client.Post("/outbox", state.Operation).RequireStatus(http.StatusOK)
	})
}

func runOnUpgradedReleases(t *testing.T, check func(*testing.T, *apitest.Client, clientState)) {
	t.Parallel()
	releases, err := os.ReadDir(releasesDirectory)
	require.NoError(t, err)
	for _, release := range releases {
		t.Run(release.Name(), func(t *testing.T) {
			directory := filepath.Join(releasesDirectory, release.Name())
			dump, err := os.ReadFile(filepath.Join(directory, "database.sql"))
			require.NoError(t, err)
			encodedState, err := os.ReadFile(filepath.Join(directory, "clients.json"))
			require.NoError(t, err)
			var state clientState
			require.NoError(t, json.Unmarshal(encodedState, &state))
			server := apitest.StartServerOnDatabase(t, apitest.RestoreDatabase(t, string(dump)))
			require.NoError(t, os.CopyFS(server.API.Config.PhotoDirectory, os.DirFS(filepath.Join(directory, "photos"))))

			check(t, server.NewClient(state.Admin), state)
		})
	}
}

// flattenJSON returns every scalar and array length within value, by field path.
func flattenJSON(fieldPath string, value any) map[string]any {
	values := map[string]any{}
	switch value := value.(type) {
	case map[string]any:
		for name, member := range value {
			maps.Copy(values, flattenJSON(fieldPath+" "+name, member))
		}
	case []any:
		values[fieldPath+" length"] = len(value)
		for index, element := range value {
			maps.Copy(values, flattenJSON(fmt.Sprintf("%s[%d]", fieldPath, index), element))
		}
	default:
		values[fieldPath] = value
	}
	return values
}
