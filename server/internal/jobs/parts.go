package jobs

import (
	"context"
	"fmt"
	"strings"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/inventory"
	"wrenchline/server/internal/openapi"
)

// AddPart records a part or fluid and draws a catalog part from stock. A quantity in another unit than
// the catalog's cannot be drawn or priced, so that part is kept as free text.
func AddPart(ctx context.Context, tx *database.CompanyTx, payload openapi.AddPartPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	name := strings.TrimSpace(payload.Name)
	if err := acceptEntry(ctx, tx, job, openapi.ReviewKindLatePart, name); err != nil {
		return err
	}
	var isCatalogPart bool
	err = tx.QueryRow(ctx, `
		INSERT INTO part_usages (company_id, id, job_id, name, part_number, quantity, unit, is_fluid, added_by,
			added_at, catalog_part_id)
		VALUES ($1, $2, $3, $4, btrim($5), $6, $7, $8, $9, $10,
			nullif($11, (SELECT id FROM catalog_parts WHERE company_id = $1 AND id = $11 AND unit <> $7)))
		RETURNING catalog_part_id IS NOT NULL`,
		tx.CompanyID, payload.ID, job.ID, name, openapi.GetValue(payload.PartNumber), payload.Quantity, payload.Unit,
		payload.IsFluid, tx.UserID, tx.Origin.PerformedAt, payload.CatalogPartID).Scan(&isCatalogPart)
	if err != nil {
		return fmt.Errorf("insert part usage %s: %w", payload.ID, err)
	}
	if !isCatalogPart {
		return nil
	}
	return inventory.DrawPart(ctx, tx, payload.ID)
}

// RemovePart deletes a part usage and returns it to stock. An id that matches none is already removed.
func RemovePart(ctx context.Context, tx *database.CompanyTx, payload openapi.RemovePartPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	parts, err := database.QueryRecords[openapi.PartUsage](ctx, tx,
		`SELECT id, name, added_by FROM part_usages WHERE company_id = $1 AND id = $2 AND job_id = $3`,
		tx.CompanyID, payload.PartID, job.ID)
	if err != nil || len(parts) == 0 {
		return err
	}
	part := parts[0]
	if err := acceptRemoval(ctx, tx, job, part.AddedBy, part.Name); err != nil {
		return err
	}
	if err := requireEditableEntry(ctx, tx, job, part.AddedBy); err != nil {
		return err
	}
	if err := inventory.ReturnPart(ctx, tx, part.ID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM part_usages WHERE company_id = $1 AND id = $2`, tx.CompanyID, part.ID); err != nil {
		return fmt.Errorf("delete part usage %s: %w", part.ID, err)
	}
	return nil
}
