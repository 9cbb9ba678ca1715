package billing

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/pdf"
)

// maxAttachmentBytes keeps the Base64-encoded message under the 25 MB that most relays accept.
const maxAttachmentBytes = 17 << 20

// EmailInvoice queues an issued invoice's PDF for request.Recipient. A repeated request.ID queues nothing.
// It is not an outbox operation, because rendering must not hold the company lock.
func (p Printer) EmailInvoice(ctx context.Context, actor database.Actor, id uuid.UUID, request openapi.InvoiceEmailRequest) error {
	if err := mail.ValidateAddress("recipient", request.Recipient); err != nil {
		return err
	}
	invoice, err := ReadLedger(ctx, p.DB, actor, loadInvoicePrintout, id)
	if err != nil {
		return err
	}
	if status := invoice.content.Status; status == openapi.InvoiceStatusDraft || status == openapi.InvoiceStatusVoid {
		return apperror.New(openapi.ErrorCodeInvoiceNotIssued, "invoice %s has status %s", id, status)
	}
	content, err := p.renderInvoice(ctx, invoice)
	if err != nil {
		return err
	}
	if len(content) > maxAttachmentBytes {
		return apperror.New(openapi.ErrorCodeAttachmentTooLarge, "PDF of %d bytes exceeds %d bytes", len(content), maxAttachmentBytes)
	}

	message := buildInvoiceMessage(invoice.content, request, content)
	return database.RunCompanyTx(ctx, p.DB, actor, func(tx *database.CompanyTx) error {
		result, err := tx.Exec(ctx, `
			INSERT INTO invoice_emails (company_id, invoice_id, id, recipient, queued_at)
			VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`, tx.CompanyID, id, request.ID, message.To, tx.Now)
		if err != nil {
			return fmt.Errorf("insert email of invoice %s: %w", id, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		return mail.QueueMessage(ctx, tx, message)
	})
}

func buildInvoiceMessage(invoice openapi.Invoice, request openapi.InvoiceEmailRequest, content []byte) mail.Message {
	body := fmt.Sprintf("%s\n\nInvoice %d for %s is attached.\n\n%s\nTotal: %s\nBalance due: %s\nDue date: %s\n\n%s\n%s",
		request.Message, *invoice.Number, invoice.CustomerName, invoice.MachineTitle,
		pdf.FormatMoney(invoice.TotalCents, invoice.Currency), pdf.FormatMoney(invoice.BalanceCents, invoice.Currency),
		pdf.FormatDate(*invoice.DueDate), invoice.CompanyName, invoice.CompanyAddress)
	return mail.Message{
		To:         strings.TrimSpace(request.Recipient),
		Subject:    fmt.Sprintf("Invoice %d from %s", *invoice.Number, invoice.CompanyName),
		Body:       strings.TrimSpace(body),
		Attachment: mail.Attachment{FileName: fmt.Sprintf("invoice-%d.pdf", *invoice.Number), Content: content},
	}
}
