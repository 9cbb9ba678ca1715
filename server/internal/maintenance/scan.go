package maintenance

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
)

// machinesPerTx allows for two records per schedule: a created or cancelled job, and the schedule itself.
const machinesPerTx = database.MaxRecordsPerTx / (2 * MaxSchedulesPerMachine)

// CreateDueJobs is the hourly scan: it creates the PM jobs that are due in every company. Concurrent scans are safe.
func CreateDueJobs(ctx context.Context, db *database.DB) error {
	companyIDs, err := database.QueryValues[uuid.UUID](ctx, db, `SELECT id FROM companies`)
	if err != nil {
		return err
	}
	var companyErrors []error
	for _, companyID := range companyIDs {
		if err := CreateCompanyDueJobs(ctx, db, companyID); err != nil {
			companyErrors = append(companyErrors, fmt.Errorf("create the due PM jobs of company %s: %w", companyID, err))
		}
	}
	return errors.Join(companyErrors...)
}

// CreateCompanyDueJobs finds the machines with a due schedule without taking the company's lock, then checks
// each of them again under it.
func CreateCompanyDueJobs(ctx context.Context, db *database.DB, companyID uuid.UUID) error {
	machineIDs, err := database.QueryValues[uuid.UUID](ctx, db, `
		SELECT DISTINCT machine_id FROM (
			SELECT machine_id, id FROM pm_schedule_states WHERE company_id = @companyID AND `+dueReasonSQL+` IS NOT NULL
			EXCEPT
			SELECT machine_id, schedule_id FROM open_pm_job_schedules WHERE company_id = @companyID
		) AS uncovered`, pgx.NamedArgs{"companyID": companyID, "now": db.Now()})
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(machineIDs, machinesPerTx) {
		err := database.RunCompanyTx(ctx, db, database.Actor{CompanyID: companyID}, func(tx *database.CompanyTx) error {
			return createMachineJobs(ctx, tx, batch...)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
