package customers

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// SaveCustomer creates a customer or replaces its fields. Names are unique without regard to case.
func SaveCustomer(ctx context.Context, tx *database.CompanyTx, payload openapi.SaveCustomerPayload) error {
	if err := tx.RequireBaseVersion(ctx, database.Customers, payload.ID); err != nil {
		return err
	}
	if err := validateSiteContacts(openapi.GetValue(payload.Sites), openapi.GetValue(payload.Contacts)); err != nil {
		return err
	}
	payload.Name = strings.TrimSpace(payload.Name)
	tx.MarkAffected(database.Customers, payload.ID)
	err := SaveCustomers(ctx, tx, []openapi.SaveCustomerPayload{payload})
	if database.IsConstraintViolation(err, "customers_name_key") {
		return apperror.NewField(openapi.ErrorCodeCustomerNameTaken, "name", "name %q belongs to another customer", payload.Name)
	}
	return err
}

// SaveCustomers creates or replaces customers by id, in one statement. Their names must be trimmed.
func SaveCustomers(ctx context.Context, tx *database.CompanyTx, customers []openapi.SaveCustomerPayload) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO customers (company_id, id, name, billing_address, billing_email, payment_terms_days,
			is_tax_exempt, contacts, sites, version)
		SELECT $1, id, name, btrim(coalesce("billingAddress", ''), E' \n'), btrim(coalesce("billingEmail", '')),
			"paymentTermsDays", "isTaxExempt" IS TRUE, coalesce(contacts, '[]'), coalesce(sites, '[]'), $3
		FROM json_to_recordset($2) AS customer (id uuid, name text, "billingAddress" text, "billingEmail" text,
			"paymentTermsDays" integer, "isTaxExempt" boolean, contacts jsonb, sites jsonb)
		ON CONFLICT (company_id, id) DO UPDATE SET
			name = excluded.name, billing_address = excluded.billing_address, billing_email = excluded.billing_email,
			payment_terms_days = excluded.payment_terms_days, is_tax_exempt = excluded.is_tax_exempt,
			contacts = excluded.contacts, sites = excluded.sites, version = excluded.version`,
		tx.CompanyID, customers, tx.Revision)
	if err != nil {
		return fmt.Errorf("save %d customers: %w", len(customers), err)
	}
	return nil
}

// ArchiveCustomer hides a customer from pickers and suggestions, or restores it.
func ArchiveCustomer(ctx context.Context, tx *database.CompanyTx, payload openapi.ArchiveCustomerPayload) error {
	result, err := tx.Exec(ctx, `UPDATE customers SET is_archived = $3, version = $4 WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.CustomerID, payload.IsArchived, tx.Revision)
	if err != nil {
		return fmt.Errorf("archive customer %s: %w", payload.CustomerID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("customerId", payload.CustomerID)
	}
	tx.MarkAffected(database.Customers, payload.CustomerID)
	return nil
}

func validateSiteContacts(sites []openapi.CustomerSite, contacts []openapi.CustomerContact) error {
	for index, site := range sites {
		isSiteContact := func(contact openapi.CustomerContact) bool { return contact.ID == *site.ContactID }
		if site.ContactID != nil && !slices.ContainsFunc(contacts, isSiteContact) {
			return apperror.NewNotFound(fmt.Sprintf("sites.%d.contactId", index), site.ContactID)
		}
	}
	return nil
}
