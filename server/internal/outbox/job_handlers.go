package outbox

var jobHandlers = handlerTable{}
