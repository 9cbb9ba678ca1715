package changefeed_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func insertCustomers(t *testing.T, shop *apitest.Shop, customerCount int) {
	require.NoError(t, database.RunCompanyTx(t.Context(), shop.DB, shop.Admin.GetActor(), func(tx *database.CompanyTx) error {
		_, err := tx.Exec(t.Context(), `
			INSERT INTO customers (company_id, id, name, version)
			SELECT $1, gen_random_uuid(), gen_random_uuid(), $2 FROM generate_series(1, $3)`,
			tx.CompanyID, tx.Revision, customerCount)
		return err
	}))
}

func TestPageEndsAtARevisionBoundary(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	for range 4 {
		insertCustomers(t, shop, 700)
	}

	firstPage, secondPage := shop.Technician.PullPage(), shop.Technician.PullPage()

	require.Len(t, firstPage.Changes.Customers, 2100)
	require.True(t, firstPage.HasMore)
	require.Len(t, secondPage.Changes.Customers, 700)
	require.False(t, secondPage.HasMore)
}

func TestPullsDuringConcurrentWritesReturnEachRecordOnce(t *testing.T) {
	t.Parallel()
	const writerCount, machinesPerWriter = 8, 20
	shop := apitest.NewShop(t)
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		writers.Go(func() {
			for machineIndex := range machinesPerWriter {
				payload := apitest.BuildMachinePayload(fmt.Sprintf("U-%d-%d", writerIndex, machineIndex))
				assert.Equal(t, http.StatusOK, shop.Dispatcher.SendOperation("createMachine", payload).Status)
			}
		})
	}

	var machines []openapi.Machine
	for range machinesPerWriter {
		machines = append(machines, shop.Technician.PullPage().Changes.Machines...)
	}
	writers.Wait()
	machines = append(machines, shop.Technician.PullPage().Changes.Machines...)

	require.Len(t, machines, writerCount*machinesPerWriter)
}
