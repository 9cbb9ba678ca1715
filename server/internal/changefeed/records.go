package changefeed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/accounts"
	"wrenchline/server/internal/customers"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/inventory"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

// LoadRecords returns the current state of the given records, as far as the actor may see them.
func LoadRecords(ctx context.Context, q database.Querier, actor database.Actor, ids database.RecordIDs) (openapi.Changes, error) {
	changes := openapi.Changes{RemovedJobIds: []uuid.UUID{}}
	if len(ids[database.Companies]) > 0 {
		company, err := accounts.LoadCompany(ctx, q, actor.CompanyID)
		if err != nil {
			return changes, err
		}
		changes.Company = &company
	}

	var callIDs, pmJobIDs []uuid.UUID
	if len(ids[database.Jobs]) > 0 {
		var err error
		if callIDs, pmJobIDs, err = jobs.FilterAccessibleJobs(ctx, q, actor, ids[database.Jobs]); err != nil {
			return changes, fmt.Errorf("filter accessible jobs: %w", err)
		}
	}

	err := errors.Join(
		loadCollection(ctx, q, actor, ids[database.Users], accounts.LoadUsers, &changes.Users),
		loadCollection(ctx, q, actor, ids[database.Customers], customers.LoadCustomers, &changes.Customers),
		loadCollection(ctx, q, actor, ids[database.Machines], equipment.LoadMachines, &changes.Machines),
		loadCollection(ctx, q, actor, ids[database.Machines], equipment.LoadLatestReadings, &changes.Readings),
		loadCollection(ctx, q, actor, ids[database.Schedules], maintenance.LoadSchedules, &changes.Schedules),
		loadCollection(ctx, q, actor, ids[database.Templates], maintenance.LoadTemplates, &changes.Templates),
		loadCollection(ctx, q, actor, ids[database.CatalogParts], inventory.LoadCatalogParts, &changes.CatalogParts),
		loadCollection(ctx, q, actor, callIDs, jobs.LoadCalls, &changes.Calls),
		loadCollection(ctx, q, actor, pmJobIDs, jobs.LoadPmJobs, &changes.PmJobs),
	)
	return changes, err
}

type recordLoader[Record any] func(context.Context, database.Querier, database.Actor, []uuid.UUID) ([]Record, error)

// loadCollection stores the result of load in records, and skips the query when there are no ids.
func loadCollection[Record any](
	ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID, load recordLoader[Record], records *[]Record,
) (err error) {
	*records = []Record{}
	if len(ids) > 0 {
		*records, err = load(ctx, q, actor, ids)
	}
	return err
}
