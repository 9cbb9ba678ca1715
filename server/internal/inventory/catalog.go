package inventory

import (
	"context"
	"fmt"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// SaveCatalogPart creates or replaces one catalog entry.
func SaveCatalogPart(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveCatalogPartPayload) error {
	if err := tx.RequireBaseVersion(ctx, database.CatalogParts, payload.ID); err != nil {
		return err
	}
	tx.MarkAffected(database.CatalogParts, payload.ID)
	return SaveCatalogParts(ctx, tx, []openapi.SaveCatalogPartPayload{payload})
}

// SaveCatalogParts creates or replaces catalog entries by id, in one statement.
func SaveCatalogParts(ctx context.Context, tx *database.CompanyTx, parts []openapi.SaveCatalogPartPayload) error {
	if err := checkUnitChanges(ctx, tx, parts); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO catalog_parts (company_id, id, part_number, name, barcode, unit, is_fluid, cost_cents, price_cents,
			reorder_point, is_archived, version)
		SELECT $1, id, btrim("partNumber"), btrim(name), btrim(coalesce(barcode, '')), unit, "isFluid", "costCents",
			"priceCents", "reorderPoint", "isArchived" IS TRUE, $3
		FROM json_to_recordset($2) AS part (id uuid, "partNumber" text, name text, barcode text, unit text,
			"isFluid" boolean, "costCents" bigint, "priceCents" bigint, "reorderPoint" numeric, "isArchived" boolean)
		ON CONFLICT (company_id, id) DO UPDATE SET
			part_number = excluded.part_number, name = excluded.name, barcode = excluded.barcode, unit = excluded.unit,
			is_fluid = excluded.is_fluid, cost_cents = excluded.cost_cents, price_cents = excluded.price_cents,
			reorder_point = excluded.reorder_point, is_archived = excluded.is_archived, version = excluded.version`,
		tx.CompanyID, parts, tx.Revision)
	if database.IsConstraintViolation(err, "catalog_parts_part_number_key") {
		return apperror.NewField(openapi.ErrorCodePartNumberTaken, "partNumber", "partNumber belongs to another catalog part")
	}
	if err != nil {
		return fmt.Errorf("save %d catalog parts: %w", len(parts), err)
	}
	return nil
}

// checkUnitChanges rejects a new unit for a part whose ledger holds quantities in the old one.
func checkUnitChanges(ctx context.Context, tx *database.CompanyTx, parts []openapi.SaveCatalogPartPayload) error {
	partNumbers, err := database.QueryValues[string](ctx, tx, `
		SELECT stored.part_number
		FROM json_to_recordset($2) AS part (id uuid, unit text)
		JOIN catalog_parts AS stored ON stored.company_id = $1 AND stored.id = part.id AND stored.unit <> part.unit
		WHERE EXISTS (SELECT FROM stock_levels WHERE company_id = $1 AND catalog_part_id = part.id)`, tx.CompanyID, parts)
	if len(partNumbers) > 0 {
		return apperror.NewField(openapi.ErrorCodeUnitInUse, "unit", "unit of part %q cannot change after a stock movement", partNumbers[0])
	}
	return err
}
