// Package migrations embeds the SQL files that golang-migrate applies.
package migrations

import "embed"

// Files holds every migration. There are no down migrations: a rollback restores a backup.
//
//go:embed *.sql
var Files embed.FS
