package reports_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func getCost(shop reportShop) openapi.CostPeriod {
	return getReport[openapi.CostTrend](shop, "maintenance-cost", march).Totals
}

func listMachineCosts(shop reportShop, query string) []openapi.MachineCost {
	return getReport[openapi.MachineCostPage](shop, "maintenance-cost/machines", query).Items
}

// addCatalogParts uses two parts that cost $12.50 each.
func (s reportShop) addCatalogParts(jobID uuid.UUID) uuid.UUID {
	payload := apitest.BuildPartPayload(jobID, object{"catalogPartId": s.CreateCatalogPart("HF-1").ID, "quantity": 2})
	s.Dispatcher.ApplyOperation("addPart", payload)
	return payload["id"].(uuid.UUID)
}

func TestCostIsLaborAtTheRateAndPartsAtCost(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.startRepair()
	shop.addCatalogParts(jobID)
	shop.Dispatcher.ApplyOperation("addPart", apitest.BuildPartPayload(jobID, nil))
	shop.completeCall(jobID)

	require.Equal(t, openapi.CostPeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", JobCount: 1,
		LaborMinutes: 60, LaborCents: 120_00, PartsCents: 25_00, TotalCents: 145_00, UncostedPartCount: 1,
	}, getCost(shop))
}

func TestEntriesAddedAfterCompletionRaiseTheCost(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.completeRepair()

	shop.addLabor(jobID, 30*time.Minute)
	shop.addCatalogParts(jobID)

	require.EqualValues(t, 205_00, getReport[openapi.JobCostPage](shop, "maintenance-cost/jobs", march).Items[0].TotalCents)
}

func TestPartRemovedAfterCompletionLowersTheCost(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.completeRepair()

	shop.Dispatcher.ApplyOperation("removePart", object{"jobId": jobID, "partId": shop.addCatalogParts(jobID)})

	require.Zero(t, getCost(shop).PartsCents)
}

func TestReopenedCallHasNoCostUntilItCloses(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.Dispatcher.ApplyOperation("reopenCall", object{"jobId": shop.completeRepair()})

	require.Zero(t, getCost(shop).JobCount)
}

func TestCancelledJobCountsOnlyWithRecordedWork(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	for _, jobID := range []uuid.UUID{shop.startRepair(), createAssignedCall(shop.Shop, shop.machineID)} {
		shop.Dispatcher.ApplyOperation("cancelJob", object{"jobId": jobID, "reason": "Machine sold"})
	}

	require.Equal(t, 1, getCost(shop).JobCount)
}

func TestMeterHoursStartAtTheLastReadingBeforeTheRange(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordReading(900)
	shop.recordReading(1000)
	shop.Clock.AdvanceTime(35 * day)
	shop.recordReading(1048)
	shop.completeRepair()

	machine := listMachineCosts(shop, april)[0]

	require.Equal(t, 48.0, *machine.MeterHours)
	require.EqualValues(t, 2_50, *machine.CentsPerMeterHour)
}

func TestMeterHoursContinueAcrossAReplacement(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordReading(4900)
	shop.Dispatcher.ApplyOperation("replaceMeter", object{"id": uuid.New(), "machineId": shop.machineID, "oldHours": 5000, "newHours": 0})
	shop.recordReading(20)
	shop.completeRepair()

	require.Equal(t, 120.0, *listMachineCosts(shop, march)[0].MeterHours)
}

func TestMachineWithOneValidReadingHasNoCostPerHour(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.recordReading(1200)
	shop.Dispatcher.ApplyOperation("voidReading", object{"readingId": shop.recordReading(12100)})
	shop.completeRepair()

	require.Nil(t, listMachineCosts(shop, march)[0].CentsPerMeterHour)
}

func TestMachinesSortByTotalOrByCostPerHour(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.completeRepair()
	shop.completeRepair()
	shop.machineID = shop.CreateMachine("U-105").ID
	shop.recordReading(100)
	shop.recordReading(110)
	shop.completeRepair()

	require.Equal(t, "U-104", listMachineCosts(shop, march+"&sort=totalCents&order=desc")[0].UnitNumber)
	require.Equal(t, "U-105", listMachineCosts(shop, march+"&sort=centsPerMeterHour&order=desc")[0].UnitNumber)
}
