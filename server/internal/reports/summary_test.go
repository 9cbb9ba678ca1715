package reports_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func getSummary(shop *apitest.Shop, query string) openapi.SummaryReport {
	return apitest.DecodeBody[openapi.SummaryReport](shop.Dispatcher.Get("/reports/summary?" + query))
}

func createAssignedCall(shop *apitest.Shop, machineID uuid.UUID) uuid.UUID {
	return shop.CreateCall(machineID, apitest.Object{"assigneeId": shop.Technician.ID}).ID
}

func createCompletedCall(shop *apitest.Shop, machineID uuid.UUID, turnaround time.Duration) {
	callID := createAssignedCall(shop, machineID)
	shop.Clock.AdvanceTime(turnaround)
	shop.Dispatcher.ApplyOperation("completeCall", apitest.Object{"jobId": callID, "findings": "Replaced the hose"})
}

func TestThreeCompletedCallsOfFourGive75Percent(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	for range 3 {
		createCompletedCall(shop, machineID, time.Hour)
	}
	createAssignedCall(shop, machineID)

	report := getSummary(shop, march)

	require.Equal(t, 0.75, *report.CompletionRate)
	require.Equal(t, 3, report.CompletedCount)
	require.Equal(t, 1, report.OpenCount)
}

func TestTurnaroundIsTheMedianOfCompletedCalls(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	createAssignedCall(shop, machineID)
	for _, hours := range []time.Duration{1, 2, 3, 100} {
		createCompletedCall(shop, machineID, hours*time.Hour)
	}

	require.Equal(t, 150.0, *getSummary(shop, march).MedianTurnaroundMinutes)
}

func TestEmptyRangeHasNoRateOrTurnaround(t *testing.T) {
	t.Parallel()

	report := getSummary(apitest.NewShop(t), march)

	require.Nil(t, report.CompletionRate)
	require.Nil(t, report.MedianTurnaroundMinutes)
}

func TestCancelledCallsAreIgnored(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	createCompletedCall(shop, machineID, time.Hour)
	expected := getSummary(shop, march)

	shop.Dispatcher.ApplyOperation("cancelJob", apitest.Object{"jobId": createAssignedCall(shop, machineID), "reason": "Duplicate"})

	require.Equal(t, expected, getSummary(shop, march))
}

func TestCallsOfAnotherCompanyAreIgnored(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := getSummary(shop, march)
	otherShop := shop.CreateShop()

	createAssignedCall(otherShop, otherShop.CreateMachine("U-104").ID)

	require.Equal(t, expected, getSummary(shop, march))
}

func TestRangeUsesTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Clock.SetTime(lastEveningOfMarch)

	createAssignedCall(shop, shop.CreateMachine("U-104").ID)

	require.Equal(t, 1, getSummary(shop, march).OpenCount)
	require.Zero(t, getSummary(shop, april).OpenCount)
}

func TestRepeatMachineHasCallsAtMost30DaysApart(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	repeatMachine, otherMachine := shop.CreateMachine("U-104"), shop.CreateMachine("U-105")
	createAssignedCall(shop, repeatMachine.ID)
	createAssignedCall(shop, otherMachine.ID)
	shop.Clock.AdvanceTime(30 * day)
	repeatCall := shop.CreateCall(repeatMachine.ID, nil)
	shop.Clock.AdvanceTime(time.Second)
	createAssignedCall(shop, otherMachine.ID)

	report := getSummary(shop, april)

	require.Equal(t, 1, report.RepeatMachineCount)
	require.Equal(t, []openapi.RepeatMachine{
		{
			MachineID:   repeatMachine.ID,
			UnitNumber:  "U-104",
			Description: repeatMachine.Description,
			CallCount:   2,
			LastCallAt:  repeatCall.CreatedAt,
		},
	}, report.RepeatMachines)
}

func TestRepeatCountsOnlyInTheRangeOfTheLaterCall(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	createAssignedCall(shop, machineID)
	shop.Clock.AdvanceTime(30 * day)
	createAssignedCall(shop, machineID)

	require.Empty(t, getSummary(shop, march).RepeatMachines)
}

func TestLoadCountsOpenCallsAndPmJobs(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	idleTechnician := shop.CreateUser("Noor Technician", openapi.RoleTechnician)
	machineID := shop.CreateMachine("U-104").ID
	createCompletedCall(shop, machineID, time.Hour)
	createAssignedCall(shop, machineID)
	shop.CreatePmJob(machineID)

	require.Equal(t, []openapi.TechnicianLoad{
		{UserID: shop.Technician.ID, Name: shop.Technician.Name, CallCount: 1, PmJobCount: 1},
		{UserID: idleTechnician.ID, Name: idleTechnician.Name},
	}, getSummary(shop, april).TechnicianLoad)
}

func TestTechnicianFilterAppliesToEveryFigure(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	createCompletedCall(shop, machineID, time.Hour)
	expected := getSummary(shop, march)

	shop.CreateCall(machineID, apitest.Object{"assigneeId": shop.CreateUser("Noor Technician", openapi.RoleTechnician).ID})

	require.Equal(t, expected, getSummary(shop, march+"&technicianId="+shop.Technician.ID.String()))
}

func TestReversedRangeIsRejected(t *testing.T) {
	t.Parallel()

	response := apitest.NewShop(t).Dispatcher.Get("/reports/summary?from=2026-03-02&to=2026-03-01")

	response.RequireFieldError(openapi.ErrorCodeFieldOutOfRange, "to")
}
