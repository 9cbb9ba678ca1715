package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/config"
)

type environment = map[string]string

func loadWithOverrides(overrides environment) (config.Server, error) {
	variables := environment{
		"DATABASE_URL":    "postgres://127.0.0.1/wrenchline",
		"REDIS_URL":       "redis://127.0.0.1",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"PUBLIC_URL":      "https://wrenchline.example/",
		"PHOTO_DIRECTORY": "/var/lib/wrenchline",
	}
	maps.Copy(variables, overrides)
	return config.LoadServer(variables)
}

func TestDefaultsAreLoopbackAndStartTLS(t *testing.T) {
	actual, err := loadWithOverrides(nil)

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	require.Equal(t, config.TLSModeStartTLS, actual.SMTP.TLSMode)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	actual, err := loadWithOverrides(nil)

	require.NoError(t, err)
	require.Equal(t, "https://wrenchline.example", actual.PublicURL)
}

func TestProductionConfigurationsAreAccepted(t *testing.T) {
	for _, overrides := range []environment{
		{"LISTEN_ADDRESS": ":443", "TLS_CERT_FILE": "cert.pem", "TLS_KEY_FILE": "key.pem"},
		{"LISTEN_ADDRESS": ":8080", "TRUSTED_PROXIES": "192.0.2.0/24"},
		{"PHOTO_DIRECTORY": "", "S3_BUCKET": "photos", "S3_ENDPOINT": "https://s3.example", "S3_ACCESS_KEY": "a", "S3_SECRET_KEY": "b"},
		{"SMTP_HOST": "mail.example", "SMTP_FROM": "service@shop.example", "SMTP_USERNAME": "a", "SMTP_PASSWORD": "b"},
	} {
		_, err := loadWithOverrides(overrides)

		require.NoError(t, err)
	}
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	for expectedVariable, overrides := range map[string]environment{
		"DATABASE_URL":    {"DATABASE_URL": ""},
		"REDIS_URL":       {"REDIS_URL": ""},
		"JWT_SECRET":      {"JWT_SECRET": "short"},
		"BCRYPT_COST":     {"BCRYPT_COST": "32"},
		"WEB_DIRECTORY":   {"WEB_DIRECTORY": t.TempDir()},
		"PUBLIC_URL":      {"PUBLIC_URL": "wrenchline.example"},
		"LISTEN_ADDRESS":  {"LISTEN_ADDRESS": "8080"},
		"TRUSTED_PROXIES": {"LISTEN_ADDRESS": "0.0.0.0:8080"},
		"TLS_KEY_FILE":    {"TLS_CERT_FILE": "cert.pem"},
		"PHOTO_DIRECTORY": {"PHOTO_DIRECTORY": ""},
		"S3_ENDPOINT":     {"PHOTO_DIRECTORY": "", "S3_BUCKET": "photos"},
		"SMTP_FROM":       {"SMTP_HOST": "mail.example"},
		"SMTP_TLS":        {"SMTP_HOST": "mail.example", "SMTP_TLS": "ssl"},
		"SMTP_PASSWORD":   {"SMTP_HOST": "mail.example", "SMTP_FROM": "service@shop.example", "SMTP_USERNAME": "a"},
	} {
		_, err := loadWithOverrides(overrides)

		require.ErrorContains(t, err, expectedVariable)
	}
}
