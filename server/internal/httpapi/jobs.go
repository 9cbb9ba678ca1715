package httpapi

import (
	"context"

	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListMachineHistory(
	ctx context.Context,
	request openapi.ListMachineHistoryRequestObject,
) (openapi.ListMachineHistoryResponseObject, error) {
	page, err := jobs.ListMachineHistory(ctx, s.DB, getActor(ctx), request.ID, openapi.GetValue(request.Params.Cursor))
	return openapi.ListMachineHistory200JSONResponse(page), err
}
