package billing_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

func uploadPhoto(t *testing.T, shop billingShop, jobID uuid.UUID, isDamage bool) {
	t.Helper()
	fields := mergeObjects(apitest.BuildPhotoFields(jobID), object{"isDamage": isDamage, "takenAt": shop.Clock.Now().Format(time.RFC3339)})
	shop.Technician.UploadPhoto(fields, apitest.BuildJPEG(t, 64, 48)).RequireStatus(http.StatusOK)
}

func TestInvoicePrintsOnlyDamagePhotosWithTheirTimeAndAuthor(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createDamageCall()
	uploadPhoto(t, shop, jobID, true)
	uploadPhoto(t, shop, jobID, false)

	invoice := shop.issueDraft(shop.draftInvoice(jobID, object{"damageDecision": "repair_only"}))

	text := readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID)
	require.Contains(t, text, "Mar 2, 2026, 8:00 AM PST · Tomas Technician")
	require.Equal(t, 1, countPDFImages(downloadPDF(shop, "/invoices/%s/pdf", invoice.ID)))
}

func TestInvoiceOmitsPhotosOfWaivedDamage(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createDamageCall()
	uploadPhoto(t, shop, jobID, true)

	invoice := shop.issueDraft(shop.draftInvoice(jobID, object{"damageDecision": "waived"}))

	require.Zero(t, countPDFImages(downloadPDF(shop, "/invoices/%s/pdf", invoice.ID)))
}

func TestIssuedInvoicePrintsTheSameAfterALatePhotoAndNewSettings(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.createDamageCall()
	uploadPhoto(t, shop, jobID, true)
	invoice := shop.issueDraft(shop.draftInvoice(jobID, object{"damageDecision": "repair_only"}))
	expected := readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID)

	uploadPhoto(t, shop, jobID, true)
	shop.updateCompany(object{"name": "Peak Rentals", "timeZone": "America/New_York"})

	require.Equal(t, expected, readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID))
}

func TestCustomerNameStaysTextInEveryDocument(t *testing.T) {
	t.Parallel()
	shop := newShop(t)

	for _, name := range []string{`=HYPERLINK("x")`, `<b>Ōtani & Sons</b>`, `{nb} \ Škoda)`} {
		shop.updateCustomer(object{"name": name})
		invoice := shop.createInvoice(100_00)

		require.Contains(t, readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID), name)
		require.Contains(t, readPDFText(t, shop, "/credit-notes/%s/pdf", shop.issueCreditNote(invoice.ID, 1)), name)
		require.Contains(t, readPDFText(t, shop, "/customers/%s/statement/pdf?from=2026-03-01&to=2026-03-31", shop.customerID), name)
		require.Contains(t, readPDFText(t, shop, "/jobs/%s/report", invoice.JobID), name)
	}
}

func TestTextOutsideTheFontIsSubstituted(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(object{"complaint": "Nguyễn 👍 油\tleak"})

	require.Contains(t, readPDFText(t, shop, "/jobs/%s/report", jobID), "Nguyen □ □ leak")
}

func TestLineLongerThanAPageIsPrintedInFull(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	draft := shop.saveLine(shop.createDraft(100_00).ID, object{"description": strings.Repeat("Replaced seal\n", 150)})

	require.Equal(t, 150, strings.Count(readPDFText(t, shop, "/invoices/%s/pdf", draft.ID), "Replaced seal"))
}

func TestVoidedInvoiceIsMarkedInItsPDF(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	invoice := shop.createInvoice(100_00)

	shop.voidInvoice(invoice.ID)

	require.Contains(t, readPDFText(t, shop, "/invoices/%s/pdf", invoice.ID), "VOID as of Mar 2, 2026: Wrong customer")
}

func TestCallReportHoldsTheWorkAndSignOffWithoutPrices(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	jobID := shop.openCall(nil)
	shop.addLabor(jobID, 80*time.Minute)
	shop.Technician.ApplyOperation("addPart", apitest.BuildPartPayload(jobID, object{"catalogPartId": shop.CreateCatalogPart("HF-1").ID}))
	shop.Technician.ApplyOperation("signJob", object{"jobId": jobID, "signerName": "Renée Côté", "path": "M10 20 L150 240"})
	uploadPhoto(t, shop, jobID, false)

	text := readPDFText(t, shop, "/jobs/%s/report", shop.completeCall(jobID))

	for _, expected := range []string{"Call 1", "Replaced the hose", "1 h 20 min", "Hydraulic", "Renée Côté", "Photos"} {
		require.Contains(t, text, expected)
	}
	require.NotContains(t, text, "$")
}

func TestPmReportHoldsTheChecklist(t *testing.T) {
	t.Parallel()
	shop := newShop(t)
	pmJob := shop.CreatePmJob(shop.machineID)
	item := pmJob.Checklist[0]
	shop.Technician.PullPage()

	shop.Technician.ApplyOperation("answerChecklistItem", object{"jobId": pmJob.ID, "itemId": item.ID, "result": "fail", "note": "Cracked"})

	require.Contains(t, readPDFText(t, shop, "/jobs/%s/report", pmJob.ID), item.Text+"\nFAIL\nCracked")
}
