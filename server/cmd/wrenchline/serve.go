package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"time"

	"wrenchline/server/internal/application"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	// requestTimeout allows for a photo upload over a weak signal.
	requestTimeout  = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// runServer serves until ctx is cancelled. The deferred calls then stop it in order: running requests
// finish, sockets close, the worker finishes the mail in transit, and the pool closes.
func runServer(ctx context.Context, environment map[string]string, output io.Writer) error {
	serverConfig, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(output, nil))
	db, err := database.Connect(ctx, serverConfig.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := database.ApplyMigrations(db); err != nil {
		return err
	}
	app, err := application.New(serverConfig, db, logger)
	if err != nil {
		return err
	}
	stopWorker, err := worker.Start(serverConfig, db, logger)
	if err != nil {
		return err
	}
	defer stopWorker()
	app.API.Hub.StartListening()
	defer app.API.Hub.Close()

	listenErrors := make(chan error, 2)
	if serverConfig.MetricsAddress != "" {
		metricsServer := newHTTPServer(serverConfig.MetricsAddress, app.MetricsHandler, logger)
		defer shutDownServer(metricsServer, logger)
		go func() { listenErrors <- fmt.Errorf("serve METRICS_ADDRESS: %w", metricsServer.ListenAndServe()) }()
	}
	apiServer := newHTTPServer(serverConfig.ListenAddress, app.Handler, logger)
	defer shutDownServer(apiServer, logger)
	go func() { listenErrors <- fmt.Errorf("serve LISTEN_ADDRESS: %w", serveAPI(apiServer, serverConfig)) }()
	logger.Info("listening", "address", serverConfig.ListenAddress, "publicUrl", serverConfig.PublicURL)

	select {
	case err := <-listenErrors:
		return err
	case <-ctx.Done():
		logger.Info("shutting down")
		return nil
	}
}

func newHTTPServer(address string, handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}

func serveAPI(server *http.Server, serverConfig config.Server) error {
	if serverConfig.TLSCertFile != "" {
		return server.ListenAndServeTLS(serverConfig.TLSCertFile, serverConfig.TLSKeyFile)
	}
	return server.ListenAndServe()
}

func shutDownServer(server *http.Server, logger *slog.Logger) {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		logger.Warn("aborting unfinished requests", "address", server.Addr, "error", err)
		_ = server.Close()
	}
}
