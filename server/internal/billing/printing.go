package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/pdf"
	"wrenchline/server/internal/photos"
)

const maxConcurrentPhotoReads = 8

// Printer renders billing documents and service reports as PDF.
type Printer struct {
	DB     *database.DB
	Photos *photos.Store
}

// printout is everything that the database holds for one document.
type printout[Content any] struct {
	content Content
	issuer  pdf.Issuer
	photos  []pdf.Photo
}

// PrintInvoice renders an invoice from its frozen snapshot, or a preview of a draft.
func (p Printer) PrintInvoice(ctx context.Context, actor database.Actor, id uuid.UUID) ([]byte, error) {
	invoice, err := ReadLedger(ctx, p.DB, actor, loadInvoicePrintout, id)
	if err != nil {
		return nil, err
	}
	return p.renderInvoice(ctx, invoice)
}

// PrintCreditNote renders a credit note.
func (p Printer) PrintCreditNote(ctx context.Context, actor database.Actor, id uuid.UUID) ([]byte, error) {
	creditNote, err := ReadLedger(ctx, p.DB, actor, getCreditNote, id)
	if err != nil {
		return nil, err
	}
	invoice, err := ReadLedger(ctx, p.DB, actor, loadInvoicePrintout, creditNote.InvoiceID)
	if err != nil {
		return nil, err
	}
	return pdf.RenderCreditNote(invoice.issuer, creditNote, invoice.content)
}

// PrintStatement renders a customer's statement.
func (p Printer) PrintStatement(ctx context.Context, actor database.Actor, query StatementQuery) ([]byte, error) {
	statement, err := ReadLedger(ctx, p.DB, actor, loadStatementPrintout, query)
	if err != nil {
		return nil, err
	}
	return pdf.RenderStatement(statement.issuer, statement.content)
}

// PrintServiceReport renders the report of a call or PM job.
func (p Printer) PrintServiceReport(ctx context.Context, actor database.Actor, jobID uuid.UUID) ([]byte, error) {
	report, err := ReadLedger(ctx, p.DB, actor, loadServiceReportPrintout, jobID)
	if err != nil {
		return nil, err
	}
	if err := p.readPhotoContents(ctx, report.photos); err != nil {
		return nil, err
	}
	return pdf.RenderServiceReport(report.issuer, report.content, report.photos)
}

func (p Printer) renderInvoice(ctx context.Context, invoice printout[openapi.Invoice]) ([]byte, error) {
	if err := p.readPhotoContents(ctx, invoice.photos); err != nil {
		return nil, err
	}
	return pdf.RenderInvoice(invoice.issuer, invoice.content, invoice.photos)
}

func (p Printer) readPhotoContents(ctx context.Context, printedPhotos []pdf.Photo) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentPhotoReads)
	for index, photo := range printedPhotos {
		group.Go(func() (err error) {
			printedPhotos[index].Content, err = p.Photos.ReadPhoto(ctx, photo.StorageKey, openapi.PhotoSizeFull)
			return err
		})
	}
	return group.Wait()
}

func loadInvoicePrintout(ctx context.Context, ledger Ledger, id uuid.UUID) (invoice printout[openapi.Invoice], err error) {
	if invoice.content, err = GetInvoice(ctx, ledger, id); err != nil {
		return invoice, err
	}
	err = ledger.QueryRow(ctx, `SELECT damage_photos FROM invoice_details WHERE company_id = $1 AND id = $2`,
		ledger.companyID, id).Scan(&invoice.photos)
	if err != nil {
		return invoice, fmt.Errorf("read damage photos of invoice %s: %w", id, err)
	}
	invoice.issuer, err = scanIssuer(ledger.QueryRow(ctx,
		`SELECT company_name, company_address, currency, time_zone FROM invoice_details WHERE company_id = $1 AND id = $2`,
		ledger.companyID, id))
	return invoice, err
}

func loadStatementPrintout(ctx context.Context, ledger Ledger, query StatementQuery) (statement printout[openapi.Statement], err error) {
	if statement.content, err = GetStatement(ctx, ledger, query); err != nil {
		return statement, err
	}
	statement.issuer, err = loadCurrentIssuer(ctx, ledger)
	return statement, err
}

func loadCurrentIssuer(ctx context.Context, ledger Ledger) (pdf.Issuer, error) {
	return scanIssuer(ledger.QueryRow(ctx, `SELECT name, address, currency, time_zone FROM companies WHERE id = $1`, ledger.companyID))
}

func scanIssuer(row pgx.Row) (issuer pdf.Issuer, err error) {
	var timeZone string
	if err := row.Scan(&issuer.Name, &issuer.Address, &issuer.Currency, &timeZone); err != nil {
		return issuer, fmt.Errorf("read document issuer: %w", err)
	}
	issuer.Location, err = time.LoadLocation(timeZone)
	return issuer, err
}
