package inventory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// buildUsagePayload assigns a new call to technician and returns an addPart payload for it.
func buildUsagePayload(shop *apitest.Shop, technician *apitest.Client, part openapi.CatalogPart, quantity float64) apitest.Object {
	call := shop.CreateCall(shop.CreateMachine(technician.Name).ID, apitest.Object{"assigneeId": technician.ID})
	return apitest.BuildPartPayload(call.ID, apitest.Object{"catalogPartId": part.ID, "quantity": quantity})
}

func TestPartIsDrawnFromTheTruckBeforeTheShop(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 10)
	transferToTruck(shop, part, 2).RequireStatus(http.StatusOK)

	shop.Technician.ApplyOperation("addPart", buildUsagePayload(shop, shop.Technician, part, 3))

	require.Equal(t, []openapi.StockLevel{{Quantity: 7}}, shop.GetStock(part.ID).Levels)
}

func TestRemovedPartReturnsToItsLocations(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 10)
	transferToTruck(shop, part, 2).RequireStatus(http.StatusOK)
	expected := shop.GetStock(part.ID).Levels
	usage := buildUsagePayload(shop, shop.Technician, part, 3)
	shop.Technician.ApplyOperation("addPart", usage)

	shop.Technician.ApplyOperation("removePart", apitest.Object{"jobId": usage["jobId"], "partId": usage["id"]})

	require.Equal(t, expected, shop.GetStock(part.ID).Levels)
}

func TestOfflineUseWithAReplayFlagsNegativeStock(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)
	secondTechnician := shop.CreateUser("Priya Raman", openapi.RoleTechnician)
	operation := shop.Technician.BuildOperation("addPart", buildUsagePayload(shop, shop.Technician, part, 5))

	shop.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)
	secondTechnician.ApplyOperation("addPart", buildUsagePayload(shop, secondTechnician, part, 5))
	shop.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)

	actual := shop.GetStock(part.ID).Part
	require.Equal(t, -5.0, actual.TotalQuantity)
	require.True(t, actual.HasNegativeStock)
}

func TestUseBeforeACountIsNotDeductedAgainWhenItSyncs(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)
	operation := shop.Technician.BuildOperation("addPart", buildUsagePayload(shop, shop.Technician, part, 2))
	shop.Clock.AdvanceTime(time.Hour)
	shop.Dispatcher.ApplyOperation("countStock", apitest.Object{"catalogPartId": part.ID, "quantity": 3})

	shop.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)

	require.Equal(t, 3.0, shop.GetStock(part.ID).Part.TotalQuantity)
}

func TestUseBeforeATruckCountIsNotDrawnFromTheShop(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 10)
	transferToTruck(shop, part, 2).RequireStatus(http.StatusOK)
	operation := shop.Technician.BuildOperation("addPart", buildUsagePayload(shop, shop.Technician, part, 2))
	shop.Clock.AdvanceTime(time.Hour)
	shop.Dispatcher.ApplyOperation("countStock", apitest.Object{"catalogPartId": part.ID, "quantity": 0, "truckUserId": shop.Technician.ID})

	shop.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)

	require.Equal(t, []openapi.StockLevel{{Quantity: 8}}, shop.GetStock(part.ID).Levels)
}
