package application

import (
	"context"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/httpapi"
	"wrenchline/server/internal/mail"
)

const (
	metricsNamespace    = "wrenchline"
	metricsQueryTimeout = 2 * time.Second
)

func newRequestHistogram() *prometheus.HistogramVec {
	return prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Namespace: metricsNamespace,
		Name:      "http_request_duration_seconds",
		Help:      "Duration of HTTP requests.",
	}, []string{"route", "status"})
}

func newMetricsHandler(api *httpapi.Server) http.Handler {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		api.RequestDurations,
		newGauge("push_sockets", "Authenticated WebSockets.", func() float64 { return float64(api.Hub.CountSockets()) }),
		newGauge(
			"database_connections_in_use",
			"Acquired pool connections.",
			func() float64 { return float64(api.DB.Stat().AcquiredConns()) },
		),
		newGauge("database_connections_max", "Size limit of the pool.", func() float64 { return float64(api.DB.Stat().MaxConns()) }),
		newGauge("unsent_mail_messages", "Messages that the relay has not accepted.", func() float64 { return countUnsentMail(api.DB) }),
	)
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux
}

func newGauge(name, help string, readValue func() float64) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Namespace: metricsNamespace, Name: name, Help: help}, readValue)
}

// countUnsentMail returns NaN while PostgreSQL does not answer.
func countUnsentMail(db *database.DB) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricsQueryTimeout)
	defer cancel()
	messageCount, err := mail.CountMessages(ctx, db)
	if err != nil {
		return math.NaN()
	}
	return float64(messageCount)
}
