package database

import (
	"encoding/base64"
	"encoding/json"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// EncodeCursor serializes a position in a result set as an opaque, URL-safe string.
func EncodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor reverses EncodeCursor. field names the request parameter in the error.
func DecodeCursor[Position any](field, cursor string) (Position, error) {
	var position Position
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, apperror.NewField(openapi.ErrorCodeFieldInvalid, field, "%s is not a cursor issued by this server", field)
	}
	return position, nil
}
