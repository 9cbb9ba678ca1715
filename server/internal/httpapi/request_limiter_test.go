package httpapi_test

import (
	"net/http"
	"testing"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/httpapi"
	"wrenchline/server/internal/openapi"
)

func TestRequestAboveTheUsersRateIsRefused(t *testing.T) {
	t.Parallel()
	shop := exhaustTechnicianLimit(t)

	shop.Technician.Get("/sync").RequireError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestOneUsersRateDoesNotLimitAnother(t *testing.T) {
	t.Parallel()
	shop := exhaustTechnicianLimit(t)

	shop.Dispatcher.Get("/sync").RequireStatus(http.StatusOK)
}

func exhaustTechnicianLimit(t *testing.T) *apitest.Shop {
	shop := apitest.NewShop(t)
	shop.API.RequestLimiter = &httpapi.RequestLimiter{BurstSize: 1}
	shop.Technician.PullPage()
	return shop
}
