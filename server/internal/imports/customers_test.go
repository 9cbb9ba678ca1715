package imports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestAddressColumnsAreJoined(t *testing.T) {
	t.Parallel()

	actual := importCustomer(
		t,
		row{"name": "Harbor Steel", "billingAddress": "4 Dock Road", "city": "Salem", "region": "MA", "postalCode": "01970"},
	)

	require.Equal(t, "4 Dock Road\nSalem, MA 01970", actual.BillingAddress)
}

func TestPhoneWithoutANameBecomesTheMainContact(t *testing.T) {
	t.Parallel()

	actual := importCustomer(t, row{"name": "Harbor Steel", "contactPhone": "555-0142"}).Contacts[0]

	require.Equal(t, openapi.CustomerContact{ID: actual.ID, Name: "Main contact", Phone: "555-0142"}, actual)
}

func importCustomer(t *testing.T, customerRow row) openapi.CustomerDetail {
	t.Helper()
	shop := apitest.NewShop(t)
	importRows(shop, "customers", customerRow)
	return apitest.DecodeBody[openapi.CustomerPage](shop.Dispatcher.Get("/customers")).Items[0]
}
