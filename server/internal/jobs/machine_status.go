package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/openapi"
)

// RefreshMachineStatus sets the machine down while an open call marks it down, and in service otherwise.
func RefreshMachineStatus(ctx context.Context, tx *database.CompanyTx, machineID uuid.UUID) error {
	var isDown bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM jobs WHERE company_id = $1 AND machine_id = $2 AND is_machine_down AND closed_at IS NULL)`,
		tx.CompanyID, machineID).Scan(&isDown)
	if err != nil {
		return fmt.Errorf("find machine-down calls of machine %s: %w", machineID, err)
	}
	status := openapi.MachineStatusInService
	if isDown {
		status = openapi.MachineStatusDown
	}
	return equipment.SetMachineStatus(ctx, tx, machineID, status)
}
