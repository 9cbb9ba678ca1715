package billing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestAgingBucketsFollowDaysPastDue(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	dueDate, err := time.Parse(time.DateOnly, *shop.createInvoice(1).DueDate)
	require.NoError(t, err)

	for daysPastDue, expected := range map[int]openapi.AgingAmounts{
		0:  {CurrentCents: 1, TotalCents: 1},
		1:  {Days1To30Cents: 1, TotalCents: 1},
		30: {Days1To30Cents: 1, TotalCents: 1},
		31: {Days31To60Cents: 1, TotalCents: 1},
		60: {Days31To60Cents: 1, TotalCents: 1},
		61: {Days61To90Cents: 1, TotalCents: 1},
		90: {Days61To90Cents: 1, TotalCents: 1},
		91: {Over90Cents: 1, TotalCents: 1},
	} {
		actual := shop.getAging(dueDate.AddDate(0, 0, daysPastDue).Format(time.DateOnly)).Totals
		require.Equal(t, expected, actual, "daysPastDue %d", daysPastDue)
	}
}

func TestVoidingInAprilLeavesMarchAgingUnchanged(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.Clock.AdvanceTime(35 * day)

	shop.voidInvoice(invoice.ID)

	require.Equal(t, openapi.AgingAmounts{CurrentCents: 500_00, TotalCents: 500_00}, shop.getAging("2026-03-31").Totals)
	require.Empty(t, shop.getAging("2026-04-30").Customers)
}

func TestPaymentReceivedInMarchAndRecordedInAprilLeavesMarchAgingUnchanged(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)
	shop.Clock.AdvanceTime(35 * day)

	shop.Dispatcher.ApplyOperation("recordPayment", mergeObjects(shop.buildPaymentPayload(500_00), object{"receivedDate": "2026-03-30"}))

	require.EqualValues(t, 500_00, shop.getAging("2026-03-31").Totals.TotalCents)
}

func TestAgingListsACustomerWhoseCreditOffsetsAnUnpaidInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordPayment(500_00)
	shop.createInvoice(500_00)

	require.Equal(t, openapi.AgingAmounts{CurrentCents: 500_00, CreditCents: -500_00}, shop.getAging("2026-03-31").Customers[0].Amounts)
}

func TestStatementOpensWithTheBalanceBeforeItsRange(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)
	shop.Clock.AdvanceTime(35 * day)
	shop.recordPayment(200_00)

	actual := shop.getStatement("2026-04-01", "2026-04-30")

	require.EqualValues(t, 500_00, actual.OpeningBalanceCents)
	require.EqualValues(t, 300_00, actual.ClosingBalanceCents)
}

func TestStatementShowsAPaymentAcrossInvoicesAsOneRow(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)
	shop.createInvoice(500_00)
	shop.recordPayment(1100_00)

	entries := shop.getStatement("2026-03-01", "2026-03-31").Entries

	require.Len(t, entries, 3)
	require.EqualValues(t, -1100_00, entries[2].AmountCents)
}

func TestStatementRejectsAReversedRange(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	response := shop.Dispatcher.Get("/customers/" + shop.customerID.String() + "/statement?from=2026-03-31&to=2026-03-01")

	response.RequireFieldError(openapi.ErrorCodeFieldOutOfRange, "to")
}
