package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route pattern and not the URL, which can hold search text or a token.
func (s *Server) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMicroseconds", time.Since(startTime).Microseconds()),
	}
	if _, isAuthenticated := c.Get(actorKey); isAuthenticated {
		attributes = append(attributes, slog.String("userId", getActor(c).UserID.String()))
	}
	if err := c.Errors.Last(); err != nil {
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// measureRequest gives unmatched requests one label, because the client chooses their method and path.
func (s *Server) measureRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	s.RequestDurations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
}

// recoverPanic replaces gin.Recovery, which logs request headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Strict-Transport-Security", "max-age=31536000")
}
