package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"wrenchline/server/internal/database"
)

// DrawPart takes a job's catalog part from the actor's truck, and what the truck lacks from the shop.
// The shop's stock may become negative: a technician is never blocked.
func DrawPart(ctx context.Context, tx *database.CompanyTx, partUsageID uuid.UUID) error {
	usage, err := database.QueryRecord[movement](ctx, tx, `
		SELECT 'use' AS kind, usage.id AS part_usage_id, job_id, catalog_part_id, quantity, cost_cents AS unit_cost_cents
		FROM part_usages AS usage JOIN catalog_parts AS part ON part.company_id = $1 AND part.id = catalog_part_id
		WHERE usage.company_id = $1 AND usage.id = $2`, tx.CompanyID, partUsageID)
	if err != nil {
		return err
	}
	truckQuantity, err := getTruckQuantityAtUse(ctx, tx, usage.CatalogPartID)
	if err != nil {
		return err
	}

	truckDraw, shopDraw := usage, usage
	truckDraw.TruckUserID = &tx.UserID
	truckDraw.Quantity = decimal.Min(usage.Quantity, truckQuantity).Neg()
	shopDraw.Quantity = usage.Quantity.Neg().Sub(truckDraw.Quantity)
	return insertJobMovements(ctx, tx, []movement{truckDraw, shopDraw})
}

// getTruckQuantityAtUse adds back what counts have removed from the actor's truck since an offline phone used the part.
func getTruckQuantityAtUse(ctx context.Context, tx *database.CompanyTx, catalogPartID uuid.UUID) (decimal.Decimal, error) {
	var quantity decimal.Decimal
	err := tx.QueryRow(ctx, `
		SELECT coalesce(sum(quantity), 0) - (
			SELECT least(sum(quantity), 0) FROM stock_movements
			WHERE company_id = $1 AND catalog_part_id = $2 AND truck_user_id = $3 AND kind = 'count' AND moved_at > $4
		)
		FROM stock_levels WHERE company_id = $1 AND catalog_part_id = $2 AND truck_user_id = $3`,
		tx.CompanyID, catalogPartID, tx.UserID, tx.Origin.PerformedAt).Scan(&quantity)
	if err != nil {
		return quantity, fmt.Errorf("read truck stock of part %s: %w", catalogPartID, err)
	}
	return quantity, nil
}

// ReturnPart reverses DrawPart, at the locations that the part was drawn from.
func ReturnPart(ctx context.Context, tx *database.CompanyTx, partUsageID uuid.UUID) error {
	returns, err := database.QueryRecords[movement](ctx, tx, `
		SELECT 'return' AS kind, part_usage_id, job_id, catalog_part_id, truck_user_id, unit_cost_cents, -sum(quantity) AS quantity
		FROM stock_movements WHERE company_id = $1 AND part_usage_id = $2
		GROUP BY part_usage_id, job_id, catalog_part_id, truck_user_id, unit_cost_cents`, tx.CompanyID, partUsageID)
	if err != nil {
		return err
	}
	return insertJobMovements(ctx, tx, returns)
}

func insertJobMovements(ctx context.Context, tx *database.CompanyTx, entries []movement) error {
	for _, entry := range entries {
		if entry.Quantity.IsZero() {
			continue
		}
		if err := insertMovement(ctx, tx, entry); err != nil {
			return err
		}
		if err := correctLaterCount(ctx, tx, entry); err != nil {
			return err
		}
	}
	return nil
}

// correctLaterCount offsets a movement that an offline phone made before the location was counted,
// because the count has already removed that quantity.
func correctLaterCount(ctx context.Context, tx *database.CompanyTx, entry movement) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO stock_movements (company_id, kind, catalog_part_id, truck_user_id, quantity, note, user_id, moved_at)
		SELECT company_id, kind, catalog_part_id, truck_user_id, $5, 'Already included in the count', user_id, moved_at
		FROM stock_movements
		WHERE company_id = $1 AND catalog_part_id = $2 AND truck_user_id IS NOT DISTINCT FROM $3
			AND kind = 'count' AND moved_at > $4
		ORDER BY moved_at LIMIT 1`,
		tx.CompanyID, entry.CatalogPartID, entry.TruckUserID, tx.Origin.PerformedAt, entry.Quantity.Neg())
	if err != nil {
		return fmt.Errorf("correct count of part %s: %w", entry.CatalogPartID, err)
	}
	return nil
}
