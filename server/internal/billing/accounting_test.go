package billing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestExportOmitsDrafts(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createDraft(500_00)

	require.Empty(t, shop.exportLines("2026-03-01", "2026-03-31"))
}

func TestExportStatesLaborInHours(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.issueDraft(shop.draftInvoice(shop.createCompletedCall(), nil))

	line := shop.exportLines("2026-03-01", "2026-03-31")[0]

	require.Equal(t, 1.0, *line.Quantity)
	require.Equal(t, "h", line.Unit)
}

func TestVoidedInvoiceIsExportedAsAReversalInTheMonthOfTheVoid(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.Clock.AdvanceTime(35 * day)

	shop.voidInvoice(invoice.ID)

	require.EqualValues(t, 500_00, shop.exportLines("2026-03-01", "2026-03-31")[0].AmountCents)
	require.EqualValues(t, -500_00, shop.exportLines("2026-04-01", "2026-04-30")[0].AmountCents)
}

func TestVoidedPaymentIsExportedWithItsReversal(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)
	shop.voidPayment(shop.recordPayment(200_00))

	rows := getJSON[openapi.AccountingPaymentPage](shop, "/payment-entries?from=2026-03-01&to=2026-03-31").Items

	require.Len(t, rows, 2)
	require.Equal(t, []int64{200_00, -200_00}, []int64{rows[0].AmountCents, rows[1].AmountCents})
	require.Equal(t, []int{1}, rows[0].InvoiceNumbers)
}

func TestCreditNoteIsExportedWithItsTax(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 10})
	shop.issueCreditNote(shop.createInvoice(500_00).ID, 110_00)

	actual := getJSON[openapi.AccountingCreditNotePage](shop, "/credit-note-entries?from=2026-03-01&to=2026-03-31").Items

	expected := openapi.AccountingCreditNote{
		Date: "2026-03-02", Number: 1, InvoiceNumber: 1, CustomerName: "Harbor Paving", Reason: "Goodwill",
		SubtotalCents: 100_00, TaxCents: 10_00, TotalCents: 110_00,
	}
	require.Equal(t, []openapi.AccountingCreditNote{expected}, actual)
}
