package accounts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func updateSettings(shop *apitest.Shop, patch apitest.Object) apitest.Response {
	return shop.Admin.SendJSON(http.MethodPatch, "/company", patch)
}

func loadSettings(shop *apitest.Shop) openapi.CompanySettings {
	return apitest.DecodeBody[openapi.CompanySettings](shop.Dispatcher.Get("/company"))
}

func TestSettingsPatchChangesOnlyItsFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := loadSettings(shop)
	expected.LaborRateCents, expected.TaxRatePercent, expected.Currency = new(int64(12000)), 9.975, "CAD"

	updateSettings(shop, apitest.Object{"laborRateCents": 12000, "taxRatePercent": 9.975, "currency": "CAD"})

	require.Equal(t, expected, loadSettings(shop))
}

func TestCompanyDateFollowsTheTimeZone(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	updateSettings(shop, apitest.Object{"timeZone": "Pacific/Auckland"})

	require.Equal(t, "2026-03-03", loadSettings(shop).CompanyDate)
}

func TestRenamedCompanyIsSynced(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Technician.PullPage()

	updateSettings(shop, apitest.Object{"name": "Peak Rentals"})

	require.Equal(t, "Peak Rentals", shop.Technician.PullPage().Changes.Company.Name)
}

func TestUnknownTimeZoneIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for _, timeZone := range []string{"Mars/Olympus", "Local", "", "UTC+3"} {
		updateSettings(shop, apitest.Object{"timeZone": timeZone}).RequireFieldError(openapi.ErrorCodeFieldInvalid, "timeZone")
	}
}

func TestCurrencyWithoutCentsIsRejected(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	for _, currency := range []string{"JPY", "ZZZ"} {
		updateSettings(shop, apitest.Object{"currency": currency}).RequireFieldError(openapi.ErrorCodeFieldInvalid, "currency")
	}
}

func TestFirstInvoiceNumberCanStartWithAYear(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	updateSettings(shop, apitest.Object{"firstInvoiceNumber": 2026001}).RequireStatus(http.StatusOK)

	require.Equal(t, 2026001, loadSettings(shop).FirstInvoiceNumber)
}

func TestReceivablesLockTheCurrencyAndTheFirstInvoiceNumber(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	shop.Dispatcher.ApplyOperation("recordPayment", apitest.Object{
		"id": uuid.New(), "customerId": shop.CreateCustomer("Harbor Paving").ID, "amountCents": 5000, "method": "cash",
	})

	for field, value := range (apitest.Object{"currency": "CAD", "firstInvoiceNumber": 100}) {
		updateSettings(shop, apitest.Object{field: value}).RequireFieldError(openapi.ErrorCodeSettingLocked, field)
	}
}

func TestTimeZoneChangeMakesPhonesReloadTheirDueDates(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	cursor := shop.Technician.PullPage().Cursor

	updateSettings(shop, apitest.Object{"timeZone": "Australia/Sydney"})

	shop.Technician.Get("/sync?since="+cursor).RequireFieldError(openapi.ErrorCodeCursorExpired, "since")
}
