package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) listNotificationKinds(user *apitest.Client) []string {
	f.t.Helper()
	kinds, err := database.QueryValues[string](f.t.Context(), f.DB,
		`SELECT kind FROM notifications WHERE user_id = $1 AND job_id = $2`, user.ID, f.jobID)
	require.NoError(f.t, err)
	return kinds
}

func TestOfficeChangeNotifiesTheAssignee(t *testing.T) {
	t.Parallel()
	for op, testCase := range map[string]struct {
		fields       apitest.Object
		expectedKind string
	}{
		"updateCall":   {apitest.Object{"priority": "urgent"}, "update"},
		"holdCall":     {apitest.Object{"reason": "Credit hold"}, "hold"},
		"cancelJob":    {apitest.Object{"reason": ""}, "cancellation"},
		"completeCall": {apitest.Object{"findings": "Solved by phone"}, "update"},
	} {
		t.Run(op, func(t *testing.T) {
			t.Parallel()
			f := newCallFixture(t, nil)
			f.applyFromPhone("stopTimer", f.startTimer())

			f.applyFromOffice(op, testCase.fields)

			require.ElementsMatch(t, []string{"assignment", testCase.expectedKind}, f.listNotificationKinds(f.Technician))
		})
	}
}

func TestReassignmentNotifiesBothTechnicians(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	assignee := f.reassignJob()

	require.Contains(t, f.listNotificationKinds(f.Technician), "reassignment")
	require.Equal(t, []string{"assignment"}, f.listNotificationKinds(assignee))
}

func TestReopeningNotifiesTheAssignee(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	payload := apitest.BuildCallPayload(f.machineID, apitest.Object{"assigneeId": f.Technician.ID})
	f = f.selectJob(f.Technician.ApplyOperation("createCall", payload).Calls[0].ID)
	f.completeCall()

	f.applyFromOffice("reopenCall", nil)

	require.Equal(t, []string{"assignment"}, f.listNotificationKinds(f.Technician))
}

func TestTechnicianIsNotNotifiedOfTheirOwnHold(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.startTimer()

	f.applyFromPhone("holdCall", apitest.Object{"reason": "Waiting for a part"})

	require.NotContains(t, f.listNotificationKinds(f.Technician), "hold")
}

func TestReassignmentAsksBothPhonesToSync(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	assignee := f.CreateUser("Priya Nair", openapi.RoleTechnician)
	sockets := []*apitest.Socket{f.Technician.OpenPhoneSocket(), assignee.OpenPhoneSocket()}

	f.applyFromOffice("assignJob", apitest.Object{"assigneeId": assignee.ID})

	for _, socket := range sockets {
		require.NotEmpty(t, socket.ReadUntil(openapi.PushServerMessageTypeSyncRequired))
	}
}
