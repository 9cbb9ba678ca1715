package httpapi

import (
	"context"

	"wrenchline/server/internal/inventory"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListInventoryParts(
	ctx context.Context,
	request openapi.ListInventoryPartsRequestObject,
) (openapi.ListInventoryPartsResponseObject, error) {
	page, err := inventory.ListParts(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListInventoryParts200JSONResponse(page), err
}

func (s *Server) GetInventoryPart(
	ctx context.Context,
	request openapi.GetInventoryPartRequestObject,
) (openapi.GetInventoryPartResponseObject, error) {
	detail, err := inventory.GetPart(ctx, s.DB, getActor(ctx), request.ID)
	return openapi.GetInventoryPart200JSONResponse(detail), err
}

func (s *Server) ListStockMovements(
	ctx context.Context,
	request openapi.ListStockMovementsRequestObject,
) (openapi.ListStockMovementsResponseObject, error) {
	page, err := inventory.ListMovements(ctx, s.DB, getActor(ctx), request.ID, request.Params)
	return openapi.ListStockMovements200JSONResponse(page), err
}

func (s *Server) ListLocationStock(
	ctx context.Context,
	request openapi.ListLocationStockRequestObject,
) (openapi.ListLocationStockResponseObject, error) {
	page, err := inventory.ListLocationStock(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListLocationStock200JSONResponse(page), err
}
