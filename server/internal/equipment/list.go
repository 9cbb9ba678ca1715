package equipment

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const ownerNameColumn = `coalesce((SELECT name FROM customers WHERE company_id = $1 AND id = owner_customer_id), '') AS owner_name`

var sortColumns = map[openapi.MachineSort][]string{
	openapi.MachineSortUnitNumber:     {"lower(unit_number)"},
	openapi.MachineSortDescription:    {"lower(description)", "lower(unit_number)"},
	openapi.MachineSortMake:           {"lower(make)", "lower(model)", "lower(unit_number)"},
	openapi.MachineSortSerial:         {"lower(serial)", "lower(unit_number)"},
	openapi.MachineSortYear:           {"coalesce(year, 0)", "lower(unit_number)"},
	openapi.MachineSortStatus:         {"status", "lower(unit_number)"},
	openapi.MachineSortLastMeterHours: {"coalesce(last_meter_hours, -1)", "lower(unit_number)"},
}

// ListMachines returns one page of the registry.
func ListMachines(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	params openapi.ListMachinesParams,
) (openapi.MachinePage, error) {
	items, totalCount, err := database.QueryPage[openapi.MachineListItem](ctx, q, database.PageQuery{
		SQL: `
			SELECT machine.id, unit_number, serial, make, model, year, description, status, owner_customer_id,
				last_meter_hours, last_reading_at, coalesce(owner.name, '') AS owner_name
			FROM machines AS machine
			LEFT JOIN customers AS owner ON owner.company_id = machine.company_id AND owner.id = owner_customer_id
			WHERE machine.company_id = $1 AND machine.search_text LIKE ALL (ARRAY(SELECT lower(unnest($2::text[]))))
				AND ($3::text IS NULL OR status = $3) AND NOT ($4 AND status = 'retired')
				AND ($5::uuid IS NULL OR owner_customer_id = $5)`,
		Args: []any{
			actor.CompanyID, BuildWordPatterns(params.Search), params.Status,
			openapi.GetValue(params.ExcludeRetired), params.OwnerCustomerID,
		},
		SortColumns: sortColumns[openapi.GetValueOr(params.Sort, openapi.MachineSortUnitNumber)],
		Order:       params.Order,
		Page:        params.Page,
		PageSize:    params.PageSize,
	})
	return openapi.MachinePage{Items: items, TotalCount: totalCount}, err
}

// BuildWordPatterns returns a LIKE pattern for each word of search, so that "genie 104" finds a Genie numbered U-104.
func BuildWordPatterns(search *string) []string {
	patterns := []string{}
	for word := range strings.FieldsSeq(openapi.GetValue(search)) {
		patterns = append(patterns, *database.BuildSearchPattern(&word))
	}
	return patterns
}

// OwnedMachine is a machine with its owner's name, which is empty when the shop owns it.
type OwnedMachine struct {
	openapi.Machine
	OwnerName string
}

// GetMachine returns the machine that a route's id parameter names.
func GetMachine(ctx context.Context, q database.Querier, actor database.Actor, id uuid.UUID) (OwnedMachine, error) {
	machine, err := database.QueryRecord[OwnedMachine](ctx, q,
		`SELECT `+machineColumns+`, `+ownerNameColumn+` FROM machines WHERE company_id = $1 AND id = $2`, actor.CompanyID, id)
	return machine, database.MapNotFound(err, "id", id)
}

// GetNextUnitNumber returns the successor of the highest unit number in the series C-0001, C-0002.
func GetNextUnitNumber(ctx context.Context, q database.Querier, actor database.Actor) (string, error) {
	var highestNumber int64
	err := q.QueryRow(ctx, `
		SELECT coalesce(max(substr(unit_number, 3)::bigint), 0)
		FROM machines WHERE company_id = $1 AND unit_number ~* '^C-[0-9]{1,15}$'`, actor.CompanyID).Scan(&highestNumber)
	if err != nil {
		return "", fmt.Errorf("find the highest customer unit number: %w", err)
	}
	return fmt.Sprintf("C-%04d", highestNumber+1), nil
}
