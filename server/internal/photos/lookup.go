package photos

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// Location is the job and the stored file of a photo.
type Location struct {
	JobID      uuid.UUID
	StorageKey string
	IsRemoved  bool
}

// LoadLocation returns not_found when the company has never had a photo with this id.
func LoadLocation(ctx context.Context, q database.Querier, companyID, photoID uuid.UUID) (Location, error) {
	location, err := database.QueryRecord[Location](ctx, q,
		`SELECT job_id, storage_key, removed_at IS NOT NULL AS is_removed FROM photos WHERE company_id = $1 AND id = $2`,
		companyID, photoID)
	return location, database.MapNotFound(err, "id", photoID)
}
