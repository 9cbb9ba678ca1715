package jobs

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const maxJobsPerColumn = 25

type boardEntry struct {
	ID       uuid.UUID
	JobCount int
}

// GetDispatchBoard returns the unassigned jobs and one page of the assignees' columns. q must be a snapshot.
func GetDispatchBoard(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.GetDispatchBoardParams,
) (board openapi.DispatchBoard, err error) {
	board.Items, board.TotalCount, err = database.QueryPage[openapi.BoardColumn](ctx, q, database.PageQuery{
		SQL: `
			SELECT id AS assignee_id, name AS assignee_name, active AS is_active, last_synced_at FROM users
			WHERE company_id = $1 AND ($2::text IS NULL OR name ILIKE $2) AND (
				(active AND role = 'technician') OR id IN (SELECT assignee_id FROM jobs WHERE company_id = $1 AND closed_at IS NULL)
			)`,
		Args:        []any{actor.CompanyID, database.BuildSearchPattern(params.Search)},
		SortColumns: []string{"lower(name)", "id"},
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return board, err
	}
	board.Unassigned = openapi.BoardColumn{IsActive: true, Jobs: []openapi.JobSummary{}}
	columnsByAssignee := map[uuid.UUID]*openapi.BoardColumn{uuid.Nil: &board.Unassigned}
	for index := range board.Items {
		column := &board.Items[index]
		column.Jobs = []openapi.JobSummary{}
		columnsByAssignee[*column.AssigneeID] = column
	}

	assigneeIDs := collectIDs(board.Items, func(column openapi.BoardColumn) uuid.UUID { return *column.AssigneeID })
	entries, err := listBoardEntries(ctx, q, actor, assigneeIDs, params.Type)
	if err != nil {
		return board, err
	}
	summaries, err := loadSummaries(ctx, q, actor, collectIDs(entries, func(entry boardEntry) uuid.UUID { return entry.ID }))
	for index, summary := range summaries {
		column := columnsByAssignee[openapi.GetValue(summary.AssigneeID)]
		column.JobCount, column.Jobs = entries[index].JobCount, append(column.Jobs, summary)
	}
	return board, err
}

// listBoardEntries orders each column as My Work does, with unstarted PM jobs last.
func listBoardEntries(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	assigneeIDs []uuid.UUID,
	jobType *openapi.JobType,
) ([]boardEntry, error) {
	return database.QueryRecords[boardEntry](ctx, q, `
		SELECT id, job_count FROM (
			SELECT id, count(*) OVER (PARTITION BY assignee_id) AS job_count, row_number() OVER (
				PARTITION BY assignee_id
				ORDER BY array_position('{in_progress,new,assigned,on_hold,due}', status),
					array_position('{urgent,normal,low}', priority), due_at, due_date, created_at, number, id
			) AS ordinal
			FROM jobs
			WHERE company_id = $1 AND closed_at IS NULL AND (assignee_id IS NULL OR assignee_id = ANY($2))
				AND type = coalesce($3, type)
		) AS ranked
		WHERE ordinal <= $4 ORDER BY ordinal`, actor.CompanyID, assigneeIDs, jobType, maxJobsPerColumn)
}
