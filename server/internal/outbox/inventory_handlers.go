package outbox

import "wrenchline/server/internal/inventory"

var inventoryHandlers = handlerTable{
	"saveCatalogPart": newHandler(inventory.SaveCatalogPart),
	"receiveStock":    newHandler(inventory.ReceiveStock),
	"transferStock":   newHandler(inventory.TransferStock),
	"countStock":      newHandler(inventory.CountStock),
}
