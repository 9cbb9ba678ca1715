package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const selectCreditNotes = `
	SELECT credit_note.id, credit_note.number, invoice_id, invoice.number AS invoice_number, customer_id, customer_name,
		credit_note.issue_date::text, reason, credit_note.total_cents - credit_note.tax_cents AS subtotal_cents,
		credit_note.tax_cents, credit_note.total_cents, credit_note.void_date::text, credit_note.void_reason
	FROM credit_notes AS credit_note
	JOIN invoices AS invoice ON (invoice.company_id, invoice.id) = (credit_note.company_id, credit_note.invoice_id)
	WHERE credit_note.company_id = $1`

// ListCreditNotes returns one page of credit notes, including voided ones.
func ListCreditNotes(ctx context.Context, ledger Ledger, params openapi.ListCreditNotesParams) (openapi.CreditNotePage, error) {
	items, totalCount, err := database.QueryPage[openapi.CreditNote](ctx, ledger, database.PageQuery{
		SQL: selectCreditNotes + `
			AND ($2::text IS NULL OR concat_ws(' ', 'CN-' || credit_note.number, invoice.number, customer_name, reason) ILIKE $2)`,
		Args:        []any{ledger.companyID, database.BuildSearchPattern(params.Search)},
		SortColumns: []string{"credit_note.number"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.CreditNotePage{Items: items, TotalCount: totalCount}, err
}

// IssueCreditNote reduces what the customer owes for an invoice. The part that is already paid becomes unapplied credit.
func IssueCreditNote(ctx context.Context, tx *database.CompanyTx, payload openapi.IssueCreditNotePayload) error {
	invoice, err := requireIssuedInvoice(ctx, tx, payload.InvoiceID)
	if err != nil {
		return err
	}
	if creditableCents := invoice.TotalCents - invoice.CreditedCents; payload.AmountCents > creditableCents {
		return apperror.NewField(openapi.ErrorCodeAmountExceedsInvoice, "amountCents",
			"amountCents %d exceeds creditableCents %d", payload.AmountCents, creditableCents)
	}
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO credit_notes (company_id, id, invoice_id, issue_date, reason, total_cents, tax_cents, number)
		VALUES ($1, $2, $3, $4, btrim($5), $6, $7, (SELECT coalesce(max(number), 0) + 1 FROM credit_notes WHERE company_id = $1))`,
		tx.CompanyID, payload.ID, invoice.ID, ledger.today, payload.Reason, payload.AmountCents,
		calculateCreditTaxCents(invoice, payload.AmountCents))
	if err != nil {
		return fmt.Errorf("insert credit note %s: %w", payload.ID, err)
	}
	allocations := []openapi.Allocation{{InvoiceID: invoice.ID, AmountCents: min(payload.AmountCents, invoice.BalanceCents)}}
	return ledger.postEntries(ctx, invoice.CustomerID, openapi.LedgerEntryKindCreditNote,
		buildAllocationEntries(entrySource{CreditNoteID: &payload.ID}, payload.AmountCents, allocations)...)
}

// VoidCreditNote reverses a credit note as of today.
func VoidCreditNote(ctx context.Context, tx *database.CompanyTx, payload openapi.VoidCreditNotePayload) error {
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	creditNote, err := getCreditNote(ctx, ledger, payload.CreditNoteID)
	if err != nil {
		return err
	}
	if creditNote.VoidDate != nil {
		return apperror.New(openapi.ErrorCodeAlreadyVoided, "credit note %s was voided on %s", creditNote.ID, *creditNote.VoidDate)
	}
	_, err = tx.Exec(ctx, `UPDATE credit_notes SET void_date = $3, void_reason = btrim($4) WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, creditNote.ID, ledger.today, payload.Reason)
	if err != nil {
		return fmt.Errorf("void credit note %s: %w", creditNote.ID, err)
	}
	source := entrySource{CreditNoteID: &creditNote.ID}
	return ledger.reverseEntries(ctx, creditNote.CustomerID, openapi.LedgerEntryKindCreditNoteVoid, source)
}

func getCreditNote(ctx context.Context, ledger Ledger, id uuid.UUID) (openapi.CreditNote, error) {
	creditNote, err := database.QueryRecord[openapi.CreditNote](ctx, ledger,
		selectCreditNotes+` AND credit_note.id = $2`, ledger.companyID, id)
	return creditNote, database.MapNotFound(err, "creditNoteId", id)
}

// calculateCreditTaxCents prorates the tax not yet credited, so credit notes that add up to the
// invoice's total also add up to its tax.
func calculateCreditTaxCents(invoice invoiceState, amountCents int64) int64 {
	remainingTax := decimal.NewFromInt(invoice.TaxCents - invoice.CreditedTaxCents)
	remainingTotal := decimal.NewFromInt(invoice.TotalCents - invoice.CreditedCents)
	return remainingTax.Mul(decimal.NewFromInt(amountCents)).DivRound(remainingTotal, 0).IntPart()
}
