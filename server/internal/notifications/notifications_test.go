package notifications_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/mail"
	"wrenchline/server/internal/notifications"
	"wrenchline/server/internal/openapi"
)

func listNotifications(t *testing.T, shop *apitest.Shop, kind openapi.NotificationKind) (matches []openapi.Notification) {
	pending, err := notifications.ListPendingNotifications(t.Context(), shop.DB, shop.Technician.GetActor(), 0)
	require.NoError(t, err)
	for _, stored := range pending {
		if stored.Kind == kind {
			matches = append(matches, stored.Notification)
		}
	}
	return matches
}

func startTimer(shop *apitest.Shop, call openapi.ServiceCall) (laborEntryID uuid.UUID) {
	laborEntryID = uuid.New()
	shop.Technician.PullPage()
	shop.Technician.ApplyOperation("startTimer", apitest.Object{"jobId": call.ID, "laborEntryId": laborEntryID})
	shop.Dispatcher.PullPage()
	return laborEntryID
}

func queueEmailsAfter(t *testing.T, shop *apitest.Shop, delay time.Duration) []mail.Message {
	shop.Clock.AdvanceTime(delay)
	require.NoError(t, notifications.QueueFallbackEmails(t.Context(), shop.DB))
	return shop.ListQueuedMail()
}

func TestOfficeChangesNotifyTheAssignee(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		op            string
		payload       apitest.Object
		expectedKind  openapi.NotificationKind
		expectedTitle string
	}{
		{"updateCall", apitest.Object{"priority": "urgent"}, "update", "Urgent call 1 updated"},
		{"holdCall", apitest.Object{"reason": "Waiting for parts"}, "hold", "Call 1 put on hold"},
		{"cancelJob", apitest.Object{"reason": "Unit returned"}, "cancellation", "Call 1 cancelled"},
	} {
		t.Run(test.op, func(t *testing.T) {
			shop := apitest.NewShop(t)
			call := shop.DispatchCall("U-104")
			startTimer(shop, call)
			test.payload["jobId"] = call.ID

			shop.Dispatcher.ApplyOperation(test.op, test.payload)

			require.Equal(t, test.expectedTitle, listNotifications(t, shop, test.expectedKind)[0].Title)
		})
	}
}

func TestFormerAssigneeIsNotified(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")

	shop.Dispatcher.ApplyOperation("assignJob", apitest.Object{"jobId": call.ID, "assigneeId": nil})

	require.Equal(t, "Call 1 is no longer assigned to you", listNotifications(t, shop, "reassignment")[0].Title)
}

func TestUserIsNotNotifiedOfTheirOwnAction(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	payload := apitest.BuildCallPayload(shop.CreateMachine("U-104").ID, apitest.Object{"assigneeId": shop.Technician.ID})

	shop.Technician.ApplyOperation("createCall", payload)

	require.Empty(t, listNotifications(t, shop, "assignment"))
}

func TestLatestUpdateReplacesUndeliveredOnes(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")

	for _, complaint := range []string{"Leaks oil", "Leaks coolant"} {
		shop.Dispatcher.ApplyOperation("updateCall", apitest.Object{"jobId": call.ID, "complaint": complaint})
	}

	updates := listNotifications(t, shop, "update")
	require.Len(t, updates, 1)
	require.Contains(t, updates[0].Body, "Leaks coolant")
}

func TestLongComplaintIsTruncatedAtACharacterBoundary(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")

	shop.Dispatcher.ApplyOperation("updateCall", apitest.Object{"jobId": call.ID, "complaint": strings.Repeat("油", 1000)})

	_, detail, _ := strings.Cut(listNotifications(t, shop, "update")[0].Body, "\n")
	require.Equal(t, strings.Repeat("油", 300)+"…", detail)
}

func TestUnacknowledgedAssignmentIsEmailedAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	require.Empty(t, queueEmailsAfter(t, shop, 29*time.Second))

	messages := queueEmailsAfter(t, shop, time.Second)

	require.Equal(t, *shop.Technician.Email, messages[0].To)
	require.Equal(t, "Call 1 assigned to you", messages[0].Subject)
}

func TestNotificationIsEmailedOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	queueEmailsAfter(t, shop, time.Minute)

	require.Len(t, queueEmailsAfter(t, shop, time.Minute), 1)
}

func TestAcknowledgedAssignmentIsNotEmailed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	socket := shop.Technician.OpenPhoneSocket()

	socket.AcknowledgeNotification(socket.ReadNotification())

	require.Empty(t, queueEmailsAfter(t, shop, time.Minute))
}

func TestDisabledUserIsNotEmailed(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")

	shop.DisableUser(shop.Technician)

	require.Empty(t, queueEmailsAfter(t, shop, time.Minute))
}
