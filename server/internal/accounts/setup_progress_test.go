package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestSetupProgressReflectsOnlyTheCompanysOwnRecords(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	shop.CreateMachine("U-104")
	shop.CreateShop().CreateCustomer("Harbor Steel")

	actual := apitest.DecodeBody[openapi.SetupProgress](shop.Dispatcher.Get("/setup-progress"))

	require.Equal(t, openapi.SetupProgress{HasTechnicians: true, HasMachines: true}, actual)
}
