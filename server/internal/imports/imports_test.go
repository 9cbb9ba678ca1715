package imports_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

var sampleRows = map[openapi.ImportKind]row{
	"machines":  {"unitNumber": "U-200", "hours": 12},
	"customers": {"name": "Harbor Steel"},
	"readings":  {"unitNumber": "U-104", "hours": 1200.456, "takenAt": "2026-02-05"},
	"parts":     {"partNumber": "HF-1", "name": "Hydraulic filter", "quantityOnHand": 4},
}

func TestSecondImportFindsItsRowExisting(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")

	for kind, sample := range sampleRows {
		actual := slices.Concat(importRows(shop, kind, sample), importRows(shop, kind, sample))

		require.Equal(t, []openapi.ImportRowResult{resultNew, resultExisting}, actual, kind)
	}
}

func TestRowRepeatedWithinABatchIsStoredOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")

	for kind, sample := range sampleRows {
		require.Equal(t, []openapi.ImportRowResult{resultNew, resultExisting}, importRows(shop, kind, sample, sample), kind)
	}
}

func TestBatchOfOnlyInvalidRowsSucceeds(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for kind := range sampleRows {
		require.Equal(t, openapi.ImportRowStatusInvalid, importRows(shop, kind, row{})[0].Status, kind)
	}
}

func TestDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Dispatcher.Post("/imports", openapi.ImportBatch{Kind: "machines", IsDryRun: true, Rows: []row{sampleRows["machines"]}})

	require.Equal(t, resultNew, apitest.DecodeBody[openapi.ImportBatchResult](response).Results[0])
	require.Empty(t, listMachines(shop, "").Items)
}

func TestInvalidRowLeavesItsNeighborsImported(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	actual := importRows(shop, "machines", row{"unitNumber": "A"}, row{"unitNumber": "B", "year": 21}, row{"unitNumber": "C"})

	require.Equal(t, []openapi.ImportRowResult{resultNew, newInvalidResult(openapi.ErrorCodeFieldOutOfRange, "year"), resultNew}, actual)
	require.Len(t, listMachines(shop, "").Items, 2)
}

func TestAnotherCompanysRecordsDoNotMatch(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateShop().CreateMachine("U-104")

	require.Equal(t, resultNew, importRows(shop, "machines", row{"unitNumber": "U-104"})[0])
}

func TestOversizedBatchIsRefused(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	const maxBatchSize = 250
	rows := slices.Repeat([]row{sampleRows["machines"]}, maxBatchSize+1)

	response := shop.Dispatcher.Post("/imports", openapi.ImportBatch{Kind: "machines", Rows: rows})

	response.RequireFieldError(openapi.ErrorCodeFieldTooLong, "rows")
}

func TestTechnicianCannotImport(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Technician.Post("/imports", openapi.ImportBatch{Kind: "machines", Rows: []row{sampleRows["machines"]}})

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}
