package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/database"
	"wrenchline/server/migrations"
)

// cluster is the PostgreSQL server at DATABASE_URL, with a migrated database to copy.
type cluster struct {
	*database.DB
	url          url.URL
	templateName string
}

var connectCluster = sync.OnceValues(func() (*cluster, error) {
	clusterURL, err := url.Parse(os.Getenv("DATABASE_URL"))
	if err != nil || clusterURL.Scheme == "" {
		return nil, fmt.Errorf("set DATABASE_URL to the URL of a PostgreSQL role that may create databases")
	}
	c := &cluster{url: *clusterURL}
	if c.DB, err = database.Connect(context.Background(), c.getDatabaseURL("postgres"), time.Now); err != nil {
		return nil, err
	}
	if c.templateName, err = getTemplateName(); err != nil {
		return nil, err
	}
	return c, c.createTemplate(context.Background())
})

// CreateDatabase returns the URL of a migrated, empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	c, err := connectCluster()
	require.NoError(t, err)
	return c.copyDatabase(t, c.templateName)
}

// RestoreDatabase is CreateDatabase for the SQL dump of an earlier release, which it then migrates.
func RestoreDatabase(t testing.TB, dumpSQL string) string {
	t.Helper()
	c, err := connectCluster()
	require.NoError(t, err)
	databaseURL := c.copyDatabase(t, "template0")
	db, err := database.Connect(t.Context(), databaseURL, time.Now)
	require.NoError(t, err)
	defer db.Close()

	_, err = db.Exec(t.Context(), dumpSQL)
	require.NoError(t, err)
	// The dump has emptied the search_path of its connection.
	db.Reset()
	require.NoError(t, database.ApplyMigrations(db))
	return databaseURL
}

func (c *cluster) copyDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "wrenchline_test_" + strings.ToLower(rand.Text())
	_, err := c.Exec(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	require.NoError(t, err)
	t.Cleanup(func() {
		_, err := c.Exec(context.Background(), "DROP DATABASE "+name)
		require.NoError(t, err)
	})
	return c.getDatabaseURL(name)
}

func (c *cluster) getDatabaseURL(name string) string {
	databaseURL := c.url
	databaseURL.Path = "/" + name
	query := databaseURL.Query()
	query.Set("pool_max_conns", "4")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// createTemplate holds an advisory lock, because the test packages run as concurrent processes.
func (c *cluster) createTemplate(ctx context.Context) error {
	return pgx.BeginFunc(ctx, c, func(tx pgx.Tx) error {
		const lockSQL = `SELECT pg_advisory_xact_lock(hashtext($1)), set_config('idle_in_transaction_session_timeout', '0', true)`
		if _, err := tx.Exec(ctx, lockSQL, c.templateName); err != nil {
			return err
		}
		var exists bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, c.templateName).Scan(&exists)
		if err != nil || exists {
			return err
		}

		// The final name appears only once the migrations have succeeded.
		stagingName := "wrenchline_test_" + strings.ToLower(rand.Text())
		if _, err := c.Exec(ctx, "CREATE DATABASE "+stagingName); err != nil {
			return err
		}
		staging, err := database.Connect(ctx, c.getDatabaseURL(stagingName), time.Now)
		if err != nil {
			return err
		}
		err = database.ApplyMigrations(staging)
		staging.Close()
		if err != nil {
			return err
		}
		_, err = c.Exec(ctx, "ALTER DATABASE "+stagingName+" RENAME TO "+c.templateName)
		return err
	})
}

// getTemplateName hashes the migrations, so that a schema change gets a new template.
func getTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("wrenchline_template_%x", hash.Sum(nil)[:8]), nil
}
