// Package httpapi serves the HTTP API: the router, its middleware and one handler file per resource.
package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/outbox"
	"wrenchline/server/internal/photos"
	"wrenchline/server/internal/push"
)

const minCompressedBytes = 4096

// Server implements the generated server interface.
type Server struct {
	Config           config.Server
	Logger           *slog.Logger
	DB               *database.DB
	Contract         *contract.Contract
	Authenticator    *accounts.Authenticator
	AccountMailer    accounts.Mailer
	Outbox           *outbox.Processor
	Hub              *push.Hub
	Photos           *photos.Store
	RequestLimiter   *RequestLimiter
	RequestDurations *prometheus.HistogramVec
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for every route of server.
func NewRouter(server *Server) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(server.logRequest, server.measureRequest, recoverPanic, setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.New(openapi.ErrorCodeNotFound, "no route matches the method and path"))
	})

	handler := openapi.NewStrictHandlerWithOptions(server, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(router.Group("", server.enforceContract), handler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})
	server.registerOfficeRoutes(router)

	compressResponses, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return compressResponses(router), nil
}
