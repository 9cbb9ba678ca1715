// Package billing owns invoices, payments, credit notes and the receivables ledger. Line amounts and
// tax are computed by PostgreSQL, in calculate_line_cents and invoice_details.
package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	// DefaultBillingTypeExpression reads the billable_jobs row aliased billable and its machine.
	DefaultBillingTypeExpression = `CASE WHEN machine.owner_customer_id IS NOT NULL OR billable.has_undecided_damage
		OR (SELECT true FROM invoices WHERE company_id = billable.company_id AND job_id = billable.job_id LIMIT 1)
		THEN 'customer' ELSE 'internal' END`
	// JobTitleExpression reads the jobs row aliased job.
	JobTitleExpression     = `CASE job.type WHEN 'call' THEN 'Call ' || job.number ELSE 'PM: ' || job.name END`
	machineTitleExpression = `concat_ws(' · ', machine.unit_number, nullif(machine.description, ''),
		nullif(btrim(machine.make || ' ' || machine.model), ''), 'Serial ' || nullif(machine.serial, ''))`

	// joinMachineAndCustomer takes the customer already invoiced for the job, else the job's customer record,
	// the one with the name typed on the call, or the machine's owner. Outer joins let PostgreSQL skip the
	// tables when it only counts rows.
	joinMachineAndCustomer = `
		LEFT JOIN machines AS machine ON (machine.company_id, machine.id) = (job.company_id, job.machine_id)
		LEFT JOIN customers AS customer ON customer.company_id = job.company_id AND customer.id = coalesce(
			(SELECT customer_id FROM invoices WHERE company_id = job.company_id AND job_id = job.id AND status <> 'void'
				ORDER BY created_at DESC LIMIT 1),
			job.customer_id,
			(SELECT id FROM customers WHERE company_id = job.company_id AND lower(name) = lower(job.customer_name)),
			machine.owner_customer_id)`

	selectBillableJobs = `
		SELECT * FROM (
			SELECT billable.job_id AS id, billable.closed_at, billable.reason, billable.labor_minutes, billable.part_count,
				billable.has_undecided_damage, job.damage_note, ` + JobTitleExpression + ` AS job_title,
				machine.unit_number, machine.description AS machine_description,
				machine.owner_customer_id IS NULL AS is_shop_owned,
				customer.id AS customer_id, coalesce(customer.name, job.customer_name) AS customer_name,
				` + DefaultBillingTypeExpression + ` AS default_billing_type,
				(SELECT id FROM invoices WHERE company_id = $1 AND job_id = job.id AND status = 'draft') AS draft_invoice_id,
				(SELECT coalesce(sum(calculate_line_cents(kind, quantity, unit_price_cents)), 0)
					FROM list_unbilled_lines($1, job.id)) AS estimated_cents
			FROM billable_jobs AS billable
			LEFT JOIN jobs AS job ON (job.company_id, job.id) = (billable.company_id, billable.job_id)
			` + joinMachineAndCustomer + `
			WHERE billable.company_id = $1
		) AS billable_job`
)

// ListBillableJobs returns one page of Ready to bill.
func ListBillableJobs(ctx context.Context, ledger Ledger, params openapi.ListBillableJobsParams) (openapi.BillableJobPage, error) {
	items, totalCount, err := database.QueryPage[openapi.BillableJob](ctx, ledger, database.PageQuery{
		SQL: selectBillableJobs + `
			WHERE ($2::text IS NULL OR job_title ILIKE $2 OR unit_number ILIKE $2 OR customer_name ILIKE $2)
				AND ($3::text IS NULL OR default_billing_type = $3)`,
		Args:        []any{ledger.companyID, database.BuildSearchPattern(params.Search), params.DefaultBillingType},
		SortColumns: []string{"closed_at", "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.BillableJobPage{Items: items, TotalCount: totalCount}, err
}

// GetJobBilling returns the billing decisions made for a job and the work that still needs one.
func GetJobBilling(ctx context.Context, ledger Ledger, jobID uuid.UUID) (billing openapi.JobBilling, err error) {
	if err := database.RequireRecord(ctx, ledger, database.Jobs, ledger.companyID, jobID); err != nil {
		return billing, err
	}
	if billing.BillableJob, err = findBillableJob(ctx, ledger, ledger.companyID, jobID); err != nil {
		return billing, err
	}
	billing.Invoices, err = database.QueryRecords[openapi.InvoiceSummary](ctx, ledger,
		selectInvoiceSummaries+` AND job_id = $3 ORDER BY number`, ledger.companyID, ledger.today, jobID)
	if err != nil {
		return billing, err
	}
	billing.NonBillableSettlements, err = database.QueryRecords[openapi.NonBillableSettlement](ctx, ledger, `
		SELECT id, billing_type, damage_decision IS NOT NULL AS is_damage_waived, created_at
		FROM job_settlements WHERE company_id = $1 AND job_id = $2 AND invoice_id IS NULL
		ORDER BY created_at, id`, ledger.companyID, jobID)
	return billing, err
}

// findBillableJob returns nil when the job is not in Ready to bill.
func findBillableJob(ctx context.Context, q database.Querier, companyID, jobID uuid.UUID) (*openapi.BillableJob, error) {
	matches, err := database.QueryRecords[openapi.BillableJob](ctx, q, selectBillableJobs+` WHERE id = $2`, companyID, jobID)
	if len(matches) == 0 {
		return nil, err
	}
	return &matches[0], nil
}
