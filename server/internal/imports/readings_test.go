package imports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestLatestDatedReadingSetsTheMeter(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")

	importRows(shop, "readings", buildReadingRow(300, "2026-03-01"), buildReadingRow(200, "2026-02-01"))

	require.Equal(t, new(300.0), getMachine(shop, "U-104").Machine.LastMeterHours)
}

func TestReadingTimeIsInTheCompanysTimeZone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	testCases := map[string]struct{ takenAt, expected string }{
		"date":        {"2026-02-05", "2026-02-05T20:00:00Z"},
		"local time":  {"2026-02-05T17:30:00", "2026-02-06T01:30:00Z"},
		"instant":     {"2026-02-05T17:30:00+01:00", "2026-02-05T16:30:00Z"},
		"later today": {"2026-03-02", "2026-03-02T15:00:00Z"},
	}

	for name, testCase := range testCases {
		machine := shop.CreateMachine(name)
		importRows(shop, "readings", row{"unitNumber": name, "hours": 10, "takenAt": testCase.takenAt})

		require.Equal(t, testCase.expected, listReadings(shop, machine)[0].TakenAt.Format(time.RFC3339), name)
	}
}

func TestSameHoursOnAnotherDayAreANewReading(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")
	importRows(shop, "readings", buildReadingRow(300, "2026-02-01"))

	require.Equal(t, resultNew, importRows(shop, "readings", buildReadingRow(300, "2026-02-02"))[0])
}

func TestUndatedReadingIsNotRepeatedOnALaterDay(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")
	undatedRow := row{"unitNumber": "U-104", "hours": 300}
	importRows(shop, "readings", undatedRow)

	shop.Clock.SetTime(shop.Clock.Now().AddDate(0, 0, 7))

	require.Equal(t, resultExisting, importRows(shop, "readings", undatedRow)[0])
}

func TestSecondImportDoesNotRestoreAVoidedReading(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machine := shop.CreateMachine("U-104")
	importRows(shop, "readings", buildReadingRow(12100, "2026-02-01"))
	shop.Dispatcher.ApplyOperation("voidReading", row{"readingId": listReadings(shop, machine)[0].ID})

	importRows(shop, "readings", buildReadingRow(12100, "2026-02-01"))

	require.Nil(t, getMachine(shop, "U-104").Machine.LastMeterHours)
}

func TestReadingOfAnUnknownUnitIsInvalid(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	actual := importRows(shop, "readings", buildReadingRow(300, "2026-02-01"))[0]

	require.Equal(t, newInvalidResult(openapi.ErrorCodeNotFound, "unitNumber"), actual)
}

func buildReadingRow(hours float64, takenAt string) row {
	return row{"unitNumber": "u-104", "hours": hours, "takenAt": takenAt}
}

func listReadings(shop *apitest.Shop, machine openapi.Machine) []openapi.MeterReading {
	return apitest.DecodeBody[openapi.ReadingPage](shop.Dispatcher.Get("/machines/" + machine.ID.String() + "/readings")).Readings
}
