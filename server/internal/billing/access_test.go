package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

const marchQuery = "?from=2026-03-01&to=2026-03-31"

var listPaths = []string{
	"/billable-jobs", "/invoices", "/payments", "/credit-notes", "/aging?asOf=2026-03-31",
	"/invoice-lines" + marchQuery, "/payment-entries" + marchQuery, "/credit-note-entries" + marchQuery,
}

// createRecordPaths fills every list and returns the paths of the single records.
func createRecordPaths(shop billingShop) []string {
	invoice := shop.createInvoice(500_00)
	shop.createCompletedCall()
	shop.recordPayment(100_00)
	invoicePath, jobPath := "/invoices/"+invoice.ID.String(), "/jobs/"+invoice.JobID.String()
	customerPath := "/customers/" + shop.customerID.String()
	return []string{
		invoicePath, invoicePath + "/pdf", jobPath + "/billing", jobPath + "/report",
		customerPath + "/balance", customerPath + "/statement" + marchQuery, customerPath + "/statement/pdf" + marchQuery,
		"/credit-notes/" + shop.issueCreditNote(invoice.ID, 10_00).String() + "/pdf",
	}
}

func TestTechnicianCannotReadBilling(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	for _, path := range append(createRecordPaths(shop), listPaths...) {
		shop.Technician.Get(path).RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	}
}

func TestTechnicianCannotWriteBilling(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	id := uuid.New()

	for op, payload := range map[string]object{
		"draftInvoice":        buildDraftPayload(id, nil),
		"markJobsNonBillable": {"jobIds": []uuid.UUID{id}, "billingType": "internal"},
		"undoNonBillable":     {"settlementId": id},
		"updateInvoiceDraft":  {"invoiceId": id, "customerId": id, "customerReference": "", "note": ""},
		"deleteInvoiceDraft":  {"invoiceId": id},
		"saveInvoiceLine":     buildLinePayload(id, nil),
		"removeInvoiceLine":   {"invoiceId": id, "lineId": id},
		"issueInvoice":        {"invoiceId": id, "expectedTotalCents": 1},
		"voidInvoice":         {"invoiceId": id, "reason": "Duplicate"},
		"recordPayment":       shop.buildPaymentPayload(1),
		"voidPayment":         {"paymentId": id, "reason": "Duplicate"},
		"applyCredit":         {"invoiceId": id, "amountCents": 1},
		"issueCreditNote":     buildCreditNotePayload(id, 1),
		"voidCreditNote":      {"creditNoteId": id, "reason": "Duplicate"},
	} {
		shop.Technician.SendOperation(op, payload).RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	}
}

func TestTechnicianSyncHoldsNoAmountOfAnInvoicedJob(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	damageCharge := object{"damageDecision": "amount_only", "damageAmountCents": 900_00}
	shop.issueDraft(shop.draftInvoice(shop.createDamageCall(), damageCharge))

	body := string(shop.Technician.Get("/sync").Body)

	require.Contains(t, body, "Bent boom")
	require.NotContains(t, body, "Cents")
}

func TestAnotherCompanyCannotReadBilling(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	otherDispatcher := shop.CreateShop().Dispatcher

	for _, path := range createRecordPaths(shop) {
		otherDispatcher.Get(path).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
	for _, path := range listPaths {
		require.Contains(t, string(shop.Dispatcher.Get(path).Body), "Harbor Paving", path)
		require.NotContains(t, string(otherDispatcher.Get(path).Body), "Harbor Paving", path)
	}
}
