package pdf

import (
	"slices"
	"strings"
	"time"
)

const fieldsPerRow = 3

// Issuer is the company that a document comes from.
type Issuer struct {
	Name     string
	Address  string
	Currency string
	Location *time.Location
}

// field is a value and the name printed with it.
type field struct {
	name  string
	value string
}

// startDocument returns a layout whose first page has the issuer at the left and title at the right.
func startDocument(issuer Issuer, title string) *layout {
	l := newLayout(title)
	issuerArea := span{left: contentLeft, width: contentWidth / 2}
	l.drawLine(title, titleText, span{contentLeft, contentWidth, true})
	l.writeText(issuer.Name, companyText, issuerArea)
	l.writeText(issuer.Address, captionText, issuerArea)
	l.y += sectionGap
	l.document.Line(contentLeft, l.y, contentLeft+contentWidth, l.y)
	return l
}

func (l *layout) writeNotice(text string) {
	l.y += sectionGap
	l.writeText(text, noticeText, fullSpan)
}

// writeFields writes a grid of the fields that have a value.
func (l *layout) writeFields(fields ...field) {
	const width = (contentWidth - (fieldsPerRow-1)*columnGap) / fieldsPerRow
	fields = slices.DeleteFunc(fields, func(f field) bool { return strings.TrimSpace(f.value) == "" })
	for row := range slices.Chunk(fields, fieldsPerRow) {
		l.y += 2 * cellPadding
		l.reserveHeight(3 * bodyText.lineHeight)
		cells := make([]cell, len(row))
		for index, field := range row {
			cells[index] = cell{field.value, bodyText, span{left: contentLeft + float64(index)*(width+columnGap), width: width}}
			l.drawLine(field.name, captionText, cells[index].area)
		}
		l.y += captionText.lineHeight
		l.writeCells(cells, func() {})
	}
}
