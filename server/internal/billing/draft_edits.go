package billing

import (
	"context"
	"fmt"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// UpdateInvoiceDraft changes a draft's customer, reference and note.
func UpdateInvoiceDraft(ctx context.Context, tx *database.CompanyTx, payload openapi.UpdateInvoiceDraftPayload) error {
	if _, err := requireDraft(ctx, tx, payload.InvoiceID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE invoices SET customer_id = $3, customer_reference = btrim($4), note = btrim($5)
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.InvoiceID, payload.CustomerID, payload.CustomerReference, payload.Note)
	if err != nil {
		return fmt.Errorf("update draft %s: %w", payload.InvoiceID, err)
	}
	return nil
}

// DeleteInvoiceDraft deletes a draft, which returns its work to Ready to bill.
func DeleteInvoiceDraft(ctx context.Context, tx *database.CompanyTx, payload openapi.DeleteInvoiceDraftPayload) error {
	if _, err := requireDraft(ctx, tx, payload.InvoiceID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM invoices WHERE company_id = $1 AND id = $2`, tx.CompanyID, payload.InvoiceID); err != nil {
		return fmt.Errorf("delete draft %s: %w", payload.InvoiceID, err)
	}
	return nil
}

// SaveInvoiceLine adds a line to a draft or changes one.
func SaveInvoiceLine(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveInvoiceLinePayload) error {
	if _, err := requireDraft(ctx, tx, payload.InvoiceID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO invoice_lines (company_id, invoice_id, id, kind, description, quantity, unit_price_cents, is_taxable)
		VALUES ($1, $2, $3, $4, btrim($5), $6, $7, $8)
		ON CONFLICT (company_id, invoice_id, id) DO UPDATE
		SET description = excluded.description, quantity = excluded.quantity,
			unit_price_cents = excluded.unit_price_cents, is_taxable = excluded.is_taxable`,
		tx.CompanyID, payload.InvoiceID, payload.ID, payload.Kind, payload.Description, payload.Quantity,
		payload.UnitPriceCents, payload.IsTaxable)
	if database.IsConstraintViolation(err, "invoice_lines_whole_minutes") {
		return apperror.NewField(
			openapi.ErrorCodeFieldInvalid,
			"quantity",
			"quantity %v is not a whole number of minutes",
			payload.Quantity,
		)
	}
	if err != nil {
		return fmt.Errorf("save invoice line %s: %w", payload.ID, err)
	}
	return nil
}

// RemoveInvoiceLine removes a line from a draft. Its work stays settled, at no charge.
func RemoveInvoiceLine(ctx context.Context, tx *database.CompanyTx, payload openapi.RemoveInvoiceLinePayload) error {
	if _, err := requireDraft(ctx, tx, payload.InvoiceID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `DELETE FROM invoice_lines WHERE company_id = $1 AND invoice_id = $2 AND id = $3`,
		tx.CompanyID, payload.InvoiceID, payload.LineID)
	if err != nil {
		return fmt.Errorf("delete invoice line %s: %w", payload.LineID, err)
	}
	return nil
}
