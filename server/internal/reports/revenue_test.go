package reports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func getRevenue(shop reportShop, query string) openapi.RevenuePeriod {
	return getReport[openapi.RevenueTrend](shop, "revenue", query).Totals
}

func TestRevenueIsInvoicesLessCreditNotesBeforeTax(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.issueCreditNote(shop.issueInvoice(shop.completeRepair(), nil), 22_00)

	require.Equal(t, openapi.RevenuePeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", InvoiceCount: 1, InvoicedCents: 120_00, CreditedCents: 20_00, RevenueCents: 100_00,
	}, getRevenue(shop, march))
}

func TestDraftIsNotRevenue(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.draftInvoice(shop.completeRepair(), nil)

	require.Zero(t, getRevenue(shop, march).RevenueCents)
}

func TestVoidReducesTheRevenueOfItsOwnPeriod(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoiceID := shop.issueInvoice(shop.completeRepair(), nil)
	shop.Clock.AdvanceTime(35 * day)
	shop.voidInvoice(invoiceID)

	periods := getReport[openapi.RevenueTrend](shop, "revenue", marchToAugust).Periods

	require.Equal(t, []int64{120_00, -120_00}, []int64{periods[0].RevenueCents, periods[1].RevenueCents})
}

func TestVoidedCreditNoteRestoresRevenue(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	creditNoteID := shop.issueCreditNote(shop.issueInvoice(shop.completeRepair(), nil), 22_00)

	shop.Dispatcher.ApplyOperation("voidCreditNote", object{"creditNoteId": creditNoteID, "reason": "Wrong invoice"})

	require.EqualValues(t, 120_00, getRevenue(shop, march).RevenueCents)
}

func TestCustomersAreRankedByRevenue(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	largerCustomer := shop.CreateCustomer("Ōtani & Sons")
	shop.issueInvoice(shop.completeRepair(), nil)
	for range 2 {
		shop.issueInvoice(shop.completeRepair(), object{"customerId": largerCustomer.ID})
	}

	require.Equal(t, []openapi.CustomerRevenue{
		{CustomerID: largerCustomer.ID, CustomerName: "Ōtani & Sons", InvoiceCount: 2, InvoicedCents: 240_00, RevenueCents: 240_00},
		{CustomerID: shop.customerID, CustomerName: "Harbor Paving", InvoiceCount: 1, InvoicedCents: 120_00, RevenueCents: 120_00},
	}, getReport[openapi.CustomerRevenuePage](shop, "revenue/customers", march+"&order=desc").Items)
}

func TestRevenueEntriesAreThoseOfTheCustomer(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoiceID := shop.issueInvoice(shop.completeRepair(), nil)
	shop.issueInvoice(shop.completeRepair(), object{"customerId": shop.CreateCustomer("Ōtani & Sons").ID})

	require.Equal(t, []openapi.RevenueEntry{{
		EntryDate: "2026-03-02", Kind: openapi.LedgerEntryKindInvoice, Number: 1, InvoiceID: invoiceID,
		JobTitle: "Call 1", CustomerName: "Harbor Paving", AmountCents: 120_00,
	}}, getReport[openapi.RevenueEntryPage](shop, "revenue/entries", march+"&customerId="+shop.customerID.String()).Items)
}
