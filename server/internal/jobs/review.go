package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// reviewItemsColumn selects the unresolved items of the row aliased job, in company $1.
const reviewItemsColumn = `
	to_json(ARRAY(
		SELECT json_build_object('id', item.id, 'kind', kind, 'detail', detail, 'userName', users.name, 'createdAt', item.created_at)
		FROM review_items AS item JOIN users ON users.company_id = $1 AND users.id = item.user_id
		WHERE item.company_id = $1 AND job_id = job.id AND resolved_at IS NULL ORDER BY item.created_at, kind
	)) AS review_items`

// addReviewItem puts the job in the office's review list, unless an identical item is unresolved.
// detail is the user's own text, such as a part's name, and may be empty.
func addReviewItem(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, kind openapi.ReviewKind, detail string) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO review_items (company_id, job_id, kind, detail, user_id, created_at)
		SELECT $1, $2, $3, $4, $5, $6
		WHERE NOT EXISTS (
			SELECT FROM review_items
			WHERE company_id = $1 AND job_id = $2 AND kind = $3 AND detail = $4 AND user_id = $5 AND resolved_at IS NULL
		)`, tx.CompanyID, jobID, kind, detail, tx.UserID, tx.Now)
	if err != nil {
		return fmt.Errorf("insert %s review item for job %s: %w", kind, jobID, err)
	}
	return nil
}

// ResolveReviewItems resolves the items that the dispatcher saw, so one that arrives meanwhile stays listed.
func ResolveReviewItems(ctx context.Context, tx *database.CompanyTx, payload openapi.ResolveReviewItemsPayload) error {
	if _, err := LoadJobForUpdate(ctx, tx, payload.JobID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE review_items SET resolved_at = $4 WHERE company_id = $1 AND job_id = $2 AND id = ANY($3) AND resolved_at IS NULL`,
		tx.CompanyID, payload.JobID, payload.ItemIds, tx.Now)
	if err != nil {
		return fmt.Errorf("resolve review items of job %s: %w", payload.JobID, err)
	}
	return nil
}

// ListJobReviews returns one page of the review list.
func ListJobReviews(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListJobReviewsParams,
) (page openapi.JobReviewPage, err error) {
	page.Items, page.TotalCount, err = database.QueryPage[openapi.JobReview](ctx, q, database.PageQuery{
		SQL: `
			SELECT id, ` + reviewItemsColumn + `
			FROM (
				SELECT job_id AS id, min(created_at) AS listed_at FROM review_items
				WHERE company_id = $1 AND resolved_at IS NULL GROUP BY job_id
			) AS job
			WHERE ` + searchCondition,
		Args:        []any{actor.CompanyID, database.BuildSearchPattern(params.Search)},
		SortColumns: []string{"listed_at", "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return page, err
	}
	summaries, err := loadSummaries(ctx, q, actor, collectIDs(page.Items, func(review openapi.JobReview) uuid.UUID { return review.ID }))
	for index, summary := range summaries {
		page.Items[index].Job = summary
	}
	return page, err
}
