// Package application assembles one server process, for the serve command and for tests.
package application

import (
	"log/slog"
	"net/http"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/httpapi"
	"wrenchline/server/internal/outbox"
	"wrenchline/server/internal/photos"
	"wrenchline/server/internal/push"
)

// Application is the parts of one server process.
type Application struct {
	API            *httpapi.Server
	Handler        http.Handler
	MetricsHandler http.Handler
}

// New connects the parts of a server process to db.
func New(serverConfig config.Server, db *database.DB, logger *slog.Logger) (*Application, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	photoStore, err := photos.NewStore(serverConfig)
	if err != nil {
		return nil, err
	}
	authenticator := &accounts.Authenticator{DB: db, Secret: []byte(serverConfig.JWTSecret), BcryptCost: serverConfig.BcryptCost}
	api := &httpapi.Server{
		Config:           serverConfig,
		Logger:           logger,
		DB:               db,
		Contract:         apiContract,
		Authenticator:    authenticator,
		AccountMailer:    accounts.Mailer{PublicURL: serverConfig.PublicURL, IsEnabled: serverConfig.SMTP.IsConfigured()},
		Outbox:           outbox.NewProcessor(db, apiContract),
		Hub:              push.NewHub(db, authenticator, logger),
		Photos:           photoStore,
		RequestLimiter:   httpapi.NewRequestLimiter(),
		RequestDurations: newRequestHistogram(),
	}
	handler, err := httpapi.NewRouter(api)
	if err != nil {
		return nil, err
	}
	return &Application{API: api, Handler: handler, MetricsHandler: newMetricsHandler(api)}, nil
}
