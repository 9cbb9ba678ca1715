package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// maxInvoiceCents equals the maximum of PositiveCents, so one payment can settle any invoice.
const maxInvoiceCents = 9_999_999_999

// invoiceState is what the write operations check before they change an invoice.
type invoiceState struct {
	ID                uuid.UUID
	CustomerID        uuid.UUID
	Status            string
	TotalCents        int64
	TaxCents          int64
	BalanceCents      int64
	CreditedCents     int64
	CreditedTaxCents  int64
	LineCount         int
	UnpricedLineCount int
	IsJobOpen         bool
}

// IssueInvoice gives a draft the next number and freezes its parties, currency, tax and photos.
func IssueInvoice(ctx context.Context, tx *database.CompanyTx, payload openapi.IssueInvoicePayload) error {
	draft, err := requireDraft(ctx, tx, payload.InvoiceID)
	if err != nil {
		return err
	}
	if err := validateDraft(draft, payload.ExpectedTotalCents); err != nil {
		return err
	}
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	// The company lock serializes issuing, so the numbers have no gaps or duplicates.
	_, err = tx.Exec(ctx, `
		UPDATE invoices SET status = 'issued', issue_date = $3,
			number = coalesce(
				(SELECT max(number) + 1 FROM invoices WHERE company_id = $1),
				(SELECT first_invoice_number FROM companies WHERE id = $1)),
			(due_date, company_name, company_address, customer_name, customer_address, time_zone, currency,
				tax_rate_percent, subtotal_cents, tax_cents, total_cents, damage_photos) = (
				SELECT $3::date + payment_terms_days, company_name, company_address, customer_name, customer_address,
					time_zone, currency, tax_rate_percent, subtotal_cents, tax_cents, total_cents, damage_photos
				FROM invoice_details WHERE company_id = $1 AND id = $2)
		WHERE company_id = $1 AND id = $2`, tx.CompanyID, draft.ID, ledger.today)
	if err != nil {
		return fmt.Errorf("issue invoice %s: %w", draft.ID, err)
	}
	return ledger.postEntries(ctx, draft.CustomerID, openapi.LedgerEntryKindInvoice,
		entry{InvoiceID: &draft.ID, AmountCents: draft.TotalCents})
}

func validateDraft(draft invoiceState, expectedTotalCents int64) error {
	switch {
	case draft.IsJobOpen:
		// Issuing would freeze the labor and parts of a job that a technician is working on.
		return apperror.New(openapi.ErrorCodeJobNotBillable, "the job of invoice %s was reopened", draft.ID)
	case draft.LineCount == 0:
		return apperror.New(openapi.ErrorCodeInvoiceEmpty, "invoice %s has no lines", draft.ID)
	case draft.UnpricedLineCount > 0:
		return apperror.New(openapi.ErrorCodeInvoiceUnpriced, "invoice %s has %d lines without a price", draft.ID, draft.UnpricedLineCount)
	case draft.TaxCents < 0 || draft.TotalCents < draft.TaxCents || draft.TotalCents > maxInvoiceCents:
		return apperror.New(openapi.ErrorCodeInvoiceTotalOutOfRange,
			"taxCents %d and totalCents %d must satisfy 0 <= tax <= total <= %d", draft.TaxCents, draft.TotalCents, maxInvoiceCents)
	case draft.TotalCents != expectedTotalCents:
		return apperror.New(openapi.ErrorCodeInvoiceTotalChanged,
			"expectedTotalCents %d differs from totalCents %d", expectedTotalCents, draft.TotalCents)
	}
	return nil
}

// VoidInvoice reverses an invoice as of today. Its payments become unapplied credit, and its work
// returns to Ready to bill.
func VoidInvoice(ctx context.Context, tx *database.CompanyTx, payload openapi.VoidInvoicePayload) error {
	invoice, err := requireIssuedInvoice(ctx, tx, payload.InvoiceID)
	if err != nil {
		return err
	}
	if invoice.CreditedCents > 0 {
		return apperror.New(openapi.ErrorCodeInvoiceHasCreditNotes, "invoice %s has credit notes that are not voided", invoice.ID)
	}
	ledger, err := openLedger(ctx, tx, tx.CompanyID, tx.Now)
	if err != nil {
		return err
	}
	if err := releasePayments(ctx, ledger, invoice); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE invoices SET status = 'void', void_date = $3, void_reason = btrim($4) WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, invoice.ID, ledger.today, payload.Reason)
	if err != nil {
		return fmt.Errorf("void invoice %s: %w", invoice.ID, err)
	}
	_, err = tx.Exec(ctx, `DELETE FROM job_settlements WHERE company_id = $1 AND invoice_id = $2`, tx.CompanyID, invoice.ID)
	if err != nil {
		return fmt.Errorf("delete settlements of invoice %s: %w", invoice.ID, err)
	}
	return ledger.postEntries(ctx, invoice.CustomerID, openapi.LedgerEntryKindInvoiceVoid,
		entry{InvoiceID: &invoice.ID, AmountCents: -invoice.TotalCents})
}

func requireDraft(ctx context.Context, tx *database.CompanyTx, invoiceID uuid.UUID) (invoiceState, error) {
	invoice, err := loadInvoiceState(ctx, tx, invoiceID)
	if err == nil && invoice.Status != "draft" {
		return invoice, apperror.New(openapi.ErrorCodeInvoiceNotDraft, "invoice %s has status %s", invoiceID, invoice.Status)
	}
	return invoice, err
}

func requireIssuedInvoice(ctx context.Context, tx *database.CompanyTx, invoiceID uuid.UUID) (invoiceState, error) {
	invoice, err := loadInvoiceState(ctx, tx, invoiceID)
	if err == nil && invoice.Status != "issued" {
		return invoice, apperror.New(openapi.ErrorCodeInvoiceNotIssued, "invoice %s has status %s", invoiceID, invoice.Status)
	}
	return invoice, err
}

func loadInvoiceState(ctx context.Context, tx *database.CompanyTx, invoiceID uuid.UUID) (invoiceState, error) {
	invoice, err := database.QueryRecord[invoiceState](ctx, tx, `
		SELECT id, customer_id, status, total_cents, tax_cents, balance_cents, lines.*, credits.*,
			(SELECT closed_at IS NULL FROM jobs WHERE company_id = $1 AND id = invoice_details.job_id) AS is_job_open
		FROM invoice_details,
			(SELECT count(*) AS line_count, count(*) - count(unit_price_cents) AS unpriced_line_count
				FROM invoice_lines WHERE company_id = $1 AND invoice_id = $2) AS lines,
			(SELECT coalesce(sum(total_cents), 0) AS credited_cents, coalesce(sum(tax_cents), 0) AS credited_tax_cents
				FROM credit_notes WHERE company_id = $1 AND invoice_id = $2 AND void_date IS NULL) AS credits
		WHERE company_id = $1 AND id = $2`, tx.CompanyID, invoiceID)
	return invoice, database.MapNotFound(err, "invoiceId", invoiceID)
}
