package customers_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestSaveReplacesTheCustomersFields(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	contact := openapi.CustomerContact{ID: uuid.New(), Name: "Priya Raman", Phone: "555-0142"}
	expected := openapi.CustomerDetail{
		ID:               shop.CreateCustomer("Otani").ID,
		Name:             "<b>Ōtani & Sons</b>",
		BillingAddress:   "4 Dock Road\nSalem",
		BillingEmail:     "accounts@otani.example",
		PaymentTermsDays: new(0),
		IsTaxExempt:      true,
		Contacts:         []openapi.CustomerContact{contact},
		Sites:            []openapi.CustomerSite{{ID: uuid.New(), Name: "Pier 4", ContactID: &contact.ID}},
	}

	expected.Version = shop.Dispatcher.ApplyOperation("saveCustomer", apitest.Object{
		"id": expected.ID, "name": expected.Name, "billingAddress": expected.BillingAddress, "billingEmail": expected.BillingEmail,
		"paymentTermsDays": 0, "isTaxExempt": true, "contacts": expected.Contacts, "sites": expected.Sites,
	}).Customers[0].Version

	require.Equal(t, expected, getCustomer(shop, expected.ID))
}

func TestNameIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateCustomer("Harbor Steel")

	response := shop.Dispatcher.SendOperation("saveCustomer", apitest.Object{"id": uuid.New(), "name": " harbor steel "})

	response.RequireFieldError(openapi.ErrorCodeCustomerNameTaken, "name")
}

func TestSiteContactMustBeOneOfTheContacts(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	sites := []openapi.CustomerSite{{ID: uuid.New(), Name: "Pier 4", ContactID: new(uuid.New())}}

	response := shop.Dispatcher.SendOperation("saveCustomer", apitest.Object{"id": uuid.New(), "name": "Harbor Steel", "sites": sites})

	response.RequireFieldError(openapi.ErrorCodeNotFound, "sites.0.contactId")
}

func TestArchivedCustomerMovesToTheArchivedList(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := shop.CreateCustomer("Harbor Steel")

	shop.Dispatcher.ApplyOperation("archiveCustomer", apitest.Object{"customerId": customer.ID, "isArchived": true})

	require.Empty(t, listNames(shop, ""))
	require.Equal(t, []string{"Harbor Steel"}, listNames(shop, "isArchived=true"))
}

func TestListPagesInNameOrderWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for _, name := range []string{"alder", "Birch", "cedar", "Dogwood"} {
		shop.CreateCustomer(name)
	}

	require.Equal(t, []string{"Birch", "alder"}, listNames(shop, "order=desc&pageSize=2&page=2"))
}

func TestTermsSortUsesTheCompanyDefault(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for name, days := range map[string]any{"Long": 60, "Default": nil, "Short": 10} {
		shop.Dispatcher.ApplyOperation("saveCustomer", apitest.Object{"id": uuid.New(), "name": name, "paymentTermsDays": days})
	}

	require.Equal(t, []string{"Short", "Default", "Long"}, listNames(shop, "sort=paymentTermsDays"))
}

func TestSearchFindsACustomerByContact(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateCustomer("Cedar Farms")
	contacts := []openapi.CustomerContact{{ID: uuid.New(), Name: "Zoë Raman"}}
	shop.Dispatcher.ApplyOperation("saveCustomer", apitest.Object{"id": uuid.New(), "name": "Harbor Steel", "contacts": contacts})

	require.Equal(t, []string{"Harbor Steel"}, listNames(shop, "search="+url.QueryEscape("zoë R")))
}

func TestCustomerCountsItsOpenCallsAndMachines(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer, machine := shop.CreateCustomer("Harbor Steel"), shop.CreateMachine("C-1")
	shop.Dispatcher.ApplyOperation("updateMachine", apitest.Object{"machineId": machine.ID, "ownerCustomerId": customer.ID})
	shop.Dispatcher.ApplyOperation("createCall", apitest.Object{
		"id": uuid.New(), "machineId": machine.ID, "customerId": customer.ID, "customerName": customer.Name,
		"complaint": "Will not start", "priority": "normal",
	})

	actual := getCustomer(shop, customer.ID)

	require.Equal(t, []int{1, 1}, []int{actual.OpenCallCount, actual.MachineCount})
}

func TestAnotherCompanysCustomerIsNotFound(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	customer := shop.CreateShop().CreateCustomer("Harbor Steel")

	shop.Admin.Get("/customers/"+customer.ID.String()).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestBillingFieldsDoNotSyncToTechnicians(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.Dispatcher.ApplyOperation(
		"saveCustomer",
		apitest.Object{"id": uuid.New(), "name": "Harbor Steel", "billingEmail": "ap@harbor.example"},
	)

	body := string(shop.Technician.Get("/sync").Body)

	require.Contains(t, body, "Harbor Steel")
	require.NotContains(t, body, "ap@harbor.example")
}

func getCustomer(shop *apitest.Shop, id uuid.UUID) openapi.CustomerDetail {
	return apitest.DecodeBody[openapi.CustomerDetail](shop.Dispatcher.Get("/customers/" + id.String()))
}

func listNames(shop *apitest.Shop, query string) []string {
	var names []string
	for _, customer := range apitest.DecodeBody[openapi.CustomerPage](shop.Dispatcher.Get("/customers?" + query)).Items {
		names = append(names, customer.Name)
	}
	return names
}
