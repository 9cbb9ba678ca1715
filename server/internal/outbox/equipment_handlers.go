package outbox

import "wrenchline/server/internal/equipment"

var equipmentHandlers = handlerTable{
	"createMachine": newHandler(equipment.CreateMachine),
}
