package httpapi

import (
	"context"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func (s *Server) GetCompanySettings(
	ctx context.Context,
	_ openapi.GetCompanySettingsRequestObject,
) (openapi.GetCompanySettingsResponseObject, error) {
	settings, err := s.loadCompanySettings(ctx)
	return openapi.GetCompanySettings200JSONResponse(settings), err
}

func (s *Server) UpdateCompanySettings(
	ctx context.Context,
	request openapi.UpdateCompanySettingsRequestObject,
) (openapi.UpdateCompanySettingsResponseObject, error) {
	err := database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) error {
		return accounts.UpdateCompanySettings(ctx, tx, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	settings, err := s.loadCompanySettings(ctx)
	return openapi.UpdateCompanySettings200JSONResponse(settings), err
}

func (s *Server) loadCompanySettings(ctx context.Context) (openapi.CompanySettings, error) {
	settings, err := accounts.LoadCompanySettings(ctx, s.DB, getActor(ctx).CompanyID, s.DB.Now())
	settings.IsMailConfigured = s.Config.SMTP.IsConfigured()
	return settings, err
}
