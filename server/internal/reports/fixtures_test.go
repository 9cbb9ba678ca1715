package reports_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const (
	day           = 24 * time.Hour
	march         = "from=2026-03-01&to=2026-03-31"
	april         = "from=2026-04-01&to=2026-04-30"
	marchToAugust = "from=2026-03-01&to=2026-08-31"
)

type object = apitest.Object

// lastEveningOfMarch is April 1 in UTC.
var lastEveningOfMarch = time.Date(2026, time.March, 31, 17, 30, 0, 0, time.FixedZone("PDT", -7*60*60))

// reportShop is in Los Angeles, charges $120 an hour and taxes everything at 10%. Its date is March 2, 2026.
type reportShop struct {
	*apitest.Shop
	customerID uuid.UUID
	// machineID belongs to the shop.
	machineID uuid.UUID
}

func newShop(t testing.TB) reportShop {
	return configureShop(apitest.NewShop(t))
}

func configureShop(shop *apitest.Shop) reportShop {
	settings := object{"laborRateCents": 120_00, "taxRatePercent": 10, "isLaborTaxable": true}
	shop.Admin.SendJSON(http.MethodPatch, "/company", settings).RequireStatus(http.StatusOK)
	return reportShop{Shop: shop, customerID: shop.CreateCustomer("Harbor Paving").ID, machineID: shop.CreateMachine("U-104").ID}
}

func getReport[Report any](shop reportShop, path, query string) Report {
	return apitest.DecodeBody[Report](shop.Dispatcher.Get("/reports/" + path + "?" + query))
}

func (s reportShop) addLabor(jobID uuid.UUID, duration time.Duration) {
	s.Dispatcher.ApplyOperation("saveLaborEntry", s.Technician.BuildLaborPayload(jobID, duration))
}

func (s reportShop) completeCall(jobID uuid.UUID) uuid.UUID {
	s.Dispatcher.ApplyOperation("completeCall", object{"jobId": jobID, "findings": "Replaced the hose"})
	return jobID
}

// startRepair returns an open call with one hour of labor.
func (s reportShop) startRepair() uuid.UUID {
	jobID := createAssignedCall(s.Shop, s.machineID)
	s.addLabor(jobID, time.Hour)
	return jobID
}

func (s reportShop) completeRepair() uuid.UUID {
	return s.completeCall(s.startRepair())
}

func (s reportShop) completeDamageRepair() uuid.UUID {
	jobID := s.startRepair()
	s.Dispatcher.ApplyOperation("flagDamage", object{"jobId": jobID, "note": "Bent boom"})
	return s.completeCall(jobID)
}

func (s reportShop) recordReading(hours float64) uuid.UUID {
	id := uuid.New()
	s.Dispatcher.ApplyOperation("recordReading", object{"id": id, "machineId": s.machineID, "hours": hours})
	return id
}

func (s reportShop) draftInvoice(jobID uuid.UUID, overrides object) uuid.UUID {
	invoiceID := uuid.New()
	payload := object{"invoiceId": invoiceID, "jobId": jobID, "customerId": s.customerID}
	maps.Copy(payload, overrides)
	s.Dispatcher.ApplyOperation("draftInvoice", payload)
	return invoiceID
}

func (s reportShop) issueInvoice(jobID uuid.UUID, overrides object) uuid.UUID {
	draft := apitest.DecodeBody[openapi.Invoice](s.Dispatcher.Get("/invoices/" + s.draftInvoice(jobID, overrides).String()))
	s.Dispatcher.ApplyOperation("issueInvoice", object{"invoiceId": draft.ID, "expectedTotalCents": draft.TotalCents})
	return draft.ID
}

func (s reportShop) voidInvoice(invoiceID uuid.UUID) {
	s.Dispatcher.ApplyOperation("voidInvoice", object{"invoiceId": invoiceID, "reason": "Wrong customer"})
}

func (s reportShop) issueCreditNote(invoiceID uuid.UUID, amountCents int64) uuid.UUID {
	id := uuid.New()
	s.Dispatcher.ApplyOperation(
		"issueCreditNote",
		object{"id": id, "invoiceId": invoiceID, "amountCents": amountCents, "reason": "Goodwill"},
	)
	return id
}
