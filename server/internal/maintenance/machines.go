package maintenance

import (
	"context"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// UpdateMachine edits a machine. Retiring it cancels its unstarted PM jobs, and restoring it creates those that are due.
// It stays down while an open call marks it down.
func UpdateMachine(ctx context.Context, tx *database.CompanyTx, payload openapi.UpdateMachinePayload) error {
	if err := equipment.UpdateMachine(ctx, tx, payload); err != nil {
		return err
	}
	if openapi.GetValue(payload.Status) == openapi.MachineStatusInService {
		if err := jobs.RefreshMachineStatus(ctx, tx, payload.MachineID); err != nil {
			return err
		}
	}
	if err := restoreTemplates(ctx, tx, payload.MachineID); err != nil {
		return err
	}
	return reconcileJobs(ctx, tx, payload.MachineID)
}
