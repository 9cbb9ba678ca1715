package accounts

import (
	"context"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// GetSetupProgress reports which steps of the first-run checklist the actor's company has completed.
func GetSetupProgress(ctx context.Context, q database.Querier, actor database.Actor) (openapi.SetupProgress, error) {
	// max reads one index entry. EXISTS can be planned as a scan that first passes other companies' rows.
	return database.QueryRecord[openapi.SetupProgress](ctx, q, `
		SELECT address <> '' AND labor_rate_cents IS NOT NULL AS has_billing_details,
			EXISTS (SELECT FROM users WHERE company_id = $1 AND role = 'technician' AND active) AS has_technicians,
			(SELECT max(number) FROM jobs WHERE company_id = $1) IS NOT NULL AS has_calls,
			(SELECT max(version) FROM machines WHERE company_id = $1) IS NOT NULL AS has_machines,
			(SELECT max(version) FROM customers WHERE company_id = $1) IS NOT NULL AS has_customers,
			(SELECT max(version) FROM pm_schedules WHERE company_id = $1) IS NOT NULL AS has_schedules,
			(SELECT max(version) FROM catalog_parts WHERE company_id = $1) IS NOT NULL AS has_catalog_parts
		FROM companies WHERE id = $1`, actor.CompanyID)
}
