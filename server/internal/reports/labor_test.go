package reports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func getLabor(shop reportShop, query string) []openapi.TechnicianLabor {
	return getReport[openapi.LaborReport](shop, "labor", query).Technicians
}

func TestOnlyIssuedInvoicesCountAsBilledLabor(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.issueInvoice(shop.completeRepair(), nil)
	shop.draftInvoice(shop.completeRepair(), nil)
	shop.startRepair()

	require.Equal(t, []openapi.TechnicianLabor{
		{UserID: &shop.Technician.ID, Name: shop.Technician.Name, RecordedMinutes: 180, BilledMinutes: 60, BilledCents: 120_00},
	}, getLabor(shop, march))
}

func TestVoidSubtractsBilledLabor(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.voidInvoice(shop.issueInvoice(shop.completeRepair(), nil))

	require.Zero(t, getLabor(shop, march)[0].BilledMinutes)
}

func TestLaborLineAddedByTheOfficeHasNoTechnician(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoiceID := shop.draftInvoice(shop.completeRepair(), nil)
	shop.Dispatcher.ApplyOperation("saveInvoiceLine", object{
		"id": uuid.New(), "invoiceId": invoiceID, "kind": "labor", "description": "Travel time",
		"quantity": 30, "unitPriceCents": 80_00, "isTaxable": false,
	})
	shop.Dispatcher.ApplyOperation("issueInvoice", object{"invoiceId": invoiceID, "expectedTotalCents": 172_00})

	require.Equal(t, openapi.TechnicianLabor{BilledMinutes: 30, BilledCents: 40_00}, getLabor(shop, march)[1])
}

func TestJobLaborHasRecordedAndBilledMinutes(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.completeRepair()
	shop.issueInvoice(jobID, nil)

	require.Equal(t, []openapi.JobLabor{{
		JobID: jobID, JobTitle: "Call 1", UnitNumber: "U-104", CustomerName: "Harbor Paving", AssigneeName: shop.Technician.Name,
		RecordedMinutes: 60, BilledMinutes: 60, BilledCents: 120_00,
	}}, getReport[openapi.JobLaborPage](shop, "labor/jobs", march+"&technicianId="+shop.Technician.ID.String()).Items)
}
