package billing_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestTaxAgreesInTheInvoiceThePDFAndTheExport(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 9.975})

	invoice := shop.createInvoice(8180_00)

	require.EqualValues(t, 815_96, invoice.TaxCents)
	require.Contains(t, readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID), "$815.96")
	require.EqualValues(t, 815_96, shop.exportLines("2026-03-01", "2026-03-31")[1].AmountCents)
}

func TestConcurrentRequestsToInvoiceOneCallCreateOneInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()

	var requests sync.WaitGroup
	for range 2 {
		requests.Go(func() { shop.Dispatcher.SendOperation("draftInvoice", buildDraftPayload(jobID, nil)) })
	}
	requests.Wait()

	require.Equal(t, 1, getJSON[openapi.InvoicePage](shop, "/invoices").TotalCount)
}

func TestConcurrentlyIssuedInvoicesAreNumberedFromTheFirstInvoiceNumber(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"firstInvoiceNumber": 5001})
	drafts := []openapi.Invoice{shop.createDraft(100_00), shop.createDraft(200_00), shop.createDraft(300_00)}

	var requests sync.WaitGroup
	for _, draft := range drafts {
		requests.Go(func() { shop.Dispatcher.SendOperation("issueInvoice", buildIssuePayload(draft)) })
	}
	requests.Wait()

	var actual []int
	for _, invoice := range getJSON[openapi.InvoicePage](shop, "/invoices").Items {
		actual = append(actual, *invoice.Number)
	}
	require.Equal(t, []int{5001, 5002, 5003}, actual)
}

func TestDeletedDraftLeavesNoGapInNumbers(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.createInvoice(100_00)

	shop.Dispatcher.ApplyOperation("deleteInvoiceDraft", object{"invoiceId": shop.createDraft(100_00).ID})

	require.Equal(t, 2, *shop.createInvoice(100_00).Number)
}

func TestInvoiceWithAnUnpricedLineCannotBeIssued(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	shop.Technician.ApplyOperation("addPart", apitest.BuildPartPayload(jobID, nil))
	draft := shop.draftInvoice(shop.completeCall(jobID), nil)

	shop.requireRejection("issueInvoice", buildIssuePayload(draft), openapi.ErrorCodeInvoiceUnpriced)
}

func TestInvoiceWithoutLinesCannotBeIssued(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.draftInvoice(shop.completeCall(shop.openCall(nil)), nil)

	shop.requireRejection("issueInvoice", buildIssuePayload(draft), openapi.ErrorCodeInvoiceEmpty)
}

func TestInvoiceWithANegativeTotalCannotBeIssued(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.requireRejection("issueInvoice", buildIssuePayload(shop.createDraft(-1)), openapi.ErrorCodeInvoiceTotalOutOfRange)
}

func TestInvoiceAboveTheLimitCannotBeIssued(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.saveLine(shop.createDraft(0).ID, object{"quantity": 100, "unitPriceCents": 1_000_000_00})

	shop.requireRejection("issueInvoice", buildIssuePayload(draft), openapi.ErrorCodeInvoiceTotalOutOfRange)
}

func TestDraftIsNotIssuedAtATotalThatTheUserHasNotSeen(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	staleDraft := shop.createDraft(100_00)

	shop.updateCompany(object{"taxRatePercent": 10})

	shop.requireRejection("issueInvoice", buildIssuePayload(staleDraft), openapi.ErrorCodeInvoiceTotalChanged)
}

func TestIssuedInvoiceIgnoresLaterChangesToTheParties(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	expected := shop.createInvoice(100_00)

	shop.updateCompany(object{"name": "Peak Rentals", "address": "9 New Road", "taxRatePercent": 10, "paymentTermsDays": 5})
	shop.updateCustomer(object{"name": "Harbor Roads", "billingAddress": "1 Pier Street"})

	require.Equal(t, expected, shop.getInvoice(expected.ID))
}

func TestIssuedInvoiceRejectsEveryDraftOperation(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(100_00)

	for op, payload := range map[string]object{
		"saveInvoiceLine":    buildLinePayload(invoice.ID, nil),
		"removeInvoiceLine":  {"invoiceId": invoice.ID, "lineId": invoice.Lines[0].ID},
		"updateInvoiceDraft": {"invoiceId": invoice.ID, "customerId": shop.customerID, "customerReference": "PO 7", "note": ""},
		"deleteInvoiceDraft": {"invoiceId": invoice.ID},
		"issueInvoice":       buildIssuePayload(invoice),
	} {
		shop.requireRejection(op, payload, openapi.ErrorCodeInvoiceNotDraft)
	}
}

func TestIssueDateIsInTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.Clock.SetTime(time.Date(2026, time.April, 1, 0, 30, 0, 0, time.UTC))

	require.Equal(t, "2026-03-31", *shop.createInvoice(100_00).IssueDate)
}

func TestCustomerTermsSetTheDueDate(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCustomer(object{"paymentTermsDays": 10})

	require.Equal(t, "2026-03-12", *shop.createInvoice(100_00).DueDate)
}

func TestInvoiceCannotBeVoidedTwice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(100_00)
	shop.voidInvoice(invoice.ID)

	shop.requireRejection("voidInvoice", object{"invoiceId": invoice.ID, "reason": "Again"}, openapi.ErrorCodeInvoiceNotIssued)
}

func TestInvoiceListFiltersByStatus(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	paid, overdue, voided := shop.createInvoice(100_00), shop.createInvoice(100_00), shop.createInvoice(100_00)
	shop.recordPayment(100_00)
	shop.voidInvoice(voided.ID)
	shop.Clock.AdvanceTime(31 * day)
	expectedIDs := map[string][]uuid.UUID{
		"paid": {paid.ID}, "overdue": {overdue.ID}, "void": {voided.ID},
		"unpaid": {overdue.ID, shop.createInvoice(100_00).ID}, "draft": {shop.createDraft(100_00).ID},
	}

	for status, expected := range expectedIDs {
		var actual []uuid.UUID
		for _, invoice := range getJSON[openapi.InvoicePage](shop, "/invoices?sort=dueDate&status=%s", status).Items {
			actual = append(actual, invoice.ID)
		}
		require.Equal(t, expected, actual, "status %s", status)
	}
}

func TestDraftOfAReopenedCallCannotBeIssued(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.createDraft(100_00)
	shop.Dispatcher.PullPage()

	shop.Dispatcher.ApplyOperation("reopenCall", object{"jobId": draft.JobID})

	shop.requireRejection("issueInvoice", buildIssuePayload(draft), openapi.ErrorCodeJobNotBillable)
}
