package httpapi

import (
	"context"

	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListBillableJobs(
	ctx context.Context,
	request openapi.ListBillableJobsRequestObject,
) (openapi.ListBillableJobsResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListBillableJobs, request.Params)
	return openapi.ListBillableJobs200JSONResponse(page), err
}

func (s *Server) GetJobBilling(
	ctx context.Context,
	request openapi.GetJobBillingRequestObject,
) (openapi.GetJobBillingResponseObject, error) {
	jobBilling, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.GetJobBilling, request.ID)
	return openapi.GetJobBilling200JSONResponse(jobBilling), err
}

func (s *Server) ListInvoices(ctx context.Context, request openapi.ListInvoicesRequestObject) (openapi.ListInvoicesResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListInvoices, request.Params)
	return openapi.ListInvoices200JSONResponse(page), err
}

func (s *Server) GetInvoice(ctx context.Context, request openapi.GetInvoiceRequestObject) (openapi.GetInvoiceResponseObject, error) {
	invoice, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.GetInvoice, request.ID)
	return openapi.GetInvoice200JSONResponse(invoice), err
}

func (s *Server) ListAccountingLines(
	ctx context.Context,
	request openapi.ListAccountingLinesRequestObject,
) (openapi.ListAccountingLinesResponseObject, error) {
	page, err := billing.ReadLedger(ctx, s.DB, getActor(ctx), billing.ListAccountingLines, request.Params)
	return openapi.ListAccountingLines200JSONResponse(page), err
}
