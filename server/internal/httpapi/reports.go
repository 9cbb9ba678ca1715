package httpapi

import (
	"context"

	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/reports"
)

func (s *Server) GetSummaryReport(
	ctx context.Context,
	request openapi.GetSummaryReportRequestObject,
) (openapi.GetSummaryReportResponseObject, error) {
	report, err := reports.GetSummary(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.GetSummaryReport200JSONResponse(report), err
}
