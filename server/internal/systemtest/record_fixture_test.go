//go:build record

package systemtest

import (
	"encoding/json"
	"flag"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

var recordedRelease = flag.String("record-release", "", "version whose upgrade fixture TestRecordUpgradeFixture writes")

func TestRecordUpgradeFixture(t *testing.T) {
	require.NotEmpty(t, *recordedRelease, "-record-release is not set")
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
