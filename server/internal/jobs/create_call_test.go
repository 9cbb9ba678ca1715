package jobs_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestCallWithAnAssigneeIsAssigned(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	call := f.getCall()

	require.Equal(t, openapi.JobStatusAssigned, call.Status)
	require.Equal(t, new(f.Clock.Now()), call.AssignedAt)
}

func TestCallWithoutAnAssigneeIsNew(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"assigneeId": nil})

	require.Equal(t, openapi.JobStatusNew, f.getCall().Status)
}

func TestConcurrentCallsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	var group sync.WaitGroup
	expected, actual := make([]int, 20), make([]int, 20)

	for index := range actual {
		expected[index] = index + 2
		group.Go(func() {
			response := f.Dispatcher.SendOperation("createCall", apitest.BuildCallPayload(f.machineID, nil))
			actual[index] = apitest.DecodeBody[openapi.OperationResult](response).Changes.Calls[0].Number
		})
	}
	group.Wait()

	require.ElementsMatch(t, expected, actual)
}

func TestRejectedCallLeavesNoGapInNumbers(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.Dispatcher.SendOperation("createCall", apitest.BuildCallPayload(uuid.New(), nil)).
		RequireFieldError(openapi.ErrorCodeNotFound, "machineId")

	require.Equal(t, 2, f.CreateCall(f.machineID, nil).Number)
}

func TestEachCompanyNumbersItsOwnCalls(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	otherShop := f.CreateShop()

	require.Equal(t, 1, otherShop.CreateCall(otherShop.CreateMachine("U-1").ID, nil).Number)
}

func TestCreatorReceivesTheNumberOfACallAssignedToSomeoneElse(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	payload := apitest.BuildCallPayload(f.machineID, apitest.Object{"assigneeId": f.Admin.ID})

	require.Equal(t, 2, f.Technician.ApplyOperation("createCall", payload).Calls[0].Number)
}

func TestOfflineCallForADisabledAssigneeIsNewAndKeepsItsEntries(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	assignee := f.CreateUser("Priya Nair", openapi.RoleTechnician)
	f.DisableUser(assignee)
	f = f.selectJob(uuid.New())

	f.Technician.ApplyOperation(
		"createCall",
		apitest.BuildCallPayload(f.machineID, apitest.Object{"id": f.jobID, "assigneeId": assignee.ID}),
	)
	f.addPart(nil)
	f.uploadPhoto(nil)

	call := f.getCall()
	require.Equal(t, openapi.JobStatusNew, call.Status)
	require.Len(t, call.Parts, 1)
	require.Len(t, call.Photos, 1)
}

func TestCallOnARetiredMachineLeavesItRetired(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.Dispatcher.ApplyOperation("updateMachine", apitest.Object{"machineId": f.machineID, "status": "retired"})

	f.CreateCall(f.machineID, apitest.Object{"isMachineDown": true})

	require.Equal(t, openapi.MachineStatusRetired, f.getDetail().Machine.Status)
}

func TestCallDropsASiteThatItsCustomerDoesNotHave(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	customer := f.CreateCustomer("Harbor Paving")

	call := f.CreateCall(f.machineID, apitest.Object{"customerId": customer.ID, "customerSiteId": uuid.New()})

	require.Nil(t, call.CustomerSiteID)
}

func TestCallCannotBeAssignedToAnotherCompanysUser(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	payload := apitest.BuildCallPayload(f.machineID, apitest.Object{"assigneeId": f.CreateShop().Technician.ID})

	f.Dispatcher.SendOperation("createCall", payload).RequireFieldError(openapi.ErrorCodeNotFound, "assigneeId")
}
