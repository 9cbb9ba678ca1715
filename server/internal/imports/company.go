package imports

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	localTimeLayout = "2006-01-02T15:04:05"
	minYear         = 1900
)

// company is the company that a batch is imported into.
type company struct {
	id   uuid.UUID
	name string
	// now is in the company's time zone.
	now time.Time
}

func loadCompany(ctx context.Context, db *database.DB, companyID uuid.UUID) (company, error) {
	stored, err := accounts.LoadCompany(ctx, db, companyID)
	if err != nil {
		return company{}, err
	}
	location, err := time.LoadLocation(stored.TimeZone)
	if err != nil {
		return company{}, fmt.Errorf("load time zone of company %s: %w", companyID, err)
	}
	return company{id: companyID, name: stored.Name, now: db.Now().In(location)}, nil
}

// parseTime converts an ImportTime to an instant, or returns the code that rejects it. An absent value is
// the current time, a date is its noon, and a later time of the current day is clamped to the current time.
func (c company) parseTime(value *openapi.ImportTime) (time.Time, openapi.ErrorCode) {
	if value == nil {
		return c.now, ""
	}
	text := *value
	if len(text) == len(time.DateOnly) {
		text += "T12:00:00"
	}
	layout := time.RFC3339
	if len(text) == len(localTimeLayout) {
		layout = localTimeLayout
	}

	instant, err := time.ParseInLocation(layout, text, c.now.Location())
	tomorrow := time.Date(c.now.Year(), c.now.Month(), c.now.Day()+1, 0, 0, 0, 0, c.now.Location())
	switch {
	case err != nil || instant.Year() < minYear:
		return time.Time{}, openapi.ErrorCodeFieldInvalid
	case !instant.Before(tomorrow):
		return time.Time{}, openapi.ErrorCodeImportDateInFuture
	case instant.After(c.now):
		return c.now, ""
	default:
		return instant.In(c.now.Location()), ""
	}
}
