package reports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/openapi"
)

func getDamage(shop reportShop) openapi.DamagePeriod {
	return getReport[openapi.DamageTrend](shop, "damage", march).Totals
}

// billDamage issues an invoice of $500 plus $50 tax.
func (s reportShop) billDamage() uuid.UUID {
	return s.issueInvoice(s.completeDamageRepair(), object{"damageDecision": "amount_only", "damageAmountCents": 500_00})
}

func TestDamageRecoversThePaidShareBeforeTax(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.billDamage()
	shop.Clock.AdvanceTime(35 * day)

	shop.Dispatcher.ApplyOperation("recordPayment",
		object{"id": uuid.New(), "customerId": shop.customerID, "amountCents": 220_00, "method": "check"})

	require.Equal(t, openapi.DamagePeriod{
		FromDate: "2026-03-01", ToDate: "2026-03-31", FlaggedCount: 1, BilledCount: 1,
		RepairCents: 120_00, BilledCents: 500_00, RecoveredCents: 200_00,
	}, getDamage(shop))
}

func TestCreditNoteLowersBilledDamageAndRecoversNothing(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.issueCreditNote(shop.billDamage(), 110_00)

	require.EqualValues(t, 400_00, getDamage(shop).BilledCents)
	require.Zero(t, getDamage(shop).RecoveredCents)
}

func TestInvoiceForWaivedDamageIsNotBilledDamage(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	shop.issueInvoice(shop.completeDamageRepair(), object{"damageDecision": "waived"})

	require.Equal(t, 1, getDamage(shop).WaivedCount)
	require.Zero(t, getDamage(shop).BilledCents)
}

func TestVoidedInvoiceLeavesTheDamageUnbilled(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	shop.billDamage()
	shop.voidInvoice(shop.billDamage())

	page := getReport[openapi.DamageRecoveryPage](shop, "damage/calls", march+"&outcome=unbilled")

	require.Equal(t, 1, page.TotalCount)
	require.Equal(t, "Call 2", page.Items[0].JobTitle)
}
