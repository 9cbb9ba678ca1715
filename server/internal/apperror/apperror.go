// Package apperror defines the coded error that feature packages return and httpapi maps to HTTP.
package apperror

import (
	"errors"
	"fmt"

	"wrenchline/server/internal/openapi"
)

// Error is a failure whose code, message and field are safe to send to the client.
type Error struct {
	Code    openapi.ErrorCode
	Message string
	Field   string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an error that concerns the request as a whole.
func New(code openapi.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewField returns an error that concerns one request field.
func NewField(code openapi.ErrorCode, field, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...), Field: field}
}

// NewNotFound reports that the id in field matches no record of the actor's company.
func NewNotFound(field string, id fmt.Stringer) *Error {
	return NewField(openapi.ErrorCodeNotFound, field, "%s %s matches no record", field, id)
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code openapi.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
