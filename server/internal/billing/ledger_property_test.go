package billing_test

import (
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// TestMain makes the property test repeatable. The command line overrides both flags.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20260302", "rapid.checks": "25"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

func TestBalanceStatementAndAgingAgreeAfterAnySequence(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	rapid.Check(t, func(t *rapid.T) {
		model := &ledgerModel{shop: configureShop(server.CreateShop()), pastAging: map[string]openapi.Aging{}}
		t.Repeat(rapid.StateMachineActions(model))

		for date, expected := range model.pastAging {
			require.Equal(t, expected, model.shop.getAging(date), "aging as of %s", date)
		}
	})
}

type modelDocument struct {
	id          uuid.UUID
	amountCents int64
}

// ledgerModel sends random operations, and adds up the ones that the server accepts.
type ledgerModel struct {
	shop                            billingShop
	invoices, payments, creditNotes []modelDocument
	expectedBalanceCents            int64
	pastAging                       map[string]openapi.Aging
}

func (m *ledgerModel) IssueInvoice(t *rapid.T) {
	amountCents := drawAmount(t)
	m.invoices = append(m.invoices, modelDocument{m.shop.createInvoice(amountCents).ID, amountCents})
	m.expectedBalanceCents += amountCents
}

func (m *ledgerModel) RecordPayment(t *rapid.T) {
	amountCents := drawAmount(t)
	m.payments = append(m.payments, modelDocument{m.shop.recordPayment(amountCents), amountCents})
	m.expectedBalanceCents -= amountCents
}

func (m *ledgerModel) IssueCreditNote(t *rapid.T) {
	invoice := drawDocument(t, m.invoices)
	amountCents := rapid.Int64Range(1, invoice.amountCents).Draw(t, "amountCents")
	payload := buildCreditNotePayload(invoice.id, amountCents)
	if m.tryOperation(t, "issueCreditNote", payload, -amountCents) {
		m.creditNotes = append(m.creditNotes, modelDocument{payload["id"].(uuid.UUID), amountCents})
	}
}

func (m *ledgerModel) ApplyCredit(t *rapid.T) {
	m.tryOperation(t, "applyCredit", object{"invoiceId": drawDocument(t, m.invoices).id, "amountCents": drawAmount(t)}, 0)
}

func (m *ledgerModel) VoidInvoice(t *rapid.T) {
	invoice := drawDocument(t, m.invoices)
	m.tryOperation(t, "voidInvoice", object{"invoiceId": invoice.id, "reason": "Error"}, -invoice.amountCents)
}

func (m *ledgerModel) VoidPayment(t *rapid.T) {
	payment := drawDocument(t, m.payments)
	m.tryOperation(t, "voidPayment", object{"paymentId": payment.id, "reason": "Error"}, payment.amountCents)
}

func (m *ledgerModel) VoidCreditNote(t *rapid.T) {
	creditNote := drawDocument(t, m.creditNotes)
	m.tryOperation(t, "voidCreditNote", object{"creditNoteId": creditNote.id, "reason": "Error"}, creditNote.amountCents)
}

func (m *ledgerModel) AdvanceDate(t *rapid.T) {
	m.pastAging[m.getDate()] = m.shop.getAging(m.getDate())
	m.shop.Clock.AdvanceTime(time.Duration(rapid.IntRange(1, 45).Draw(t, "dayCount")) * day)
}

// Check runs after every action.
func (m *ledgerModel) Check(t *rapid.T) {
	aging := m.shop.getAging(m.getDate()).Totals
	balance := m.shop.getBalance()
	overdueCents := aging.Days1To30Cents + aging.Days31To60Cents + aging.Days61To90Cents + aging.Over90Cents

	require.Equal(t, m.expectedBalanceCents, balance.BalanceCents)
	require.Equal(t, m.expectedBalanceCents, m.shop.getStatement("2026-01-01", m.getDate()).ClosingBalanceCents)
	require.Equal(t, m.expectedBalanceCents, aging.TotalCents)
	require.Equal(t, m.expectedBalanceCents, aging.CurrentCents+overdueCents+aging.CreditCents)
	require.Equal(t, balance.OverdueCents, overdueCents)
	require.GreaterOrEqual(t, balance.AvailableCreditCents, int64(0))
}

// getDate relies on the clock's time of day, 15:00 UTC, having the same date in the company's time zone.
func (m *ledgerModel) getDate() string {
	return m.shop.Clock.Now().Format(time.DateOnly)
}

// tryOperation allows a business rule to reject the operation, and reports whether it was applied.
func (m *ledgerModel) tryOperation(t *rapid.T, op string, payload object, balanceChangeCents int64) bool {
	response := m.shop.Dispatcher.SendOperation(op, payload)
	if response.Status == http.StatusUnprocessableEntity {
		return false
	}
	require.Equal(t, http.StatusOK, response.Status, "body: %s", response.Body)
	m.expectedBalanceCents += balanceChangeCents
	return true
}

func drawAmount(t *rapid.T) int64 {
	return rapid.Int64Range(1, 2000_00).Draw(t, "amountCents")
}

func drawDocument(t *rapid.T, documents []modelDocument) modelDocument {
	if len(documents) == 0 {
		t.Skip("the action needs a document, so rapid draws another")
	}
	return documents[rapid.IntRange(0, len(documents)-1).Draw(t, "documentIndex")]
}
