package httpapi

import (
	"context"

	"wrenchline/server/internal/customers"
	"wrenchline/server/internal/openapi"
)

func (s *Server) ListCustomers(
	ctx context.Context,
	request openapi.ListCustomersRequestObject,
) (openapi.ListCustomersResponseObject, error) {
	page, err := customers.ListCustomers(ctx, s.DB, getActor(ctx), request.Params)
	return openapi.ListCustomers200JSONResponse(page), err
}

func (s *Server) GetCustomer(ctx context.Context, request openapi.GetCustomerRequestObject) (openapi.GetCustomerResponseObject, error) {
	customer, err := customers.GetCustomer(ctx, s.DB, getActor(ctx), request.ID)
	return openapi.GetCustomer200JSONResponse(customer), err
}
