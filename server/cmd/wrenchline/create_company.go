package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"net/mail"
	"os"
	"strings"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

func createCompany(ctx context.Context, args []string, environment map[string]string) error {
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
		stdin := bufio.NewScanner(os.Stdin)
		if !stdin.Scan() {
			return errors.New("stdin must hold the administrator's password")
		}
		passwordHash, err := accounts.HashPassword(stdin.Text(), databaseConfig.BcryptCost)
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
		fmt.Printf("Created company %s with administrator %s.\n", admin.CompanyID, address.Address)
		return nil
	})
}
