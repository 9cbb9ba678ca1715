package systemtest

import (
	"time"

	"github.com/google/uuid"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

var (
	customerID    = deriveID("customer")
	machineID     = deriveID("machine")
	catalogPartID = deriveID("catalog part")
	callID        = deriveID("call")
	damagePhotoID = deriveID("damage photo")
	pmJobID       = deriveID("PM job")
	invoiceID     = deriveID("invoice")
	creditNoteID  = deriveID("credit note")
)

func (s *scenario) setUpShop() {
	s.sendJSON("PATCH /company", object{"address": "4180 Foundry Road", "laborRateCents": 120_00, "taxRatePercent": 9.975})
	s.applyOperation("saveCustomer", object{"id": customerID, "name": "Harbor Paving", "billingEmail": "payables@harbor.example"})
	s.applyOperation("archiveCustomer", object{"customerId": customerID, "isArchived": false})

	machine := apitest.BuildMachinePayload("U-104")
	machine["id"] = machineID
	s.applyOperation("createMachine", machine)
	s.applyOperation("updateMachine", object{"machineId": machineID, "year": 2021, "ownerCustomerId": customerID})
	s.sendJSON("POST /unit-labels", object{"machineIds": []uuid.UUID{machineID}, "sheet": "letter"})
	s.sendJSON("POST /imports", object{"kind": "machines", "isDryRun": false, "offset": 0, "rows": []object{{"unitNumber": "U-105"}}})
	s.sendJSON("POST /imports/due-jobs", nil)

	part := apitest.BuildCatalogPartPayload("HF-6553")
	part["id"] = catalogPartID
	s.applyOperation("saveCatalogPart", part)
	s.applyOperation("receiveStock", object{"catalogPartId": catalogPartID, "quantity": 10})
	s.applyOperation("countStock", object{"catalogPartId": catalogPartID, "quantity": 9})
	s.applyOperation("transferStock", object{
		"catalogPartId": catalogPartID, "quantity": 3, "fromTruckUserId": nil, "toTruckUserId": s.Technician.ID,
	})
}

func (s *scenario) workOnCall() {
	s.applyOperation("createCall", apitest.BuildCallPayload(machineID, object{"id": callID}))
	s.applyOperation("updateCall", object{"jobId": callID, "customerId": customerID, "dueAt": s.Clock.Now()})
	s.applyOperation("assignJob", object{"jobId": callID, "assigneeId": s.Technician.ID})
	s.applyOperation("cancelJob", object{"jobId": callID, "reason": "Customer postponed"})
	s.applyOperation("reopenCall", object{"jobId": callID})

	timerID := deriveID("timer")
	s.applyOperation("startTimer", object{"jobId": callID, "laborEntryId": timerID})
	s.applyOperation("stopTimer", object{"jobId": callID, "laborEntryId": timerID, "startAt": s.Clock.Now()})
	s.applyOperation("removeLaborEntry", object{"jobId": callID, "laborEntryId": timerID})
	s.applyOperation("saveLaborEntry", s.Technician.BuildLaborPayload(callID, 90*time.Minute))
	s.applyOperation("holdCall", object{"jobId": callID, "reason": "Waiting for a filter"})
	s.applyOperation("resumeCall", object{"jobId": callID})

	removedPartID, removedPhotoID := deriveID("removed part"), deriveID("removed photo")
	s.applyOperation("addPart", apitest.BuildPartPayload(callID, object{"catalogPartId": catalogPartID}))
	s.applyOperation("addPart", apitest.BuildPartPayload(callID, object{"id": removedPartID}))
	s.applyOperation("removePart", object{"jobId": callID, "partId": removedPartID})
	s.uploadPhoto(object{"id": damagePhotoID, "jobId": callID, "jobType": "call", "isDamage": true})
	s.uploadPhoto(object{"id": removedPhotoID, "jobId": callID, "jobType": "call"})
	s.applyOperation("removePhoto", object{"jobId": callID, "photoId": removedPhotoID})

	s.applyOperation("flagDamage", object{"jobId": callID, "note": "Bent boom"})
	s.applyOperation("reviewDamage", object{"jobId": callID})
	s.applyOperation("saveFindings", object{"jobId": callID, "findings": "Filter is clogged"})
	s.applyOperation("signJob", object{"jobId": callID, "signerName": "Sam Foreman", "path": "M0 0 L10 10"})
	s.applyOperation("completeCall", object{"jobId": callID, "findings": "Replaced the filter"})
}

func (s *scenario) workOnPmJob() {
	template, unusedTemplate := apitest.BuildTemplatePayload(
		"250-hour service",
		"Change oil",
	), apitest.BuildTemplatePayload(
		"Wash",
		"Rinse",
	)
	template["id"] = deriveID("template")
	s.applyOperation("saveTemplate", template)
	s.applyOperation("saveTemplate", unusedTemplate)
	s.applyOperation("archiveTemplate", object{"templateId": unusedTemplate["id"]})

	scheduleID, addedItemID, voidedReadingID := deriveID("schedule"), deriveID("added item"), deriveID("voided reading")
	s.applyOperation("createSchedule", s.BuildSchedulePayload(machineID, object{"id": scheduleID, "templateId": template["id"]}))
	started := s.applyOperation("startService", object{"id": pmJobID, "scheduleId": scheduleID})
	itemID := apitest.DecodeBody[openapi.OperationResult](started).Changes.PmJobs[0].Checklist[0].ID
	s.applyOperation("answerChecklistItem", object{"jobId": pmJobID, "itemId": itemID, "result": "pass", "note": ""})
	s.applyOperation("addChecklistItem", object{"id": addedItemID, "jobId": pmJobID, "text": "Check the horn"})
	s.applyOperation("answerChecklistItem", object{"jobId": pmJobID, "itemId": addedItemID, "result": "fail", "note": "Silent"})
	s.applyOperation("recordReading", object{"id": voidedReadingID, "machineId": machineID, "hours": 7600, "sourceJobId": pmJobID})
	s.applyOperation("voidReading", object{"readingId": voidedReadingID})
	s.applyOperation("completePmJob", object{"jobId": pmJobID, "isMeterUnreadable": true})
	s.applyOperation("replaceMeter", object{"id": deriveID("replacement"), "machineId": machineID, "oldHours": 760, "newHours": 0})

	reviewItem := apitest.DecodeBody[openapi.JobDetail](s.getPath("/jobs/{id}", pmJobID)).ReviewItems[0]
	s.applyOperation("resolveReviewItems", object{"jobId": pmJobID, "itemIds": []uuid.UUID{reviewItem.ID}})
	s.applyOperation("updateSchedule", object{"scheduleId": scheduleID, "templateId": template["id"], "intervalHours": 300})
	s.applyOperation("archiveSchedule", object{"scheduleId": scheduleID})
	s.applyOperation("applySchedule", object{"machineIds": []uuid.UUID{machineID}, "templateId": template["id"], "intervalDays": 20})
}

func (s *scenario) billCall() {
	s.applyOperation("markJobsNonBillable", object{"jobIds": []uuid.UUID{pmJobID}, "billingType": "warranty"})
	settlement := apitest.DecodeBody[openapi.JobBilling](s.getPath("/jobs/{id}/billing", pmJobID)).NonBillableSettlements[0]
	s.applyOperation("undoNonBillable", object{"settlementId": settlement.ID})

	// 90 minutes at $120, a filter at $21, and tax on the filter.
	const totalCents = 180_00 + 21_00 + 2_09
	voidedInvoiceID, lineID := deriveID("voided invoice"), deriveID("invoice line")
	s.draftInvoice(voidedInvoiceID)
	s.applyOperation("deleteInvoiceDraft", object{"invoiceId": voidedInvoiceID})
	s.draftInvoice(voidedInvoiceID)
	s.applyOperation("issueInvoice", object{"invoiceId": voidedInvoiceID, "expectedTotalCents": totalCents})
	s.applyOperation("voidInvoice", object{"invoiceId": voidedInvoiceID, "reason": "Missing PO"})

	s.draftInvoice(invoiceID)
	s.applyOperation(
		"updateInvoiceDraft",
		object{"invoiceId": invoiceID, "customerId": customerID, "customerReference": "PO 7", "note": ""},
	)
	s.applyOperation("saveInvoiceLine", object{
		"id":             lineID,
		"invoiceId":      invoiceID,
		"kind":           "other",
		"description":    "Travel",
		"quantity":       1,
		"unitPriceCents": 40_00,
		"isTaxable":      false,
	})
	s.applyOperation("removeInvoiceLine", object{"invoiceId": invoiceID, "lineId": lineID})
	s.applyOperation("issueInvoice", object{"invoiceId": invoiceID, "expectedTotalCents": totalCents})
	s.sendJSON("POST /invoices/{id}/emails", object{"id": uuid.New(), "recipient": "payables@harbor.example", "message": ""}, invoiceID)

	voidedPaymentID := deriveID("voided payment")
	for _, paymentID := range []uuid.UUID{voidedPaymentID, deriveID("payment")} {
		s.applyOperation("recordPayment", object{
			"id": paymentID, "customerId": customerID, "amountCents": 100_00, "method": "check", "allocations": []object{},
		})
	}
	s.applyOperation("voidPayment", object{"paymentId": voidedPaymentID, "reason": "Entered twice"})
	s.applyOperation("applyCredit", object{"invoiceId": invoiceID, "amountCents": 60_00})
	s.applyOperation("issueCreditNote", object{"id": creditNoteID, "invoiceId": invoiceID, "amountCents": 10_00, "reason": "Late arrival"})
	s.applyOperation("voidCreditNote", object{"creditNoteId": creditNoteID, "reason": "Not agreed"})
}

func (s *scenario) draftInvoice(id uuid.UUID) {
	s.applyOperation("draftInvoice", object{"invoiceId": id, "jobId": callID, "damageDecision": "repair_only"})
}

func (s *scenario) uploadPhoto(fields object) {
	s.runStep(step{name: "POST /photos", sendRequest: func(c caller) apitest.Response {
		return c.UploadPhoto(fields, apitest.BuildJPEG(s.t, 16, 12))
	}})
}
