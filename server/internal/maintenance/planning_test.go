package maintenance_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *fixture) listUpcoming(query string) []openapi.ScheduleOverview {
	return apitest.DecodeBody[openapi.SchedulePage](f.Dispatcher.Get("/schedules?" + query)).Items
}

// addForecastSchedule adds a schedule with 100 h remaining on a machine that runs 8 h a day.
func (f *fixture) addForecastSchedule(overrides object) {
	f.recordReadingAt(570, -10*day)
	f.recordReading(650)
	overrides["lastDoneHours"] = 500
	f.addSchedule(overrides)
}

func TestUsageForecastsTheDueDate(t *testing.T) {
	shop := newFixture(t)
	shop.addForecastSchedule(object{})

	require.Equal(t, "2026-03-15", *shop.listUpcoming("withinDays=13")[0].ExpectedDate)
}

func TestServiceBeyondTheRangeIsNotUpcoming(t *testing.T) {
	shop := newFixture(t)
	shop.addForecastSchedule(object{})

	require.Empty(t, shop.listUpcoming("withinDays=12"))
}

func TestEarlierDueDateReplacesTheForecast(t *testing.T) {
	shop := newFixture(t)
	shop.addForecastSchedule(object{"intervalDays": 5})

	require.Equal(t, "2026-03-07", *shop.listUpcoming("withinDays=30")[0].ExpectedDate)
}

func TestServiceWithoutAForecastIsUpcomingInItsLastTenth(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"lastDoneHours": 500})

	shop.recordReading(724)
	require.Empty(t, shop.listUpcoming("withinDays=30"))

	shop.recordReading(725)
	require.Len(t, shop.listUpcoming("withinDays=30"), 1)
}

func TestIncludedServiceShowsTheLargerJob(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()
	shop.recordReading(500)

	require.Equal(t, "500-hour service", shop.getDetail().Schedules[0].OpenJob.Name)
}

func TestJobOfSeveralSchedulesIsListedOnce(t *testing.T) {
	shop := newFixture(t)
	shop.addNestedSchedules()

	shop.recordReading(500)

	require.Len(t, shop.listUpcoming("withinDays=30"), 1)
}

func TestUpcomingServicesAreSearchedByMachineAndTemplate(t *testing.T) {
	shop := newFixture(t)
	shop.createDueJob()

	require.Len(t, shop.listUpcoming("withinDays=0&search=u-104+250-HOUR"), 1)
	require.Empty(t, shop.listUpcoming("withinDays=0&search=u-104+annual"))
}

func TestAssigneeFilterFollowsTheOpenJob(t *testing.T) {
	shop := newFixture(t)

	assignee := shop.reassignJob(shop.createDueJob())

	require.Len(t, shop.listUpcoming("withinDays=0&assigneeId="+assignee.ID.String()), 1)
	require.Empty(t, shop.listUpcoming("withinDays=0&assigneeId="+shop.Technician.ID.String()))
	require.Empty(t, shop.listUpcoming("withinDays=0&isAssigned=false"))
}

func TestUpcomingServicesSort(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(object{"intervalDays": 20})
	shop.CreateSchedule(shop.CreateMachine("U-105").ID, object{"intervalDays": 10, "templateId": shop.CreateTemplate("Wash", "Rinse").ID})

	for sort, expected := range map[string]string{"expectedDate": "U-105", "unitNumber": "U-104", "templateName": "U-104"} {
		require.Equal(t, expected, shop.listUpcoming("withinDays=30&sort=" + sort)[0].UnitNumber, sort)
	}
}

func TestOverviewHasTheIDOfItsSchedule(t *testing.T) {
	shop := newFixture(t)

	expected := shop.addSchedule(nil)

	actual := shop.getDetail().Schedules[0]
	require.Equal(t, expected, actual.Schedule)
	require.Equal(t, expected.ID, actual.ID)
}
