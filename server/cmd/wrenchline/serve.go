package main

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"wrenchline/server/internal/application"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

const (
	readHeaderTimeout = 10 * time.Second
	// requestTimeout allows for a photo upload over a weak signal.
	requestTimeout  = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// runServer serves until ctx is cancelled, then lets running requests finish.
func runServer(ctx context.Context, environment map[string]string) error {
	serverConfig, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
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

	httpServer := &http.Server{
		Addr:              serverConfig.ListenAddress,
		Handler:           app.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		logger.Info("listening", "address", serverConfig.ListenAddress, "publicUrl", serverConfig.PublicURL)
		if serverConfig.TLSCertFile != "" {
			return httpServer.ListenAndServeTLS(serverConfig.TLSCertFile, serverConfig.TLSKeyFile)
		}
		return httpServer.ListenAndServe()
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	})
	if err := group.Wait(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
