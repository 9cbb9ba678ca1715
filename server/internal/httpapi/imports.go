package httpapi

import (
	"context"

	"wrenchline/server/internal/imports"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ImportRows(ctx context.Context, request openapi.ImportRowsRequestObject) (openapi.ImportRowsResponseObject, error) {
	results, err := imports.ImportBatch(ctx, s.DB, s.Contract, getActor(ctx), *request.Body)
	return openapi.ImportRows200JSONResponse{Results: results}, err
}

func (s *Server) CreateImportedDueJobs(
	ctx context.Context,
	_ openapi.CreateImportedDueJobsRequestObject,
) (openapi.CreateImportedDueJobsResponseObject, error) {
	return openapi.CreateImportedDueJobs204Response{}, maintenance.CreateCompanyDueJobs(ctx, s.DB, getActor(ctx).CompanyID)
}
