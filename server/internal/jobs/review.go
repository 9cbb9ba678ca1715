package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// AddReviewItem puts the job in the office's review list, unless an identical item is unresolved.
// detail is the user's own text, such as a part's name, and may be empty.
func AddReviewItem(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID, kind openapi.ReviewKind, detail string) error {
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
