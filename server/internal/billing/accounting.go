package billing

import (
	"context"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// AccountingParams selects a page of an export. Each export has a row on the date of a document and a
// negated row on the date of its void, so the amounts exported for a past period never change.
type AccountingParams = openapi.ListAccountingLinesParams

// ListAccountingLines exports invoice lines, with each invoice's tax as a line of its own.
func ListAccountingLines(ctx context.Context, ledger Ledger, params AccountingParams) (openapi.AccountingLinePage, error) {
	items, totalCount, err := queryAccountingPage[openapi.AccountingLine](ctx, ledger, params, `
		SELECT posting.date::text, posting.sign < 0 AS is_void, number AS invoice_number, due_date::text, customer_name,
			customer_reference, job_title, currency, kind, description, posting.sign * quantity AS quantity, unit,
			unit_price_cents, posting.sign * amount_cents AS amount_cents, is_taxable
		FROM (
			SELECT *, issue_date AS date, 1 AS sign FROM invoices UNION ALL SELECT *, void_date, -1 FROM invoices
		) AS posting, LATERAL (
			SELECT sequence_number, kind, description, unit_price_cents, amount_cents, is_taxable,
				CASE kind WHEN 'labor' THEN round(quantity / 60, 6) ELSE quantity END AS quantity,
				CASE kind WHEN 'labor' THEN 'h' ELSE unit END AS unit
			FROM invoice_lines WHERE company_id = $1 AND invoice_id = posting.id
			UNION ALL
			SELECT NULL, 'tax', 'Tax at ' || trim_scale(tax_rate_percent) || '%', NULL, tax_cents, false, NULL, ''
			WHERE tax_cents <> 0
		) AS line
		WHERE company_id = $1 AND posting.date BETWEEN $2 AND $3`,
		"number", "is_void", "sequence_number")
	return openapi.AccountingLinePage{Items: items, TotalCount: totalCount}, err
}

// ListAccountingPayments exports payments with the invoices that each paid or, when voided, reopened.
func ListAccountingPayments(ctx context.Context, ledger Ledger, params AccountingParams) (openapi.AccountingPaymentPage, error) {
	items, totalCount, err := queryAccountingPage[openapi.AccountingPayment](ctx, ledger, params, `
		SELECT posting.date::text, posting.sign < 0 AS is_void, received_date::text, method, reference,
			posting.sign * amount_cents AS amount_cents,
			(SELECT name FROM customers WHERE company_id = $1 AND id = posting.customer_id) AS customer_name,
			ARRAY(
				SELECT invoice.number FROM receivable_entries AS entry
				JOIN invoices AS invoice ON (invoice.company_id, invoice.id) = (entry.company_id, entry.invoice_id)
				WHERE entry.company_id = $1 AND entry.payment_id = posting.id AND entry.kind = posting.kind
				ORDER BY invoice.number
			) AS invoice_numbers
		FROM (
			SELECT *, entry_date AS date, 1 AS sign, 'payment' AS kind FROM payments
			UNION ALL
			SELECT *, void_date, -1, 'payment_void' FROM payments
		) AS posting
		WHERE company_id = $1 AND posting.date BETWEEN $2 AND $3`,
		"revision", "is_void")
	return openapi.AccountingPaymentPage{Items: items, TotalCount: totalCount}, err
}

// ListAccountingCreditNotes exports credit notes with their tax.
func ListAccountingCreditNotes(ctx context.Context, ledger Ledger, params AccountingParams) (openapi.AccountingCreditNotePage, error) {
	items, totalCount, err := queryAccountingPage[openapi.AccountingCreditNote](ctx, ledger, params, `
		SELECT posting.date, posting.sign < 0 AS is_void, number, invoice_number, customer_name, reason,
			posting.sign * subtotal_cents AS subtotal_cents, posting.sign * tax_cents AS tax_cents,
			posting.sign * total_cents AS total_cents
		FROM (`+selectCreditNotes+`) AS credit_note, LATERAL (VALUES (issue_date, 1), (void_date, -1)) AS posting (date, sign)
		WHERE posting.date::date BETWEEN $2 AND $3`,
		"number", "is_void")
	return openapi.AccountingCreditNotePage{Items: items, TotalCount: totalCount}, err
}

func queryAccountingPage[Row any](
	ctx context.Context,
	ledger Ledger,
	params AccountingParams,
	sql string,
	sortColumns ...string,
) ([]Row, int, error) {
	if err := validateDateRange(params.From, params.To); err != nil {
		return nil, 0, err
	}
	return database.QueryPage[Row](ctx, ledger, database.PageQuery{
		SQL:         sql,
		Args:        []any{ledger.companyID, params.From, params.To},
		SortColumns: append([]string{"posting.date"}, sortColumns...),
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
}
