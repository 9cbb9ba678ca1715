package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// selectDescribedEntries words the rows of a preceding WITH query named entry, in which $1 is the company id.
const selectDescribedEntries = `
	SELECT entry.sequence_number, entry.entry_date::text AS date, entry.kind, entry.invoice_id, entry.payment_id,
		entry.credit_note_id, credit_note.number AS credit_note_number, entry.amount_cents, entry.balance_cents,
		CASE
			WHEN entry.kind IN ('invoice', 'invoice_void') THEN invoice.void_date
			ELSE coalesce(payment.void_date, credit_note.void_date)
		END IS NOT NULL AS is_voided,
		CASE
			WHEN entry.kind IN ('invoice_void', 'payment_void', 'credit_note_void') THEN 'Voided: '
			WHEN entry.kind = 'transfer' AND entry.amount_cents < 0 THEN 'Credit applied: '
			WHEN entry.kind = 'transfer' THEN 'Moved to credit: '
			ELSE ''
		END || CASE
			WHEN payment.id IS NOT NULL THEN concat_ws(' ', 'Payment', nullif(payment.reference, ''),
				'received ' || to_char(nullif(payment.received_date, entry.entry_date), 'Mon FMDD, YYYY'))
			WHEN credit_note.id IS NOT NULL THEN 'Credit note CN-' || credit_note.number
			ELSE concat_ws(' · ', 'Invoice ' || invoice.number, nullif(invoice.customer_reference, ''),
				'due ' || to_char(invoice.due_date, 'Mon FMDD, YYYY'))
		END AS description
	FROM entry
	LEFT JOIN invoices AS invoice ON invoice.company_id = $1 AND invoice.id = entry.invoice_id
	LEFT JOIN payments AS payment ON payment.company_id = $1 AND payment.id = entry.payment_id
	LEFT JOIN credit_notes AS credit_note ON credit_note.company_id = $1 AND credit_note.id = entry.credit_note_id
	ORDER BY entry.sequence_number`

// StatementQuery selects a customer and an inclusive range of dates.
type StatementQuery struct {
	CustomerID uuid.UUID
	FromDate   string
	ToDate     string
}

// GetStatement lists a customer's invoices, payments, credit notes and voids with a running balance.
// A payment across several invoices is one row.
func GetStatement(ctx context.Context, ledger Ledger, query StatementQuery) (openapi.Statement, error) {
	if err := validateDateRange(query.FromDate, query.ToDate); err != nil {
		return openapi.Statement{}, err
	}
	statement, err := database.QueryRecord[openapi.Statement](ctx, ledger, `
		SELECT name AS customer_name, billing_address AS customer_address, (
			SELECT coalesce(sum(amount_cents), 0) FROM receivable_entries WHERE company_id = $1 AND customer_id = $2 AND entry_date < $3
		) AS opening_balance_cents
		FROM customers WHERE company_id = $1 AND id = $2`, ledger.companyID, query.CustomerID, query.FromDate)
	if err != nil {
		return statement, database.MapNotFound(err, "id", query.CustomerID)
	}
	statement.FromDate, statement.ToDate = query.FromDate, query.ToDate

	statement.Entries, err = database.QueryRecords[openapi.LedgerEntry](ctx, ledger, `
		WITH entry AS (
			SELECT entry_date, kind, payment_id, credit_note_id,
				CASE WHEN kind IN ('invoice', 'invoice_void') THEN invoice_id END AS invoice_id,
				min(sequence_number) AS sequence_number, sum(amount_cents) AS amount_cents,
				$5::bigint + sum(sum(amount_cents)) OVER (ORDER BY min(sequence_number)) AS balance_cents
			FROM receivable_entries
			WHERE company_id = $1 AND customer_id = $2 AND entry_date BETWEEN $3 AND $4 AND kind <> 'transfer'
			GROUP BY 1, 2, 3, 4, 5
		)`+selectDescribedEntries, ledger.companyID, query.CustomerID, query.FromDate, query.ToDate, statement.OpeningBalanceCents)
	if err != nil {
		return statement, err
	}
	statement.ClosingBalanceCents = statement.OpeningBalanceCents
	if entryCount := len(statement.Entries); entryCount > 0 {
		statement.ClosingBalanceCents = statement.Entries[entryCount-1].BalanceCents
	}

	statement.Aging, err = database.QueryRecord[openapi.AgingAmounts](ctx, ledger,
		`SELECT `+agingColumns+` FROM receivable_entries WHERE company_id = $1 AND entry_date <= $2 AND customer_id = $3`,
		ledger.companyID, query.ToDate, query.CustomerID)
	return statement, err
}

func validateDateRange(fromDate, toDate string) error {
	if fromDate > toDate {
		return apperror.NewField(openapi.ErrorCodeFieldOutOfRange, "to", "to %s is before from %s", toDate, fromDate)
	}
	return nil
}
