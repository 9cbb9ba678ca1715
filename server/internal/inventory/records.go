// Package inventory owns the parts catalog and the stock ledger.
package inventory

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// LoadCatalogParts returns the synced fields of the catalog parts with the given ids.
func LoadCatalogParts(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.CatalogPart, error) {
	return database.QueryRecords[openapi.CatalogPart](ctx, q, `
		SELECT id, part_number, name, barcode, unit, is_fluid, is_archived, version
		FROM catalog_parts WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)`, actor.CompanyID, ids)
}
