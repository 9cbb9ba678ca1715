package apitest

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// BuildCatalogPartPayload returns a valid saveCatalogPart payload that costs $12.50 and sells for $21.00.
func BuildCatalogPartPayload(partNumber string) Object {
	return Object{
		"id": uuid.New(), "partNumber": partNumber, "name": "Hydraulic filter", "unit": "ea", "isFluid": false,
		"costCents": 1250, "priceCents": 2100, "reorderPoint": 2,
	}
}

// CreateCatalogPart adds a catalog part as the dispatcher.
func (s *Shop) CreateCatalogPart(partNumber string) openapi.CatalogPart {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("saveCatalogPart", BuildCatalogPartPayload(partNumber)).CatalogParts[0]
}

// GetStock returns a catalog part with its stock by location.
func (s *Shop) GetStock(catalogPartID uuid.UUID) openapi.InventoryPartDetail {
	s.t.Helper()
	return DecodeBody[openapi.InventoryPartDetail](s.Dispatcher.Get("/inventory/parts/" + catalogPartID.String()))
}
