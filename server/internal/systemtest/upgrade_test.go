package systemtest

import (
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const releasesDirectory = "testdata/releases"

var recordedRelease = flag.String("record-release", "", "version whose upgrade fixture TestRecordUpgradeFixture writes")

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

func TestRecordUpgradeFixture(t *testing.T) {
	if *recordedRelease == "" {
		t.Skip("-record-release is not set")
	}
	shop := apitest.NewShop(t)
	steps := recordScenario(t, shop)
	// A second application of this op would fail with already_voided.
	operation := steps[slices.IndexFunc(steps, func(current step) bool { return current.name == "voidPayment" })].operation
	state, err := json.MarshalIndent(clientState{
		Admin:     shop.Admin.User,
		Cursor:    shop.Admin.PullPage().Cursor,
		Operation: operation,
		Responses: readPaths(shop.Admin, listPaths(steps)),
	}, "", "\t")
	require.NoError(t, err)
	dump := dumpDatabase(t, shop.Server)

	outputDirectory := filepath.Join(releasesDirectory, *recordedRelease)
	require.NoError(t, os.RemoveAll(outputDirectory))
	require.NoError(t, os.CopyFS(filepath.Join(outputDirectory, "photos"), os.DirFS(shop.API.Config.PhotoDirectory)))
	require.NoError(t, os.WriteFile(filepath.Join(outputDirectory, "database.sql"), dump, 0o644))
	require.NoError(t, os.WriteFile(filepath.Join(outputDirectory, "clients.json"), state, 0o644))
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

// dumpDatabase returns SQL without psql's backslash commands, so that restoring it needs only the driver.
func dumpDatabase(t *testing.T, server *apitest.Server) []byte {
	connection := server.DB.Config().ConnConfig
	command := exec.CommandContext(t.Context(), "pg_dump", "--no-owner", "--no-privileges", "--rows-per-insert=1000",
		"--host", connection.Host, "--port", fmt.Sprint(connection.Port), "--username", connection.User, connection.Database)
	command.Env = append(os.Environ(), "PGPASSWORD="+connection.Password)
	command.Stderr = t.Output()
	dump, err := command.Output()
	require.NoError(t, err)
	return regexp.MustCompile(`(?m)^(\\(un)?restrict .*|--.*|)\n`).ReplaceAll(dump, nil)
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
