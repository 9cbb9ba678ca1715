package systemtest

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

// The body limit of its route bounds a binary field.
var boundedFormats = []string{"uuid", "date", "date-time", "binary"}

func TestEveryRequestStringHasAMaximumLength(t *testing.T) {
	t.Parallel()
	for fieldPath, schema := range listRequestSchemas(t) {
		if schema.Type.Is("string") && len(schema.Enum) == 0 && !slices.Contains(boundedFormats, schema.Format) {
			assert.NotNil(t, schema.MaxLength, "%s has no maxLength", fieldPath)
		}
	}
}

func TestEveryRequestArrayHasAMaximumLength(t *testing.T) {
	t.Parallel()
	for fieldPath, schema := range listRequestSchemas(t) {
		if schema.Type.Is("array") {
			assert.NotNil(t, schema.MaxItems, "%s has no maxItems", fieldPath)
		}
	}
}

// This includes page and pageSize.
func TestEveryRequestNumberHasARange(t *testing.T) {
	t.Parallel()
	for fieldPath, schema := range listRequestSchemas(t) {
		// These are only compared with a stored value, so any int64 is valid.
		isComparand := strings.HasSuffix(fieldPath, ".baseVersion") || strings.HasSuffix(fieldPath, ".expectedTotalCents")
		if (schema.Type.Is("integer") || schema.Type.Is("number")) && !isComparand {
			assert.True(t, schema.Min != nil && schema.Max != nil, "%s has no minimum or no maximum", fieldPath)
		}
	}
}

func listRequestSchemas(t *testing.T) map[string]*openapi3.Schema {
	schemas := map[string]*openapi3.Schema{}
	for _, name := range []string{"OperationPayloads", "ImportRowSchemas", "PushClientMessage"} {
		maps.Copy(schemas, flattenSchema(name, loadContract(t).GetSchema(name)))
	}
	for name, route := range listRoutes(t) {
		for _, parameter := range route.Parameters {
			maps.Copy(schemas, flattenSchema(name+" "+parameter.Value.Name, parameter.Value.Schema.Value))
		}
		if route.RequestBody != nil {
			for _, content := range route.RequestBody.Value.Content {
				maps.Copy(schemas, flattenSchema(name+" body", content.Schema.Value))
			}
		}
	}
	return schemas
}
