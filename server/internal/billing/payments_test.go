package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestPartialPaymentReducesTheBalance(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)

	shop.recordPayment(200_00, buildAllocation(invoice, 200_00))

	require.EqualValues(t, 300_00, shop.getInvoice(invoice.ID).BalanceCents)
}

func TestPaymentSentTwiceIsRecordedOnce(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)
	operation := shop.Dispatcher.BuildOperation("recordPayment", shop.buildPaymentPayload(200_00))

	shop.Dispatcher.Post("/outbox", operation).RequireStatus(http.StatusOK)
	shop.Dispatcher.Post("/outbox", operation).RequireStatus(http.StatusOK)

	require.Equal(t, 1, getJSON[openapi.PaymentPage](shop, "/payments").TotalCount)
	require.EqualValues(t, 300_00, shop.getBalance().BalanceCents)
}

func TestPaymentWithoutAllocationsPaysTheEarliestInvoiceFirst(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	first, second := shop.createInvoice(500_00), shop.createInvoice(500_00)

	shop.recordPayment(600_00)

	expected := []openapi.PaidInvoice{
		{InvoiceID: first.ID, InvoiceNumber: 1, AmountCents: 500_00},
		{InvoiceID: second.ID, InvoiceNumber: 2, AmountCents: 100_00},
	}
	require.Equal(t, expected, getJSON[openapi.PaymentPage](shop, "/payments").Items[0].PaidInvoices)
}

func TestVoidingAPaymentRestoresEveryInvoiceThatItPaid(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	first, second := shop.createInvoice(800_00), shop.createInvoice(1000_00)
	paymentID := shop.recordPayment(1500_00, buildAllocation(first, 500_00), buildAllocation(second, 1000_00))
	require.EqualValues(t, 300_00, shop.getBalance().BalanceCents)

	shop.voidPayment(paymentID)

	require.EqualValues(t, 800_00, shop.getInvoice(first.ID).BalanceCents)
	require.EqualValues(t, 1000_00, shop.getInvoice(second.ID).BalanceCents)
}

func TestPaymentCannotBeVoidedTwice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	paymentID := shop.recordPayment(100_00)
	shop.voidPayment(paymentID)

	shop.requireRejection("voidPayment", object{"paymentId": paymentID, "reason": "Again"}, openapi.ErrorCodeAlreadyVoided)
}

func TestOverpaymentBecomesCredit(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(500_00)

	shop.recordPayment(650_00)

	require.EqualValues(t, 150_00, shop.getBalance().AvailableCreditCents)
}

func TestCreditFromSeveralPaymentsPaysALaterInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordPayment(100_00)
	shop.recordPayment(100_00)
	invoice := shop.createInvoice(500_00)

	shop.Dispatcher.ApplyOperation("applyCredit", object{"invoiceId": invoice.ID, "amountCents": 150_00})

	require.EqualValues(t, 350_00, shop.getInvoice(invoice.ID).BalanceCents)
	require.EqualValues(t, 50_00, shop.getBalance().AvailableCreditCents)
}

func TestCreditCannotBeOverdrawn(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordPayment(100_00)
	payload := object{"invoiceId": shop.createInvoice(500_00).ID, "amountCents": 100_01}

	shop.requireRejection("applyCredit", payload, openapi.ErrorCodeAmountExceedsCredit)
}

func TestVoidingAPaymentTakesBackTheCreditAppliedFromIt(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	paymentID := shop.recordPayment(100_00)
	invoice := shop.createInvoice(500_00)
	shop.Dispatcher.ApplyOperation("applyCredit", object{"invoiceId": invoice.ID, "amountCents": 60_00})

	shop.voidPayment(paymentID)

	require.EqualValues(t, 500_00, shop.getInvoice(invoice.ID).BalanceCents)
	require.Zero(t, shop.getBalance().AvailableCreditCents)
}

func TestVoidingAPaidInvoiceTurnsItsPaymentIntoCredit(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	shop.recordPayment(200_00)

	shop.voidInvoice(invoice.ID)

	require.EqualValues(t, 200_00, shop.getBalance().AvailableCreditCents)
}

func TestInvalidPaymentNamesItsFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(500_00)
	allocation := buildAllocation(invoice, 300_00)
	otherCustomer := object{"customerId": shop.CreateCustomer("Delta Roofing").ID}
	expectedBalance := shop.getBalance()

	for _, testCase := range []struct {
		payload       object
		expectedCode  openapi.ErrorCode
		expectedField string
	}{
		{shop.buildPaymentPayload(0), openapi.ErrorCodeFieldOutOfRange, "amountCents"},
		{shop.buildPaymentPayload(-1), openapi.ErrorCodeFieldOutOfRange, "amountCents"},
		{shop.buildPaymentPayload(100_000_000_00), openapi.ErrorCodeFieldOutOfRange, "amountCents"},
		{shop.buildPaymentPayload(10.5), openapi.ErrorCodeFieldInvalid, "amountCents"},
		{shop.buildPaymentPayload("ten"), openapi.ErrorCodeFieldInvalid, "amountCents"},
		{shop.buildPaymentPayload(299_99, allocation), openapi.ErrorCodeAllocationsExceedPayment, "amountCents"},
		{shop.buildPaymentPayload(600_00, allocation, allocation), openapi.ErrorCodeAmountExceedsBalance, "allocations.1.amountCents"},
		{mergeObjects(shop.buildPaymentPayload(300_00, allocation), otherCustomer), openapi.ErrorCodeFieldInvalid, "allocations.0.invoiceId"},
		{mergeObjects(shop.buildPaymentPayload(1), object{"receivedDate": "2026-03-03"}), openapi.ErrorCodeDateInFuture, "receivedDate"},
		{mergeObjects(shop.buildPaymentPayload(1), object{"customerId": uuid.New()}), openapi.ErrorCodeNotFound, "customerId"},
	} {
		shop.Dispatcher.SendOperation("recordPayment", testCase.payload).RequireFieldError(testCase.expectedCode, testCase.expectedField)
	}

	require.Equal(t, expectedBalance, shop.getBalance())
}

func TestLargestPaymentIsRecordedToTheCent(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.recordPayment(99_999_999_99)

	require.EqualValues(t, -99_999_999_99, shop.getBalance().BalanceCents)
}
