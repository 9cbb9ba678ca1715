package imports_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestMachineIsImportedWithItsHours(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importRows(shop, "machines", row{"unitNumber": " 007 ", "make": "Kärcher", "year": 2019, "hours": 1250.5})

	actual := getMachine(shop, "007").Machine
	require.Equal(
		t,
		[]any{"007", "Kärcher", new(2019), new(1250.5)},
		[]any{actual.UnitNumber, actual.Make, actual.Year, actual.LastMeterHours},
	)
}

func TestStoredMachineIsUnchangedByARowInAnotherCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := shop.CreateMachine("U-104")

	importRows(shop, "machines", row{"unitNumber": "u-104", "make": "JLG", "hours": 5})

	require.Equal(t, expected, getMachine(shop, "U-104").Machine)
}

func TestOwnerNameLinksTheCustomer(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := shop.CreateCustomer("Harbor Steel")

	importRows(shop, "machines", row{"unitNumber": "C-1", "ownerName": "HARBOR STEEL"})

	require.Equal(t, &customer.ID, getMachine(shop, "C-1").Machine.OwnerCustomerID)
}

func TestCompanysOwnNameAsOwnerMeansItsFleet(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importRows(shop, "machines", row{"unitNumber": "U-1", "ownerName": "Summit Rentals"})

	require.Nil(t, getMachine(shop, "U-1").Machine.OwnerCustomerID)
}

func TestLastPmBecomesTheScheduleBaseline(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	importRows(shop, "machines", buildScheduledRow(shop, 600))

	actual := getMachine(shop, "U-104").Schedules[0].Schedule
	require.Equal(t, new(500.0), actual.LastDoneHours)
	require.Equal(t, new(time.Date(2026, time.January, 15, 20, 0, 0, 0, time.UTC)), actual.LastDoneAt)
}

func TestStoredMachineGainsAScheduleOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")
	scheduledRow := buildScheduledRow(shop, 600)

	require.Equal(t, openapi.ImportRowStatusNewSchedule, importRows(shop, "machines", scheduledRow)[0].Status)
	require.Equal(t, resultExisting, importRows(shop, "machines", scheduledRow)[0])
	require.Len(t, getMachine(shop, "U-104").Schedules, 1)
}

func TestOverdueImportedMachineGetsAPmJob(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	importRows(shop, "machines", buildScheduledRow(shop, 760))

	shop.Dispatcher.Post("/imports/due-jobs", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, 1, apitest.DecodeBody[openapi.JobPage](shop.Dispatcher.Get("/jobs?type=pm")).TotalCount)
}

func TestInvalidMachineRowNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	templateID := shop.CreateTemplate("250-hour service", "Change the oil").ID
	testCases := []struct {
		row           row
		expectedCode  openapi.ErrorCode
		expectedField string
	}{
		{row{"make": "Genie"}, openapi.ErrorCodeFieldRequired, "unitNumber"},
		{row{"unitNumber": strings.Repeat("U", 51)}, openapi.ErrorCodeFieldTooLong, "unitNumber"},
		{row{"unitNumber": "A", "hours": -1}, openapi.ErrorCodeFieldOutOfRange, "hours"},
		{row{"unitNumber": "A", "hours": "many"}, openapi.ErrorCodeFieldInvalid, "hours"},
		{row{"unitNumber": "A", "ownerName": "Unknown Ltd"}, openapi.ErrorCodeNotFound, "ownerName"},
		{row{"unitNumber": "A", "takenAt": "2026-02-30"}, openapi.ErrorCodeFieldInvalid, "takenAt"},
		{row{"unitNumber": "A", "templateId": templateID}, openapi.ErrorCodeIntervalRequired, "intervalHours"},
		{row{"unitNumber": "A", "templateId": templateID, "intervalDays": 0}, openapi.ErrorCodeFieldOutOfRange, "intervalDays"},
		{
			row{"unitNumber": "A", "templateId": templateID, "intervalDays": 90, "lastDoneAt": "2026-03-03"},
			openapi.ErrorCodeImportDateInFuture,
			"lastDoneAt",
		},
	}

	for _, testCase := range testCases {
		require.Equal(t, newInvalidResult(testCase.expectedCode, testCase.expectedField), importRows(shop, "machines", testCase.row)[0])
	}
	require.Empty(t, listMachines(shop, "").Items)
}

func buildScheduledRow(shop *apitest.Shop, hours float64) row {
	return row{
		"unitNumber": "U-104", "hours": hours, "templateId": shop.CreateTemplate("250-hour service", "Change the oil").ID,
		"intervalHours": 250, "lastDoneHours": 500, "lastDoneAt": "2026-01-15",
	}
}
