package contract

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const (
	minYear = 1900
	maxYear = 2999
	// RFC 3339 allows offsets that PostgreSQL rejects.
	maxUTCOffset = 14 * time.Hour
	// These admit every float64, such as -1.7976931348623157e+308.
	maxNumberLength   = 400
	maxExponentLength = 4
)

var formatOption = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
})

// ValidateRequest checks the parameters and the JSON body of request. A multipart body is left to its handler.
func (r *Route) ValidateRequest(request *http.Request, pathParams map[string]string) error {
	body := r.Operation.RequestBody
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      r.getUnsecuredRoute(),
		Options: &openapi3filter.Options{
			ExcludeRequestBody:      body == nil || body.Value.Content["application/json"] == nil,
			KeepValidatedValue:      true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{formatOption},
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	for name, values := range request.URL.Query() {
		if err := requireStorable(name, values[0]); err != nil {
			return err
		}
	}
	if validated, ok := request.Body.(interface{ ValidatedValue() any }); ok {
		return requireStorable("", validated.ValidatedValue())
	}
	return nil
}

// ValidateValue checks a decoded JSON value against schema.
func ValidateValue(schema *openapi3.Schema, value any) error {
	if err := schema.VisitJSON(value, formatOption); err != nil {
		return convertValidationError(err)
	}
	return nil
}

// getUnsecuredRoute omits the security requirement, which httpapi has already checked. The validator
// would buffer an entire upload to check it again.
func (r *Route) getUnsecuredRoute() *routers.Route {
	route, operation := r.Route, *r.Operation
	operation.Security = &openapi3.SecurityRequirements{}
	route.Operation = &operation
	return &route
}

// requireStorable rejects the strings and numbers that PostgreSQL cannot store, at any depth of a decoded JSON value.
func requireStorable(field string, value any) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			return apperror.NewField(openapi.ErrorCodeFieldInvalid, field, "%s contains NUL or invalid UTF-8", field)
		}
	case json.Number:
		if _, exponent, _ := strings.Cut(
			strings.ToLower(value.String()),
			"e",
		); len(value) > maxNumberLength ||
			len(exponent) > maxExponentLength {
			return apperror.NewField(openapi.ErrorCodeFieldOutOfRange, field, "%s has too many digits", field)
		}
	case []any:
		for _, element := range value {
			if err := requireStorable(field, element); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, member := range value {
			if err := requireStorable(name, []any{name, member}); err != nil {
				return err
			}
		}
	}
	return nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		_, offsetSeconds := parsed.Zone()
		switch offset := time.Duration(offsetSeconds) * time.Second; {
		case err != nil:
			return err
		case parsed.Year() < minYear || parsed.Year() > maxYear:
			return fmt.Errorf("year %d is outside %d to %d", parsed.Year(), minYear, maxYear)
		case offset.Abs() > maxUTCOffset:
			return fmt.Errorf("UTC offset %s exceeds %s", offset, maxUTCOffset)
		}
		return nil
	})
}

// convertValidationError names the field and the broken rule, and omits the value, which can be a password.
func convertValidationError(err error) error {
	var path []string
	code, reason := openapi.ErrorCodeFieldInvalid, "value is missing or malformed"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		path = []string{requestError.Parameter.Name}
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path = slices.Concat(path, schemaError.JSONPointer())
		code, reason = getSchemaErrorCode(schemaError), schemaError.Reason
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if len(path) == 0 {
		return apperror.New(openapi.ErrorCodeInvalidRequest, "request body must be an object in application/json")
	}
	field := strings.Join(path, ".")
	return apperror.NewField(code, field, "%s: %s", field, reason)
}

func getSchemaErrorCode(schemaError *openapi3.SchemaError) openapi.ErrorCode {
	if text, ok := schemaError.Value.(string); ok && strings.TrimSpace(text) == "" {
		return openapi.ErrorCodeFieldRequired
	}
	switch schemaError.SchemaField {
	case "required", "nullable", "minItems":
		return openapi.ErrorCodeFieldRequired
	case "minLength":
		return openapi.ErrorCodeFieldTooShort
	case "maxLength", "maxItems":
		return openapi.ErrorCodeFieldTooLong
	case "minimum", "maximum", "exclusiveMinimum":
		return openapi.ErrorCodeFieldOutOfRange
	default:
		return openapi.ErrorCodeFieldInvalid
	}
}
