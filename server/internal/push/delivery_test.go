package push_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func TestAssignmentReachesAPhoneOnAnotherProcess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.StartReplica().NewClient(shop.Technician.User).OpenPhoneSocket()
	socket.ExchangePing()

	call := shop.DispatchCall("U-104")

	actual := socket.ReadNotification()
	require.Equal(t, openapi.Notification{
		ID: actual.ID, Kind: "assignment", JobID: call.ID, JobType: "call", CreatedAt: shop.Clock.Now(),
		Title: "Call 1 assigned to you",
		Body:  "U-104 45 ft articulating boom lift · Harbor Paving\nBoom will not extend",
	}, actual)
}

func TestNotificationIsSentOncePerConnection(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenPhoneSocket()
	shop.DispatchCall("U-104")
	socket.ReadNotification()

	secondCall := shop.DispatchCall("U-105")

	require.Equal(t, secondCall.ID, socket.ReadNotification().JobID)
}

func TestReconnectionRepeatsOnlyUnacknowledgedNotifications(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	shop.DispatchCall("U-105")
	socket := shop.Technician.OpenPhoneSocket()
	acknowledged, unacknowledged := socket.ReadNotification(), socket.ReadNotification()

	socket.AcknowledgeNotification(acknowledged)

	require.Equal(t, unacknowledged, shop.Technician.OpenPhoneSocket().ReadNotification())
}

func TestAcknowledgementShowsTheDispatcherTheDeliveryTime(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	socket := shop.Technician.OpenPhoneSocket()
	notification := socket.ReadNotification()
	require.Nil(t, shop.Dispatcher.PullPage().Changes.Calls[0].DeliveredAt)

	socket.AcknowledgeNotification(notification)

	require.Equal(t, shop.Clock.Now(), *shop.Dispatcher.PullPage().Changes.Calls[0].DeliveredAt)
}

func TestAcknowledgementByAFormerAssigneeIsNotADelivery(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	call := shop.DispatchCall("U-104")
	successor := shop.CreateUser("Sam Successor", openapi.RoleTechnician)
	shop.Dispatcher.ApplyOperation("assignJob", apitest.Object{"jobId": call.ID, "assigneeId": successor.ID})
	socket := shop.Technician.OpenPhoneSocket()

	socket.AcknowledgeNotification(socket.ReadNotification())

	require.Nil(t, shop.Dispatcher.PullPage().Changes.Calls[0].DeliveredAt)
}

func TestOfficeTabCannotAcknowledge(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.DispatchCall("U-104")
	notification := shop.Technician.OpenPhoneSocket().ReadNotification()
	socket := shop.Technician.OpenOfficeSocket()

	socket.SendMessage(apitest.Object{"type": "acknowledge", "notificationId": notification.ID})

	socket.RequireClose(websocket.ClosePolicyViolation)
	require.Nil(t, shop.Dispatcher.PullPage().Changes.Calls[0].DeliveredAt)
}

func TestRegistrationRecordsEachPhoneOnce(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenOfficeSocket()

	for _, token := range []string{"first", "second", "first"} {
		socket.SendMessage(apitest.Object{"type": "register", "token": token})
	}
	socket.ExchangePing()

	tokens, err := database.QueryValues[string](t.Context(), shop.DB, `SELECT unnest(push_tokens) FROM users`)
	require.NoError(t, err)
	require.ElementsMatch(t, []string{"first", "second"}, tokens)
}

func TestAssigneeIsToldToSync(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenOfficeSocket()

	shop.DispatchCall("U-104")

	require.Len(t, socket.ReadUntil(openapi.PushServerMessageTypeSyncRequired), 1)
}

func TestCommitWithinTheSyncIntervalCausesATrailingMessage(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Dispatcher.OpenOfficeSocket()
	startTime := time.Now()

	for range 2 {
		shop.CreateMachine(uuid.NewString()[:8])
		socket.ReadUntil(openapi.PushServerMessageTypeSyncRequired)
	}

	// A lower bound holds on a machine of any speed.
	require.GreaterOrEqual(t, time.Since(startTime), time.Second)
}

func TestHubCatchesUpAfterLosingItsDatabaseConnection(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenPhoneSocket()
	socket.ExchangePing()
	terminations, err := database.QueryValues[bool](t.Context(), shop.DB,
		`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)
	require.NoError(t, err)
	require.Equal(t, []bool{true}, terminations)

	call := shop.DispatchCall("U-104")

	require.Equal(t, call.ID, socket.ReadNotification().JobID)
}
