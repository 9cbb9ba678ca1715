package main

import (
	"bytes"
	"context"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

type serveProcess struct {
	// shop's clients send their requests to the serve command.
	shop       *apitest.Shop
	metricsURL string
	// stopServer shuts the server down and returns its log.
	stopServer func() string
}

func reserveAddress(t *testing.T) string {
	listener := apitest.ListenOnLoopback(t)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func waitUntilListening(t *testing.T, address string) {
	require.Eventually(t, func() bool {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
		return err == nil && conn.Close() == nil
	}, 30*time.Second, 20*time.Millisecond)
}

func startServeCommand(t *testing.T) serveProcess {
	shop := apitest.NewShop(t)
	shop.Clock.SetTime(time.Now())
	serverConfig := shop.API.Config
	listenAddress, metricsAddress := reserveAddress(t), reserveAddress(t)
	environment := map[string]string{
		"DATABASE_URL": serverConfig.DatabaseURL, "REDIS_URL": serverConfig.RedisURL, "JWT_SECRET": serverConfig.JWTSecret,
		"PUBLIC_URL": serverConfig.PublicURL, "PHOTO_DIRECTORY": serverConfig.PhotoDirectory, "BCRYPT_COST": "4",
		"LISTEN_ADDRESS": listenAddress, "METRICS_ADDRESS": metricsAddress,
	}

	ctx, cancel := context.WithCancel(t.Context())
	var log bytes.Buffer
	result := make(chan error, 1)
	go func() { result <- runServer(ctx, environment, &log) }()
	stopServer := sync.OnceValue(func() string {
		cancel()
		require.NoError(t, <-result)
		return log.String()
	})
	t.Cleanup(func() { stopServer() })

	waitUntilListening(t, listenAddress)
	waitUntilListening(t, metricsAddress)
	shop.URL = "http://" + listenAddress
	return serveProcess{shop: shop, metricsURL: "http://" + metricsAddress, stopServer: stopServer}
}

func TestLogHoldsNoTokenOrPassword(t *testing.T) {
	process := startServeCommand(t)
	shop := process.shop
	session := shop.StartSession(shop.Technician)
	shop.RefreshSession(session)
	shop.LogIn(*shop.Technician.Email, "mistyped password")
	shop.Technician.Get("/sync?token=" + session.AccessToken)
	shop.Technician.Post("/me/password", apitest.Object{"currentPassword": shop.Password, "newPassword": "7 chars"})
	link := apitest.DecodeBody[openapi.PasswordLink](shop.Admin.Post("/users/"+shop.Technician.ID.String()+"/password-link", nil))
	_, linkToken, _ := strings.Cut(link.URL, "#")
	shop.Technician.Post("/auth/password-link/redeem", apitest.Object{"token": linkToken, "password": adminPassword})

	log := process.stopServer()

	require.Contains(t, log, `"route":"/auth/password-link/redeem"`)
	jwtHeader, _, _ := strings.Cut(session.AccessToken, ".")
	for _, secret := range []string{
		jwtHeader, session.RefreshToken, linkToken, shop.API.Config.JWTSecret,
		shop.Password, adminPassword, "mistyped password", "7 chars",
	} {
		require.NotContains(t, log, secret)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	process := startServeCommand(t)
	client := process.shop.NewAnonymousClient()
	client.Get("/metrics").RequireStatus(http.StatusNotFound)

	process.shop.URL = process.metricsURL

	require.Contains(
		t,
		string(client.Get("/metrics").Body),
		`wrenchline_http_request_duration_seconds_count{route="unmatched",status="404"} 1`,
	)
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	process := startServeCommand(t)
	socket := process.shop.Dispatcher.OpenOfficeSocket()

	log := process.stopServer()

	socket.RequireClose(websocket.CloseGoingAway)
	require.NotContains(t, log, `"level":"ERROR"`)
}
