package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func TestTechnicianCorrectsTheirOwnLabor(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	entry := f.Technician.BuildLaborPayload(f.jobID, time.Hour)
	f.applyFromPhone("saveLaborEntry", entry)

	entry["startAt"] = f.Clock.Now().Add(-90 * time.Minute)
	f.applyFromPhone("saveLaborEntry", entry)

	require.Equal(t, []int{90}, f.listLaborMinutes())
}

func TestTechnicianCannotAddLaborForAnotherUser(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.sendFromPhone("saveLaborEntry", f.Admin.BuildLaborPayload(f.jobID, time.Hour)).RequireStatus(http.StatusForbidden)
}

func TestTechnicianCannotTakeOverAnotherUsersLabor(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	entry := f.Admin.BuildLaborPayload(f.jobID, time.Hour)
	f.applyFromOffice("saveLaborEntry", entry)

	entry["userId"] = f.Technician.ID

	f.sendFromPhone("saveLaborEntry", entry).RequireStatus(http.StatusForbidden)
}

func TestDispatcherAddsLaborToACompletedCallWithoutReview(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	f.applyFromOffice("saveLaborEntry", f.Technician.BuildLaborPayload(f.jobID, time.Hour))

	require.Equal(t, []int{60}, f.listLaborMinutes())
	require.Empty(t, f.listReviewKinds())
}

func TestInvalidLaborRangeNamesTheEnd(t *testing.T) {
	t.Parallel()
	for name, offsets := range map[string]struct{ start, end time.Duration }{
		"reversed":      {-time.Hour, -2 * time.Hour},
		"empty":         {-time.Hour, -time.Hour},
		"over 24 hours": {-25 * time.Hour, 0},
		"in the future": {0, time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newCallFixture(t, nil)
			entry := f.Technician.BuildLaborPayload(f.jobID, time.Hour)
			entry["startAt"], entry["endAt"] = f.Clock.Now().Add(offsets.start), f.Clock.Now().Add(offsets.end)

			f.sendFromPhone("saveLaborEntry", entry).RequireFieldError(openapi.ErrorCodeLaborRangeInvalid, "endAt")
		})
	}
}

func TestManualLaborFromAFastPhoneClockMovesIntoThePast(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	phoneTime := f.Clock.Now().Add(24 * time.Hour)
	entry := f.Technician.BuildLaborPayload(f.jobID, time.Hour)
	entry["startAt"], entry["endAt"] = phoneTime.Add(-time.Hour), phoneTime

	f.applyFromPhoneAt(phoneTime, "saveLaborEntry", entry)

	require.WithinDuration(t, f.Clock.Now().Add(-time.Hour), f.getCall().LaborEntries[0].StartAt, 0)
}
