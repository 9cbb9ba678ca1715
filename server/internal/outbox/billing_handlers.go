package outbox

import "wrenchline/server/internal/billing"

var billingHandlers = handlerTable{
	"draftInvoice":        newHandler(billing.DraftInvoice),
	"markJobsNonBillable": newHandler(billing.MarkJobsNonBillable),
	"undoNonBillable":     newHandler(billing.UndoNonBillable),
	"updateInvoiceDraft":  newHandler(billing.UpdateInvoiceDraft),
	"deleteInvoiceDraft":  newHandler(billing.DeleteInvoiceDraft),
	"saveInvoiceLine":     newHandler(billing.SaveInvoiceLine),
	"removeInvoiceLine":   newHandler(billing.RemoveInvoiceLine),
	"issueInvoice":        newHandler(billing.IssueInvoice),
	"voidInvoice":         newHandler(billing.VoidInvoice),
	"recordPayment":       newHandler(billing.RecordPayment),
	"voidPayment":         newHandler(billing.VoidPayment),
	"applyCredit":         newHandler(billing.ApplyCredit),
	"issueCreditNote":     newHandler(billing.IssueCreditNote),
	"voidCreditNote":      newHandler(billing.VoidCreditNote),
}
