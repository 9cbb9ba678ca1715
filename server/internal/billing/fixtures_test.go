package billing_test

import (
	"crypto/rand"
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

const day = 24 * time.Hour

type object = apitest.Object

// billingShop charges $120 an hour without tax, on 30-day terms. Its date is March 2, 2026.
type billingShop struct {
	*apitest.Shop
	customerID uuid.UUID
	// machineID is a machine that the customer owns.
	machineID uuid.UUID
}

func newShop(t testing.TB) billingShop {
	return configureShop(apitest.NewShop(t))
}

func configureShop(apiShop *apitest.Shop) billingShop {
	shop := billingShop{Shop: apiShop, customerID: apiShop.CreateCustomer("Harbor Paving").ID}
	shop.updateCompany(object{"laborRateCents": 120_00})
	machine := mergeObjects(apitest.BuildMachinePayload("C-0001"), object{"ownerCustomerId": shop.customerID})
	shop.machineID = shop.Dispatcher.ApplyOperation("createMachine", machine).Machines[0].ID
	return shop
}

func mergeObjects(payload, overrides object) object {
	maps.Copy(payload, overrides)
	return payload
}

func getJSON[Body any](shop billingShop, pathFormat string, args ...any) Body {
	return apitest.DecodeBody[Body](shop.Dispatcher.Get(fmt.Sprintf(pathFormat, args...)))
}

func (s billingShop) requireRejection(op string, payload object, expectedCode openapi.ErrorCode) {
	s.Dispatcher.SendOperation(op, payload).RequireError(http.StatusUnprocessableEntity, expectedCode)
}

func (s billingShop) updateCompany(settings object) {
	s.Admin.SendJSON(http.MethodPatch, "/company", settings).RequireStatus(http.StatusOK)
}

func (s billingShop) updateCustomer(fields object) {
	s.Dispatcher.ApplyOperation("saveCustomer", mergeObjects(object{"id": s.customerID, "name": "Harbor Paving"}, fields))
}

func (s billingShop) openCall(overrides object) uuid.UUID {
	payload := apitest.BuildCallPayload(s.machineID, mergeObjects(object{"assigneeId": s.Technician.ID}, overrides))
	return s.Technician.ApplyOperation("createCall", payload).Calls[0].ID
}

func (s billingShop) openFleetCall() uuid.UUID {
	return s.openCall(object{"machineId": s.CreateMachine(rand.Text()).ID})
}

func (s billingShop) addLabor(jobID uuid.UUID, duration time.Duration) object {
	s.Clock.AdvanceTime(duration)
	payload := s.Technician.BuildLaborPayload(jobID, duration)
	s.Technician.ApplyOperation("saveLaborEntry", payload)
	return payload
}

func (s billingShop) flagDamage(jobID uuid.UUID) {
	s.Technician.ApplyOperation("flagDamage", object{"jobId": jobID, "note": "Bent boom"})
}

func (s billingShop) completeCall(jobID uuid.UUID) uuid.UUID {
	s.Technician.ApplyOperation("completeCall", object{"jobId": jobID, "findings": "Replaced the hose"})
	return jobID
}

// createCompletedCall returns a call with one hour of labor.
func (s billingShop) createCompletedCall() uuid.UUID {
	jobID := s.openCall(nil)
	s.addLabor(jobID, time.Hour)
	return s.completeCall(jobID)
}

// createDamageCall returns a completed call on the shop's own machine, with one hour of labor and flagged damage.
func (s billingShop) createDamageCall() uuid.UUID {
	jobID := s.openFleetCall()
	s.addLabor(jobID, time.Hour)
	s.flagDamage(jobID)
	return s.completeCall(jobID)
}

// newOfflinePhone returns a device of the technician that has not seen any job close.
func (s billingShop) newOfflinePhone() *apitest.Client {
	return s.NewClient(s.Technician.User)
}

func buildDraftPayload(jobID uuid.UUID, overrides object) object {
	return mergeObjects(object{"invoiceId": uuid.New(), "jobId": jobID}, overrides)
}

func (s billingShop) draftInvoice(jobID uuid.UUID, overrides object) openapi.Invoice {
	payload := buildDraftPayload(jobID, overrides)
	s.Dispatcher.ApplyOperation("draftInvoice", payload)
	return s.getInvoice(payload["invoiceId"].(uuid.UUID))
}

func buildLinePayload(invoiceID uuid.UUID, overrides object) object {
	return mergeObjects(object{
		"id": uuid.New(), "invoiceId": invoiceID, "kind": "other", "description": "Travel",
		"quantity": 1, "unitPriceCents": 50_00, "isTaxable": true,
	}, overrides)
}

func (s billingShop) saveLine(invoiceID uuid.UUID, overrides object) openapi.Invoice {
	s.Dispatcher.ApplyOperation("saveInvoiceLine", buildLinePayload(invoiceID, overrides))
	return s.getInvoice(invoiceID)
}

func buildIssuePayload(draft openapi.Invoice) object {
	return object{"invoiceId": draft.ID, "expectedTotalCents": draft.TotalCents}
}

func (s billingShop) issueDraft(draft openapi.Invoice) openapi.Invoice {
	s.Dispatcher.ApplyOperation("issueInvoice", buildIssuePayload(draft))
	return s.getInvoice(draft.ID)
}

// createDraft returns a draft with one taxable line.
func (s billingShop) createDraft(subtotalCents int64) openapi.Invoice {
	return s.saveLine(s.draftInvoice(s.completeCall(s.openCall(nil)), nil).ID, object{"unitPriceCents": subtotalCents})
}

func (s billingShop) createInvoice(subtotalCents int64) openapi.Invoice {
	return s.issueDraft(s.createDraft(subtotalCents))
}

func (s billingShop) voidInvoice(invoiceID uuid.UUID) {
	s.Dispatcher.ApplyOperation("voidInvoice", object{"invoiceId": invoiceID, "reason": "Wrong customer"})
}

func (s billingShop) buildPaymentPayload(amountCents any, allocations ...openapi.Allocation) object {
	payload := object{"id": uuid.New(), "customerId": s.customerID, "amountCents": amountCents, "method": "check"}
	if allocations != nil {
		payload["allocations"] = allocations
	}
	return payload
}

func (s billingShop) recordPayment(amountCents int64, allocations ...openapi.Allocation) uuid.UUID {
	payload := s.buildPaymentPayload(amountCents, allocations...)
	s.Dispatcher.ApplyOperation("recordPayment", payload)
	return payload["id"].(uuid.UUID)
}

func buildAllocation(invoice openapi.Invoice, amountCents int64) openapi.Allocation {
	return openapi.Allocation{InvoiceID: invoice.ID, AmountCents: amountCents}
}

func (s billingShop) voidPayment(paymentID uuid.UUID) {
	s.Dispatcher.ApplyOperation("voidPayment", object{"paymentId": paymentID, "reason": "Check returned"})
}

func buildCreditNotePayload(invoiceID uuid.UUID, amountCents int64) object {
	return object{"id": uuid.New(), "invoiceId": invoiceID, "amountCents": amountCents, "reason": "Goodwill"}
}

func (s billingShop) issueCreditNote(invoiceID uuid.UUID, amountCents int64) uuid.UUID {
	payload := buildCreditNotePayload(invoiceID, amountCents)
	s.Dispatcher.ApplyOperation("issueCreditNote", payload)
	return payload["id"].(uuid.UUID)
}

func (s billingShop) listBillableJobs() []openapi.BillableJob {
	return getJSON[openapi.BillableJobPage](s, "/billable-jobs").Items
}

func (s billingShop) getInvoice(id uuid.UUID) openapi.Invoice {
	return getJSON[openapi.Invoice](s, "/invoices/%s", id)
}

func (s billingShop) getBalance() openapi.CustomerBalance {
	return getJSON[openapi.CustomerBalance](s, "/customers/%s/balance", s.customerID)
}

func (s billingShop) getAging(asOfDate string) openapi.Aging {
	return getJSON[openapi.Aging](s, "/aging?asOf=%s", asOfDate)
}

func (s billingShop) getStatement(fromDate, toDate string) openapi.Statement {
	return getJSON[openapi.Statement](s, "/customers/%s/statement?from=%s&to=%s", s.customerID, fromDate, toDate)
}

func (s billingShop) exportLines(fromDate, toDate string) []openapi.AccountingLine {
	return getJSON[openapi.AccountingLinePage](s, "/invoice-lines?from=%s&to=%s", fromDate, toDate).Items
}
