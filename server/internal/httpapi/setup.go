package httpapi

import (
	"context"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/openapi"
)

func (s *Server) GetSetupProgress(
	ctx context.Context,
	_ openapi.GetSetupProgressRequestObject,
) (openapi.GetSetupProgressResponseObject, error) {
	progress, err := accounts.GetSetupProgress(ctx, s.DB, getActor(ctx))
	return openapi.GetSetupProgress200JSONResponse(progress), err
}
