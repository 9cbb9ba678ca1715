package maintenance

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// CompletePmJob returns the machine to service and restarts the intervals of the schedules that the job covers.
func CompletePmJob(ctx context.Context, tx *database.CompanyTx, payload openapi.CompletePmJobPayload) error {
	job, err := jobs.CompletePmJob(ctx, tx, payload)
	if err != nil {
		return err
	}
	if err := checkChecklist(ctx, tx, job); err != nil {
		return err
	}
	if err := resetBaselines(ctx, tx, job.ID, *job.CompletedAt); err != nil {
		return err
	}
	if err := refreshBaselines(ctx, tx, []uuid.UUID{job.MachineID}); err != nil {
		return err
	}
	if err := cancelSuccessors(ctx, tx, job.ID); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, job.MachineID)
}

// checkChecklist requires a result for every item that the user could see. The office reviews failed items,
// and the unanswered ones that someone else added meanwhile.
func checkChecklist(ctx context.Context, tx *database.CompanyTx, job *jobs.Job) error {
	items, err := database.QueryRecords[checklistItem](
		ctx,
		tx,
		selectChecklistItems+` ORDER BY item_index`,
		tx.CompanyID,
		job.ID,
		tx.UserID,
	)
	if err != nil {
		return err
	}
	var failedTexts, unseenTexts []string
	for _, item := range items {
		switch {
		case item.Result == openapi.ChecklistAnswerFail:
			failedTexts = append(failedTexts, item.Text)
		case item.Result == "" && item.hasUnseenChange(tx):
			unseenTexts = append(unseenTexts, item.Text)
		case item.Result == "":
			return apperror.New(openapi.ErrorCodeChecklistIncomplete, "checklist item %q has no result", item.Text)
		}
	}
	if len(unseenTexts) > 0 {
		note := "Returned to service before these items reached the phone: " + strings.Join(unseenTexts, "; ")
		if err := jobs.SaveConflictNote(ctx, tx, job, note); err != nil {
			return err
		}
	}
	if len(failedTexts) > 0 {
		return jobs.FlagMissingFollowUp(ctx, tx, job.ID, strings.Join(failedTexts, "; "))
	}
	return nil
}
