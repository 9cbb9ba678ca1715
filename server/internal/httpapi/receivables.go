package httpapi

import (
	"context"

	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListPayments(ctx context.Context, request openapi.ListPaymentsRequestObject) (openapi.ListPaymentsResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListPayments, request.Params)
	return openapi.ListPayments200JSONResponse(page), err
}

func (s *Server) ListCreditNotes(
	ctx context.Context,
	request openapi.ListCreditNotesRequestObject,
) (openapi.ListCreditNotesResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListCreditNotes, request.Params)
	return openapi.ListCreditNotes200JSONResponse(page), err
}

func (s *Server) ListAccountingPayments(
	ctx context.Context,
	request openapi.ListAccountingPaymentsRequestObject,
) (openapi.ListAccountingPaymentsResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListAccountingPayments, billing.AccountingParams(request.Params))
	return openapi.ListAccountingPayments200JSONResponse(page), err
}

func (s *Server) ListAccountingCreditNotes(
	ctx context.Context,
	request openapi.ListAccountingCreditNotesRequestObject,
) (openapi.ListAccountingCreditNotesResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListAccountingCreditNotes, billing.AccountingParams(request.Params))
	return openapi.ListAccountingCreditNotes200JSONResponse(page), err
}

func (s *Server) GetAging(ctx context.Context, request openapi.GetAgingRequestObject) (openapi.GetAgingResponseObject, error) {
	aging, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.GetAging, request.Params.AsOf)
	return openapi.GetAging200JSONResponse(aging), err
}

func (s *Server) GetCustomerBalance(
	ctx context.Context,
	request openapi.GetCustomerBalanceRequestObject,
) (openapi.GetCustomerBalanceResponseObject, error) {
	balance, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.GetCustomerBalance, request.ID)
	return openapi.GetCustomerBalance200JSONResponse(balance), err
}

func (s *Server) GetStatement(ctx context.Context, request openapi.GetStatementRequestObject) (openapi.GetStatementResponseObject, error) {
	query := billing.StatementQuery{CustomerID: request.ID, FromDate: request.Params.From, ToDate: request.Params.To}
	statement, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.GetStatement, query)
	return openapi.GetStatement200JSONResponse(statement), err
}
