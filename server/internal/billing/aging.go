package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// agingColumns sums receivable_entries by days past due on the date $2.
const agingColumns = `
	coalesce(sum(amount_cents) FILTER (WHERE due_date >= $2::date), 0) AS current_cents,
	coalesce(sum(amount_cents) FILTER (WHERE $2 - due_date BETWEEN 1 AND 30), 0) AS days_1_to_30_cents,
	coalesce(sum(amount_cents) FILTER (WHERE $2 - due_date BETWEEN 31 AND 60), 0) AS days_31_to_60_cents,
	coalesce(sum(amount_cents) FILTER (WHERE $2 - due_date BETWEEN 61 AND 90), 0) AS days_61_to_90_cents,
	coalesce(sum(amount_cents) FILTER (WHERE $2 - due_date > 90), 0) AS over_90_cents,
	coalesce(sum(amount_cents) FILTER (WHERE due_date IS NULL), 0) AS credit_cents,
	coalesce(sum(amount_cents), 0) AS total_cents`

// GetAging returns the customers who had an unpaid invoice or unapplied credit at the end of asOfDate.
func GetAging(ctx context.Context, ledger Ledger, asOfDate string) (openapi.Aging, error) {
	type agingRow struct {
		openapi.AgingAmounts
		CustomerID   uuid.UUID
		CustomerName string
	}
	rows, err := database.QueryRecords[agingRow](ctx, ledger, `
		SELECT customer.name AS customer_name, aging.*
		FROM (
			SELECT customer_id, `+agingColumns+`
			FROM receivable_entries WHERE company_id = $1 AND entry_date <= $2 GROUP BY customer_id
		) AS aging
		JOIN customers AS customer ON customer.company_id = $1 AND customer.id = aging.customer_id
		WHERE total_cents <> 0 OR credit_cents <> 0
		ORDER BY lower(customer.name)`, ledger.companyID, asOfDate)

	aging := openapi.Aging{Customers: make([]openapi.CustomerAging, len(rows))}
	for index, row := range rows {
		aging.Customers[index] = openapi.CustomerAging{
			CustomerID:   row.CustomerID,
			CustomerName: row.CustomerName,
			Amounts:      row.AgingAmounts,
		}
		aging.Totals.CurrentCents += row.CurrentCents
		aging.Totals.Days1To30Cents += row.Days1To30Cents
		aging.Totals.Days31To60Cents += row.Days31To60Cents
		aging.Totals.Days61To90Cents += row.Days61To90Cents
		aging.Totals.Over90Cents += row.Over90Cents
		aging.Totals.CreditCents += row.CreditCents
		aging.Totals.TotalCents += row.TotalCents
	}
	return aging, err
}

// GetCustomerBalance returns what a customer owes now: their unpaid invoices less their unapplied credit.
func GetCustomerBalance(ctx context.Context, ledger Ledger, customerID uuid.UUID) (openapi.CustomerBalance, error) {
	balance, err := database.QueryRecord[openapi.CustomerBalance](ctx, ledger, `
		SELECT unpaid_cents - available_credit_cents AS balance_cents, overdue_cents, available_credit_cents
		FROM customers,
			(SELECT coalesce(sum(balance_cents), 0) AS unpaid_cents,
					coalesce(sum(balance_cents) FILTER (WHERE due_date < $3), 0) AS overdue_cents
				FROM invoices WHERE company_id = $1 AND customer_id = $2) AS invoiced,
			(SELECT coalesce(-sum(amount_cents), 0) AS available_credit_cents
				FROM receivable_entries WHERE company_id = $1 AND customer_id = $2 AND invoice_id IS NULL) AS unapplied
		WHERE company_id = $1 AND id = $2`, ledger.companyID, customerID, ledger.today)
	if err != nil {
		return balance, database.MapNotFound(err, "id", customerID)
	}
	balance.UnpaidInvoices, err = listUnpaidInvoices(ctx, ledger, customerID)
	return balance, err
}
