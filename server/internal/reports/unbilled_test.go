package reports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestUnbilledWorkIsValuedByStage(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.draftInvoice(shop.completeDamageRepair(), object{"damageDecision": "amount_only", "damageAmountCents": 500_00})
	shop.addCatalogParts(shop.completeDamageRepair())
	shop.completeRepair()

	require.Equal(t, openapi.UnbilledPeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", JobCount: 3, DraftCents: 500_00, CustomerCents: 162_00, InternalCents: 120_00,
	}, getReport[openapi.UnbilledTrend](shop, "unbilled", march).Totals)
}

func TestInvoicedWarrantyAndOpenJobsAreNotUnbilled(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	expectedJobID := shop.completeRepair()
	shop.issueInvoice(shop.completeRepair(), nil)
	shop.Dispatcher.ApplyOperation("markJobsNonBillable", object{"jobIds": []uuid.UUID{shop.completeRepair()}, "billingType": "warranty"})
	shop.startRepair()

	page := getReport[openapi.UnbilledWorkPage](shop, "unbilled/jobs", march)

	require.Equal(t, 1, page.TotalCount)
	require.Equal(t, expectedJobID, page.Items[0].JobID)
}

func TestUnbilledReportDatesWorkBeforeTheRange(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.completeRepair()

	trend := getReport[openapi.UnbilledTrend](shop, "unbilled", april)

	require.Zero(t, trend.Totals.JobCount)
	require.Equal(t, shop.Clock.Now(), *trend.EarliestClosedAt)
}
