package httpapi

import (
	"context"

	"wrenchline/server/internal/openapi"
)

func (s *Server) LogIn(ctx context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	session, err := s.Authenticator.LogIn(ctx, *request.Body, getGinContext(ctx).ClientIP())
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

func (s *Server) ChangePassword(
	ctx context.Context,
	request openapi.ChangePasswordRequestObject,
) (openapi.ChangePasswordResponseObject, error) {
	session, err := s.Authenticator.ChangePassword(ctx, getActor(ctx), *request.Body, getGinContext(ctx).ClientIP())
	return openapi.ChangePassword200JSONResponse(session), err
}

func (s *Server) InspectPasswordLink(
	ctx context.Context,
	request openapi.InspectPasswordLinkRequestObject,
) (openapi.InspectPasswordLinkResponseObject, error) {
	account, err := s.Authenticator.InspectPasswordLink(ctx, request.Body.Token)
	return openapi.InspectPasswordLink200JSONResponse(account), err
}

func (s *Server) RedeemPasswordLink(
	ctx context.Context,
	request openapi.RedeemPasswordLinkRequestObject,
) (openapi.RedeemPasswordLinkResponseObject, error) {
	return openapi.RedeemPasswordLink204Response{}, s.Authenticator.RedeemPasswordLink(ctx, request.Body.Token, request.Body.Password)
}
