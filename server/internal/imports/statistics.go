package imports

import (
	"context"
	"fmt"
	"slices"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// analyzeThresholds are the row counts of an import after which its tables are analyzed.
var analyzeThresholds = []int{100, 1000, 4000, 16000}

var analyzeTargets = map[openapi.ImportKind]string{
	openapi.ImportKindMachines:  "machines (company_id, id), meter_readings (company_id, machine_id), pm_schedules (company_id, id, machine_id)",
	openapi.ImportKindCustomers: "customers (company_id, id)",
	openapi.ImportKindReadings:  "meter_readings (company_id, machine_id)",
	openapi.ImportKindParts:     "catalog_parts (company_id, id)",
}

// refreshStatistics runs outside the company's lock. An import outpaces autovacuum, and a planner that
// expects one row for a company scans all of its rows for each lookup, which makes batches quadratic.
func refreshStatistics(ctx context.Context, db *database.DB, batch openapi.ImportBatch) error {
	isCrossed := func(threshold int) bool { return batch.Offset < threshold && threshold <= batch.Offset+len(batch.Rows) }
	if !slices.ContainsFunc(analyzeThresholds, isCrossed) {
		return nil
	}
	if _, err := db.Exec(ctx, `ANALYZE (SKIP_LOCKED) `+analyzeTargets[batch.Kind]); err != nil {
		return fmt.Errorf("analyze the tables of kind %s: %w", batch.Kind, err)
	}
	return nil
}
