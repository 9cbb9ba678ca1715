package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"net/mail"
	"strings"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

func createCompany(ctx context.Context, args []string, environment map[string]string, input io.Reader, output io.Writer) error {
	flags := flag.NewFlagSet("create-company", flag.ExitOnError)
	name := flags.String("name", "", "company name")
	timeZone := flags.String("time-zone", "", "IANA time zone, such as America/Chicago")
	adminName := flags.String("admin-name", "", "name of the first administrator")
	adminEmail := flags.String("admin-email", "", "email of the first administrator; the password is read from stdin")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if strings.TrimSpace(*name) == "" || strings.TrimSpace(*adminName) == "" {
		return errors.New("--name, --time-zone, --admin-name and --admin-email are required")
	}
	address, err := mail.ParseAddress(*adminEmail)
	if err != nil {
		return fmt.Errorf("--admin-email %q is not an email address", *adminEmail)
	}

	return runWithDatabase(ctx, environment, func(db *database.DB, databaseConfig config.Database) error {
		passwordHash, err := readPasswordHash(input, databaseConfig)
		if err != nil {
			return err
		}
		if err := database.ApplyMigrations(db); err != nil {
			return err
		}
		admin, err := accounts.CreateCompany(ctx, db, *name, *timeZone,
			accounts.NewAccount{Name: *adminName, Email: address.Address, PasswordHash: &passwordHash})
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(output, "Created company %s with administrator %s.\n", admin.CompanyID, address.Address)
		return err
	})
}
