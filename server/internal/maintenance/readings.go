package maintenance

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// RecordReading stores a meter reading, and creates or cancels the machine's PM jobs to match.
func RecordReading(ctx context.Context, tx *database.CompanyTx, payload openapi.RecordReadingPayload) error {
	if payload.SourceJobID != nil {
		if err := acceptJobReading(ctx, tx, payload); err != nil {
			return err
		}
	}
	err := InsertReadings(ctx, tx, []equipment.NewReading{{
		ID: payload.ID, MachineID: payload.MachineID, Hours: payload.Hours,
		TakenAt: tx.Origin.PerformedAt, SourceJobID: payload.SourceJobID,
	}})
	if err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, payload.MachineID)
}

// ReplaceMeter records a new meter. Each schedule keeps its remaining hours.
func ReplaceMeter(ctx context.Context, tx *database.CompanyTx, payload openapi.ReplaceMeterPayload) error {
	tx.MarkAffected(database.Machines, payload.MachineID)
	if isRecorded, err := equipment.IsReplacementRecorded(ctx, tx, payload); err != nil || isRecorded {
		return err
	}
	reading, err := equipment.BuildReplacementReading(ctx, tx, payload)
	if err != nil {
		return err
	}
	if err := InsertReadings(ctx, tx, []equipment.NewReading{reading}); err != nil {
		return err
	}
	if err := shiftEnteredBaselines(ctx, tx, payload.MachineID, payload.OldHours, payload.NewHours); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, payload.MachineID)
}

// VoidReading reverses the effects of a reading or a meter replacement. Voiding it again changes nothing.
func VoidReading(ctx context.Context, tx *database.CompanyTx, payload openapi.VoidReadingPayload) error {
	reading, err := equipment.VoidReading(ctx, tx, payload.ReadingID)
	if err != nil || reading.IsVoided {
		return err
	}
	if reading.SourceJobID != nil {
		if _, err := jobs.TouchJob(ctx, tx, *reading.SourceJobID); err != nil {
			return err
		}
	}
	if reading.ReplacedMeterHours != nil {
		err = shiftEnteredBaselines(ctx, tx, reading.MachineID, reading.Hours, *reading.ReplacedMeterHours)
	} else {
		err = allowBaselineCorrection(ctx, tx, reading)
	}
	if err != nil {
		return err
	}
	if err := refreshBaselines(ctx, tx, []uuid.UUID{reading.MachineID}); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, reading.MachineID)
}

// InsertReadings stores readings and updates their machines' meters and schedules. It creates no PM jobs.
func InsertReadings(ctx context.Context, tx *database.CompanyTx, readings []equipment.NewReading) error {
	machineIDs, err := equipment.InsertReadings(ctx, tx, readings)
	if err != nil {
		return err
	}
	return refreshBaselines(ctx, tx, machineIDs)
}

func acceptJobReading(ctx context.Context, tx *database.CompanyTx, payload openapi.RecordReadingPayload) error {
	job, err := jobs.LoadJobForUpdate(ctx, tx, *payload.SourceJobID)
	if err != nil {
		return err
	}
	if job.MachineID != payload.MachineID {
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "sourceJobId", "job %s is not for machine %s", job.ID, payload.MachineID)
	}
	return jobs.FlagLateEntry(ctx, tx, job, openapi.ReviewKindLateReading, strconv.FormatFloat(payload.Hours, 'f', -1, 64)+" h")
}
