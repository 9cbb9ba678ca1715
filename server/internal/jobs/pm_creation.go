package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// NewPmJob identifies a PM job to create. Its other fields come from the schedule.
type NewPmJob struct {
	ID         uuid.UUID         `json:"id"`
	ScheduleID uuid.UUID         `json:"schedule_id"`
	DueReason  openapi.DueReason `json:"due_reason"`
}

// InsertPmJobs creates PM jobs without checklists and notifies their assignees. A job is unassigned when its
// schedule's assignee is disabled. An assignee whose own operation creates the job receives it in the response.
func InsertPmJobs(ctx context.Context, tx *database.CompanyTx, newJobs []NewPmJob) error {
	inserted, err := database.QueryRecords[Job](ctx, tx, `
		INSERT INTO jobs (company_id, id, type, status, machine_id, schedule_id, name, due_reason, due_hours, due_date,
			assignee_id, assigned_at, delivered_at, created_at, updated_at, version)
		SELECT $1, job.id, 'pm', 'due', schedule.machine_id, schedule.id, template.name, job.due_reason, next_due_hours, next_due_date,
			assignee.id, CASE WHEN assignee.id IS NOT NULL THEN $3::timestamptz END,
			CASE WHEN assignee.id = $6 THEN $4::timestamptz END, $3, $4, $5
		FROM json_to_recordset($2) AS job (id uuid, schedule_id uuid, due_reason text)
		JOIN pm_schedule_states AS schedule ON schedule.company_id = $1 AND schedule.id = job.schedule_id
		JOIN pm_templates AS template ON template.company_id = $1 AND template.id = schedule.template_id
		LEFT JOIN users AS assignee ON assignee.company_id = $1 AND assignee.id = schedule.assignee_id AND assignee.active
		RETURNING id, assignee_id`, tx.CompanyID, newJobs, tx.Origin.PerformedAt, tx.Now, tx.Revision, tx.UserID)
	if err != nil {
		return err
	}
	for _, job := range inserted {
		tx.MarkAffected(database.Jobs, job.ID)
		signalAssignee(tx, job.AssigneeID)
		if err := notifyAssignee(ctx, tx, &job, openapi.NotificationKindPmDue); err != nil {
			return err
		}
	}
	return nil
}

// RefreshPmDue copies the due hours and date of a PM job's schedule to the job.
func RefreshPmDue(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) error {
	job, err := TouchJob(ctx, tx, jobID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE jobs SET (due_hours, due_date) = (SELECT next_due_hours, next_due_date FROM pm_schedule_states WHERE company_id = $1 AND id = $3)
		WHERE company_id = $1 AND id = $2`, tx.CompanyID, jobID, job.ScheduleID)
	if err != nil {
		return fmt.Errorf("update the due hours and date of job %s: %w", jobID, err)
	}
	return nil
}
