package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListMachineHistory(
	ctx context.Context,
	request openapi.ListMachineHistoryRequestObject,
) (openapi.ListMachineHistoryResponseObject, error) {
	page, err := jobs.ListMachineHistory(ctx, s.DB, getActor(ctx), request.ID, openapi.GetValue(request.Params.Cursor))
	return openapi.ListMachineHistory200JSONResponse(page), err
}

func (s *Server) ListJobs(ctx context.Context, request openapi.ListJobsRequestObject) (openapi.ListJobsResponseObject, error) {
	page, err := jobs.ListJobs(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListJobs200JSONResponse(page), err
}

func (s *Server) ListJobActivity(
	ctx context.Context,
	request openapi.ListJobActivityRequestObject,
) (openapi.ListJobActivityResponseObject, error) {
	page, err := jobs.ListJobActivity(ctx, s.DB, getActor(ctx), request.ID, request.Params)
	return openapi.ListJobActivity200JSONResponse(page), err
}

func (s *Server) ListDamageReports(
	ctx context.Context,
	request openapi.ListDamageReportsRequestObject,
) (openapi.ListDamageReportsResponseObject, error) {
	page, err := jobs.ListDamageReports(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListDamageReports200JSONResponse(page), err
}

func (s *Server) ListJobReviews(
	ctx context.Context,
	request openapi.ListJobReviewsRequestObject,
) (openapi.ListJobReviewsResponseObject, error) {
	page, err := jobs.ListJobReviews(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListJobReviews200JSONResponse(page), err
}

func (s *Server) GetJob(ctx context.Context, request openapi.GetJobRequestObject) (openapi.GetJobResponseObject, error) {
	var detail openapi.JobDetail
	err := database.RunSnapshotTx(ctx, s.DB, func(tx pgx.Tx) (err error) {
		detail, err = jobs.GetJobDetail(ctx, tx, getActor(ctx), request.ID)
		return err
	})
	return openapi.GetJob200JSONResponse(detail), err
}

func (s *Server) GetDispatchBoard(
	ctx context.Context,
	request openapi.GetDispatchBoardRequestObject,
) (openapi.GetDispatchBoardResponseObject, error) {
	var board openapi.DispatchBoard
	err := database.RunSnapshotTx(ctx, s.DB, func(tx pgx.Tx) (err error) {
		board, err = jobs.GetDispatchBoard(ctx, tx, getActor(ctx), request.Params)
		return err
	})
	return openapi.GetDispatchBoard200JSONResponse(board), err
}
