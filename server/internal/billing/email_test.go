package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func buildEmailRequest(recipient string) object {
	return object{"id": uuid.New(), "recipient": recipient, "message": "Thank you."}
}

func (s billingShop) emailInvoice(invoiceID uuid.UUID, request object) apitest.Response {
	return s.Dispatcher.Post("/invoices/"+invoiceID.String()+"/emails", request)
}

func TestEmailSentTwiceQueuesOneMessageWithThePDF(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(100_00)
	request := buildEmailRequest("ap@harbor.example")

	shop.emailInvoice(invoice.ID, request).RequireStatus(http.StatusNoContent)
	shop.emailInvoice(invoice.ID, request).RequireStatus(http.StatusNoContent)

	var actual []string
	require.NoError(t, shop.DB.QueryRow(t.Context(), `
		SELECT array_agg(concat_ws(' ', recipient, attachment_name, encode(substr(attachment, 1, 4), 'escape')))
		FROM mail_messages`).Scan(&actual))
	require.Equal(t, []string{"ap@harbor.example invoice-1.pdf %PDF"}, actual)
}

func TestCustomerNameStaysTextInMail(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.updateCustomer(object{"name": "<b>Ōtani & Sons</b>"})

	shop.emailInvoice(shop.createInvoice(100_00).ID, buildEmailRequest("ap@otani.example")).RequireStatus(http.StatusNoContent)

	require.Contains(t, shop.ListQueuedMail()[0].Body, "Invoice 1 for <b>Ōtani & Sons</b> is attached.")
}

func TestEmailRequiresOneValidRecipient(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(100_00)

	for _, recipient := range []string{"harbor.example", "a@harbor.example, b@harbor.example", "a@harbor.example\r\nBcc: b@harbor.example"} {
		shop.emailInvoice(invoice.ID, buildEmailRequest(recipient)).RequireFieldError(openapi.ErrorCodeFieldInvalid, "recipient")
	}
}

func TestDraftCannotBeEmailed(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	response := shop.emailInvoice(shop.createDraft(100_00).ID, buildEmailRequest("ap@harbor.example"))

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvoiceNotIssued)
}
