package notifications_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

// receiveNotificationsAfter runs the scan after delay, then acknowledges and returns the ids of the given kind.
func receiveNotificationsAfter(t *testing.T, shop *apitest.Shop, delay time.Duration, kind openapi.NotificationKind) (ids []string) {
	shop.Clock.AdvanceTime(delay)
	require.NoError(t, notifications.DeleteExpiredRows(t.Context(), shop.DB))
	require.NoError(t, jobs.CreateReminders(t.Context(), shop.DB))
	for _, notification := range listNotifications(t, shop, kind) {
		require.NoError(t, jobs.RecordDelivery(t.Context(), shop.DB, shop.Technician.GetActor(), notification.ID))
		ids = append(ids, notification.ID)
	}
	return ids
}

func buildReminderID(call openapi.ServiceCall, dayIndex int) string {
	return fmt.Sprintf("reminder:%s:%d:%d", call.ID, call.AssignedAt.Unix(), dayIndex)
}

func TestCallUnstartedForTwoHoursRemindsItsAssignee(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Clock.AdvanceTime(900 * time.Millisecond)
	call := shop.DispatchCall("U-104")

	require.Empty(t, receiveNotificationsAfter(t, shop, 119*time.Minute, "reminder"))
	require.Equal(t, []string{buildReminderID(call, 0)}, receiveNotificationsAfter(t, shop, time.Minute, "reminder"))
}

func TestReminderRepeatsDaily(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")
	receiveNotificationsAfter(t, shop, 2*time.Hour, "reminder")

	require.Empty(t, receiveNotificationsAfter(t, shop, 23*time.Hour, "reminder"))
	require.Equal(t, []string{buildReminderID(call, 1)}, receiveNotificationsAfter(t, shop, time.Hour, "reminder"))
	require.Equal(t, []string{buildReminderID(call, 41)}, receiveNotificationsAfter(t, shop, 40*24*time.Hour, "reminder"))
}

func TestCallOnHoldGetsNoReminder(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")
	startTimer(shop, call)

	shop.Technician.ApplyOperation("holdCall", apitest.Object{"jobId": call.ID, "reason": "Waiting for parts"})

	require.Empty(t, receiveNotificationsAfter(t, shop, 48*time.Hour, "reminder"))
}

func TestUndeliveredReminderIsWithdrawnWhenTheCallStarts(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")
	shop.Clock.AdvanceTime(2 * time.Hour)
	require.NoError(t, jobs.CreateReminders(t.Context(), shop.DB))

	startTimer(shop, call)

	require.Empty(t, listNotifications(t, shop, "reminder"))
}

func TestTimerRunningForTenHoursGetsOneNotice(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	laborEntryID := startTimer(shop, shop.DispatchCall("U-104"))

	require.Empty(t, receiveNotificationsAfter(t, shop, 9*time.Hour, "long_timer"))
	require.Equal(t, []string{"long_timer:" + laborEntryID.String()}, receiveNotificationsAfter(t, shop, time.Hour, "long_timer"))
	require.Empty(t, receiveNotificationsAfter(t, shop, 31*24*time.Hour, "long_timer"))
}

func TestNotificationExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")

	require.Empty(t, receiveNotificationsAfter(t, shop, 31*24*time.Hour, "assignment"))
}
