package customers

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const selectDetails = `
	SELECT id, name, billing_address, billing_email, payment_terms_days, is_tax_exempt, contacts, sites, is_archived, version,
		(SELECT count(*) FROM jobs
			WHERE company_id = $1 AND customer_id = customers.id AND closed_at IS NULL) AS open_call_count,
		(SELECT count(*) FROM machines
			WHERE company_id = $1 AND owner_customer_id = customers.id AND status <> 'retired') AS machine_count
	FROM customers WHERE company_id = $1`

var sortColumns = map[openapi.CustomerSort][]string{
	openapi.CustomerSortName:         {"lower(name)"},
	openapi.CustomerSortBillingEmail: {"lower(billing_email)", "lower(name)"},
	openapi.CustomerSortPaymentTermsDays: {
		"coalesce(payment_terms_days, (SELECT payment_terms_days FROM companies WHERE id = $1))", "lower(name)",
	},
}

// GetCustomer returns one customer with its billing fields.
func GetCustomer(ctx context.Context, q database.Querier, actor database.Actor, id uuid.UUID) (openapi.CustomerDetail, error) {
	customer, err := database.QueryRecord[openapi.CustomerDetail](ctx, q, selectDetails+` AND id = $2`, actor.CompanyID, id)
	return customer, database.MapNotFound(err, "id", id)
}

// ListCustomers returns one page of the active or the archived customers.
func ListCustomers(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListCustomersParams,
) (openapi.CustomerPage, error) {
	// Paging the ids first avoids counting the calls and machines of the rows before the offset.
	matches, totalCount, err := database.QueryPage[struct{ ID uuid.UUID }](ctx, q, database.PageQuery{
		SQL:         `SELECT id FROM customers WHERE company_id = $1 AND is_archived = $2 AND ($3::text IS NULL OR search_text LIKE lower($3))`,
		Args:        []any{actor.CompanyID, openapi.GetValue(params.IsArchived), database.BuildSearchPattern(params.Search)},
		SortColumns: sortColumns[openapi.GetValueOr(params.Sort, openapi.CustomerSortName)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	if err != nil {
		return openapi.CustomerPage{}, err
	}
	ids := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		ids[index] = match.ID
	}
	items, err := database.QueryRecords[openapi.CustomerDetail](ctx, q,
		selectDetails+` AND id = ANY($2) ORDER BY array_position($2, id)`, actor.CompanyID, ids)
	return openapi.CustomerPage{Items: items, TotalCount: totalCount}, err
}
