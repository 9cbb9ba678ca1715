package httpapi

import (
	"context"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func (s *Server) CreateUser(ctx context.Context, request openapi.CreateUserRequestObject) (openapi.CreateUserResponseObject, error) {
	account := accounts.NewAccount{Name: request.Body.Name, Email: request.Body.Email, Role: request.Body.Role}
	if request.Body.Password != nil {
		passwordHash, err := accounts.HashPassword(*request.Body.Password, s.Config.BcryptCost)
		if err != nil {
			return nil, err
		}
		account.PasswordHash = &passwordHash
	}
	var user openapi.User
	err := database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) (err error) {
		user, err = accounts.CreateUser(ctx, tx, account)
		return err
	})
	return openapi.CreateUser201JSONResponse(user), err
}
