package equipment_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestUnitNumberIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")

	response := shop.Dispatcher.SendOperation("createMachine", apitest.BuildMachinePayload(" u-104 "))

	response.RequireFieldError(openapi.ErrorCodeUnitNumberTaken, "unitNumber")
	require.Contains(t, string(response.Body), "u-104")
}

func TestMachineCannotBeRenamedToATakenUnitNumber(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")

	response := shop.Dispatcher.SendOperation(
		"updateMachine",
		apitest.Object{"machineId": shop.CreateMachine("U-105").ID, "unitNumber": "u-104"},
	)

	response.RequireFieldError(openapi.ErrorCodeUnitNumberTaken, "unitNumber")
}

func TestUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	expected := updateMachine(shop, machineID, apitest.Object{"year": 2019, "ownerCustomerId": shop.CreateCustomer("Harbor Paving").ID})

	actual := updateMachine(shop, machineID, apitest.Object{"make": " JLG "})

	expected.Make, expected.Version = "JLG", actual.Version
	require.Equal(t, expected, actual)
}

func TestUpdateClearsNullFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	updateMachine(shop, machineID, apitest.Object{"year": 2019, "ownerCustomerId": shop.CreateCustomer("Harbor Paving").ID})

	actual := updateMachine(shop, machineID, apitest.Object{"year": nil, "ownerCustomerId": nil})

	require.Nil(t, actual.Year)
	require.Nil(t, actual.OwnerCustomerID)
}

func TestMachineCannotReturnToServiceWhileACallMarksItDown(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	shop.CreateCall(machineID, apitest.Object{"isMachineDown": true})

	actual := updateMachine(shop, machineID, apitest.Object{"status": "in_service"})

	require.Equal(t, openapi.MachineStatusDown, actual.Status)
}

func TestMachineOfAnotherCompanyIsNotFound(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	machineID := shop.CreateShop().CreateMachine("U-104").ID

	shop.Dispatcher.Get("/machines/" + machineID.String()).RequireStatus(http.StatusNotFound)
	shop.Dispatcher.Get("/machines/" + machineID.String() + "/readings").RequireStatus(http.StatusNotFound)
	shop.Dispatcher.SendOperation("updateMachine", apitest.Object{"machineId": machineID}).RequireStatus(http.StatusNotFound)
	shop.Dispatcher.SendOperation("recordReading", buildReading(machineID, 1)).RequireStatus(http.StatusNotFound)
	shop.Dispatcher.Post("/unit-labels", apitest.Object{"machineIds": []uuid.UUID{machineID}, "sheet": "a4"}).
		RequireStatus(http.StatusNotFound)
}

func TestMachineList(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := shop.CreateCustomer("Harbor Paving")
	updateMachine(shop, shop.CreateMachine("u-2").ID, apitest.Object{"make": "Bobcat", "year": 2021, "ownerCustomerId": customer.ID})
	updateMachine(shop, shop.CreateMachine("U-3").ID, apitest.Object{"status": "retired", "year": 2008})
	shop.CreateMachine("U-1")
	shop.CreateShop().CreateMachine("U-4")

	testCases := map[string][]string{
		"":                     {"U-1", "u-2", "U-3"},
		"search=GENIE+sn-u-3":  {"U-3"},
		"search=%25":           {},
		"status=retired":       {"U-3"},
		"excludeRetired=true":  {"U-1", "u-2"},
		"sort=year&order=desc": {"u-2", "U-3", "U-1"},
		"sort=make":            {"u-2", "U-1", "U-3"},
		"pageSize=2&page=2":    {"U-3"},

		"ownerCustomerId=" + customer.ID.String(): {"u-2"},
	}
	for query, expected := range testCases {
		actual := []string{}
		for _, machine := range apitest.DecodeBody[openapi.MachinePage](shop.Dispatcher.Get("/machines?" + query)).Items {
			actual = append(actual, machine.UnitNumber)
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestNextUnitNumberFollowsTheHighest(t *testing.T) {
	t.Parallel()
	for expected, unitNumbers := range map[string][]string{"C-0001": {"U-104", "C-12B"}, "C-0010": {"C-0002", "c-0009"}} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			shop := apitest.NewShop(t)
			for _, unitNumber := range unitNumbers {
				shop.CreateMachine(unitNumber)
			}

			actual := apitest.DecodeBody[openapi.UnitNumberSuggestion](shop.Dispatcher.Get("/unit-numbers/next"))

			require.Equal(t, expected, actual.UnitNumber)
		})
	}
}

func TestLabelsContinueOnASecondSheet(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	var machineIDs []uuid.UUID
	for index := range 11 {
		machineIDs = append(machineIDs, shop.CreateMachine(fmt.Sprint("U-", index)).ID)
	}

	for sheet, expectedPageCount := range map[string]int{"letter": 2, "a4": 1} {
		response := shop.Dispatcher.Post("/unit-labels", apitest.Object{"machineIds": machineIDs, "sheet": sheet})

		assert.Equal(t, expectedPageCount, bytes.Count(response.Body, []byte("/Type /Page\n")), sheet)
	}
}

func updateMachine(shop *apitest.Shop, machineID uuid.UUID, fields apitest.Object) openapi.Machine {
	fields["machineId"] = machineID
	return shop.Dispatcher.ApplyOperation("updateMachine", fields).Machines[0]
}
