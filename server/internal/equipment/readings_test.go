package equipment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const day = 24 * time.Hour

func buildReading(machineID uuid.UUID, hours float64) apitest.Object {
	return apitest.Object{"id": uuid.New(), "machineId": machineID, "hours": hours}
}

// recordReading sends a reading whose performedAt differs from the server time by offset.
func recordReading(shop *apitest.Shop, machineID uuid.UUID, hours float64, offset time.Duration) openapi.Changes {
	operation := shop.Technician.BuildOperation("recordReading", buildReading(machineID, hours))
	operation["performedAt"] = shop.Clock.Now().Add(offset)
	return apitest.DecodeBody[openapi.OperationResult](shop.Technician.Post("/outbox", operation)).Changes
}

func TestLateReadingDoesNotChangeTheMeter(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	recordReading(shop, machineID, 300, -day)

	changes := recordReading(shop, machineID, 200, -29*day)

	require.Equal(t, 300.0, *changes.Machines[0].LastMeterHours)
}

func TestReadingFromAFastClockDoesNotStayTheLatest(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	recordReading(shop, machineID, 1200, 365*day)

	changes := recordReading(shop, machineID, 1150, 0)

	require.Equal(t, 1150.0, *changes.Machines[0].LastMeterHours)
}

func TestNegativeReadingIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	response := shop.Technician.SendOperation("recordReading", buildReading(shop.CreateMachine("U-104").ID, -1))

	response.RequireFieldError(openapi.ErrorCodeFieldOutOfRange, "hours")
}

func TestReadingMustBeForTheMachineOfItsJob(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	reading := buildReading(shop.CreateMachine("U-104").ID, 10)
	reading["sourceJobId"] = shop.CreateCall(shop.CreateMachine("U-105").ID, nil).ID

	shop.Dispatcher.SendOperation("recordReading", reading).RequireFieldError(openapi.ErrorCodeFieldInvalid, "sourceJobId")
}

func TestVoidingRestoresThePreviousReading(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	recordReading(shop, machineID, 1200, 0)
	mistyped := recordReading(shop, machineID, 12100, 0).Readings[0]

	changes := shop.Technician.ApplyOperation("voidReading", apitest.Object{"readingId": mistyped.ID})

	require.Equal(t, 1200.0, *changes.Machines[0].LastMeterHours)
}

func TestVoidedReadingLeavesItsJob(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	reading := buildReading(machineID, 10)
	reading["sourceJobId"] = shop.CreateCall(machineID, nil).ID
	require.Len(t, shop.Dispatcher.ApplyOperation("recordReading", reading).Calls[0].Readings, 1)

	changes := shop.Dispatcher.ApplyOperation("voidReading", apitest.Object{"readingId": reading["id"]})

	require.Empty(t, changes.Calls[0].Readings)
}

func TestTechnicianCannotVoidAnotherUsersReading(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	reading := buildReading(shop.CreateMachine("U-104").ID, 10)
	shop.Dispatcher.ApplyOperation("recordReading", reading)

	response := shop.Technician.SendOperation("voidReading", apitest.Object{"readingId": reading["id"]})

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestAverageDailyHours(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		hoursByAge map[time.Duration]float64
		expected   *float64
	}{
		"ignores readings older than 90 days":  {map[time.Duration]float64{200 * day: 0, 80 * day: 600, 10 * day: 990}, new(5.0)},
		"uses the previous reading when older": {map[time.Duration]float64{400 * day: 0, 200 * day: 600}, new(2.0)},
		"needs a day of data":                  {map[time.Duration]float64{time.Hour: 999}, nil},
		"omits a negative rate":                {map[time.Duration]float64{10 * day: 1100}, nil},
		"omits a rate above 24":                {map[time.Duration]float64{10 * day: 100}, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			machineID := shop.CreateMachine("U-104").ID
			for age, hours := range testCase.hoursByAge {
				recordReading(shop, machineID, hours, -age)
			}

			changes := recordReading(shop, machineID, 1000, 0)

			require.Equal(t, testCase.expected, changes.Machines[0].AverageDailyHours)
		})
	}
}

func TestAverageDailyHoursSpansAMeterReplacement(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	recordReading(shop, machineID, 4950, -10*day)
	shop.Technician.ApplyOperation(
		"replaceMeter",
		apitest.Object{"id": uuid.New(), "machineId": machineID, "oldHours": 5000, "newHours": 0},
	)
	shop.Clock.AdvanceTime(10 * day)

	changes := recordReading(shop, machineID, 70, 0)

	require.Equal(t, 6.0, *changes.Machines[0].AverageDailyHours)
}

func TestReadingHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	for hours := range 101 {
		recordReading(shop, machineID, float64(hours), 0)
	}
	path := "/machines/" + machineID.String() + "/readings"

	firstPage := apitest.DecodeBody[openapi.ReadingPage](shop.Technician.Get(path))
	lastPage := apitest.DecodeBody[openapi.ReadingPage](shop.Technician.Get(path + "?cursor=" + *firstPage.NextCursor))

	require.Equal(t, 100.0, firstPage.Readings[0].Hours)
	require.Equal(t, 1.0, firstPage.Readings[99].Hours)
	require.Len(t, lastPage.Readings, 1)
	require.Nil(t, lastPage.NextCursor)
}

func TestReadingListIncludesVoidedReadingsNewestFirst(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	recordReading(shop, machineID, 1200, -day)
	expected := recordReading(shop, machineID, 12100, 0).Readings
	shop.Technician.ApplyOperation("voidReading", apitest.Object{"readingId": expected[0].ID})

	actual := apitest.DecodeBody[openapi.ReadingList](shop.Dispatcher.Get("/readings?machineId=" + machineID.String()))

	expected[0].IsVoided = true
	require.Equal(t, expected, actual.Items)
}
