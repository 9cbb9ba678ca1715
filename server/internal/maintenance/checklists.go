package maintenance

import (
	"context"
	"fmt"
	"strings"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

var answerLabels = map[openapi.ChecklistAnswer]string{
	"":                          "Not answered",
	openapi.ChecklistAnswerPass: "Pass",
	openapi.ChecklistAnswerFail: "Fail",
	openapi.ChecklistAnswerNa:   "N/A",
}

type checklistItem struct {
	Text string
	// Result is empty while the item is unanswered.
	Result openapi.ChecklistAnswer
	Note   string
	// IsChangedByOther is true when the last change is another user's.
	IsChangedByOther bool
	// Revision is that of the last change.
	Revision int64
}

const selectChecklistItems = `
	SELECT text, coalesce(result, '') AS result, note, (changed_by <> $3) IS TRUE AS is_changed_by_other, revision
	FROM checklist_items WHERE company_id = $1 AND job_id = $2`

// hasUnseenChange reports whether another user changed the item after the operation's baseVersion.
func (item checklistItem) hasUnseenChange(tx *database.CompanyTx) bool {
	return item.IsChangedByOther && item.Revision > tx.Origin.BaseVersion
}

// AnswerChecklistItem sets an item's result and note. It never overwrites what another user entered unless
// the operation is based on it: the first answer stands, and the second becomes a note on the job.
func AnswerChecklistItem(ctx context.Context, tx *database.CompanyTx, payload openapi.AnswerChecklistItemPayload) error {
	job, err := jobs.LoadPmJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	item, err := database.QueryRecord[checklistItem](
		ctx,
		tx,
		selectChecklistItems+` AND id = $4`,
		tx.CompanyID,
		job.ID,
		tx.UserID,
		payload.ItemID,
	)
	if err != nil {
		return database.MapNotFound(err, "itemId", payload.ItemID)
	}
	if err := jobs.AcceptChecklistChange(ctx, tx, job); err != nil {
		return err
	}

	result, note := openapi.GetValue(payload.Result), payload.Note
	if item.hasUnseenChange(tx) || (item.IsChangedByOther && job.IsStale) {
		if item.Result == result && strings.Contains(item.Note, note) {
			return nil
		}
		if item.Result != "" {
			return jobs.SaveConflictNote(ctx, tx, job, fmt.Sprintf("%s: %s\n%s", item.Text, answerLabels[result], note))
		}
		note = strings.TrimSpace(item.Note + "\n" + note)
	}
	_, err = tx.Exec(
		ctx,
		`UPDATE checklist_items SET result = $3, note = $4, changed_by = $5, revision = $6 WHERE company_id = $1 AND id = $2`,
		tx.CompanyID,
		payload.ItemID,
		payload.Result,
		note,
		tx.UserID,
		tx.Revision,
	)
	if err != nil {
		return fmt.Errorf("answer checklist item %s: %w", payload.ItemID, err)
	}
	return nil
}

// AddChecklistItem appends an item that the template lacks.
func AddChecklistItem(ctx context.Context, tx *database.CompanyTx, payload openapi.AddChecklistItemPayload) error {
	job, err := jobs.LoadPmJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	if err := jobs.AcceptChecklistChange(ctx, tx, job); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO checklist_items (company_id, id, job_id, item_index, text, ad_hoc, changed_by, revision)
		SELECT $1, $2, $3, max(item_index) + 1, btrim($4), true, $5, $6 FROM checklist_items WHERE company_id = $1 AND job_id = $3`,
		tx.CompanyID, payload.ID, job.ID, payload.Text, tx.UserID, tx.Revision)
	if err != nil {
		return fmt.Errorf("insert checklist item %s: %w", payload.ID, err)
	}
	return nil
}
