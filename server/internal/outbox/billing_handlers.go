package outbox

var billingHandlers = handlerTable{}
