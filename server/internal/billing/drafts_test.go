package billing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestThreeTwentyMinuteEntriesBillOneHour(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	for range 3 {
		shop.addLabor(jobID, 20*time.Minute)
	}

	require.EqualValues(t, 120_00, shop.draftInvoice(shop.completeCall(jobID), nil).TotalCents)
}

func TestTwentyMinutesOfEachOfThreeTechniciansBillOneHour(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.completeCall(shop.openCall(nil))
	for _, name := range []string{"Ana", "Ben", "Cy"} {
		technician := shop.CreateUser(name, openapi.RoleTechnician)
		shop.Dispatcher.ApplyOperation("saveLaborEntry", technician.BuildLaborPayload(jobID, 20*time.Minute))
	}

	require.EqualValues(t, 120_00, shop.draftInvoice(jobID, nil).TotalCents)
}

func TestCatalogPartIsDraftedAtItsCatalogPrice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	part := apitest.BuildPartPayload(jobID, object{"catalogPartId": shop.CreateCatalogPart("HF-1").ID, "quantity": 2})
	shop.Technician.ApplyOperation("addPart", part)

	require.EqualValues(t, 42_00, shop.draftInvoice(shop.completeCall(jobID), nil).TotalCents)
}

func TestDraftRequiresACustomerRecord(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.completeCall(shop.openCall(object{"machineId": shop.CreateMachine("U-104").ID, "customerName": "Walk-in"}))

	shop.requireRejection("draftInvoice", buildDraftPayload(jobID, nil), openapi.ErrorCodeCustomerRequired)
}

func TestDraftTakesTheTermsOfItsNewCustomer(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft, customerID := shop.createDraft(100_00), uuid.New()
	shop.Dispatcher.ApplyOperation("saveCustomer", object{"id": customerID, "name": "Delta Roofing", "paymentTermsDays": 10})

	shop.Dispatcher.ApplyOperation("updateInvoiceDraft",
		object{"invoiceId": draft.ID, "customerId": customerID, "customerReference": "", "note": ""})

	require.Equal(t, 10, shop.getInvoice(draft.ID).PaymentTermsDays)
}

func TestOnlyALaborEntryOverTenHoursIsFlagged(t *testing.T) {
	t.Parallel()
	for duration, expected := range map[time.Duration]bool{600 * time.Minute: false, 601 * time.Minute: true} {
		t.Run(duration.String(), func(t *testing.T) {
			t.Parallel()
			shop := newShop(t)
			jobID := shop.openCall(nil)
			shop.addLabor(jobID, duration)

			require.Equal(t, expected, shop.draftInvoice(shop.completeCall(jobID), nil).Lines[0].HasLongEntry)
		})
	}
}

func TestBilledTimeCanDifferFromRecordedTime(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.draftInvoice(shop.createCompletedCall(), nil)

	actual := shop.saveLine(draft.ID, object{"id": draft.Lines[0].ID, "quantity": 45, "unitPriceCents": 120_00})

	require.EqualValues(t, 90_00, actual.TotalCents)
	require.Equal(t, 60, *actual.Lines[0].RecordedMinutes)
}

func TestLaborLineTakesWholeMinutes(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	payload := buildLinePayload(shop.createDraft(100_00).ID, object{"kind": "labor", "quantity": 1.5})

	shop.Dispatcher.SendOperation("saveInvoiceLine", payload).RequireFieldError(openapi.ErrorCodeFieldInvalid, "quantity")
}

func TestDraftReportsLaborThatWasShortenedSince(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	entry := shop.addLabor(jobID, 11*time.Hour)
	draft := shop.draftInvoice(shop.completeCall(jobID), nil)
	require.False(t, draft.IsWorkCorrected)

	shop.Dispatcher.ApplyOperation("saveLaborEntry", mergeObjects(entry, object{"startAt": shop.Clock.Now().Add(-time.Hour)}))

	require.True(t, shop.getInvoice(draft.ID).IsWorkCorrected)
}

func TestLineAmountsRoundHalfAwayFromZero(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.createDraft(100_00)

	shop.saveLine(draft.ID, object{"quantity": 1.005, "unitPriceCents": 1_00})
	lines := shop.saveLine(draft.ID, object{"quantity": 1.005, "unitPriceCents": -1_00}).Lines

	require.EqualValues(t, 1_01, *lines[1].AmountCents)
	require.EqualValues(t, -1_01, *lines[2].AmountCents)
}

func TestTaxIsRoundedOnceForTheInvoice(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 5})

	actual := shop.saveLine(shop.createDraft(10).ID, object{"unitPriceCents": 10})

	require.EqualValues(t, 1, actual.TaxCents)
}

func TestOnlyTaxableLinesAreTaxed(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 10, "isLaborTaxable": false})
	draft := shop.draftInvoice(shop.createCompletedCall(), nil)

	require.EqualValues(t, 5_00, shop.saveLine(draft.ID, object{"unitPriceCents": 50_00}).TaxCents)
}

func TestTaxExemptCustomerPaysNoTax(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCompany(object{"taxRatePercent": 10})
	shop.updateCustomer(object{"isTaxExempt": true})

	require.Zero(t, shop.createInvoice(100_00).TaxCents)
}

func TestRemovedLineDoesNotReturnToReadyToBill(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.draftInvoice(shop.createCompletedCall(), nil)

	shop.Dispatcher.ApplyOperation("removeInvoiceLine", object{"invoiceId": draft.ID, "lineId": draft.Lines[0].ID})

	require.Empty(t, shop.getInvoice(draft.ID).Lines)
	require.Empty(t, shop.listBillableJobs())
}
