package billing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestDamageDecisionSetsTheInvoiceTotal(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		payload            object
		expectedTotalCents int64
	}{
		"amount replaces the repair": {object{"damageDecision": "amount_only", "damageAmountCents": 900_00}, 900_00},
		"amount adds to the repair":  {object{"damageDecision": "repair_and_amount", "damageAmountCents": 900_00}, 1020_00},
		"repair only":                {object{"damageDecision": "repair_only"}, 120_00},
		"waived":                     {object{"damageDecision": "waived"}, 120_00},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := newShop(t)

			draft := shop.draftInvoice(shop.createDamageCall(), testCase.payload)

			require.Equal(t, testCase.expectedTotalCents, draft.TotalCents)
			require.Empty(t, shop.listBillableJobs())
		})
	}
}

func TestDraftRequiresADamageDecision(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.requireRejection("draftInvoice", buildDraftPayload(shop.createDamageCall(), nil), openapi.ErrorCodeDamageDecisionRequired)
}

func TestDamageAmountRequiresAChoiceBetweenReplacingAndAdding(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	payload := buildDraftPayload(shop.createDamageCall(), object{"damageAmountCents": 900_00})

	shop.Dispatcher.SendOperation("draftInvoice", payload).RequireFieldError(openapi.ErrorCodeFieldInvalid, "damageAmountCents")
}

func TestReplacingTheRepairRequiresAnAmount(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	payload := buildDraftPayload(shop.createDamageCall(), object{"damageDecision": "amount_only"})

	shop.Dispatcher.SendOperation("draftInvoice", payload).RequireFieldError(openapi.ErrorCodeFieldRequired, "damageAmountCents")
}

func TestMarkingInternalDoesNotWaiveDamageImplicitly(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	payload := object{"jobIds": []uuid.UUID{shop.createCompletedCall(), shop.createDamageCall()}, "billingType": "internal"}

	shop.requireRejection("markJobsNonBillable", payload, openapi.ErrorCodeDamageDecisionRequired)

	require.Len(t, shop.listBillableJobs(), 2)
}

func TestWaivingDamageMarksItReviewed(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobIDs := []uuid.UUID{shop.createDamageCall()}
	payload := object{"jobIds": jobIDs, "billingType": "internal", "waivedDamageJobIds": jobIDs}

	changes := shop.Dispatcher.ApplyOperation("markJobsNonBillable", payload)

	require.True(t, changes.Calls[0].DamageReviewed)
}

func TestDamageFlaggedAfterIssueNeedsADecision(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createCompletedCall()
	shop.issueDraft(shop.draftInvoice(jobID, nil))

	shop.newOfflinePhone().ApplyOperation("flagDamage", object{"jobId": jobID, "note": "Bent boom"})

	require.True(t, shop.listBillableJobs()[0].HasUndecidedDamage)
}
