package outbox

var inventoryHandlers = handlerTable{}
