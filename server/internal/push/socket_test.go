package push_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestInvalidAccessTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).DialSocket()

	socket.SendMessage(apitest.Object{"type": "authenticate", "accessToken": "invalid"})

	socket.RequireClose(4401)
}

func TestDisablingClosesTheSocket(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenPhoneSocket()

	shop.DisableUser(shop.Technician)

	socket.RequireClose(4403)
}

func TestRoleChangeClosesTheSocket(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Dispatcher.OpenOfficeSocket()

	shop.UpdateUser(shop.Dispatcher, apitest.Object{"role": "technician"})

	socket.RequireClose(4401)
}

func TestPasswordChangeClosesTheSocket(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenPhoneSocket()
	shop.Clock.AdvanceTime(time.Second)

	shop.Technician.Post("/me/password", apitest.Object{"currentPassword": shop.Password, "newPassword": "torque wrench"})

	socket.RequireClose(websocket.CloseGoingAway)
}

func TestSocketOutlivesItsAccessToken(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	socket := shop.Technician.OpenPhoneSocket()
	shop.Clock.AdvanceTime(time.Hour)
	shop.UpdateUser(shop.Technician, apitest.Object{"name": "Tomas Berg"})

	call := shop.DispatchCall("U-104")

	require.Equal(t, call.ID, socket.ReadNotification().JobID)
}

func TestMalformedMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewShop(t).Technician.OpenPhoneSocket()

	socket.SendMessage([]string{"ping"})

	socket.RequireClose(websocket.ClosePolicyViolation)
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).DialSocket()

	socket.SendMessage(strings.Repeat("a", 3000))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestShutdownClosesEverySocket(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	authenticated, anonymous := shop.Technician.OpenOfficeSocket(), shop.DialSocket()

	shop.API.Hub.Close()

	authenticated.RequireClose(websocket.CloseGoingAway)
	anonymous.RequireClose(websocket.CloseGoingAway)
	require.Zero(t, shop.API.Hub.CountSockets())
}

func TestRequestWithoutAHandshakeIsInvalid(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).NewAnonymousClient().Get("/push").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}
