package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const selectPayments = `
	SELECT payment.id, customer_id, customer.name AS customer_name, amount_cents, method, reference,
		received_date::text, void_date::text, void_reason,
		(SELECT coalesce(-sum(amount_cents) FILTER (WHERE invoice_id IS NULL), 0)
			FROM receivable_entries WHERE company_id = $1 AND payment_id = payment.id) AS unapplied_cents,
		to_json(ARRAY(
			SELECT json_build_object('invoiceId', invoice.id, 'invoiceNumber', invoice.number, 'amountCents', -sum(entry.amount_cents))
			FROM receivable_entries AS entry
			JOIN invoices AS invoice ON (invoice.company_id, invoice.id) = (entry.company_id, entry.invoice_id)
			WHERE entry.company_id = $1 AND entry.payment_id = payment.id
			GROUP BY invoice.id, invoice.number HAVING sum(entry.amount_cents) < 0 ORDER BY invoice.number
		)) AS paid_invoices
	FROM payments AS payment
	LEFT JOIN customers AS customer ON (customer.company_id, customer.id) = (payment.company_id, payment.customer_id)
	WHERE payment.company_id = $1`

// ListPayments returns one page of payments, including voided ones.
func ListPayments(ctx context.Context, ledger Ledger, params openapi.ListPaymentsParams) (openapi.PaymentPage, error) {
	items, totalCount, err := database.QueryPage[openapi.Payment](ctx, ledger, database.PageQuery{
		SQL: selectPayments + `
			AND ($2::uuid IS NULL OR customer_id = $2)
			AND ($3::text IS NULL OR payment.search_text LIKE lower($3)
				OR customer_id IN (SELECT id FROM customers WHERE company_id = $1 AND name ILIKE $3))`,
		Args:        []any{ledger.companyID, params.CustomerID, database.BuildSearchPattern(params.Search)},
		SortColumns: []string{"revision"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.PaymentPage{Items: items, TotalCount: totalCount}, err
}

// RecordPayment applies a payment to the customer's invoices and keeps the remainder as unapplied credit.
func RecordPayment(ctx context.Context, tx *database.CompanyTx, payload openapi.RecordPaymentPayload) error {
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	receivedDate := openapi.GetValueOr(payload.ReceivedDate, ledger.today)
	if receivedDate > ledger.today {
		return apperror.NewField(openapi.ErrorCodeDateInFuture, "receivedDate", "receivedDate %s is after %s", receivedDate, ledger.today)
	}
	allocations := openapi.GetValue(payload.Allocations)
	if payload.Allocations == nil {
		allocations, err = allocateByDueDate(ctx, ledger, payload)
	} else {
		err = validateAllocations(ctx, tx, payload)
	}
	if err != nil {
		return err
	}

	_, err = tx.Exec(ctx, `
		INSERT INTO payments (company_id, id, customer_id, amount_cents, method, reference, received_date, entry_date, revision)
		VALUES ($1, $2, $3, $4, $5, btrim($6), $7, $8, $9)`,
		tx.CompanyID, payload.ID, payload.CustomerID, payload.AmountCents, payload.Method, openapi.GetValue(payload.Reference),
		receivedDate, ledger.today, tx.Revision)
	if err != nil {
		return fmt.Errorf("insert payment %s: %w", payload.ID, err)
	}
	return ledger.postEntries(ctx, payload.CustomerID, openapi.LedgerEntryKindPayment,
		buildAllocationEntries(entrySource{PaymentID: &payload.ID}, payload.AmountCents, allocations)...)
}

// VoidPayment reverses a payment as of today, which restores the balances that it paid.
func VoidPayment(ctx context.Context, tx *database.CompanyTx, payload openapi.VoidPaymentPayload) error {
	payment, err := database.QueryRecord[openapi.Payment](ctx, tx, selectPayments+` AND payment.id = $2`, tx.CompanyID, payload.PaymentID)
	if err != nil {
		return database.MapNotFound(err, "paymentId", payload.PaymentID)
	}
	if payment.VoidDate != nil {
		return apperror.New(openapi.ErrorCodeAlreadyVoided, "payment %s was voided on %s", payment.ID, *payment.VoidDate)
	}
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE payments SET void_date = $3, void_reason = btrim($4) WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payment.ID, ledger.today, payload.Reason)
	if err != nil {
		return fmt.Errorf("void payment %s: %w", payment.ID, err)
	}
	return ledger.reverseEntries(ctx, payment.CustomerID, openapi.LedgerEntryKindPaymentVoid, entrySource{PaymentID: &payment.ID})
}

func allocateByDueDate(ctx context.Context, ledger Ledger, payload openapi.RecordPaymentPayload) ([]openapi.Allocation, error) {
	invoices, err := listUnpaidInvoices(ctx, ledger, payload.CustomerID)
	if err != nil {
		return nil, err
	}
	allocations := make([]openapi.Allocation, len(invoices))
	remainingCents := payload.AmountCents
	for index, invoice := range invoices {
		allocations[index] = openapi.Allocation{InvoiceID: invoice.ID, AmountCents: min(invoice.BalanceCents, remainingCents)}
		remainingCents -= allocations[index].AmountCents
	}
	return allocations, nil
}

func validateAllocations(ctx context.Context, tx *database.CompanyTx, payload openapi.RecordPaymentPayload) error {
	var totalCents int64
	centsByInvoiceID := map[uuid.UUID]int64{}
	for index, allocation := range *payload.Allocations {
		invoice, err := requireIssuedInvoice(ctx, tx, allocation.InvoiceID)
		if err != nil {
			return err
		}
		if invoice.CustomerID != payload.CustomerID {
			return apperror.NewField(openapi.ErrorCodeFieldInvalid, fmt.Sprintf("allocations.%d.invoiceId", index),
				"invoice %s does not belong to customer %s", invoice.ID, payload.CustomerID)
		}
		totalCents += allocation.AmountCents
		centsByInvoiceID[invoice.ID] += allocation.AmountCents
		if err := checkBalance(invoice, fmt.Sprintf("allocations.%d.amountCents", index), centsByInvoiceID[invoice.ID]); err != nil {
			return err
		}
	}
	if totalCents > payload.AmountCents {
		return apperror.NewField(openapi.ErrorCodeAllocationsExceedPayment, "amountCents",
			"allocations total %d, which exceeds amountCents %d", totalCents, payload.AmountCents)
	}
	return nil
}

func checkBalance(invoice invoiceState, field string, amountCents int64) error {
	if amountCents > invoice.BalanceCents {
		return apperror.NewField(openapi.ErrorCodeAmountExceedsBalance, field,
			"%s %d exceeds balanceCents %d of invoice %s", field, amountCents, invoice.BalanceCents, invoice.ID)
	}
	return nil
}
