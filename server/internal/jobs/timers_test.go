package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

// applyOfflineTimer sends a start and a stop that the phone timed while it had no signal.
func (f *jobFixture) applyOfflineTimer(startAt, endAt time.Time) {
	f.t.Helper()
	entryID := uuid.New()
	f.applyFromPhoneAt(startAt, "startTimer", apitest.Object{"laborEntryId": entryID})
	f.applyFromPhoneAt(endAt, "stopTimer", apitest.Object{"laborEntryId": entryID, "startAt": startAt})
}

func TestTimerMinutesRoundUp(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	for _, duration := range []time.Duration{61 * time.Second, 60 * time.Second} {
		timer := f.startTimer()
		f.Clock.AdvanceTime(duration)
		f.applyFromPhone("stopTimer", timer)
	}

	require.Equal(t, []int{2, 1}, f.listLaborMinutes())
}

func TestTimerAcrossTheSpringClockChangeCountsElapsedTime(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	location, err := time.LoadLocation("America/Los_Angeles")
	require.NoError(t, err)
	endAt := time.Date(2026, time.March, 8, 3, 30, 0, 0, location)
	f.Clock.SetTime(endAt)

	f.applyOfflineTimer(time.Date(2026, time.March, 8, 1, 30, 0, 0, location), endAt)

	require.Equal(t, []int{60}, f.listLaborMinutes())
}

func TestFastPhoneClockPreservesTheDuration(t *testing.T) {
	t.Parallel()
	for _, clockSkew := range []time.Duration{time.Hour, 24 * time.Hour} {
		t.Run(clockSkew.String(), func(t *testing.T) {
			t.Parallel()
			f := newCallFixture(t, nil)
			startAt := f.Clock.Now().Add(clockSkew)
			f.Clock.AdvanceTime(3 * time.Hour)

			f.applyOfflineTimer(startAt, startAt.Add(3*time.Hour))

			entry := f.getCall().LaborEntries[0]
			require.Equal(t, 180, entry.Minutes)
			require.WithinDuration(t, f.Clock.Now(), *entry.EndAt, 0)
		})
	}
}

func TestTimerKeepsItsStoredStartWhenThePhoneClockWasSetBack(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	entryID, phoneStartAt := uuid.New(), f.Clock.Now().Add(24*time.Hour)
	f.applyFromPhoneAt(phoneStartAt, "startTimer", apitest.Object{"laborEntryId": entryID})
	f.Clock.AdvanceTime(time.Hour)

	f.applyFromPhone("stopTimer", apitest.Object{"laborEntryId": entryID, "startAt": phoneStartAt})

	require.Equal(t, []int{60}, f.listLaborMinutes())
}

func TestSecondTimerClosesTheFirst(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	secondCall := f.CreateCall(f.machineID, apitest.Object{"assigneeId": f.Technician.ID})
	f.startTimer()
	f.Clock.AdvanceTime(15 * time.Minute)

	f.selectJob(secondCall.ID).startTimer()

	require.Equal(t, []int{15}, f.listLaborMinutes())
}

func TestLateStopSetsTheTrueEndOfATimerThatTheOfficeStopped(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	timer := f.startTimer()
	f.Clock.AdvanceTime(10 * time.Minute)
	f.applyFromOffice("stopTimer", timer)
	require.Equal(t, []int{10}, f.listLaborMinutes())
	f.Clock.AdvanceTime(35 * time.Minute)

	f.applyFromPhone("stopTimer", timer)

	require.Equal(t, []int{45}, f.listLaborMinutes())
}

func TestLateStopDoesNotOverrideACorrection(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	timer := f.startTimer()
	f.Clock.AdvanceTime(14 * time.Hour)
	correction := f.Technician.BuildLaborPayload(f.jobID, 2*time.Hour)
	correction["id"] = timer["laborEntryId"]
	f.applyFromOffice("saveLaborEntry", correction)

	f.applyFromPhone("stopTimer", timer)

	require.Equal(t, []int{120}, f.listLaborMinutes())
}

func TestLateStopDoesNotRestoreARemovedEntry(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	timer := f.startTimer()
	f.applyFromOffice("removeLaborEntry", apitest.Object{"laborEntryId": timer["laborEntryId"]})

	f.applyFromPhone("stopTimer", timer)

	require.Empty(t, f.listLaborMinutes())
}

func TestTechnicianCannotStopAnotherUsersTimer(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	entryID := uuid.New()
	f.applyFromOffice("startTimer", apitest.Object{"laborEntryId": entryID})

	f.sendFromPhone("stopTimer", apitest.Object{"laborEntryId": entryID, "startAt": f.Clock.Now()}).RequireStatus(http.StatusForbidden)
}

// A restore loses a startTimer that was acknowledged after the backup.
func TestStopWithoutAStoredStartKeepsTheLabor(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromPhone("stopTimer", apitest.Object{"laborEntryId": uuid.New(), "startAt": f.Clock.Now().Add(-time.Hour)})

	require.Equal(t, []int{60}, f.listLaborMinutes())
}

func TestOfficeStopWithoutAStoredStartAddsNoLabor(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.applyFromOffice("stopTimer", apitest.Object{"laborEntryId": uuid.New(), "startAt": f.Clock.Now().Add(-time.Hour)})

	require.Empty(t, f.listLaborMinutes())
}
