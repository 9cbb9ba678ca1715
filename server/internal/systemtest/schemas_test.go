package systemtest

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/contract"
)

func loadContract(t testing.TB) *contract.Contract {
	apiContract, err := contract.Load()
	require.NoError(t, err)
	return apiContract
}

// listRoutes returns the routes of the OpenAPI document by name, such as "GET /jobs/{id}".
func listRoutes(t testing.TB) map[string]*openapi3.Operation {
	routes := map[string]*openapi3.Operation{}
	for path, pathItem := range loadContract(t).Document.Paths.Map() {
		for method, route := range pathItem.Operations() {
			routes[method+" "+path] = route
		}
	}
	return routes
}

// flattenSchema returns schema and every schema within it, by field path.
func flattenSchema(fieldPath string, schema *openapi3.Schema) map[string]*openapi3.Schema {
	schemas := map[string]*openapi3.Schema{fieldPath: schema}
	for name, property := range schema.Properties {
		maps.Copy(schemas, flattenSchema(fieldPath+"."+name, property.Value))
	}
	for _, variant := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		maps.Copy(schemas, flattenSchema(fieldPath, variant.Value))
	}
	if schema.Items != nil {
		maps.Copy(schemas, flattenSchema(fieldPath+"[]", schema.Items.Value))
	}
	return schemas
}
