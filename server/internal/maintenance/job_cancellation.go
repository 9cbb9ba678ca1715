package maintenance

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// postponementDays is how long a due service gets no job after a dispatcher cancels one.
const postponementDays = 7

// isUnstartedSQL holds for a job with no timer, checklist change, part, photo or reading.
const isUnstartedSQL = `job.status = 'due'
	AND NOT EXISTS (SELECT FROM part_usages WHERE company_id = job.company_id AND job_id = job.id)
	AND NOT EXISTS (SELECT FROM photos WHERE company_id = job.company_id AND job_id = job.id AND removed_at IS NULL)
	AND NOT EXISTS (SELECT FROM meter_readings WHERE company_id = job.company_id AND source_job_id = job.id AND NOT is_voided)`

// CancelJob cancels a call or PM job. The due schedules of a PM job are postponed: the next scan would
// otherwise recreate the job, and skipping a whole interval would hide an overdue service.
func CancelJob(ctx context.Context, tx *database.CompanyTx, payload openapi.CancelJobPayload) error {
	if err := jobs.CancelJob(ctx, tx, payload); err != nil {
		return err
	}
	return updateSchedules(ctx, tx, `
		UPDATE pm_schedules AS schedule SET version = @revision, postponed_until = due.today + @days::integer
		FROM (
			SELECT id, `+todaySQL+` AS today FROM pm_schedule_states
			WHERE company_id = @companyID AND `+dueReasonSQL+` IS NOT NULL
				AND id IN (SELECT schedule_id FROM pm_job_schedules WHERE company_id = @companyID AND job_id = @jobID)
		) AS due
		WHERE schedule.company_id = @companyID AND schedule.id = due.id
		RETURNING schedule.id`, pgx.NamedArgs{
		"companyID": tx.CompanyID, "jobID": payload.JobID, "revision": tx.Revision, "now": tx.Origin.PerformedAt, "days": postponementDays,
	})
}

func endPostponements(ctx context.Context, tx *database.CompanyTx, scheduleIDs []uuid.UUID) error {
	return updateSchedules(ctx, tx, `
		UPDATE pm_schedules SET version = $3, postponed_until = NULL
		WHERE company_id = $1 AND id = ANY($2) AND postponed_until IS NOT NULL
		RETURNING id`, tx.CompanyID, scheduleIDs, tx.Revision)
}

// openJob is an open PM job compared with its schedule.
type openJob struct {
	ID                 uuid.UUID
	IsUnstarted        bool
	IsScheduleArchived bool
	IsScheduleActive   bool
	// IsNeeded is true while the schedule is due, and for a service that was started early.
	IsNeeded bool
	// IncludingJobName names the open job of a larger service that covers this job's schedule.
	IncludingJobName *string
	HasOutdatedDue   bool
}

// updateOpenJobs cancels the machines' unstarted PM jobs that are no longer needed, and gives the others their
// schedule's due hours and date. It uses server time, so that a late operation cannot cancel a job that has
// come due since.
func updateOpenJobs(ctx context.Context, tx *database.CompanyTx, machineIDs ...uuid.UUID) error {
	openJobs, err := database.QueryRecords[openJob](ctx, tx, `
		SELECT job.id, `+isUnstartedSQL+` AS is_unstarted, is_archived AS is_schedule_archived, is_active AS is_schedule_active,
			job.due_reason = 'manual' OR `+dueReasonSQL+` IS NOT NULL AS is_needed,
			(job.due_hours, job.due_date) IS DISTINCT FROM (next_due_hours, next_due_date) AS has_outdated_due,
			(
				SELECT min(name) FROM open_pm_job_schedules
				WHERE company_id = @companyID AND machine_id = schedule.machine_id AND schedule_id = schedule.id AND id <> job.id
			) AS including_job_name
		FROM pm_schedule_states AS schedule
		JOIN jobs AS job ON job.company_id = schedule.company_id AND job.schedule_id = schedule.id AND job.closed_at IS NULL
		WHERE schedule.company_id = @companyID AND schedule.machine_id = ANY(@machineIDs)`,
		pgx.NamedArgs{"companyID": tx.CompanyID, "machineIDs": machineIDs, "now": tx.Now})
	if err != nil {
		return err
	}
	for _, job := range openJobs {
		if reason := job.getCancelReason(); reason != "" {
			err = jobs.AutoCancelJob(ctx, tx, job.ID, reason)
		} else if job.HasOutdatedDue {
			err = jobs.RefreshPmDue(ctx, tx, job.ID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// getCancelReason returns the text that users read on the cancelled job, or "" when the job stays open.
func (job openJob) getCancelReason() string {
	switch {
	case !job.IsUnstarted:
		return ""
	case job.IsScheduleArchived:
		return "The schedule was archived."
	case !job.IsScheduleActive:
		return "The machine was retired."
	case !job.IsNeeded:
		return "The service is no longer due."
	case job.IncludingJobName != nil:
		return "Included in " + *job.IncludingJobName + "."
	default:
		return ""
	}
}

// cancelSuccessors cancels the unstarted jobs of the schedules that a completed job covers. They exist when the
// server cancelled that job while its technician was offline.
func cancelSuccessors(ctx context.Context, tx *database.CompanyTx, completedJobID uuid.UUID) error {
	successorIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT job.id FROM pm_job_schedules AS covered
		JOIN jobs AS job ON job.company_id = covered.company_id AND job.schedule_id = covered.schedule_id AND job.closed_at IS NULL
		WHERE covered.company_id = $1 AND covered.job_id = $2 AND `+isUnstartedSQL, tx.CompanyID, completedJobID)
	if err != nil {
		return err
	}
	for _, successorID := range successorIDs {
		if err := jobs.AutoCancelJob(ctx, tx, successorID, "The service has already been done."); err != nil {
			return err
		}
	}
	return nil
}
