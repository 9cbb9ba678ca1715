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
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.GetSummary, request.Params)
	return openapi.GetSummaryReport200JSONResponse(report), err
}

func (s *Server) GetServiceTrend(
	ctx context.Context,
	request openapi.GetServiceTrendRequestObject,
) (openapi.GetServiceTrendResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetServiceTrend,
		request.Params,
	)
	return openapi.GetServiceTrend200JSONResponse(report), err
}

func (s *Server) ListReportedCalls(
	ctx context.Context,
	request openapi.ListReportedCallsRequestObject,
) (openapi.ListReportedCallsResponseObject, error) {
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.ListCalls, request.Params)
	return openapi.ListReportedCalls200JSONResponse(report), err
}

func (s *Server) GetPmOnTimeTrend(
	ctx context.Context,
	request openapi.GetPmOnTimeTrendRequestObject,
) (openapi.GetPmOnTimeTrendResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetPmOnTimeTrend,
		request.Params,
	)
	return openapi.GetPmOnTimeTrend200JSONResponse(report), err
}

func (s *Server) ListReportedPmJobs(
	ctx context.Context,
	request openapi.ListReportedPmJobsRequestObject,
) (openapi.ListReportedPmJobsResponseObject, error) {
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.ListPmJobs, request.Params)
	return openapi.ListReportedPmJobs200JSONResponse(report), err
}

func (s *Server) GetRevenueTrend(
	ctx context.Context,
	request openapi.GetRevenueTrendRequestObject,
) (openapi.GetRevenueTrendResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetRevenueTrend,
		request.Params,
	)
	return openapi.GetRevenueTrend200JSONResponse(report), err
}

func (s *Server) ListCustomerRevenue(
	ctx context.Context,
	request openapi.ListCustomerRevenueRequestObject,
) (openapi.ListCustomerRevenueResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.ListCustomerRevenue,
		request.Params,
	)
	return openapi.ListCustomerRevenue200JSONResponse(report), err
}

func (s *Server) ListRevenueEntries(
	ctx context.Context,
	request openapi.ListRevenueEntriesRequestObject,
) (openapi.ListRevenueEntriesResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.ListRevenueEntries,
		request.Params,
	)
	return openapi.ListRevenueEntries200JSONResponse(report), err
}

func (s *Server) GetLaborReport(
	ctx context.Context,
	request openapi.GetLaborReportRequestObject,
) (openapi.GetLaborReportResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetLaborReport,
		request.Params,
	)
	return openapi.GetLaborReport200JSONResponse(report), err
}

func (s *Server) ListJobLabor(ctx context.Context, request openapi.ListJobLaborRequestObject) (openapi.ListJobLaborResponseObject, error) {
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.ListJobLabor, request.Params)
	return openapi.ListJobLabor200JSONResponse(report), err
}

func (s *Server) GetCostTrend(ctx context.Context, request openapi.GetCostTrendRequestObject) (openapi.GetCostTrendResponseObject, error) {
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.GetCostTrend, request.Params)
	return openapi.GetCostTrend200JSONResponse(report), err
}

func (s *Server) ListMachineCosts(
	ctx context.Context,
	request openapi.ListMachineCostsRequestObject,
) (openapi.ListMachineCostsResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.ListMachineCosts,
		request.Params,
	)
	return openapi.ListMachineCosts200JSONResponse(report), err
}

func (s *Server) ListJobCosts(ctx context.Context, request openapi.ListJobCostsRequestObject) (openapi.ListJobCostsResponseObject, error) {
	report, err := reports.RunReport(ctx, s.DB, getActor(ctx), request.Params.From, request.Params.To, reports.ListJobCosts, request.Params)
	return openapi.ListJobCosts200JSONResponse(report), err
}

func (s *Server) GetDamageTrend(
	ctx context.Context,
	request openapi.GetDamageTrendRequestObject,
) (openapi.GetDamageTrendResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetDamageTrend,
		request.Params,
	)
	return openapi.GetDamageTrend200JSONResponse(report), err
}

func (s *Server) ListDamageRecoveries(
	ctx context.Context,
	request openapi.ListDamageRecoveriesRequestObject,
) (openapi.ListDamageRecoveriesResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.ListDamageRecoveries,
		request.Params,
	)
	return openapi.ListDamageRecoveries200JSONResponse(report), err
}

func (s *Server) GetUnbilledTrend(
	ctx context.Context,
	request openapi.GetUnbilledTrendRequestObject,
) (openapi.GetUnbilledTrendResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.GetUnbilledTrend,
		request.Params,
	)
	return openapi.GetUnbilledTrend200JSONResponse(report), err
}

func (s *Server) ListUnbilledWork(
	ctx context.Context,
	request openapi.ListUnbilledWorkRequestObject,
) (openapi.ListUnbilledWorkResponseObject, error) {
	report, err := reports.RunReport(
		ctx,
		s.DB,
		getActor(ctx),
		request.Params.From,
		request.Params.To,
		reports.ListUnbilledWork,
		request.Params,
	)
	return openapi.ListUnbilledWork200JSONResponse(report), err
}
