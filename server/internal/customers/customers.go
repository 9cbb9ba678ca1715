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
	name := strings.TrimSpace(payload.Name)
	contacts := openapi.GetValueOr(payload.Contacts, []openapi.CustomerContact{})
	sites := openapi.GetValueOr(payload.Sites, []openapi.CustomerSite{})
	if err := validateSiteContacts(sites, contacts); err != nil {
		return err
	}

	_, err := tx.Exec(ctx, `
		INSERT INTO customers (company_id, id, name, billing_address, billing_email, payment_terms_days,
			is_tax_exempt, contacts, sites, version)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
		ON CONFLICT (company_id, id) DO UPDATE
		SET name = $3, billing_address = $4, billing_email = $5, payment_terms_days = $6,
			is_tax_exempt = $7, contacts = $8, sites = $9, version = $10`,
		tx.CompanyID, payload.ID, name, strings.TrimSpace(openapi.GetValue(payload.BillingAddress)),
		strings.TrimSpace(openapi.GetValue(payload.BillingEmail)), payload.PaymentTermsDays,
		openapi.GetValue(payload.IsTaxExempt), contacts, sites, tx.Revision)
	if database.IsConstraintViolation(err, "customers_name_key") {
		return apperror.NewField(openapi.ErrorCodeCustomerNameTaken, "name", "name %q belongs to another customer", name)
	}
	if err != nil {
		return fmt.Errorf("save customer %s: %w", payload.ID, err)
	}
	tx.MarkAffected(database.Customers, payload.ID)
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
