package imports_test

import (
	"net/url"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

type row = apitest.Object

var (
	resultNew      = openapi.ImportRowResult{Status: openapi.ImportRowStatusNew}
	resultExisting = openapi.ImportRowResult{Status: openapi.ImportRowStatusExisting}
)

func newInvalidResult(code openapi.ErrorCode, field string) openapi.ImportRowResult {
	return openapi.ImportRowResult{Status: openapi.ImportRowStatusInvalid, Code: &code, Field: &field}
}

func importRows(shop *apitest.Shop, kind openapi.ImportKind, rows ...row) []openapi.ImportRowResult {
	response := shop.Dispatcher.Post("/imports", openapi.ImportBatch{Kind: kind, Rows: rows})
	return apitest.DecodeBody[openapi.ImportBatchResult](response).Results
}

func listMachines(shop *apitest.Shop, search string) openapi.MachinePage {
	return apitest.DecodeBody[openapi.MachinePage](shop.Dispatcher.Get("/machines?search=" + url.QueryEscape(search)))
}

func getMachine(shop *apitest.Shop, unitNumber string) openapi.MachineDetail {
	machineID := listMachines(shop, unitNumber).Items[0].ID
	return apitest.DecodeBody[openapi.MachineDetail](shop.Dispatcher.Get("/machines/" + machineID.String()))
}
