package jobs_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) linkCustomerSite() uuid.UUID {
	f.t.Helper()
	customerID, siteID := uuid.New(), uuid.New()
	f.Dispatcher.ApplyOperation("saveCustomer", apitest.Object{
		"id": customerID, "name": "Harbor Paving",
		"sites": []apitest.Object{{"id": siteID, "name": "Pier 9", "address": "", "contactId": nil}},
	})
	f.applyFromOffice("updateCall", apitest.Object{"customerId": customerID, "customerSiteId": siteID})
	return siteID
}

func TestUpdateLeavesAbsentFieldsUnchanged(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"siteNote": "Gate 4", "dueAt": "2026-03-03T00:00:00Z"})
	f.linkCustomerSite()
	expected := f.getCall()

	f.applyFromOffice("updateCall", apitest.Object{"priority": "urgent"})

	actual := f.getCall()
	expected.Priority, expected.Version = openapi.PriorityUrgent, actual.Version
	require.Equal(t, expected, actual)
}

func TestUpdateClearsANullField(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"dueAt": "2026-03-03T00:00:00Z"})

	f.applyFromOffice("updateCall", apitest.Object{"dueAt": nil})

	require.Nil(t, f.getCall().DueAt)
}

func TestCompletedCallCanBeLinkedToACustomerSite(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	siteID := f.linkCustomerSite()

	require.Equal(t, &siteID, f.getCall().CustomerSiteID)
}

func TestLinkingACustomerReplacesTheTypedName(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromOffice("updateCall", apitest.Object{"customerId": f.CreateCustomer("Harbor Paving LLC").ID})

	require.Equal(t, "Harbor Paving LLC", f.getCall().CustomerName)
}

func TestChangingTheCustomerClearsTheSite(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.linkCustomerSite()

	f.applyFromOffice("updateCall", apitest.Object{"customerId": f.CreateCustomer("Delta Roofing").ID})

	require.Nil(t, f.getCall().CustomerSiteID)
}

func TestUpdateRejectsAnotherCustomersSite(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	fields := apitest.Object{"customerSiteId": f.linkCustomerSite(), "customerId": f.CreateCustomer("Delta Roofing").ID}

	f.sendFromOffice("updateCall", fields).RequireFieldError(openapi.ErrorCodeNotFound, "customerSiteId")
}

func TestCallOperationRejectsAPmJob(t *testing.T) {
	t.Parallel()
	f := newPmFixture(t)

	f.sendFromOffice("updateCall", apitest.Object{"priority": "low"}).RequireFieldError(openapi.ErrorCodeFieldInvalid, "jobId")
}
