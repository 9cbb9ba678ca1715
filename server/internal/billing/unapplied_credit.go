package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// credit is the part of a payment or credit note that is on one invoice, or is unapplied.
type credit struct {
	entrySource
	AmountCents int64
}

// ApplyCredit pays an invoice from the customer's unapplied credit, oldest first.
func ApplyCredit(ctx context.Context, tx *database.CompanyTx, payload openapi.ApplyCreditPayload) error {
	invoice, err := requireIssuedInvoice(ctx, tx, payload.InvoiceID)
	if err != nil {
		return err
	}
	if err := checkBalance(invoice, "amountCents", payload.AmountCents); err != nil {
		return err
	}
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	credits, err := listCredits(ctx, ledger, `customer_id = $2 AND invoice_id IS NULL`, invoice.CustomerID)
	if err != nil {
		return err
	}

	var transfers []entry
	remainingCents := payload.AmountCents
	for _, credit := range credits {
		if appliedCents := min(credit.AmountCents, remainingCents); appliedCents > 0 {
			transfers = append(transfers, buildTransfer(credit.entrySource, invoice, -appliedCents)...)
			remainingCents -= appliedCents
		}
	}
	if remainingCents > 0 {
		return apperror.NewField(openapi.ErrorCodeAmountExceedsCredit, "amountCents",
			"amountCents %d exceeds the unapplied credit by %d", payload.AmountCents, remainingCents)
	}
	return ledger.postEntries(ctx, invoice.CustomerID, openapi.LedgerEntryKindTransfer, transfers...)
}

// releasePayments moves everything paid on an invoice to the customer's unapplied credit.
func releasePayments(ctx context.Context, ledger Ledger, invoice invoiceState) error {
	credits, err := listCredits(ctx, ledger, `invoice_id = $2`, invoice.ID)
	if err != nil {
		return err
	}
	var transfers []entry
	for _, credit := range credits {
		transfers = append(transfers, buildTransfer(credit.entrySource, invoice, credit.AmountCents)...)
	}
	return ledger.postEntries(ctx, invoice.CustomerID, openapi.LedgerEntryKindTransfer, transfers...)
}

// buildTransfer changes an invoice's balance and offsets it in unapplied credit, so the customer's balance stays the same.
func buildTransfer(source entrySource, invoice invoiceState, balanceChangeCents int64) []entry {
	return []entry{
		{entrySource: source, InvoiceID: &invoice.ID, AmountCents: balanceChangeCents},
		{entrySource: source, AmountCents: -balanceChangeCents},
	}
}

// listCredits sums by source the entries that match condition, in which $2 is id.
func listCredits(ctx context.Context, ledger Ledger, condition string, id uuid.UUID) ([]credit, error) {
	return database.QueryRecords[credit](ctx, ledger, `
		SELECT payment_id, credit_note_id, -sum(amount_cents) AS amount_cents
		FROM receivable_entries WHERE company_id = $1 AND `+condition+`
		GROUP BY payment_id, credit_note_id HAVING sum(amount_cents) < 0
		ORDER BY min(sequence_number)`, ledger.companyID, id)
}
