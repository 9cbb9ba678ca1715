package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func listPartNumbers(shop *apitest.Shop, query string) []string {
	var partNumbers []string
	for _, part := range apitest.DecodeBody[openapi.InventoryPartPage](shop.Dispatcher.Get("/inventory/parts?" + query)).Items {
		partNumbers = append(partNumbers, part.PartNumber)
	}
	return partNumbers
}

func TestCatalogSyncsWithoutCostOrPrice(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateCatalogPart("HF-100")

	body := string(shop.Technician.Get("/sync").Body)

	require.Contains(t, body, "HF-100")
	require.NotContains(t, body, "Cents")
}

func TestPartNumberIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateCatalogPart("HF-100")

	response := shop.Dispatcher.SendOperation("saveCatalogPart", apitest.BuildCatalogPartPayload(" hf-100"))

	response.RequireFieldError(openapi.ErrorCodePartNumberTaken, "partNumber")
}

func TestUnitCannotChangeAfterAStockMovement(t *testing.T) {
	t.Parallel()
	shop, part := createStockedShop(t, 5)
	payload := apitest.BuildCatalogPartPayload(part.PartNumber)
	payload["id"], payload["unit"] = part.ID, "gal"

	shop.Dispatcher.SendOperation("saveCatalogPart", payload).RequireFieldError(openapi.ErrorCodeUnitInUse, "unit")
}

func TestArchivedPartIsListedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	payload := apitest.BuildCatalogPartPayload("HF-100")
	payload["isArchived"] = true

	shop.Dispatcher.ApplyOperation("saveCatalogPart", payload)

	require.Empty(t, listPartNumbers(shop, ""))
	require.Equal(t, []string{"HF-100"}, listPartNumbers(shop, "filter=archived"))
}

func TestReorderListHoldsPartsAtOrBelowTheirReorderPoint(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for partNumber, quantity := range map[string]float64{"AT": 2, "ABOVE": 2.5, "BELOW": 1} {
		shop.Dispatcher.ApplyOperation(
			"receiveStock",
			apitest.Object{"catalogPartId": shop.CreateCatalogPart(partNumber).ID, "quantity": quantity},
		)
	}

	require.Equal(t, []string{"AT", "BELOW"}, listPartNumbers(shop, "filter=reorder"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateCatalogPart("HF_100")
	shop.CreateCatalogPart("HF-100")

	require.Equal(t, []string{"HF_100"}, listPartNumbers(shop, "search=hf_"))
}

func TestListIsSortedBeforeItIsPaged(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for _, partNumber := range []string{"B", "A", "C"} {
		shop.CreateCatalogPart(partNumber)
	}

	require.Equal(t, []string{"A"}, listPartNumbers(shop, "sort=partNumber&order=desc&page=2&pageSize=2"))
}
