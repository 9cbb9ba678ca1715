package httpapi

import (
	"context"
	"net/http"
	"strings"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const refreshCookieName = "wrenchline_refresh"

func (s *Server) LogInOffice(ctx context.Context, request openapi.LogInOfficeRequestObject) (openapi.LogInOfficeResponseObject, error) {
	session, err := s.Authenticator.LogIn(ctx, *request.Body, getGinContext(ctx).ClientIP())
	if err != nil {
		return nil, err
	}
	officeSession, err := s.openOfficeSession(ctx, session)
	return openapi.LogInOffice200JSONResponse(officeSession), err
}

func (s *Server) RefreshOfficeSession(
	ctx context.Context,
	_ openapi.RefreshOfficeSessionRequestObject,
) (openapi.RefreshOfficeSessionResponseObject, error) {
	session, err := s.Authenticator.RefreshSession(ctx, readRefreshCookie(ctx))
	if err != nil {
		return nil, err
	}
	officeSession, err := s.openOfficeSession(ctx, session)
	return openapi.RefreshOfficeSession200JSONResponse(officeSession), err
}

func (s *Server) ChangeOfficePassword(
	ctx context.Context,
	request openapi.ChangeOfficePasswordRequestObject,
) (openapi.ChangeOfficePasswordResponseObject, error) {
	session, err := s.Authenticator.ChangePassword(ctx, getActor(ctx), *request.Body, getGinContext(ctx).ClientIP())
	if err != nil {
		return nil, err
	}
	officeSession, err := s.openOfficeSession(ctx, session)
	return openapi.ChangeOfficePassword200JSONResponse(officeSession), err
}

func (s *Server) LogOutOffice(ctx context.Context, _ openapi.LogOutOfficeRequestObject) (openapi.LogOutOfficeResponseObject, error) {
	s.writeRefreshCookie(ctx, "", -1)
	return openapi.LogOutOffice204Response{}, s.Authenticator.LogOut(ctx, readRefreshCookie(ctx))
}

// openOfficeSession moves the refresh token of session into the cookie, or revokes it for a technician.
func (s *Server) openOfficeSession(ctx context.Context, session openapi.Session) (openapi.OfficeSession, error) {
	if session.User.Role == openapi.RoleTechnician {
		if err := s.Authenticator.LogOut(ctx, session.RefreshToken); err != nil {
			return openapi.OfficeSession{}, err
		}
		return openapi.OfficeSession{}, apperror.New(openapi.ErrorCodeForbidden, "the office app requires role dispatcher")
	}
	s.writeRefreshCookie(ctx, session.RefreshToken, int(accounts.RefreshTokenLifetime.Seconds()))
	return openapi.OfficeSession{AccessToken: session.AccessToken, User: session.User}, nil
}

func (s *Server) writeRefreshCookie(ctx context.Context, refreshToken string, maxAgeSeconds int) {
	getGinContext(ctx).SetCookieData(&http.Cookie{
		Name:     refreshCookieName,
		Value:    refreshToken,
		Path:     "/auth/office",
		MaxAge:   maxAgeSeconds,
		Secure:   strings.HasPrefix(s.Config.PublicURL, "https://"),
		HttpOnly: true,
		SameSite: http.SameSiteStrictMode,
	})
}

// readRefreshCookie returns an empty string, which matches no session, when the cookie is absent.
func readRefreshCookie(ctx context.Context) string {
	refreshToken, _ := getGinContext(ctx).Cookie(refreshCookieName)
	return refreshToken
}
