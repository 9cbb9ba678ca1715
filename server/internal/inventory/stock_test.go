package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func createStockedShop(t *testing.T, shopQuantity float64) (*apitest.Shop, openapi.CatalogPart) {
	shop := apitest.NewShop(t)
	part := shop.CreateCatalogPart("HF-100")
	shop.Dispatcher.ApplyOperation("receiveStock", apitest.Object{"catalogPartId": part.ID, "quantity": shopQuantity})
	return shop, part
}

func transferToTruck(shop *apitest.Shop, part openapi.CatalogPart, quantity float64) apitest.Response {
	return shop.Dispatcher.SendOperation("transferStock", apitest.Object{
		"catalogPartId": part.ID, "quantity": quantity, "fromTruckUserId": nil, "toTruckUserId": shop.Technician.ID,
	})
}

func TestTransferMovesStockToTheTruck(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)

	transferToTruck(shop, part, 2).RequireStatus(http.StatusOK)

	expected := []openapi.StockLevel{
		{Quantity: 3},
		{TruckUserID: &shop.Technician.ID, TruckUserName: shop.Technician.Name, Quantity: 2},
	}
	require.Equal(t, expected, shop.GetStock(part.ID).Levels)
}

func TestTransferCannotExceedTheSource(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)

	transferToTruck(shop, part, 6).RequireFieldError(openapi.ErrorCodeInsufficientStock, "quantity")
}

func TestTransferNeedsTwoLocations(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)

	response := shop.Dispatcher.SendOperation("transferStock", apitest.Object{
		"catalogPartId": part.ID, "quantity": 1, "fromTruckUserId": nil, "toTruckUserId": nil,
	})

	response.RequireFieldError(openapi.ErrorCodeSameLocation, "toTruckUserId")
}

func TestCountAppendsTheExactDifference(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 0.3)

	shop.Dispatcher.ApplyOperation("countStock", apitest.Object{"catalogPartId": part.ID, "quantity": 0.1})

	movements := apitest.DecodeBody[openapi.StockMovementPage](
		shop.Dispatcher.Get("/inventory/parts/" + part.ID.String() + "/movements"),
	).Items
	require.Len(t, movements, 2)
	require.Equal(t, -0.2, movements[0].Quantity)
}

func TestLocationStockListsOnlyThatLocation(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)
	transferToTruck(shop, part, 2).RequireStatus(http.StatusOK)

	page := apitest.DecodeBody[openapi.LocationStockPage](
		shop.Dispatcher.Get("/inventory/stock?truckUserId=" + shop.Technician.ID.String()),
	)

	require.Len(t, page.Items, 1)
	require.Equal(t, 2.0, page.Items[0].Quantity)
}
