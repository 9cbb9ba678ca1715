package imports

import (
	"context"
	"slices"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/inventory"
	"wrenchline/server/internal/openapi"
)

var volumeUnits = []openapi.PartUnit{openapi.PartUnitL, openapi.PartUnitQt, openapi.PartUnitGal}

type partImporter struct {
	company      company
	parts        []openapi.SaveCatalogPartPayload
	openingStock []inventory.OpeningStock
}

func (p *partImporter) AddRows(ctx context.Context, q database.Querier, rows []openapi.PartImportRow) ([]openapi.ImportRowResult, error) {
	partNumbers, err := matchKeys(
		ctx,
		q,
		p.company.id,
		partNumberKey,
		rows,
		func(row openapi.PartImportRow) string { return row.PartNumber },
	)
	if err != nil {
		return nil, err
	}
	results := slices.Repeat([]openapi.ImportRowResult{resultExisting}, len(rows))
	for index, partNumber := range partNumbers {
		if partNumber.isNew() {
			results[index] = resultNew
			p.addPart(rows[index], partNumber.Value)
		}
	}
	return results, nil
}

func (p *partImporter) addPart(row openapi.PartImportRow, partNumber string) {
	unit := openapi.GetValueOr(row.Unit, openapi.PartUnitEa)
	part := openapi.SaveCatalogPartPayload{
		ID:           generateID(),
		PartNumber:   partNumber,
		Name:         row.Name,
		Unit:         unit,
		IsFluid:      openapi.GetValueOr(row.IsFluid, slices.Contains(volumeUnits, unit)),
		Barcode:      row.Barcode,
		CostCents:    row.CostCents,
		PriceCents:   row.PriceCents,
		ReorderPoint: row.ReorderPoint,
	}
	p.parts = append(p.parts, part)
	if quantity := openapi.GetValue(row.QuantityOnHand); quantity > 0 {
		p.openingStock = append(p.openingStock, inventory.OpeningStock{CatalogPartID: part.ID, Quantity: quantity})
	}
}

func (p *partImporter) InsertRecords(ctx context.Context, tx *database.CompanyTx) error {
	if err := inventory.SaveCatalogParts(ctx, tx, p.parts); err != nil {
		return err
	}
	return inventory.InsertOpeningStock(ctx, tx, p.openingStock)
}
