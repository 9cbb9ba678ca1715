package maintenance

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// The due rule, over the columns of pm_schedule_states at the instant @now.
const (
	todaySQL     = `(SELECT (@now::timestamptz AT TIME ZONE time_zone)::date FROM companies WHERE id = @companyID)`
	dueReasonSQL = `CASE
		WHEN NOT is_active OR ` + todaySQL + ` < postponed_until THEN NULL
		WHEN last_meter_hours >= next_due_hours THEN 'hours'
		WHEN ` + todaySQL + ` >= next_due_date THEN 'days'
	END`
)

// scheduleState is what decides whether a schedule needs a PM job.
type scheduleState struct {
	ID                  uuid.UUID
	IncludedScheduleIDs []uuid.UUID
	IsArchived          bool
	// IsActive is false when the schedule is archived or its machine is retired.
	IsActive bool
	// DueReason is nil when the schedule is not due.
	DueReason *openapi.DueReason
	// IsCovered is true when an open job will reset the schedule: its own, or that of a larger service.
	IsCovered bool
}

// scheduleStates holds every schedule of one or more machines.
type scheduleStates []scheduleState

// loadScheduleStates evaluates the due rule at the time of the operation.
func loadScheduleStates(ctx context.Context, tx *database.CompanyTx, machineIDs ...uuid.UUID) (scheduleStates, error) {
	// The subquery has the purpose of database.IDArraySQL.
	const condition = `company_id = @companyID AND machine_id = ANY((SELECT @machineIDs::uuid[])::uuid[])`
	return database.QueryRecords[scheduleState](ctx, tx, `
		SELECT id, included_schedule_ids, is_archived, is_active, `+dueReasonSQL+` AS due_reason,
			id IN (SELECT schedule_id FROM open_pm_job_schedules WHERE `+condition+`) AS is_covered
		FROM pm_schedule_states WHERE `+condition,
		pgx.NamedArgs{"companyID": tx.CompanyID, "machineIDs": machineIDs, "now": tx.Origin.PerformedAt})
}

func (states scheduleStates) findSchedule(id uuid.UUID) *scheduleState {
	index := slices.IndexFunc(states, func(state scheduleState) bool { return state.ID == id })
	if index < 0 {
		return nil
	}
	return &states[index]
}

// listCoveredIDs returns id, then the unarchived schedules that it includes directly or through others.
func (states scheduleStates) listCoveredIDs(id uuid.UUID) []uuid.UUID {
	coveredIDs := []uuid.UUID{id}
	for index := 0; index < len(coveredIDs); index++ {
		for _, includedID := range states.findSchedule(coveredIDs[index]).IncludedScheduleIDs {
			if !states.findSchedule(includedID).IsArchived && !slices.Contains(coveredIDs, includedID) {
				coveredIDs = append(coveredIDs, includedID)
			}
		}
	}
	return coveredIDs
}
