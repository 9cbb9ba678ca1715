package httpapi

import (
	"context"
	"time"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const readinessTimeout = 2 * time.Second

func (s *Server) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness ignores Redis and the mail relay, because technicians keep working without them.
func (s *Server) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.Ping(ctx); err != nil {
		return nil, apperror.New(openapi.ErrorCodeUnavailable, "PostgreSQL does not answer")
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
