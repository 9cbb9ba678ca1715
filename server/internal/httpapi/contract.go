package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const actorKey = "actor"

// getActor returns the authenticated user of a handler's context.
func getActor(ctx context.Context) database.Actor {
	return ctx.Value(actorKey).(database.Actor)
}

// getGinContext returns the Gin context that the generated server passes to every handler.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

func (s *Server) enforceContract(c *gin.Context) {
	if err := s.checkRequest(c, s.Contract.GetRoute(c.Request.Method, c.FullPath())); err != nil {
		writeError(c, err)
	}
}

// checkRequest authenticates before it validates: a phone retries an operation after a 401, and
// marks it failed after a 400.
func (s *Server) checkRequest(c *gin.Context, route *contract.Route) error {
	if c.Request.ContentLength > route.MaxBodyBytes {
		return newBodyTooLargeError(route.MaxBodyBytes)
	}
	c.Request.Body = requestBody{http.MaxBytesReader(c.Writer, c.Request.Body, route.MaxBodyBytes)}

	if route.MinimumRole != contract.RoleAnonymous {
		accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		actor, err := s.Authenticator.AuthenticateToken(c.Request.Context(), accessToken)
		if err != nil {
			return err
		}
		c.Set(actorKey, actor)
		if err := s.RequestLimiter.admitRequest(actor.UserID); err != nil {
			return err
		}
		if !actor.HasRole(route.MinimumRole) {
			return apperror.New(openapi.ErrorCodeForbidden, "route requires role %s", route.MinimumRole)
		}
	}

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	return route.ValidateRequest(c.Request, pathParams)
}

// requestBody converts read failures to coded errors, so that an interrupted upload stays retryable.
type requestBody struct {
	io.ReadCloser
}

func (b requestBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return byteCount, err
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, newBodyTooLargeError(sizeError.Limit)
	}
	return byteCount, apperror.New(openapi.ErrorCodeRequestTimeout, "request body was interrupted")
}

func newBodyTooLargeError(maxBodyBytes int64) error {
	return apperror.New(openapi.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", maxBodyBytes)
}
