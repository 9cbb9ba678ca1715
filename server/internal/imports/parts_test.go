package imports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestOpeningStockIsCountedOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	partRow := row{"partNumber": "HF-1", "name": "Hydraulic filter", "quantityOnHand": 4}

	importRows(shop, "parts", partRow)
	importRows(shop, "parts", partRow)

	require.Equal(t, 4.0, getOnlyPart(shop).ShopQuantity)
}

func TestPartMeasuredByVolumeIsAFluid(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importRows(shop, "parts", row{"partNumber": "AW-46", "name": "Hydraulic oil", "unit": "gal"})

	require.True(t, getOnlyPart(shop).IsFluid)
}

func TestPriceOfAMillionCentsIsImported(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importRows(shop, "parts", row{"partNumber": "ENG-1", "name": "Engine", "priceCents": 1_250_000})

	require.Equal(t, new(int64(1_250_000)), getOnlyPart(shop).PriceCents)
}

func getOnlyPart(shop *apitest.Shop) openapi.InventoryPart {
	return apitest.DecodeBody[openapi.InventoryPartPage](shop.Dispatcher.Get("/inventory/parts")).Items[0]
}
