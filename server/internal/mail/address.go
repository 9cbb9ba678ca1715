package mail

import (
	"net/mail"
	"strings"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// ValidateAddress requires the request field to hold one address without a display name.
func ValidateAddress(field, text string) error {
	if address, err := mail.ParseAddress(text); err != nil || address.Address != strings.TrimSpace(text) {
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, field, "%s is not an address such as name@example.com", field)
	}
	return nil
}
