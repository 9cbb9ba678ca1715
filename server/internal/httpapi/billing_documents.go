package httpapi

import (
	"context"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/billing"
	"wrenchline/server/internal/openapi"
)

func (s *Server) DownloadInvoice(
	ctx context.Context,
	request openapi.DownloadInvoiceRequestObject,
) (openapi.DownloadInvoiceResponseObject, error) {
	content, err := s.getPrinter().PrintInvoice(getRequestContext(ctx), getActor(ctx), request.ID)
	return openapi.DownloadInvoice200ApplicationPdfResponse{PdfApplicationPdfResponse: newPdfResponse(content)}, err
}

func (s *Server) DownloadCreditNote(
	ctx context.Context,
	request openapi.DownloadCreditNoteRequestObject,
) (openapi.DownloadCreditNoteResponseObject, error) {
	content, err := s.getPrinter().PrintCreditNote(ctx, getActor(ctx), request.ID)
	return openapi.DownloadCreditNote200ApplicationPdfResponse{PdfApplicationPdfResponse: newPdfResponse(content)}, err
}

func (s *Server) DownloadStatement(
	ctx context.Context,
	request openapi.DownloadStatementRequestObject,
) (openapi.DownloadStatementResponseObject, error) {
	query := billing.StatementQuery{CustomerID: request.ID, FromDate: request.Params.From, ToDate: request.Params.To}
	content, err := s.getPrinter().PrintStatement(ctx, getActor(ctx), query)
	return openapi.DownloadStatement200ApplicationPdfResponse{PdfApplicationPdfResponse: newPdfResponse(content)}, err
}

func (s *Server) DownloadServiceReport(
	ctx context.Context,
	request openapi.DownloadServiceReportRequestObject,
) (openapi.DownloadServiceReportResponseObject, error) {
	content, err := s.getPrinter().PrintServiceReport(getRequestContext(ctx), getActor(ctx), request.ID)
	return openapi.DownloadServiceReport200ApplicationPdfResponse{PdfApplicationPdfResponse: newPdfResponse(content)}, err
}

func (s *Server) EmailInvoice(ctx context.Context, request openapi.EmailInvoiceRequestObject) (openapi.EmailInvoiceResponseObject, error) {
	if !s.Config.SMTP.IsConfigured() {
		return nil, apperror.New(openapi.ErrorCodeMailNotConfigured, "SMTP_HOST is not set")
	}
	return openapi.EmailInvoice204Response{}, s.getPrinter().EmailInvoice(getRequestContext(ctx), getActor(ctx), request.ID, *request.Body)
}

func (s *Server) getPrinter() billing.Printer {
	return billing.Printer{DB: s.DB, Photos: s.Photos}
}
