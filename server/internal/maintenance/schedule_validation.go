package maintenance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	// MaxSchedulesPerMachine bounds the records that one reading can change.
	MaxSchedulesPerMachine = 20
	// lastDoneTolerance admits any time of today, because users choose a date and not an instant.
	lastDoneTolerance = 24 * time.Hour
)

func validateSchedule(ctx context.Context, tx *database.CompanyTx, schedule openapi.CreateSchedulePayload) error {
	if err := requireInterval(schedule.IntervalHours, schedule.IntervalDays); err != nil {
		return err
	}
	if lastDoneAt := openapi.GetValue(schedule.LastDoneAt); lastDoneAt.After(tx.Now.Add(lastDoneTolerance)) {
		return apperror.NewField(
			openapi.ErrorCodeLastDoneInFuture,
			"lastDoneAt",
			"lastDoneAt %s is in the future",
			lastDoneAt.Format(time.RFC3339),
		)
	}

	siblings, err := loadScheduleStates(ctx, tx, schedule.MachineID)
	if err != nil {
		return err
	}
	for _, includedID := range openapi.GetValue(schedule.IncludedScheduleIds) {
		if siblings.findSchedule(includedID) == nil || slices.Contains(siblings.listCoveredIDs(includedID), schedule.ID) {
			return apperror.NewField(openapi.ErrorCodeIncludedScheduleInvalid, "includedScheduleIds",
				"schedule %s is not on machine %s, or it includes schedule %s", includedID, schedule.MachineID, schedule.ID)
		}
	}
	return nil
}

func requireInterval(intervalHours *float64, intervalDays *int) error {
	if intervalHours == nil && intervalDays == nil {
		return apperror.NewField(openapi.ErrorCodeIntervalRequired, "intervalHours", "intervalHours or intervalDays is required")
	}
	return nil
}

func checkScheduleLimit(ctx context.Context, tx *database.CompanyTx, machineIDs []uuid.UUID) error {
	exceedingIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT machine_id FROM pm_schedules WHERE company_id = $1 AND machine_id = ANY($2) AND NOT is_archived
		GROUP BY machine_id HAVING count(*) > $3`, tx.CompanyID, machineIDs, MaxSchedulesPerMachine)
	if err != nil || len(exceedingIDs) == 0 {
		return err
	}
	return apperror.New(
		openapi.ErrorCodeScheduleLimitReached,
		"machine %s already has %d schedules",
		exceedingIDs[0],
		MaxSchedulesPerMachine,
	)
}

func mapScheduleExists(err error) error {
	if database.IsConstraintViolation(err, "pm_schedules_template_key") {
		return apperror.NewField(openapi.ErrorCodeScheduleExists, "templateId", "the machine already has a schedule with this templateId")
	}
	return err
}
