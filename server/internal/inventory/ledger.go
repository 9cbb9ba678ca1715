package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// movement is one ledger entry. A nil TruckUserID is the shop.
type movement struct {
	Kind          openapi.StockMovementKind
	CatalogPartID uuid.UUID
	TruckUserID   *uuid.UUID
	Quantity      decimal.Decimal
	Note          string
	UnitCostCents *int64
	JobID         *uuid.UUID
	PartUsageID   *uuid.UUID
}

func insertMovement(ctx context.Context, tx *database.CompanyTx, entry movement) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO stock_movements (company_id, kind, catalog_part_id, truck_user_id, quantity, note, unit_cost_cents,
			job_id, part_usage_id, user_id, moved_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		tx.CompanyID, entry.Kind, entry.CatalogPartID, entry.TruckUserID, entry.Quantity, entry.Note, entry.UnitCostCents,
		entry.JobID, entry.PartUsageID, tx.UserID, tx.Origin.PerformedAt)
	if err != nil {
		return fmt.Errorf("insert %s movement of part %s: %w", entry.Kind, entry.CatalogPartID, err)
	}
	return nil
}

func getQuantityOnHand(
	ctx context.Context,
	tx *database.CompanyTx,
	catalogPartID uuid.UUID,
	truckUserID *uuid.UUID,
) (decimal.Decimal, error) {
	var quantity decimal.Decimal
	err := tx.QueryRow(ctx, `
		SELECT coalesce(sum(quantity), 0) FROM stock_levels
		WHERE company_id = $1 AND catalog_part_id = $2 AND truck_user_id IS NOT DISTINCT FROM $3`,
		tx.CompanyID, catalogPartID, truckUserID).Scan(&quantity)
	if err != nil {
		return quantity, fmt.Errorf("read stock of part %s: %w", catalogPartID, err)
	}
	return quantity, nil
}
