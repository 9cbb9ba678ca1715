package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
)

func TestStalledTransactionLosesItsCompanysLock(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)

	err := database.RunCompanyTx(t.Context(), shop.DB, shop.Admin.GetActor(), func(*database.CompanyTx) error {
		// This request needs the lock that the enclosing transaction holds.
		shop.CreateMachine("U-104")
		return nil
	})

	require.Error(t, err)
}
