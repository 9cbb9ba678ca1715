package reports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func getServicePeriods(shop reportShop, query string) []openapi.ServicePeriod {
	return getReport[openapi.ServiceTrend](shop, "service", query).Periods
}

func TestServicePeriodHasTheFourFigures(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	createCompletedCall(shop.Shop, shop.machineID, time.Hour)
	createAssignedCall(shop.Shop, shop.machineID)

	require.Equal(t, openapi.ServicePeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", CompletedCount: 1, OpenCount: 1, CompletionRate: new(0.5),
		MedianTurnaroundMinutes: new(60.0), RepeatMachineCount: 1, LoadCount: 1,
	}, getServicePeriods(shop, marchToAugust)[0])
}

func TestPeriodsUseTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.Clock.SetTime(lastEveningOfMarch)
	createAssignedCall(shop.Shop, shop.machineID)

	periods := getServicePeriods(shop, marchToAugust)

	require.Equal(t, []int{1, 0}, []int{periods[0].OpenCount, periods[1].OpenCount})
}

func TestJobIsLoadUntilThePeriodOfItsCompletion(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	createCompletedCall(shop.Shop, shop.machineID, 70*day)

	periods := getServicePeriods(shop, marchToAugust)

	require.Equal(t, []int{1, 1, 0}, []int{periods[0].LoadCount, periods[1].LoadCount, periods[2].LoadCount})
}

func TestLoadIncludesPmJobsOpenedBeforeTheRange(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.CreatePmJob(shop.machineID)

	require.Equal(t, 1, getServicePeriods(shop, april)[0].LoadCount)
}

func TestReportedCallsAreThoseOfTheTechnician(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	createCompletedCall(shop.Shop, shop.machineID, time.Hour)
	shop.CreateCall(shop.machineID, nil)

	page := getReport[openapi.ReportedCallPage](shop, "service/calls", march+"&technicianId="+shop.Technician.ID.String())

	require.Equal(t, 1, page.TotalCount)
	require.Equal(t, "Call 1", page.Items[0].JobTitle)
	require.Equal(t, 60.0, *page.Items[0].TurnaroundMinutes)
}
