package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// OpeningStock is the shop's quantity of a part that has no movements yet.
type OpeningStock struct {
	CatalogPartID uuid.UUID `json:"catalog_part_id"`
	Quantity      float64   `json:"quantity"`
}

// InsertOpeningStock records each quantity as its part's first count, in one statement.
func InsertOpeningStock(ctx context.Context, tx *database.CompanyTx, stock []OpeningStock) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO stock_movements (company_id, kind, catalog_part_id, quantity, note, user_id, moved_at)
		SELECT $1, 'count', catalog_part_id, quantity, 'Opening stock', $3, $4
		FROM json_to_recordset($2) AS stock (catalog_part_id uuid, quantity numeric)`, tx.CompanyID, stock, tx.UserID, tx.Now)
	if err != nil {
		return fmt.Errorf("insert opening stock of %d parts: %w", len(stock), err)
	}
	return nil
}
