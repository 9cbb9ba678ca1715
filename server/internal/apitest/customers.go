package apitest

import (
	"github.com/google/uuid"

	"wrenchline/server/internal/openapi"
)

// CreateCustomer adds a customer as the dispatcher.
func (s *Shop) CreateCustomer(name string) openapi.Customer {
	s.t.Helper()
	return s.Dispatcher.ApplyOperation("saveCustomer", Object{"id": uuid.New(), "name": name}).Customers[0]
}
