package billing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestCreditNoteReducesTheBalanceAndKeepsTheTotal(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoiceID := shop.createInvoice(500_00).ID

	shop.issueCreditNote(invoiceID, 120_00)

	actual := shop.getInvoice(invoiceID)
	require.EqualValues(t, 380_00, actual.BalanceCents)
	require.EqualValues(t, 500_00, actual.TotalCents)
}

func TestCreditNoteBeyondTheBalanceBecomesCredit(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.recordPayment(450_00)

	shop.issueCreditNote(invoice.ID, 120_00)

	require.EqualValues(t, 70_00, shop.getBalance().AvailableCreditCents)
}

func TestCreditNotesCannotExceedTheInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.issueCreditNote(invoice.ID, 400_00)

	shop.requireRejection("issueCreditNote", buildCreditNotePayload(invoice.ID, 100_01), openapi.ErrorCodeAmountExceedsInvoice)
}

func TestCreditNotesForTheWholeInvoiceReturnExactlyItsTax(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 5})
	invoice := shop.createInvoice(100_00)

	for range 3 {
		shop.issueCreditNote(invoice.ID, 35_00)
	}

	var actual []int64
	for _, creditNote := range getJSON[openapi.CreditNotePage](shop, "/credit-notes").Items {
		actual = append(actual, creditNote.TaxCents)
	}
	require.Equal(t, []int64{1_67, 1_67, 1_66}, actual)
}

func TestVoidingACreditNoteRestoresTheBalance(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	creditNoteID := shop.issueCreditNote(invoice.ID, 120_00)

	shop.Dispatcher.ApplyOperation("voidCreditNote", object{"creditNoteId": creditNoteID, "reason": "Wrong invoice"})

	require.EqualValues(t, 500_00, shop.getInvoice(invoice.ID).BalanceCents)
}

func TestCreditedInvoiceCannotAlsoBeVoided(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.issueCreditNote(invoice.ID, 120_00)

	shop.requireRejection("voidInvoice", object{"invoiceId": invoice.ID, "reason": "Duplicate"}, openapi.ErrorCodeInvoiceHasCreditNotes)
}
