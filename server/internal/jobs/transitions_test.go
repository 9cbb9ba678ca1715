package jobs_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

type transitionState struct {
	JobType    openapi.JobType
	Status     openapi.JobStatus
	IsAssigned bool
	IsStarted  bool
	Allowed    map[string]openapi.JobStatus
	Rejected   map[string]openapi.ErrorCode
}

func TestStatusTransitionsMatchTheSharedTable(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../api/status-transitions.json")
	require.NoError(t, err)
	var states []transitionState
	require.NoError(t, json.Unmarshal(content, &states))

	for _, state := range states {
		for action, expectedStatus := range state.Allowed {
			t.Run(fmt.Sprintf("%s moves a %s %s to %s", action, state.Status, state.JobType, expectedStatus), func(t *testing.T) {
				t.Parallel()
				f := createJobInState(t, state)

				sendAction(f, action).RequireStatus(http.StatusOK)

				require.Equal(t, expectedStatus, f.getDetail().Summary.Status)
			})
		}
		for action, expectedCode := range state.Rejected {
			t.Run(fmt.Sprintf("%s rejects a %s %s", action, state.Status, state.JobType), func(t *testing.T) {
				t.Parallel()
				sendAction(createJobInState(t, state), action).RequireError(http.StatusUnprocessableEntity, expectedCode)
			})
		}
	}
}

func createJobInState(t *testing.T, state transitionState) *jobFixture {
	t.Helper()
	var f *jobFixture
	if state.JobType == openapi.JobTypePm {
		f = newPmFixture(t)
	} else {
		f = newCallFixture(t, nil)
	}
	if !state.IsAssigned {
		f.applyFromOffice("assignJob", apitest.Object{"assigneeId": nil})
	}
	if state.IsStarted {
		f.applyFromPhone("stopTimer", f.startTimer())
	}
	switch state.Status {
	case openapi.JobStatusOnHold:
		f.applyFromPhone("holdCall", apitest.Object{"reason": "Waiting for a part"})
	case openapi.JobStatusCompleted:
		f.completeCall()
	case openapi.JobStatusCancelled:
		f.cancelJob()
	}
	require.Equal(t, state.Status, f.getDetail().Summary.Status)
	return f
}

func sendAction(f *jobFixture, action string) apitest.Response {
	if action == "unassignJob" {
		return f.sendFromOffice("assignJob", apitest.Object{"assigneeId": nil})
	}
	fieldsByAction := map[string]apitest.Object{
		"assignJob":    {"assigneeId": f.Admin.ID},
		"startTimer":   {"laborEntryId": uuid.New()},
		"holdCall":     {"reason": "Waiting for a part"},
		"completeCall": {"findings": "Replaced the hose"},
		"cancelJob":    {"reason": ""},
	}
	return f.sendFromOffice(action, fieldsByAction[action])
}
