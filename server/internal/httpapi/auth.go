package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"wrenchline/server/internal/openapi"
)

func (s *Server) LogIn(ctx context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	session, err := s.Authenticator.LogIn(ctx, *request.Body, ctx.(*gin.Context).ClientIP())
	return openapi.LogIn200JSONResponse(session), err
}

func (s *Server) RefreshSession(
	ctx context.Context,
	request openapi.RefreshSessionRequestObject,
) (openapi.RefreshSessionResponseObject, error) {
	session, err := s.Authenticator.RefreshSession(ctx, request.Body.RefreshToken)
	return openapi.RefreshSession200JSONResponse(session), err
}

func (s *Server) LogOut(ctx context.Context, request openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, s.Authenticator.LogOut(ctx, request.Body.RefreshToken)
}
