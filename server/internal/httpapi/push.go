package httpapi

import (
	"context"
	"net/http"

	"wrenchline/server/internal/openapi"
)

func (s *Server) OpenPushSocket(ctx context.Context, _ openapi.OpenPushSocketRequestObject) (openapi.OpenPushSocketResponseObject, error) {
	c := getGinContext(ctx)
	// The upgrade writes to the connection directly, so the request log would otherwise show 200.
	c.Status(http.StatusSwitchingProtocols)
	return nil, s.Hub.AcceptSocket(c.Writer, c.Request)
}
