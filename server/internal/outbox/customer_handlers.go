package outbox

import "wrenchline/server/internal/customers"

var customerHandlers = handlerTable{
	"saveCustomer":    newHandler(customers.SaveCustomer),
	"archiveCustomer": newHandler(customers.ArchiveCustomer),
}
