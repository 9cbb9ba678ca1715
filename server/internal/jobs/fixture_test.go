package jobs_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// jobFixture is a shop with one job on machine U-104, which the technician's phone has pulled.
type jobFixture struct {
	*apitest.Shop
	t         *testing.T
	machineID uuid.UUID
	jobID     uuid.UUID
}

// newCallFixture creates a call that is assigned to the technician unless overrides says otherwise.
func newCallFixture(t *testing.T, overrides apitest.Object) *jobFixture {
	t.Helper()
	shop := apitest.NewShop(t)
	machineID := shop.CreateMachine("U-104").ID
	fields := apitest.Object{"assigneeId": shop.Technician.ID}
	maps.Copy(fields, overrides)
	call := shop.CreateCall(machineID, fields)
	shop.Technician.PullPage()
	return &jobFixture{Shop: shop, t: t, machineID: machineID, jobID: call.ID}
}

// newPmFixture creates a PM job with two checklist items, assigned to the technician.
func newPmFixture(t *testing.T) *jobFixture {
	t.Helper()
	shop := apitest.NewShop(t)
	pmJob := shop.CreatePmJob(shop.CreateMachine("U-104").ID)
	shop.Technician.PullPage()
	return &jobFixture{Shop: shop, t: t, machineID: pmJob.MachineID, jobID: pmJob.ID}
}

// selectJob returns a fixture for another job of the same shop.
func (f *jobFixture) selectJob(jobID uuid.UUID) *jobFixture {
	return &jobFixture{Shop: f.Shop, t: f.t, machineID: f.machineID, jobID: jobID}
}

func (f *jobFixture) buildPayload(fields apitest.Object) apitest.Object {
	payload := apitest.Object{"jobId": f.jobID}
	maps.Copy(payload, fields)
	return payload
}

func (f *jobFixture) sendFromPhone(op string, fields apitest.Object) apitest.Response {
	f.t.Helper()
	return f.Technician.SendOperation(op, f.buildPayload(fields))
}

func (f *jobFixture) applyFromPhone(op string, fields apitest.Object) {
	f.t.Helper()
	f.sendFromPhone(op, fields).RequireStatus(http.StatusOK)
}

// applyFromPhoneAt applies an operation that the phone timed at performedAt.
func (f *jobFixture) applyFromPhoneAt(performedAt time.Time, op string, fields apitest.Object) {
	f.t.Helper()
	operation := f.Technician.BuildOperation(op, f.buildPayload(fields))
	operation["performedAt"] = performedAt
	f.Technician.Post("/outbox", operation).RequireStatus(http.StatusOK)
}

// sendFromOffice sends an operation that is based on the job's current version.
func (f *jobFixture) sendFromOffice(op string, fields apitest.Object) apitest.Response {
	f.t.Helper()
	f.Dispatcher.PullPage()
	return f.Dispatcher.SendOperation(op, f.buildPayload(fields))
}

func (f *jobFixture) applyFromOffice(op string, fields apitest.Object) {
	f.t.Helper()
	f.sendFromOffice(op, fields).RequireStatus(http.StatusOK)
}

// startTimer returns the fields of the matching stopTimer.
func (f *jobFixture) startTimer() apitest.Object {
	f.t.Helper()
	entryID := uuid.New()
	f.applyFromPhone("startTimer", apitest.Object{"laborEntryId": entryID})
	return apitest.Object{"laborEntryId": entryID, "startAt": f.Clock.Now()}
}

func (f *jobFixture) completeCall() {
	f.t.Helper()
	f.applyFromPhone("completeCall", apitest.Object{"findings": "Replaced the hose"})
}

func (f *jobFixture) cancelJob() {
	f.t.Helper()
	f.applyFromOffice("cancelJob", apitest.Object{"reason": "Duplicate"})
}

// reassignJob gives the job to a new technician and returns their client.
func (f *jobFixture) reassignJob() *apitest.Client {
	f.t.Helper()
	assignee := f.CreateUser("Priya Nair", openapi.RoleTechnician)
	f.applyFromOffice("assignJob", apitest.Object{"assigneeId": assignee.ID})
	return assignee
}

func (f *jobFixture) addPart(overrides apitest.Object) any {
	f.t.Helper()
	payload := apitest.BuildPartPayload(f.jobID, overrides)
	f.applyFromPhone("addPart", payload)
	return payload["id"]
}

func (f *jobFixture) flagDamage(note string) {
	f.t.Helper()
	f.applyFromPhone("flagDamage", apitest.Object{"note": note})
}

func (f *jobFixture) uploadPhoto(overrides apitest.Object) openapi.StoredPhoto {
	f.t.Helper()
	fields := apitest.BuildPhotoFields(f.jobID)
	maps.Copy(fields, overrides)
	return apitest.DecodeBody[openapi.StoredPhoto](f.Technician.UploadPhoto(fields, apitest.BuildJPEG(f.t, 40, 30)))
}

// invoiceCall adds a catalog part, completes the call from the office and issues its invoice.
func (f *jobFixture) invoiceCall() {
	f.t.Helper()
	invoiceID := uuid.New()
	f.addPart(apitest.Object{"catalogPartId": f.CreateCatalogPart("HF-20").ID})
	f.applyFromOffice("completeCall", apitest.Object{"findings": "Replaced the filter"})
	f.applyFromOffice("draftInvoice", apitest.Object{"invoiceId": invoiceID, "customerId": f.CreateCustomer("Harbor Paving").ID})
	f.Dispatcher.ApplyOperation("issueInvoice", apitest.Object{"invoiceId": invoiceID, "expectedTotalCents": 2100})
}

func (f *jobFixture) getDetail() openapi.JobDetail {
	f.t.Helper()
	return apitest.DecodeBody[openapi.JobDetail](f.Dispatcher.Get("/jobs/" + f.jobID.String()))
}

func (f *jobFixture) getCall() openapi.ServiceCall {
	f.t.Helper()
	return *f.getDetail().Call
}

func (f *jobFixture) listReviewKinds() []openapi.ReviewKind {
	f.t.Helper()
	return mapItems(f.getDetail().ReviewItems, func(item openapi.ReviewItem) openapi.ReviewKind { return item.Kind })
}

func (f *jobFixture) listNoteTexts() []string {
	f.t.Helper()
	return mapItems(f.getCall().Notes, func(note openapi.JobNote) string { return note.Text })
}

func (f *jobFixture) listLaborMinutes() []int {
	f.t.Helper()
	return mapItems(f.getCall().LaborEntries, func(entry openapi.LaborEntry) int { return entry.Minutes })
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	var values []Value
	for _, item := range items {
		values = append(values, getValue(item))
	}
	return values
}

func listCallIDs(calls []openapi.ServiceCall) []uuid.UUID {
	return mapItems(calls, func(call openapi.ServiceCall) uuid.UUID { return call.ID })
}
