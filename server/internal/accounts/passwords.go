package accounts

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const (
	minPasswordLength = 8
	// bcrypt ignores the bytes after the 72nd when it compares.
	maxPasswordBytes = 72
)

// HashPassword validates the length of password and returns its bcrypt hash.
func HashPassword(password string, cost int) (string, error) {
	return hashPasswordField("password", password, cost)
}

func hashPasswordField(field, password string, cost int) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.NewField(openapi.ErrorCodeFieldTooShort, field,
			"%s must have at least %d characters", field, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewField(openapi.ErrorCodeFieldTooLong, field,
			"%s must have at most %d bytes", field, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword takes as long for a nil hash as for a real one, so that timing reveals no account.
func verifyPassword(hash *string, password string, cost int) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if hash == nil {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}
