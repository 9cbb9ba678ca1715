// Package contract checks requests against the OpenAPI document.
package contract

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"wrenchline/server/api"
	"wrenchline/server/internal/openapi"
)

// RoleAnonymous is the x-minimum-role of a route that needs no access token.
const RoleAnonymous openapi.Role = "anonymous"

const defaultMaxBodyBytes = 256 << 10

// Contract is the parsed OpenAPI document.
type Contract struct {
	Document *openapi3.T
	routes   map[string]*Route
}

// Route is one method and path of the document.
type Route struct {
	routers.Route
	MinimumRole  openapi.Role
	MaxBodyBytes int64
}

// Load parses the embedded document once per process.
var Load = sync.OnceValues(func() (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	contract := &Contract{Document: document, routes: map[string]*Route{}}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			contract.routes[method+" "+ginSyntax.Replace(path)] = &Route{
				Route:        routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation},
				MinimumRole:  getMinimumRole(operation.Extensions),
				MaxBodyBytes: getMaxBodyBytes(operation.Extensions),
			}
		}
	}
	return contract, nil
})

// GetRoute returns the route for a path pattern in Gin's syntax, such as /users/:id.
func (c *Contract) GetRoute(method, pathPattern string) *Route {
	return c.routes[method+" "+pathPattern]
}

// GetOperationRole returns the lowest role that may send the outbox operation op.
func (c *Contract) GetOperationRole(op string) openapi.Role {
	return getMinimumRole(c.GetPayloadSchema(op).Extensions)
}

// GetSchema returns a schema of the document's components.
func (c *Contract) GetSchema(name string) *openapi3.Schema {
	return c.Document.Components.Schemas[name].Value
}

// GetPayloadSchema returns the payload schema of the outbox operation op.
func (c *Contract) GetPayloadSchema(op string) *openapi3.Schema {
	return c.GetSchema("OperationPayloads").Properties[op].Value
}

// getMinimumRole returns an empty role, which no actor has, when the extension is missing.
func getMinimumRole(extensions map[string]any) openapi.Role {
	role, _ := extensions["x-minimum-role"].(string)
	return openapi.Role(role)
}

func getMaxBodyBytes(extensions map[string]any) int64 {
	if limit, ok := extensions["x-max-body-bytes"].(float64); ok {
		return int64(limit)
	}
	return defaultMaxBodyBytes
}
