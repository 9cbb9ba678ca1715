package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// Ledger is one company's receivables within a transaction.
type Ledger struct {
	database.Querier
	companyID uuid.UUID
	// today is the date in the company's time zone.
	today string
}

// entrySource is the payment or credit note behind an entry. Both ids are nil for an invoice and its void.
type entrySource struct {
	PaymentID    *uuid.UUID
	CreditNoteID *uuid.UUID
}

// entry changes the balance of an invoice or, when InvoiceID is nil, the unapplied credit of its source.
type entry struct {
	entrySource
	InvoiceID   *uuid.UUID
	AmountCents int64
}

// ReadLedger calls query in a snapshot, so that the balances and entries of its result agree.
func ReadLedger[Input, Result any](
	ctx context.Context,
	db *database.DB,
	actor database.Actor,
	query func(context.Context, Ledger, Input) (Result, error),
	input Input,
) (result Result, err error) {
	err = database.RunSnapshotTx(ctx, db, func(tx pgx.Tx) error {
		ledger, err := openLedger(ctx, tx, actor.CompanyID, db.Now())
		if err != nil {
			return err
		}
		result, err = query(ctx, ledger, input)
		return err
	})
	return result, err
}

func openLedger(ctx context.Context, q database.Querier, companyID uuid.UUID, now time.Time) (Ledger, error) {
	ledger := Ledger{Querier: q, companyID: companyID}
	err := q.QueryRow(ctx, `SELECT ($2::timestamptz AT TIME ZONE time_zone)::date::text FROM companies WHERE id = $1`,
		companyID, now).Scan(&ledger.today)
	if err != nil {
		return ledger, fmt.Errorf("read date of company %s: %w", companyID, err)
	}
	return ledger, nil
}

// postEntries is the only writer of entries and invoice balances. It dates every entry today, which
// keeps the aging and statements of past dates unchanged.
func (l Ledger) postEntries(ctx context.Context, customerID uuid.UUID, kind openapi.LedgerEntryKind, entries ...entry) error {
	for _, entry := range entries {
		_, err := l.Exec(ctx, `
			WITH invoice AS (
				UPDATE invoices SET balance_cents = balance_cents + $8 WHERE company_id = $1 AND id = $5 RETURNING due_date
			)
			INSERT INTO receivable_entries (company_id, customer_id, entry_date, kind, invoice_id, payment_id, credit_note_id,
				amount_cents, due_date)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, (SELECT due_date FROM invoice))`,
			l.companyID, customerID, l.today, kind, entry.InvoiceID, entry.PaymentID, entry.CreditNoteID, entry.AmountCents)
		if err != nil {
			return fmt.Errorf("post %s entry of customer %s: %w", kind, customerID, err)
		}
	}
	return nil
}

// reverseEntries cancels a payment or credit note wherever its amount is applied now.
func (l Ledger) reverseEntries(ctx context.Context, customerID uuid.UUID, kind openapi.LedgerEntryKind, source entrySource) error {
	reversals, err := database.QueryRecords[entry](ctx, l, `
		SELECT payment_id, credit_note_id, invoice_id, -sum(amount_cents) AS amount_cents
		FROM receivable_entries WHERE company_id = $1 AND (payment_id = $2 OR credit_note_id = $3)
		GROUP BY payment_id, credit_note_id, invoice_id HAVING sum(amount_cents) <> 0`,
		l.companyID, source.PaymentID, source.CreditNoteID)
	if err != nil {
		return err
	}
	return l.postEntries(ctx, customerID, kind, reversals...)
}

// buildAllocationEntries credits each allocated invoice, and keeps the rest of totalCents as unapplied credit.
func buildAllocationEntries(source entrySource, totalCents int64, allocations []openapi.Allocation) []entry {
	var entries []entry
	unappliedCents := totalCents
	for _, allocation := range allocations {
		if allocation.AmountCents > 0 {
			entries = append(entries, entry{entrySource: source, InvoiceID: &allocation.InvoiceID, AmountCents: -allocation.AmountCents})
			unappliedCents -= allocation.AmountCents
		}
	}
	if unappliedCents > 0 {
		entries = append(entries, entry{entrySource: source, AmountCents: -unappliedCents})
	}
	return entries
}
