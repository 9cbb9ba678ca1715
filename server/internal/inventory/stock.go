package inventory

import (
	"context"

	"github.com/shopspring/decimal"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// ReceiveStock adds delivered stock to a location.
func ReceiveStock(ctx context.Context, tx *database.CompanyTx, payload openapi.ReceiveStockPayload) error {
	return insertMovement(ctx, tx, movement{
		Kind:          openapi.StockMovementKindReceipt,
		CatalogPartID: payload.CatalogPartID,
		TruckUserID:   payload.TruckUserID,
		Quantity:      decimal.NewFromFloat(payload.Quantity),
		Note:          openapi.GetValue(payload.Note),
	})
}

// TransferStock moves stock between two locations.
func TransferStock(ctx context.Context, tx *database.CompanyTx, payload openapi.TransferStockPayload) error {
	if openapi.GetValue(payload.FromTruckUserID) == openapi.GetValue(payload.ToTruckUserID) {
		return apperror.NewField(openapi.ErrorCodeSameLocation, "toTruckUserId", "toTruckUserId equals fromTruckUserId")
	}
	quantity := decimal.NewFromFloat(payload.Quantity)
	quantityOnHand, err := getQuantityOnHand(ctx, tx, payload.CatalogPartID, payload.FromTruckUserID)
	if err != nil {
		return err
	}
	if quantity.GreaterThan(quantityOnHand) {
		return apperror.NewField(openapi.ErrorCodeInsufficientStock, "quantity",
			"quantity %s exceeds the %s on hand at the source", quantity, quantityOnHand)
	}

	entry := movement{Kind: openapi.StockMovementKindTransfer, CatalogPartID: payload.CatalogPartID, Note: openapi.GetValue(payload.Note)}
	entry.TruckUserID, entry.Quantity = payload.FromTruckUserID, quantity.Neg()
	if err := insertMovement(ctx, tx, entry); err != nil {
		return err
	}
	entry.TruckUserID, entry.Quantity = payload.ToTruckUserID, quantity
	return insertMovement(ctx, tx, entry)
}

// CountStock records the difference between a physical count and the ledger.
func CountStock(ctx context.Context, tx *database.CompanyTx, payload openapi.CountStockPayload) error {
	quantityOnHand, err := getQuantityOnHand(ctx, tx, payload.CatalogPartID, payload.TruckUserID)
	if err != nil {
		return err
	}
	return insertMovement(ctx, tx, movement{
		Kind:          openapi.StockMovementKindCount,
		CatalogPartID: payload.CatalogPartID,
		TruckUserID:   payload.TruckUserID,
		Quantity:      decimal.NewFromFloat(payload.Quantity).Sub(quantityOnHand),
		Note:          openapi.GetValue(payload.Note),
	})
}
