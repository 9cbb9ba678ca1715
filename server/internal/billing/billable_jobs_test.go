package billing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestOpenCallCannotBeInvoiced(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	shop.addLabor(jobID, time.Hour)

	shop.requireRejection("draftInvoice", buildDraftPayload(jobID, nil), openapi.ErrorCodeJobNotBillable)
}

func TestCompletedCallIsReadyToBillWithAnEstimate(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()

	actual := shop.listBillableJobs()

	require.Len(t, actual, 1)
	require.Equal(t, jobID, actual[0].ID)
	require.EqualValues(t, 120_00, actual[0].EstimatedCents)
	require.Equal(t, openapi.BillingTypeCustomer, actual[0].DefaultBillingType)
}

func TestShopOwnedMachineDefaultsToInternal(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.completeCall(shop.openFleetCall())

	require.Equal(t, openapi.BillingTypeInternal, shop.listBillableJobs()[0].DefaultBillingType)
}

func TestDamageToShopOwnedMachineDefaultsToCustomer(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.completeCall(shop.openFleetCall())
	jobID := shop.createDamageCall()

	actual := getJSON[openapi.BillableJobPage](shop, "/billable-jobs?defaultBillingType=customer").Items

	require.Len(t, actual, 1)
	require.Equal(t, jobID, actual[0].ID)
}

func TestCancelledCallIsListedOnlyWhenItHasWork(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	workedJobID, unworkedJobID := shop.openCall(nil), shop.openCall(nil)
	shop.addLabor(workedJobID, time.Hour)
	shop.Dispatcher.PullPage()

	shop.Dispatcher.ApplyOperation("cancelJob", object{"jobId": workedJobID, "reason": "Customer declined the repair"})
	shop.Dispatcher.ApplyOperation("cancelJob", object{"jobId": unworkedJobID, "reason": "Duplicate"})

	actual := shop.listBillableJobs()
	require.Len(t, actual, 1)
	require.Equal(t, workedJobID, actual[0].ID)
	require.Equal(t, openapi.BillableReasonCancelled, actual[0].Reason)
}

func TestNonBillableJobsLeaveReadyToBill(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobIDs := []uuid.UUID{shop.createCompletedCall(), shop.createCompletedCall()}

	shop.Dispatcher.ApplyOperation("markJobsNonBillable", object{"jobIds": jobIDs, "billingType": "internal"})

	require.Empty(t, shop.listBillableJobs())
}

func TestUndoingWarrantyReturnsTheJob(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	expected := shop.listBillableJobs()
	shop.Dispatcher.ApplyOperation("markJobsNonBillable", object{"jobIds": []uuid.UUID{jobID}, "billingType": "warranty"})
	settlement := getJSON[openapi.JobBilling](shop, "/jobs/%s/billing", jobID).NonBillableSettlements[0]

	shop.Dispatcher.ApplyOperation("undoNonBillable", object{"settlementId": settlement.ID})

	require.Equal(t, expected, shop.listBillableJobs())
}

func TestPartArrivingAfterIssueIsUnbilledAndLeavesTheInvoiceUnchanged(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	expected := shop.issueDraft(shop.draftInvoice(jobID, nil))

	shop.newOfflinePhone().ApplyOperation("addPart", apitest.BuildPartPayload(jobID, nil))

	require.Equal(t, expected, shop.getInvoice(expected.ID))
	unbilled := shop.listBillableJobs()[0]
	require.Equal(t, openapi.BillableReasonLateEntries, unbilled.Reason)
	require.Equal(t, 1, unbilled.PartCount)
	require.Zero(t, unbilled.LaborMinutes)
}

func TestSecondInvoiceHoldsOnlyTheLateLabor(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	shop.issueDraft(shop.draftInvoice(jobID, nil))
	shop.Clock.AdvanceTime(time.Hour)
	shop.newOfflinePhone().ApplyOperation("saveLaborEntry", shop.Technician.BuildLaborPayload(jobID, 30*time.Minute))

	require.EqualValues(t, 60_00, shop.draftInvoice(jobID, nil).TotalCents)
}

func TestLateWorkIsBilledToTheCustomerOfTheFirstInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID, expectedCustomerID := shop.createCompletedCall(), shop.CreateCustomer("Delta Roofing").ID
	shop.issueDraft(shop.draftInvoice(jobID, object{"customerId": expectedCustomerID}))

	shop.newOfflinePhone().ApplyOperation("addPart", apitest.BuildPartPayload(jobID, nil))

	require.Equal(t, expectedCustomerID, shop.draftInvoice(jobID, nil).CustomerID)
}

func TestLatePartIsAddedToTheExistingDraft(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	draft := shop.draftInvoice(jobID, nil)
	shop.newOfflinePhone().ApplyOperation("addPart", apitest.BuildPartPayload(jobID, nil))

	actual := shop.draftInvoice(jobID, object{"invoiceId": *shop.listBillableJobs()[0].DraftInvoiceID})

	require.Equal(t, draft.ID, actual.ID)
	require.Len(t, actual.Lines, 2)
}

func TestReopenedCallLeavesReadyToBill(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	shop.Dispatcher.PullPage()

	shop.Dispatcher.ApplyOperation("reopenCall", object{"jobId": jobID})

	require.Empty(t, shop.listBillableJobs())
}

func TestReopenedCallReturnsWithItsNewWork(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	shop.draftInvoice(jobID, nil)
	shop.Dispatcher.PullPage()
	shop.Dispatcher.ApplyOperation("reopenCall", object{"jobId": jobID})
	shop.addLabor(jobID, 15*time.Minute)

	shop.completeCall(jobID)

	actual := shop.listBillableJobs()[0]
	require.Equal(t, openapi.BillableReasonReopened, actual.Reason)
	require.Equal(t, 15, actual.LaborMinutes)
}

func TestVoidingReturnsTheJobToReadyToBill(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.issueDraft(shop.draftInvoice(shop.createCompletedCall(), nil))

	shop.voidInvoice(invoice.ID)

	actual := shop.listBillableJobs()[0]
	require.Equal(t, openapi.BillableReasonInvoiceVoided, actual.Reason)
	require.Equal(t, 60, actual.LaborMinutes)
}

func TestDeletingADraftReturnsTheJobToReadyToBill(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	expected := shop.listBillableJobs()

	shop.Dispatcher.ApplyOperation("deleteInvoiceDraft", object{"invoiceId": shop.draftInvoice(jobID, nil).ID})

	require.Equal(t, expected, shop.listBillableJobs())
}
