package httpapi

import (
	"context"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/changefeed"
	"wrenchline/server/internal/openapi"
)

func (s *Server) PullChanges(ctx context.Context, request openapi.PullChangesRequestObject) (openapi.PullChangesResponseObject, error) {
	actor := getActor(ctx)
	page, err := changefeed.PullChanges(ctx, s.DB, actor, openapi.GetValue(request.Params.Since))
	if err != nil {
		return nil, err
	}
	return openapi.PullChanges200JSONResponse(page), accounts.RecordSync(ctx, s.DB, actor)
}

func (s *Server) PushOperation(
	ctx context.Context,
	request openapi.PushOperationRequestObject,
) (openapi.PushOperationResponseObject, error) {
	result, err := s.Outbox.ApplyOperation(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	if result.IsConflict {
		return openapi.PushOperation409JSONResponse{
			Code:        openapi.ErrorCodeVersionConflict,
			Message:     "another device changed the job after baseVersion",
			OperationID: request.Body.ID,
			Changes:     result.Changes,
		}, nil
	}
	return openapi.PushOperation200JSONResponse{OperationID: request.Body.ID, Changes: result.Changes}, nil
}
