package httpapi

import (
	"context"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListUsers(ctx context.Context, request openapi.ListUsersRequestObject) (openapi.ListUsersResponseObject, error) {
	page, err := accounts.ListAccounts(ctx, s.DB, getActor(ctx).CompanyID, request.Params)
	return openapi.ListUsers200JSONResponse(page), err
}

func (s *Server) CreateUser(ctx context.Context, request openapi.CreateUserRequestObject) (openapi.CreateUserResponseObject, error) {
	newAccount := accounts.NewAccount{Name: request.Body.Name, Email: request.Body.Email, Role: request.Body.Role}
	if request.Body.Password != nil {
		passwordHash, err := accounts.HashPassword(*request.Body.Password, s.Config.BcryptCost)
		if err != nil {
			return nil, err
		}
		newAccount.PasswordHash = &passwordHash
	}
	var account openapi.Account
	err := database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) (err error) {
		account, err = accounts.IssueAccount(ctx, tx, s.AccountMailer, newAccount)
		return err
	})
	return openapi.CreateUser201JSONResponse(account), err
}

func (s *Server) UpdateUser(ctx context.Context, request openapi.UpdateUserRequestObject) (openapi.UpdateUserResponseObject, error) {
	actor := getActor(ctx)
	err := database.RunCompanyTx(ctx, s.DB, actor, func(tx *database.CompanyTx) error {
		if isDisabling := !openapi.GetValueOr(request.Body.Active, true); isDisabling {
			if err := jobs.StopUserTimer(ctx, tx, request.ID); err != nil {
				return err
			}
		}
		return accounts.UpdateUser(ctx, tx, request.ID, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	account, err := accounts.LoadAccount(ctx, s.DB, actor.CompanyID, request.ID)
	return openapi.UpdateUser200JSONResponse(account), err
}

func (s *Server) IssuePasswordLink(
	ctx context.Context,
	request openapi.IssuePasswordLinkRequestObject,
) (openapi.IssuePasswordLinkResponseObject, error) {
	var link openapi.PasswordLink
	err := database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) (err error) {
		link, err = accounts.IssuePasswordLink(ctx, tx, s.AccountMailer, request.ID)
		return err
	})
	return openapi.IssuePasswordLink201JSONResponse(link), err
}

func (s *Server) RequestDeletion(
	ctx context.Context,
	_ openapi.RequestDeletionRequestObject,
) (openapi.RequestDeletionResponseObject, error) {
	return openapi.RequestDeletion204Response{}, database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) error {
		return accounts.RequestDeletion(ctx, tx, s.AccountMailer)
	})
}

func (s *Server) DismissDeletionRequest(
	ctx context.Context,
	request openapi.DismissDeletionRequestRequestObject,
) (openapi.DismissDeletionRequestResponseObject, error) {
	return openapi.DismissDeletionRequest204Response{}, database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) error {
		return accounts.DismissDeletionRequest(ctx, tx, request.ID)
	})
}

func (s *Server) DeletePersonalData(
	ctx context.Context,
	request openapi.DeletePersonalDataRequestObject,
) (openapi.DeletePersonalDataResponseObject, error) {
	return openapi.DeletePersonalData204Response{}, database.RunCompanyTx(ctx, s.DB, getActor(ctx), func(tx *database.CompanyTx) error {
		if err := jobs.StopUserTimer(ctx, tx, request.ID); err != nil {
			return err
		}
		if err := billing.AnonymizeUser(ctx, tx, request.ID); err != nil {
			return err
		}
		return accounts.DeletePersonalData(ctx, tx, s.AccountMailer, request.ID)
	})
}
