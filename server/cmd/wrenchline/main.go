// Command wrenchline runs the Wrenchline server and its administrative commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"wrenchline/server/internal/changefeed"
	"wrenchline/server/internal/config"
	"wrenchline/server/internal/database"
)

var errUsage = errors.New("usage: wrenchline serve | migrate | create-company | set-password | reset-sync-epoch")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdin, os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "wrenchline:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, input io.Reader, output io.Writer) error {
	if len(args) == 0 {
		return errUsage
	}
	switch args[0] {
	case "serve":
		return runServer(ctx, environment, output)
	case "migrate":
		return runWithDatabase(ctx, environment, func(db *database.DB, _ config.Database) error {
			return database.ApplyMigrations(db)
		})
	case "create-company":
		return createCompany(ctx, args[1:], environment, input, output)
	case "set-password":
		return setPassword(ctx, args[1:], environment, input)
	case "reset-sync-epoch":
		return runWithDatabase(ctx, environment, func(db *database.DB, _ config.Database) error {
			companyCount, err := changefeed.ResetSyncEpoch(ctx, db)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(output, "Reset the sync epoch of %d companies.\n", companyCount)
			return err
		})
	default:
		return errUsage
	}
}

func runWithDatabase(ctx context.Context, environment map[string]string, run func(*database.DB, config.Database) error) error {
	databaseConfig, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Connect(ctx, databaseConfig.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	defer db.Close()
	return run(db, databaseConfig)
}
