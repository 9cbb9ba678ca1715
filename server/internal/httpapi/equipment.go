package httpapi

import (
	"context"

	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListMachines(ctx context.Context, request openapi.ListMachinesRequestObject) (openapi.ListMachinesResponseObject, error) {
	page, err := equipment.ListMachines(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListMachines200JSONResponse(page), err
}

func (s *Server) GetMachine(ctx context.Context, request openapi.GetMachineRequestObject) (openapi.GetMachineResponseObject, error) {
	detail, err := maintenance.GetMachineDetail(ctx, s.DB, getActor(ctx), request.ID)
	return openapi.GetMachine200JSONResponse(detail), err
}

func (s *Server) ListMachineReadings(
	ctx context.Context,
	request openapi.ListMachineReadingsRequestObject,
) (openapi.ListMachineReadingsResponseObject, error) {
	page, err := equipment.ListReadingsAfter(ctx, s.DB, getActor(ctx), request.ID, request.Params.Cursor)
	return openapi.ListMachineReadings200JSONResponse(page), err
}

func (s *Server) ListReadings(ctx context.Context, request openapi.ListReadingsRequestObject) (openapi.ListReadingsResponseObject, error) {
	page, err := equipment.ListReadings(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListReadings200JSONResponse(page), err
}

func (s *Server) GetNextUnitNumber(
	ctx context.Context,
	_ openapi.GetNextUnitNumberRequestObject,
) (openapi.GetNextUnitNumberResponseObject, error) {
	unitNumber, err := equipment.GetNextUnitNumber(ctx, s.DB, getActor(ctx))
	return openapi.GetNextUnitNumber200JSONResponse{UnitNumber: unitNumber}, err
}

func (s *Server) RenderUnitLabels(
	ctx context.Context,
	request openapi.RenderUnitLabelsRequestObject,
) (openapi.RenderUnitLabelsResponseObject, error) {
	content, err := equipment.RenderLabels(ctx, s.DB, getActor(ctx), *request.Body)
	return openapi.RenderUnitLabels200ApplicationPdfResponse{PdfApplicationPdfResponse: newPdfResponse(content)}, err
}

func (s *Server) ListTemplates(
	ctx context.Context,
	request openapi.ListTemplatesRequestObject,
) (openapi.ListTemplatesResponseObject, error) {
	page, err := maintenance.ListTemplates(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListTemplates200JSONResponse(page), err
}

func (s *Server) ListUpcomingServices(
	ctx context.Context,
	request openapi.ListUpcomingServicesRequestObject,
) (openapi.ListUpcomingServicesResponseObject, error) {
	page, err := maintenance.ListUpcomingServices(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListUpcomingServices200JSONResponse(page), err
}
