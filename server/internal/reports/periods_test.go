package reports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestRangeLengthDecidesThePeriods(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	for _, testCase := range []struct {
		unit, query                 string
		expectedCount               int
		expectedFirst, expectedLast string
	}{
		{"day", march, 31, "2026-03-01/2026-03-01", "2026-03-31/2026-03-31"},
		{"week", "from=2026-03-04&to=2026-04-14", 7, "2026-03-04/2026-03-08", "2026-04-13/2026-04-14"},
		{"month", "from=2026-01-15&to=2026-12-10", 12, "2026-01-15/2026-01-31", "2026-12-01/2026-12-10"},
		{"year", "from=2020-06-01&to=2026-03-31", 7, "2020-06-01/2020-12-31", "2026-01-01/2026-03-31"},
	} {
		var actual []string
		for _, period := range getReport[openapi.RevenueTrend](shop, "revenue", testCase.query).Periods {
			actual = append(actual, period.FromDate+"/"+period.ToDate)
		}

		require.Len(t, actual, testCase.expectedCount, testCase.unit)
		require.Equal(t, testCase.expectedFirst, actual[0], testCase.unit)
		require.Equal(t, testCase.expectedLast, actual[len(actual)-1], testCase.unit)
	}
}

func TestTrendOfMoreThan30YearsIsRejected(t *testing.T) {
	t.Parallel()

	response := newShop(t).Dispatcher.Get("/reports/service?from=1990-01-01&to=2026-03-01")

	response.RequireFieldError(openapi.ErrorCodeFieldOutOfRange, "from")
}

func TestEveryReportIgnoresAnotherCompany(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	otherShop := configureShop(shop.CreateShop())
	fetchReports := func() map[string]any {
		bodies := map[string]any{}
		for _, path := range []string{
			"service", "service/calls", "pm-on-time", "pm-on-time/jobs", "revenue", "revenue/customers", "revenue/entries", "labor",
			"maintenance-cost", "maintenance-cost/machines", "maintenance-cost/jobs", "damage", "damage/calls", "unbilled", "unbilled/jobs",
		} {
			bodies[path] = getReport[any](shop, path, march)
		}
		bodies["labor/jobs"] = getReport[any](shop, "labor/jobs", march+"&technicianId="+otherShop.Technician.ID.String())
		return bodies
	}
	expected := fetchReports()

	otherShop.issueInvoice(otherShop.completeDamageRepair(), object{"damageDecision": "repair_only"})
	otherShop.draftInvoice(otherShop.completeRepair(), nil)
	otherShop.completeRepair()
	otherShop.CreatePmJob(otherShop.machineID)

	require.Equal(t, expected, fetchReports())
}
