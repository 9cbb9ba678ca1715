package main

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const (
	createCompanyCommand = "create-company --name Summit --time-zone America/Chicago --admin-name Avery --admin-email avery@shop.example"
	adminPassword        = "torque wrench 42"
)

func runCommandLine(t *testing.T, server *apitest.Server, commandLine, input string) error {
	environment := map[string]string{"DATABASE_URL": server.API.Config.DatabaseURL, "BCRYPT_COST": "4"}
	return runCommand(t.Context(), strings.Fields(commandLine), environment, strings.NewReader(input), io.Discard)
}

func TestCreateCompanyIssuesTheFirstAdministrator(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	require.NoError(t, runCommandLine(t, server, createCompanyCommand, adminPassword+"\n"))

	session := apitest.DecodeBody[openapi.Session](server.LogIn("avery@shop.example", adminPassword))
	require.Equal(t, openapi.RoleAdmin, session.User.Role)
}

func TestSetPasswordRestoresAccess(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	require.NoError(t, runCommandLine(t, shop.Server, "set-password --email "+*shop.Admin.Email, adminPassword))

	shop.LogIn(*shop.Admin.Email, adminPassword).RequireStatus(http.StatusOK)
}

func TestCommandErrorNamesTheInvalidInput(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for _, test := range []struct{ commandLine, input, expectedError string }{
		{"unknown", "", "usage:"},
		{"create-company", adminPassword, "--name"},
		{createCompanyCommand, "", "stdin"},
		{createCompanyCommand, "short", "at least 8 characters"},
		{createCompanyCommand + " --time-zone Chicago", adminPassword, `timeZone "Chicago"`},
		{createCompanyCommand + " --admin-email avery", adminPassword, "--admin-email"},
		{createCompanyCommand + " --admin-email " + *shop.Admin.Email, adminPassword, "email_taken"},
		{"set-password --email nobody@shop.example", adminPassword, "matches no account"},
	} {
		require.ErrorContains(t, runCommandLine(t, shop.Server, test.commandLine, test.input), test.expectedError)
	}
}
