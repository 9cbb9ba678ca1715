package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

func getCompanyName(shop *apitest.Shop) string {
	return apitest.DecodeBody[openapi.CompanySettings](shop.Admin.Get("/company")).Name
}

func renameCompany(ctx context.Context, tx *database.CompanyTx) error {
	_, err := tx.Exec(ctx, `UPDATE companies SET name = 'Renamed' WHERE id = $1`, tx.CompanyID)
	return err
}

func TestFailedCommitBatchRollsBack(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := getCompanyName(shop)

	err := database.RunCompanyTx(t.Context(), shop.DB, shop.Admin.GetActor(), func(tx *database.CompanyTx) error {
		tx.QueueBeforeCommit(`SELECT 1 / $1`, 0)
		return renameCompany(t.Context(), tx)
	})

	require.ErrorContains(t, err, "division by zero")
	require.Equal(t, expected, getCompanyName(shop))
}

func TestCancellationBeforeCommitRollsBack(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	expected := getCompanyName(shop)
	ctx, cancel := context.WithCancel(t.Context())

	err := database.RunCompanyTx(ctx, shop.DB, shop.Admin.GetActor(), func(tx *database.CompanyTx) error {
		defer cancel()
		return renameCompany(ctx, tx)
	})

	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, expected, getCompanyName(shop))
}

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
