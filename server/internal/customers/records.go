// Package customers owns customer records.
package customers

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// LoadCustomers returns the synced fields of the customers with the given ids.
func LoadCustomers(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.Customer, error) {
	return database.QueryRecords[openapi.Customer](ctx, q, `
		SELECT id, name, contacts, sites, is_archived, version
		FROM customers WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)`, actor.CompanyID, ids)
}
