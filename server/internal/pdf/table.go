package pdf

const (
	cellPadding    = 5.0
	tableRowHeight = 23.0
	// maxUnbrokenLineCount is the tallest row that moves to the next page instead of being split.
	maxUnbrokenLineCount = 8
)

// cell is text that wraps within its span.
type cell struct {
	text  string
	style textStyle
	area  span
}

// writeCells writes cells side by side. It calls onPageBreak at the top of each page that it starts.
func (l *layout) writeCells(cells []cell, onPageBreak func()) {
	lineCount := 0
	wrappedCells := make([][]string, len(cells))
	for index, cell := range cells {
		wrappedCells[index] = l.wrapText(cell.text, cell.style, cell.area.width)
		lineCount = max(lineCount, len(wrappedCells[index]))
	}
	if l.reserveHeight(float64(min(lineCount, maxUnbrokenLineCount)) * bodyText.lineHeight) {
		onPageBreak()
	}
	for lineIndex := range lineCount {
		if l.reserveHeight(bodyText.lineHeight) {
			onPageBreak()
		}
		for index, lines := range wrappedCells {
			if lineIndex < len(lines) {
				l.drawLine(lines[lineIndex], cells[index].style, cells[index].area)
			}
		}
		l.y += bodyText.lineHeight
	}
}

type tableColumn struct {
	heading   string
	width     float64
	isNumeric bool
}

// writeTable repeats the column headings on each page.
func (l *layout) writeTable(columns []tableColumn, rows [][]string) {
	areas := make([]span, len(columns))
	left := contentLeft
	for index, column := range columns {
		areas[index] = span{left + cellPadding, column.width - 2*cellPadding, column.isNumeric}
		left += column.width
	}
	writeHeadings := func() {
		l.document.Rect(contentLeft, l.y, contentWidth, tableRowHeight, "F")
		l.y += cellPadding
		for index, column := range columns {
			l.drawLine(column.heading, strongText, areas[index])
		}
		l.y += tableRowHeight
	}

	l.reserveHeight(3 * tableRowHeight)
	writeHeadings()
	for _, row := range rows {
		cells := make([]cell, len(row))
		for index, text := range row {
			cells[index] = cell{text, bodyText, areas[index]}
		}
		l.writeCells(cells, writeHeadings)
		l.document.Line(contentLeft, l.y+cellPadding, contentLeft+contentWidth, l.y+cellPadding)
		l.y += 2 * cellPadding
	}
}

// writeTableSection omits a section that has no rows.
func (l *layout) writeTableSection(heading string, columns []tableColumn, rows [][]string) {
	if len(rows) > 0 {
		l.writeHeading(heading, 3*tableRowHeight)
		l.writeTable(columns, rows)
	}
}

// writeTotals writes amounts at the right of one page, and highlights the last.
func (l *layout) writeTotals(totals []field) {
	const width, rowHeight = 240.0, 18.0
	left := contentLeft + contentWidth - width
	l.y += cellPadding
	l.reserveHeight(float64(len(totals))*rowHeight + cellPadding)
	for index, total := range totals {
		style := bodyText
		if index == len(totals)-1 {
			style = strongText
			l.document.Rect(left, l.y, width, tableRowHeight, "F")
			l.y += cellPadding
		}
		l.drawLine(total.name, style, span{left + cellPadding, width - 2*cellPadding, false})
		l.drawLine(total.value, style, span{left + cellPadding, width - 2*cellPadding, true})
		l.y += rowHeight
	}
}
