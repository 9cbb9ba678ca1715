package pdf

import "wrenchline/server/internal/openapi"

var (
	statementColumns = []tableColumn{{"Date", 80, false}, {"Transaction", 256, false}, {"Amount", 90, true}, {"Balance", 90, true}}
	agingColumns     = []tableColumn{
		{"Current", 86, true}, {"1–30", 86, true}, {"31–60", 86, true}, {"61–90", 86, true}, {"Over 90", 86, true}, {"Credit", 86, true},
	}
)

// RenderStatement returns a customer's statement of account with its aging.
func RenderStatement(issuer Issuer, statement openapi.Statement) ([]byte, error) {
	closingBalance := field{"Balance due", issuer.formatMoney(statement.ClosingBalanceCents)}
	if statement.ClosingBalanceCents < 0 {
		closingBalance = field{"Credit balance", issuer.formatMoney(-statement.ClosingBalanceCents)}
	}

	l := startDocument(issuer, "Statement")
	l.writeFields(
		field{"Customer", statement.CustomerName + "\n" + statement.CustomerAddress},
		field{"Period", FormatDate(statement.FromDate) + " – " + FormatDate(statement.ToDate)},
		closingBalance,
	)

	rows := [][]string{{FormatDate(statement.FromDate), "Opening balance", "", issuer.formatMoney(statement.OpeningBalanceCents)}}
	for _, entry := range statement.Entries {
		amount, balance := issuer.formatMoney(entry.AmountCents), issuer.formatMoney(entry.BalanceCents)
		rows = append(rows, []string{FormatDate(entry.Date), entry.Description, amount, balance})
	}
	l.y += sectionGap
	l.writeTable(statementColumns, rows)
	l.writeTotals([]field{closingBalance})

	aging := statement.Aging
	l.writeTableSection("Days past due on "+FormatDate(statement.ToDate), agingColumns, [][]string{{
		issuer.formatMoney(aging.CurrentCents), issuer.formatMoney(aging.Days1To30Cents), issuer.formatMoney(aging.Days31To60Cents),
		issuer.formatMoney(aging.Days61To90Cents), issuer.formatMoney(aging.Over90Cents), issuer.formatMoney(aging.CreditCents),
	}})
	return l.encodePages()
}
