package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestReassigningStopsTheFormerAssigneesTimer(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()
	f.Clock.AdvanceTime(30 * time.Minute)

	f.reassignJob()

	require.Equal(t, []int{30}, f.listLaborMinutes())
}

func TestReassigningClearsTheDelivery(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()
	require.NotNil(t, f.getCall().DeliveredAt)

	f.reassignJob()

	require.Nil(t, f.getCall().DeliveredAt)
}

func TestJobCannotBeAssignedToADisabledUser(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"assigneeId": nil})
	f.DisableUser(f.Technician)

	response := f.sendFromOffice("assignJob", apitest.Object{"assigneeId": f.Technician.ID})

	response.RequireFieldError(openapi.ErrorCodeAssigneeInactive, "assigneeId")
}

func TestTechnicianCannotChangeAnotherTechniciansJob(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	otherTechnician := f.CreateUser("Priya Nair", openapi.RoleTechnician)

	otherTechnician.SendOperation("addPart", apitest.BuildPartPayload(f.jobID, nil)).RequireStatus(http.StatusForbidden)
}

func TestCreatorCannotCompleteACallAssignedToSomeoneElse(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	payload := apitest.BuildCallPayload(f.machineID, apitest.Object{"assigneeId": f.Admin.ID})
	f = f.selectJob(f.Technician.ApplyOperation("createCall", payload).Calls[0].ID)

	f.sendFromPhone("completeCall", apitest.Object{"findings": "Fixed"}).RequireStatus(http.StatusForbidden)
}

func TestStartingAnUnassignedCallAssignsItToItsCreator(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f = f.selectJob(f.Technician.ApplyOperation("createCall", apitest.BuildCallPayload(f.machineID, nil)).Calls[0].ID)

	f.startTimer()

	require.Equal(t, &f.Technician.ID, f.getCall().AssigneeID)
}

func TestAnotherCompanyCannotChangeAJob(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	response := f.CreateShop().Admin.SendOperation("cancelJob", f.buildPayload(apitest.Object{"reason": ""}))

	response.RequireFieldError(openapi.ErrorCodeNotFound, "jobId")
}
