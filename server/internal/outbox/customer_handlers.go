package outbox

var customerHandlers = handlerTable{}
