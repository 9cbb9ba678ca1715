package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// writeError sends a coded error as it is, and any other error as internal_error without its text.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	appError, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		appError = apperror.New(openapi.ErrorCodeInternalError, "internal error; see the server log")
		if c.Request.Context().Err() != nil {
			appError = apperror.New(openapi.ErrorCodeRequestTimeout, "request was cancelled")
		}
	}
	body := openapi.APIError{Code: appError.Code, Message: appError.Message}
	if appError.Field != "" {
		body.Field = &appError.Field
	}
	c.JSON(getHTTPStatus(appError.Code), body)
}

func writeDecodingError(c *gin.Context, _ error) {
	writeError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "request parameters or body cannot be decoded"))
}

func getHTTPStatus(code openapi.ErrorCode) int {
	switch code {
	case openapi.ErrorCodeInvalidRequest, openapi.ErrorCodeFieldRequired, openapi.ErrorCodeFieldTooShort,
		openapi.ErrorCodeFieldTooLong, openapi.ErrorCodeFieldOutOfRange, openapi.ErrorCodeFieldInvalid:
		return http.StatusBadRequest
	case openapi.ErrorCodeUnauthorized, openapi.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case openapi.ErrorCodeForbidden, openapi.ErrorCodeAccountInactive:
		return http.StatusForbidden
	case openapi.ErrorCodeNotFound:
		return http.StatusNotFound
	case openapi.ErrorCodeRequestTimeout:
		return http.StatusRequestTimeout
	case openapi.ErrorCodeCursorExpired:
		return http.StatusGone
	case openapi.ErrorCodeBodyTooLarge, openapi.ErrorCodePhotoTooLarge:
		return http.StatusRequestEntityTooLarge
	case openapi.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case openapi.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case openapi.ErrorCodeUnknownOperation:
		return http.StatusNotImplemented
	case openapi.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		// Every other code is a business rule that a well-formed request broke.
		return http.StatusUnprocessableEntity
	}
}
