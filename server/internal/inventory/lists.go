package inventory

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const inventoryPartsSQL = `
	SELECT * FROM (
		SELECT id, part_number, name, barcode, unit, is_fluid, is_archived, cost_cents, price_cents, reorder_point, version,
			coalesce(sum(quantity) FILTER (WHERE truck_user_id IS NULL), 0) AS shop_quantity,
			coalesce(sum(quantity) FILTER (WHERE truck_user_id IS NOT NULL), 0) AS truck_quantity,
			coalesce(sum(quantity), 0) AS total_quantity,
			(coalesce(sum(quantity), 0) <= reorder_point) IS TRUE AS needs_reorder,
			bool_or(quantity < 0) IS TRUE AS has_negative_stock
		FROM catalog_parts AS part
		LEFT JOIN stock_levels AS level ON level.company_id = $1 AND level.catalog_part_id = part.id
		WHERE part.company_id = $1
		GROUP BY part.company_id, part.id
	) AS inventory_part`

var sortColumns = map[string]string{
	"":              "lower(part_number)",
	"partNumber":    "lower(part_number)",
	"name":          "lower(name)",
	"costCents":     "coalesce(cost_cents, -1)",
	"priceCents":    "coalesce(price_cents, -1)",
	"totalQuantity": "total_quantity",
	"quantity":      "quantity",
}

// ListParts returns one page of the catalog with stock on hand.
func ListParts(
	ctx context.Context, q database.Querier, actor database.Actor, params openapi.ListInventoryPartsParams,
) (page openapi.InventoryPartPage, err error) {
	page.Items, page.TotalCount, err = database.QueryPage[openapi.InventoryPart](ctx, q, database.PageQuery{
		SQL: inventoryPartsSQL + `
			WHERE is_archived = ($2 = 'archived') AND ($2 <> 'reorder' OR needs_reorder) AND ($2 <> 'negative' OR has_negative_stock)
				AND ($3::text IS NULL OR part_number ILIKE $3 OR name ILIKE $3 OR barcode ILIKE $3)`,
		Args:        []any{actor.CompanyID, openapi.GetValue(params.Filter), database.BuildSearchPattern(params.Search)},
		SortColumns: []string{sortColumns[string(openapi.GetValue(params.Sort))], "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return page, err
}

// GetPart returns a catalog entry with the locations that hold it, the shop first.
func GetPart(ctx context.Context, q database.Querier, actor database.Actor, id uuid.UUID) (detail openapi.InventoryPartDetail, err error) {
	detail.Part, err = database.QueryRecord[openapi.InventoryPart](ctx, q, inventoryPartsSQL+` WHERE id = $2`, actor.CompanyID, id)
	if err != nil {
		return detail, database.MapNotFound(err, "id", id)
	}
	detail.Levels, err = database.QueryRecords[openapi.StockLevel](ctx, q, `
		SELECT truck_user_id, coalesce(users.name, '') AS truck_user_name, quantity
		FROM stock_levels AS level LEFT JOIN users ON users.company_id = $1 AND users.id = truck_user_id
		WHERE level.company_id = $1 AND catalog_part_id = $2 AND quantity <> 0
		ORDER BY truck_user_name`, actor.CompanyID, id)
	return detail, err
}

// ListLocationStock returns one page of the parts that the shop or a truck holds.
func ListLocationStock(
	ctx context.Context, q database.Querier, actor database.Actor, params openapi.ListLocationStockParams,
) (page openapi.LocationStockPage, err error) {
	page.Items, page.TotalCount, err = database.QueryPage[openapi.LocationStock](ctx, q, database.PageQuery{
		SQL: `
			SELECT id, part_number, name, unit, quantity
			FROM stock_levels AS level JOIN catalog_parts AS part ON part.company_id = $1 AND part.id = catalog_part_id
			WHERE level.company_id = $1 AND truck_user_id IS NOT DISTINCT FROM $2 AND quantity <> 0
				AND ($3::text IS NULL OR part_number ILIKE $3 OR name ILIKE $3)`,
		Args:        []any{actor.CompanyID, params.TruckUserID, database.BuildSearchPattern(params.Search)},
		SortColumns: []string{sortColumns[string(openapi.GetValue(params.Sort))], "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return page, err
}

// ListMovements returns one page of a part's ledger, newest first.
func ListMovements(
	ctx context.Context, q database.Querier, actor database.Actor, catalogPartID uuid.UUID, params openapi.ListStockMovementsParams,
) (page openapi.StockMovementPage, err error) {
	page.Items, page.TotalCount, err = database.QueryPage[openapi.StockMovement](ctx, q, database.PageQuery{
		SQL: `
			SELECT movement.id::text, kind, quantity, note, moved_at, job_id, author.name AS user_name,
				coalesce(truck_user.name, '') AS truck_user_name, job.number AS call_number, coalesce(job.name, '') AS pm_job_name
			FROM stock_movements AS movement
			LEFT JOIN users AS author ON author.company_id = $1 AND author.id = user_id
			LEFT JOIN users AS truck_user ON truck_user.company_id = $1 AND truck_user.id = truck_user_id
			LEFT JOIN jobs AS job ON job.company_id = $1 AND job.id = job_id
			WHERE movement.company_id = $1 AND catalog_part_id = $2`,
		Args:        []any{actor.CompanyID, catalogPartID},
		SortColumns: []string{"movement.id"},
		Order:       new(openapi.SortOrderDesc),
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return page, err
}
