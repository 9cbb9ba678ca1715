package pdf

import (
	"fmt"

	"wrenchline/server/internal/openapi"
)

var invoiceColumns = []tableColumn{{"Description", 256, false}, {"Quantity", 80, true}, {"Price", 90, true}, {"Amount", 90, true}}

// RenderInvoice returns an invoice with its damage photos. It marks a draft or a voided invoice as such.
func RenderInvoice(issuer Issuer, invoice openapi.Invoice, damagePhotos []Photo) ([]byte, error) {
	title := "Draft invoice"
	if invoice.Number != nil {
		title = fmt.Sprintf("Invoice %d", *invoice.Number)
	}
	l := startDocument(issuer, title)
	l.writeVoidNotice(invoice.VoidDate, invoice.VoidReason)
	l.writeFields(
		field{"Bill to", invoice.CustomerName + "\n" + invoice.CustomerAddress},
		field{"Invoice date", FormatDate(openapi.GetValue(invoice.IssueDate))},
		field{"Due date", FormatDate(openapi.GetValue(invoice.DueDate))},
	)
	l.writeJobFields(invoice)

	rows := make([][]string, len(invoice.Lines))
	for index, line := range invoice.Lines {
		rows[index] = formatInvoiceLine(issuer, line, invoice.TaxCents != 0)
	}
	l.y += sectionGap
	l.writeTable(invoiceColumns, rows)
	l.writeTotals(listInvoiceTotals(issuer, invoice))
	l.writeSection("Work performed", invoice.Note)
	l.writePhotos(issuer, "Damage photos", damagePhotos)
	return l.encodePages()
}

// RenderCreditNote returns a credit note addressed to the parties of its invoice.
func RenderCreditNote(issuer Issuer, creditNote openapi.CreditNote, invoice openapi.Invoice) ([]byte, error) {
	l := startDocument(issuer, fmt.Sprintf("Credit note CN-%d", creditNote.Number))
	l.writeVoidNotice(creditNote.VoidDate, creditNote.VoidReason)
	l.writeFields(
		field{"Credit to", invoice.CustomerName + "\n" + invoice.CustomerAddress},
		field{"Date", FormatDate(creditNote.IssueDate)},
		field{"Applies to", fmt.Sprintf("Invoice %d of %s", creditNote.InvoiceNumber, FormatDate(*invoice.IssueDate))},
	)
	l.writeJobFields(invoice)

	subtotal := issuer.formatMoney(creditNote.SubtotalCents)
	l.y += sectionGap
	l.writeTable([]tableColumn{{"Reason", 426, false}, {"Amount", 90, true}}, [][]string{{creditNote.Reason, subtotal}})
	l.writeTotals([]field{
		{"Subtotal", subtotal},
		{"Tax", issuer.formatMoney(creditNote.TaxCents)},
		{"Total credit", issuer.formatMoney(creditNote.TotalCents)},
	})
	return l.encodePages()
}

func (l *layout) writeVoidNotice(voidDate *string, reason string) {
	if voidDate != nil {
		l.writeNotice(fmt.Sprintf("VOID as of %s: %s", FormatDate(*voidDate), reason))
	}
}

func (l *layout) writeJobFields(invoice openapi.Invoice) {
	l.writeFields(
		field{"Machine", invoice.MachineTitle},
		field{"Job", invoice.JobTitle},
		field{"Your reference", invoice.CustomerReference},
	)
}

func formatInvoiceLine(issuer Issuer, line openapi.InvoiceLine, hasTax bool) []string {
	description := line.Description
	if hasTax && line.IsTaxable {
		description += " *"
	}
	quantity, priceSuffix := formatQuantity(line.Quantity, line.Unit), ""
	if line.Kind == openapi.InvoiceLineKindLabor {
		quantity, priceSuffix = formatMinutes(int(line.Quantity)), "/h"
	}
	if line.UnitPriceCents == nil {
		return []string{description, quantity, "No price"}
	}
	return []string{description, quantity, issuer.formatMoney(*line.UnitPriceCents) + priceSuffix, issuer.formatMoney(*line.AmountCents)}
}

func listInvoiceTotals(issuer Issuer, invoice openapi.Invoice) []field {
	totals := []field{{"Subtotal", issuer.formatMoney(invoice.SubtotalCents)}}
	if invoice.TaxCents != 0 {
		totals = append(
			totals,
			field{fmt.Sprintf("Tax, %g%% on lines with *", invoice.TaxRatePercent), issuer.formatMoney(invoice.TaxCents)},
		)
	}
	totals = append(totals, field{"Total", issuer.formatMoney(invoice.TotalCents)})

	isIssued := invoice.Number != nil && invoice.VoidDate == nil
	if isIssued && invoice.BalanceCents != invoice.TotalCents {
		totals = append(totals,
			field{"Payments and credits", issuer.formatMoney(invoice.BalanceCents - invoice.TotalCents)},
			field{"Balance due", issuer.formatMoney(invoice.BalanceCents)})
	}
	return totals
}
