package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// In these fragments $1 is the company id and $2 is the company's date.
const (
	invoiceSummaryColumns = `
		id, number, customer_id, customer_name, job_id, job_title, issue_date::text, due_date::text, total_cents, balance_cents,
		CASE
			WHEN status <> 'issued' THEN status
			WHEN balance_cents = 0 THEN 'paid'
			WHEN due_date < $2 THEN 'overdue'
			ELSE 'open'
		END AS status`
	selectInvoiceSummaries = `SELECT ` + invoiceSummaryColumns + ` FROM invoice_details AS invoice WHERE company_id = $1`
)

var invoiceStatusConditions = map[openapi.InvoiceStatusFilter]string{
	openapi.InvoiceStatusFilterDraft:   ` AND status = 'draft'`,
	openapi.InvoiceStatusFilterUnpaid:  ` AND balance_cents > 0`,
	openapi.InvoiceStatusFilterOverdue: ` AND balance_cents > 0 AND due_date < $2`,
	openapi.InvoiceStatusFilterPaid:    ` AND balance_cents = 0 AND status = 'issued'`,
	openapi.InvoiceStatusFilterVoid:    ` AND status = 'void'`,
}

var invoiceSortColumns = map[openapi.InvoiceSort][]string{
	openapi.InvoiceSortNumber:       {"number", "created_at", "id"},
	openapi.InvoiceSortCustomerName: {"lower(customer_name)", "number", "id"},
	openapi.InvoiceSortDueDate:      {"invoice.due_date", "number", "id"},
	openapi.InvoiceSortTotalCents:   {"total_cents", "number", "id"},
	openapi.InvoiceSortBalanceCents: {"balance_cents", "number", "id"},
}

// ListInvoices returns one page of invoices and drafts.
func ListInvoices(ctx context.Context, ledger Ledger, params openapi.ListInvoicesParams) (openapi.InvoicePage, error) {
	items, totalCount, err := database.QueryPage[openapi.InvoiceSummary](ctx, ledger, database.PageQuery{
		SQL: selectInvoiceSummaries + invoiceStatusConditions[openapi.GetValue(params.Status)] + `
			AND ($3::uuid IS NULL OR customer_id = $3)
			AND ($4::text IS NULL OR search_text LIKE lower($4))`,
		Args:        []any{ledger.companyID, ledger.today, params.CustomerID, database.BuildSearchPattern(params.Search)},
		SortColumns: invoiceSortColumns[openapi.GetValueOr(params.Sort, openapi.InvoiceSortNumber)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.InvoicePage{Items: items, TotalCount: totalCount}, err
}

// GetInvoice returns an invoice or a draft with its lines, ledger entries and emails.
func GetInvoice(ctx context.Context, ledger Ledger, id uuid.UUID) (openapi.Invoice, error) {
	invoice, err := database.QueryRecord[openapi.Invoice](ctx, ledger, `
		SELECT `+invoiceSummaryColumns+`, machine_title, customer_reference, note, company_name, company_address,
			customer_address, currency, tax_rate_percent, payment_terms_days, subtotal_cents, tax_cents,
			void_date::text, void_reason, jsonb_array_length(damage_photos) AS damage_photo_count,
			(SELECT billing_email FROM customers WHERE company_id = $1 AND id = invoice.customer_id) AS customer_email,
			total_cents - (
				SELECT coalesce(sum(total_cents), 0) FROM credit_notes WHERE company_id = $1 AND invoice_id = $3 AND void_date IS NULL
			) AS creditable_cents,
			EXISTS (
				SELECT FROM job_settlements, jsonb_each_text(labor_minutes) AS settled
				WHERE company_id = $1 AND invoice_id = $3 AND NOT EXISTS (
					SELECT FROM labor_entries WHERE company_id = $1 AND id = settled.key::uuid AND minutes >= settled.value::integer)
			) OR EXISTS (
				SELECT FROM job_settlements, unnest(part_ids) AS part_id
				WHERE company_id = $1 AND invoice_id = $3 AND NOT EXISTS (SELECT FROM part_usages WHERE company_id = $1 AND id = part_id)
			) AS is_work_corrected
		FROM invoice_details AS invoice WHERE company_id = $1 AND id = $3`, ledger.companyID, ledger.today, id)
	if err != nil {
		return invoice, database.MapNotFound(err, "id", id)
	}

	invoice.Lines, err = database.QueryRecords[openapi.InvoiceLine](ctx, ledger, `
		SELECT id, kind, description, quantity, unit, unit_price_cents, amount_cents, is_taxable, recorded_minutes, has_long_entry
		FROM invoice_lines WHERE company_id = $1 AND invoice_id = $2 ORDER BY sequence_number`, ledger.companyID, id)
	if err != nil {
		return invoice, err
	}
	invoice.Emails, err = database.QueryRecords[openapi.InvoiceEmail](ctx, ledger, `
		SELECT id, recipient, queued_at FROM invoice_emails WHERE company_id = $1 AND invoice_id = $2 ORDER BY queued_at, id`,
		ledger.companyID, id)
	if err != nil {
		return invoice, err
	}
	invoice.Entries, err = database.QueryRecords[openapi.LedgerEntry](ctx, ledger, `
		WITH entry AS (
			SELECT *, sum(amount_cents) OVER (ORDER BY sequence_number) AS balance_cents
			FROM receivable_entries WHERE company_id = $1 AND invoice_id = $2
		)`+selectDescribedEntries, ledger.companyID, id)
	return invoice, err
}

func listUnpaidInvoices(ctx context.Context, ledger Ledger, customerID uuid.UUID) ([]openapi.InvoiceSummary, error) {
	return database.QueryRecords[openapi.InvoiceSummary](ctx, ledger,
		selectInvoiceSummaries+` AND customer_id = $3 AND balance_cents > 0 ORDER BY invoice.due_date, number`,
		ledger.companyID, ledger.today, customerID)
}
