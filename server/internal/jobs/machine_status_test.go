package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestMachineDownCallSetsTheMachineDown(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})

	require.Equal(t, openapi.MachineStatusDown, f.getDetail().Machine.Status)
}

func TestCompletionReturnsTheMachineToServiceWhenConfirmed(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})

	f.applyFromPhone("completeCall", apitest.Object{"findings": "Fixed", "isBackInService": true})

	require.Equal(t, openapi.MachineStatusInService, f.getDetail().Machine.Status)
}

func TestCompletionLeavesTheMachineDownUnlessConfirmed(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})

	f.completeCall()

	require.Equal(t, openapi.MachineStatusDown, f.getDetail().Machine.Status)
}

func TestMachineStaysDownWhileAnotherMachineDownCallIsOpen(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})
	f.CreateCall(f.machineID, apitest.Object{"isMachineDown": true})

	f.applyFromPhone("completeCall", apitest.Object{"findings": "Fixed", "isBackInService": true})

	require.Equal(t, openapi.MachineStatusDown, f.getDetail().Machine.Status)
}

func TestEditingACallCanSetTheMachineDown(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromOffice("updateCall", apitest.Object{"isMachineDown": true})

	require.Equal(t, openapi.MachineStatusDown, f.getDetail().Machine.Status)
}

func TestCancellingAMachineDownCallReturnsTheMachineToService(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})

	f.cancelJob()

	require.Equal(t, openapi.MachineStatusInService, f.getDetail().Machine.Status)
}

func TestReopeningAMachineDownCallSetsTheMachineDown(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, apitest.Object{"isMachineDown": true})
	f.cancelJob()

	f.applyFromOffice("reopenCall", nil)

	require.Equal(t, openapi.MachineStatusDown, f.getDetail().Machine.Status)
}
