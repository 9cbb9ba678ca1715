package systemtest

import (
	"crypto/rand"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const moneyPattern = `(?i)cents|price|cost|invoice|payment|billing|tax|laborRate`

func TestEveryRouteHasAnExpectation(t *testing.T) {
	t.Parallel()
	routes := listRoutes(t)
	delete(routes, "POST /outbox")

	require.Equal(t, slices.Sorted(maps.Keys(routes)), slices.Sorted(maps.Keys(routeStatuses)))
}

func TestEveryOperationHasAnExpectation(t *testing.T) {
	t.Parallel()
	payloads := loadContract(t).GetSchema("OperationPayloads").Properties

	require.Equal(t, slices.Sorted(maps.Keys(payloads)), slices.Sorted(maps.Keys(operationStatuses)))
}

func TestEachCallerGetsTheExpectedStatuses(t *testing.T) {
	t.Parallel()
	for kind := range callerKindCount {
		t.Run(callerNames[kind], func(t *testing.T) {
			t.Parallel()
			expected := listExpectedStatuses(kind)
			isVisited := map[string]bool{}

			runScenarioAs(t, apitest.NewShop(t), kind, func(current step, response apitest.Response) {
				isVisited[current.name] = true
				assert.Equal(t, expected[current.name], response.Status, "step %s: %.300q", current.name, response.Body)
			})

			require.Equal(t, slices.Sorted(maps.Keys(expected)), slices.Sorted(maps.Keys(isVisited)), "each expectation needs a step")
		})
	}
}

func TestTechnicianReceivesNoMoney(t *testing.T) {
	t.Parallel()

	runScenarioAs(t, apitest.NewShop(t), technician, func(current step, response apitest.Response) {
		// A refusal names the op, such as issueInvoice.
		assert.NotRegexp(t, moneyPattern, strings.ReplaceAll(string(response.Body), current.name, ""), "step %s", current.name)
	})
}

// This covers the optional fields that the scenario leaves empty.
func TestResponseSchemasForTechniciansHaveNoMoneyField(t *testing.T) {
	t.Parallel()
	for name, route := range listRoutes(t) {
		if role := route.Extensions["x-minimum-role"]; role == "dispatcher" || role == "admin" {
			continue
		}
		for _, response := range route.Responses.Map() {
			for _, content := range response.Value.Content {
				for fieldPath := range flattenSchema("", content.Schema.Value) {
					assert.NotRegexp(t, moneyPattern, fieldPath, "route %s", name)
				}
			}
		}
	}
}

// runScenarioAs sends each step as a caller of the given kind, and passes the response to inspect.
func runScenarioAs(t *testing.T, shop *apitest.Shop, kind callerKind, inspect func(step, apitest.Response)) {
	sender := createCaller(shop, kind)
	runScenario(t, shop, func(current step) *apitest.Response {
		response := current.sendRequest(sender)
		inspect(current, response)
		if !isSuccess(response) {
			return nil
		}
		if kind == otherTechnician || kind == otherCompanyAdmin {
			// Having created a record would give the caller access to it in later steps.
			sender = createCaller(shop, kind)
		}
		if kind == otherCompanyAdmin && !isAuthorizedByLink(current) {
			return nil
		}
		return &response
	})
}

func isAuthorizedByLink(current step) bool {
	return strings.HasPrefix(current.name, "POST /auth/password-link/")
}

func createCaller(shop *apitest.Shop, kind callerKind) caller {
	switch kind {
	case anonymous:
		return caller{Client: shop.NewAnonymousClient(), email: "unknown@shop.example", password: rand.Text(), refreshToken: rand.Text()}
	case disabledAdmin:
		disabled := signInCaller(shop, shop.CreateUser("Drew Disabled", openapi.RoleAdmin))
		shop.DisableUser(disabled.Client)
		return disabled
	case otherTechnician:
		return signInCaller(shop, shop.CreateUser("Olga Technician", openapi.RoleTechnician))
	case technician:
		return signInCaller(shop, shop.Technician)
	case dispatcher:
		return signInCaller(shop, shop.Dispatcher)
	case admin:
		return signInCaller(shop, shop.Admin)
	default:
		otherShop := shop.CreateShop()
		return signInCaller(otherShop, otherShop.Admin)
	}
}

func listExpectedStatuses(kind callerKind) map[string]int {
	expected := map[string]int{}
	for _, table := range []map[string][callerKindCount]int{routeStatuses, operationStatuses} {
		for name, statuses := range table {
			expected[name] = statuses[kind]
		}
	}
	return expected
}
