package accounts

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const accountsSQL = `
	SELECT ` + userColumns + `, password_hash IS NOT NULL AS has_password, last_synced_at, deletion_requested_at,
		(
			SELECT count(*) FROM jobs WHERE company_id = users.company_id AND assignee_id = users.id AND closed_at IS NULL
		) AS open_job_count,
		EXISTS (
			SELECT FROM labor_entries WHERE company_id = users.company_id AND user_id = users.id AND end_at IS NULL
		) AS has_running_timer
	FROM users WHERE company_id = $1 AND NOT is_deleted`

var accountSortColumns = map[openapi.AccountSort]string{
	openapi.AccountSortName:                "lower(name)",
	openapi.AccountSortEmail:               "lower(email)",
	openapi.AccountSortRole:                "role",
	openapi.AccountSortLastSyncedAt:        "coalesce(last_synced_at, '-infinity')",
	openapi.AccountSortDeletionRequestedAt: "deletion_requested_at",
}

// ListAccounts returns one page of a company's accounts.
func ListAccounts(
	ctx context.Context,
	q database.Querier,
	companyID uuid.UUID,
	params openapi.ListUsersParams,
) (openapi.AccountPage, error) {
	items, totalCount, err := database.QueryPage[openapi.Account](ctx, q, database.PageQuery{
		SQL: accountsSQL + `
			AND ($2::text IS NULL OR name ILIKE $2 OR email ILIKE $2)
			AND ($3::text IS NULL OR role = $3)
			AND ($4::boolean IS NULL OR active = $4)
			AND ($5::boolean IS NULL OR (deletion_requested_at IS NOT NULL) = $5)`,
		Args:        []any{companyID, database.BuildSearchPattern(params.Search), params.Role, params.Active, params.HasDeletionRequest},
		SortColumns: []string{accountSortColumns[openapi.GetValueOr(params.Sort, openapi.AccountSortName)], "lower(name)", "id"},
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.AccountPage{Items: items, TotalCount: totalCount}, err
}

// LoadAccount returns not_found for a user whose personal data is deleted.
func LoadAccount(ctx context.Context, q database.Querier, companyID, userID uuid.UUID) (openapi.Account, error) {
	account, err := database.QueryRecord[openapi.Account](ctx, q, accountsSQL+` AND id = $2`, companyID, userID)
	return account, database.MapNotFound(err, "id", userID)
}
