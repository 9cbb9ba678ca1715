package imports

import (
	"context"
	"slices"
	"strings"

	"wrenchline/server/internal/customers"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// defaultContactName names a contact for which the row has only a phone number or an email.
const defaultContactName = "Main contact"

type customerImporter struct {
	company   company
	customers []openapi.SaveCustomerPayload
}

func (c *customerImporter) AddRows(
	ctx context.Context,
	q database.Querier,
	rows []openapi.CustomerImportRow,
) ([]openapi.ImportRowResult, error) {
	names, err := matchKeys(ctx, q, c.company.id, customerNameKey, rows, func(row openapi.CustomerImportRow) string { return row.Name })
	if err != nil {
		return nil, err
	}
	results := slices.Repeat([]openapi.ImportRowResult{resultExisting}, len(rows))
	for index, name := range names {
		if name.isNew() {
			results[index] = resultNew
			c.customers = append(c.customers, buildCustomer(rows[index], name.Value))
		}
	}
	return results, nil
}

func (c *customerImporter) InsertRecords(ctx context.Context, tx *database.CompanyTx) error {
	return customers.SaveCustomers(ctx, tx, c.customers)
}

func buildCustomer(row openapi.CustomerImportRow, name string) openapi.SaveCustomerPayload {
	regionLine := joinNonEmpty(" ", openapi.GetValue(row.Region), openapi.GetValue(row.PostalCode))
	cityLine := joinNonEmpty(", ", openapi.GetValue(row.City), regionLine)
	customer := openapi.SaveCustomerPayload{
		ID:               generateID(),
		Name:             name,
		BillingAddress:   new(joinNonEmpty("\n", openapi.GetValue(row.BillingAddress), cityLine)),
		BillingEmail:     row.BillingEmail,
		PaymentTermsDays: row.PaymentTermsDays,
		IsTaxExempt:      row.IsTaxExempt,
	}
	if row.ContactName != nil || row.ContactPhone != nil || row.ContactEmail != nil {
		customer.Contacts = &[]openapi.CustomerContact{{
			ID:    generateID(),
			Name:  openapi.GetValueOr(row.ContactName, defaultContactName),
			Phone: openapi.GetValue(row.ContactPhone),
			Email: openapi.GetValue(row.ContactEmail),
		}}
	}
	return customer
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
