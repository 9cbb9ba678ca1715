package maintenance

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// plannedJob is a PM job to create, with the schedules that it covers. The first is its own.
type plannedJob struct {
	jobs.NewPmJob
	CoveredIDs []uuid.UUID `json:"covered_ids"`
}

// StartService creates a schedule's PM job without waiting until it is due.
func StartService(ctx context.Context, tx *database.CompanyTx, payload openapi.StartServicePayload) error {
	machineID, err := getScheduleMachineID(ctx, tx, payload.ScheduleID)
	if err != nil {
		return err
	}
	states, err := loadScheduleStates(ctx, tx, machineID)
	if err != nil {
		return err
	}
	switch schedule := states.findSchedule(payload.ScheduleID); {
	case schedule.IsArchived:
		return apperror.New(openapi.ErrorCodeScheduleArchived, "schedule %s is archived", schedule.ID)
	case !schedule.IsActive:
		return apperror.New(openapi.ErrorCodeMachineRetired, "machine %s is retired", machineID)
	case schedule.IsCovered:
		return apperror.New(openapi.ErrorCodeServiceAlreadyOpen, "an open job covers schedule %s", schedule.ID)
	}
	err = insertJobs(ctx, tx, []plannedJob{{
		NewPmJob:   jobs.NewPmJob{ID: payload.ID, ScheduleID: payload.ScheduleID, DueReason: openapi.DueReasonManual},
		CoveredIDs: states.listCoveredIDs(payload.ScheduleID),
	}})
	if err != nil {
		return err
	}
	return updateOpenJobs(ctx, tx, machineID)
}

// reconcileJobs brings a machine's open PM jobs in line with its schedules. Every operation that changes an
// input of the due rule ends with it.
func reconcileJobs(ctx context.Context, tx *database.CompanyTx, machineID uuid.UUID) error {
	if err := updateOpenJobs(ctx, tx, machineID); err != nil {
		return err
	}
	return createMachineJobs(ctx, tx, machineID)
}

// createMachineJobs creates a job for each due schedule that no job covers, and cancels the jobs that the new ones include.
func createMachineJobs(ctx context.Context, tx *database.CompanyTx, machineIDs ...uuid.UUID) error {
	states, err := loadScheduleStates(ctx, tx, machineIDs...)
	if err != nil {
		return err
	}
	plannedJobs := planDueJobs(states)
	if len(plannedJobs) == 0 {
		return nil
	}
	if err := insertJobs(ctx, tx, plannedJobs); err != nil {
		return err
	}
	return updateOpenJobs(ctx, tx, machineIDs...)
}

// planDueJobs omits a due schedule that another due schedule includes.
func planDueJobs(states scheduleStates) []plannedJob {
	var candidates []plannedJob
	var includedIDs []uuid.UUID
	for _, schedule := range states {
		if schedule.DueReason == nil || schedule.IsCovered {
			continue
		}
		coveredIDs := states.listCoveredIDs(schedule.ID)
		includedIDs = append(includedIDs, coveredIDs[1:]...)
		candidates = append(candidates, plannedJob{
			NewPmJob:   jobs.NewPmJob{ID: uuid.New(), ScheduleID: schedule.ID, DueReason: *schedule.DueReason},
			CoveredIDs: coveredIDs,
		})
	}
	return slices.DeleteFunc(candidates, func(job plannedJob) bool { return slices.Contains(includedIDs, job.ScheduleID) })
}

// insertJobs copies the templates of the covered schedules into each job's checklist. An item that an earlier
// template of the same job also has appears once.
func insertJobs(ctx context.Context, tx *database.CompanyTx, plannedJobs []plannedJob) error {
	newJobs := make([]jobs.NewPmJob, len(plannedJobs))
	var scheduleIDs []uuid.UUID
	for index, job := range plannedJobs {
		newJobs[index] = job.NewPmJob
		scheduleIDs = append(scheduleIDs, job.CoveredIDs...)
	}
	if err := jobs.InsertPmJobs(ctx, tx, newJobs); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		WITH covered AS (
			SELECT job.id AS job_id, schedule_id, schedule_index
			FROM json_to_recordset($2) AS job (id uuid, covered_ids uuid[]),
				unnest(covered_ids) WITH ORDINALITY AS covered (schedule_id, schedule_index)
		), inserted_schedules AS (
			INSERT INTO pm_job_schedules (company_id, job_id, schedule_id) SELECT $1, job_id, schedule_id FROM covered
		), items AS (
			SELECT job_id, schedule_index, item_index, item ->> 'text' AS text,
				min(schedule_index) OVER (PARTITION BY job_id, lower(item ->> 'text')) AS first_schedule_index
			FROM covered, jsonb_array_elements((
				SELECT items FROM pm_templates
				WHERE company_id = $1 AND id = (SELECT template_id FROM pm_schedules WHERE company_id = $1 AND id = schedule_id)
			)) WITH ORDINALITY AS element (item, item_index)
		)
		INSERT INTO checklist_items (company_id, id, job_id, item_index, text, ad_hoc)
		SELECT $1, gen_random_uuid(), job_id, row_number() OVER (PARTITION BY job_id ORDER BY schedule_index, item_index), text, false
		FROM items WHERE schedule_index = first_schedule_index`, tx.CompanyID, plannedJobs)
	if err != nil {
		return fmt.Errorf("insert the checklists of %d PM jobs: %w", len(plannedJobs), err)
	}
	return endPostponements(ctx, tx, scheduleIDs)
}
