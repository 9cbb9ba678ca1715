// Package apitest runs the real server on its own database and calls it over HTTP. It validates every
// response against the OpenAPI document.
package apitest

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wrenchline/server/internal/application"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

// loopbackRelay makes the server queue mail. Nothing sends it unless a test starts the worker.
var loopbackRelay = config.SMTP{Host: "127.0.0.1", TLSMode: config.TLSModeNone, From: "office@wrenchline.example"}

// Server is one running server process.
type Server struct {
	*application.Application
	URL   string
	DB    *database.DB
	Clock *Clock

	t             testing.TB
	httpClient    *http.Client
	listenerStart sync.Once
}

// StartServer starts a server on a new database, with its clock at 2026-03-02T15:00:00Z.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartServerOnDatabase(t, CreateDatabase(t))
}

// StartServerOnDatabase is StartServer for an existing, migrated database.
func StartServerOnDatabase(t testing.TB, databaseURL string) *Server {
	t.Helper()
	clock := &Clock{}
	clock.SetTime(time.Date(2026, time.March, 2, 15, 0, 0, 0, time.UTC))
	return startProcess(t, clock, config.Server{
		Database:       config.Database{DatabaseURL: databaseURL, BcryptCost: bcrypt.MinCost},
		RedisURL:       os.Getenv("REDIS_URL"),
		QueueName:      "test-" + rand.Text(),
		JWTSecret:      rand.Text() + rand.Text(),
		PublicURL:      "https://wrenchline.example",
		PhotoDirectory: t.TempDir(),
		SMTP:           loopbackRelay,
	})
}

// StartReplica starts a second process with the same configuration, database and clock.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	return s.StartProcess(s.API.Config)
}

// StartProcess starts a second process with serverConfig and the same clock.
func (s *Server) StartProcess(serverConfig config.Server) *Server {
	s.t.Helper()
	return startProcess(s.t, s.Clock, serverConfig)
}

func startProcess(t testing.TB, clock *Clock, serverConfig config.Server) *Server {
	t.Helper()
	db, err := database.Connect(t.Context(), serverConfig.DatabaseURL, clock.Now)
	require.NoError(t, err)
	t.Cleanup(db.Close)

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	app, err := application.New(serverConfig, db, logger)
	require.NoError(t, err)
	t.Cleanup(app.API.Hub.Close)
	httpServer := httptest.NewServer(app.Handler)
	t.Cleanup(httpServer.Close)
	return &Server{Application: app, URL: httpServer.URL, DB: db, Clock: clock, t: t, httpClient: httpServer.Client()}
}
