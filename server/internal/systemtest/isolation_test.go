package systemtest

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
)

func TestAnotherCompanyChangesNoRow(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sender := createCaller(shop, otherCompanyAdmin)

	runScenario(t, shop, func(current step) *apitest.Response {
		if current.path == "" && !isAuthorizedByLink(current) {
			expected := dumpCompanyRows(t, shop)
			current.sendRequest(sender)
			require.Equal(t, expected, dumpCompanyRows(t, shop), "step %s", current.name)
		}
		return nil
	})
}

// Equal ids expose a join or a filter that omits company_id.
func TestResponsesIgnoreAnotherCompanyWithTheSameIDs(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	paths := listPaths(recordScenario(t, shop))
	expected := readPaths(shop.Admin, paths)

	recordScenario(t, shop.CreateShop())

	require.Equal(t, expected, readPaths(shop.Admin, paths))
}

// dumpCompanyRows returns one XML document for each table that has a company_id column.
func dumpCompanyRows(t *testing.T, shop *apitest.Shop) []string {
	tables, err := database.QueryValues[string](t.Context(), shop.DB, `
		SELECT query_to_xml(format('SELECT record::text FROM %I AS record WHERE company_id = %L ORDER BY 1', relname, $1::uuid),
			false, true, '')::text
		FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relkind = 'r' AND attname = 'company_id' ORDER BY relname`, shop.Admin.CompanyID)
	require.NoError(t, err)
	return tables
}

func listPaths(steps []step) (paths []string) {
	for _, current := range steps {
		if current.path != "" {
			paths = append(paths, current.path)
		}
	}
	return paths
}

// readPaths returns each path's decoded JSON, the hash of its photo, or the content type of its PDF,
// whose bytes include the time of rendering.
func readPaths(client *apitest.Client, paths []string) map[string]any {
	results := map[string]any{}
	for _, path := range paths {
		response := client.Get(path)
		switch contentType := response.Header.Get("Content-Type"); {
		case path == "/sync":
			results[path] = sortChanges(apitest.DecodeBody[object](response))
		case strings.HasPrefix(contentType, "application/json"):
			results[path] = apitest.DecodeBody[any](response)
		case contentType == "image/jpeg":
			results[path] = fmt.Sprintf("%x", sha256.Sum256(response.Body))
		default:
			results[path] = contentType
		}
	}
	return results
}

// sortChanges sorts by id, because the collections of a sync page have no defined order.
func sortChanges(page object) object {
	for _, collection := range page["changes"].(object) {
		records, _ := collection.([]any)
		slices.SortFunc(records, func(a, b any) int { return strings.Compare(a.(object)["id"].(string), b.(object)["id"].(string)) })
	}
	return page
}
