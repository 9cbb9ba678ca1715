package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"io"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

func setPassword(ctx context.Context, args []string, environment map[string]string, input io.Reader) error {
	flags := flag.NewFlagSet("set-password", flag.ExitOnError)
	email := flags.String("email", "", "email of the account; the new password is read from stdin")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if *email == "" {
		return errors.New("--email is required")
	}
	return runWithDatabase(ctx, environment, func(db *database.DB, databaseConfig config.Database) error {
		passwordHash, err := readPasswordHash(input, databaseConfig)
		if err != nil {
			return err
		}
		return accounts.SetPasswordByEmail(ctx, db, *email, passwordHash)
	})
}

func readPasswordHash(input io.Reader, databaseConfig config.Database) (string, error) {
	lines := bufio.NewScanner(input)
	if !lines.Scan() {
		return "", errors.New("stdin must hold the password")
	}
	return accounts.HashPassword(lines.Text(), databaseConfig.BcryptCost)
}
