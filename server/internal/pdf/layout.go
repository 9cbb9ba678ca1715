package pdf

import (
	"fmt"
	"image/color"

	"codeberg.org/go-pdf/fpdf"
)

// Page geometry, in points.
const (
	contentLeft   = 48.0
	contentTop    = 48.0
	contentWidth  = 516.0
	contentBottom = 736.0
	footerTop     = 750.0
	columnGap     = 20.0
	sectionGap    = 16.0
)

var (
	textColor      = color.RGBA{R: 0x16, G: 0x1B, B: 0x22}
	secondaryColor = color.RGBA{R: 0x55, G: 0x60, B: 0x70}
	primaryColor   = color.RGBA{R: 0x08, G: 0x46, B: 0x80}
	tintColor      = color.RGBA{R: 0xE3, G: 0xF0, B: 0xFC}
	dividerColor   = color.RGBA{R: 0xD5, G: 0xDC, B: 0xE4}
	dangerColor    = color.RGBA{R: 0xB3, G: 0x26, B: 0x1E}
)

type textStyle struct {
	fontStyle  string
	size       float64
	lineHeight float64
	color      color.RGBA
}

var (
	titleText   = textStyle{styleBold, 20, 26, primaryColor}
	companyText = textStyle{styleBold, 14, 20, textColor}
	headingText = textStyle{styleBold, 11, 18, primaryColor}
	bodyText    = textStyle{styleRegular, 9.5, 13, textColor}
	strongText  = textStyle{styleBold, 9.5, 13, textColor}
	noticeText  = textStyle{styleBold, 9.5, 13, dangerColor}
	captionText = textStyle{styleRegular, 8.5, 13, secondaryColor}
)

// layout places content from the top of a page down, and starts a page when the next item does not fit.
type layout struct {
	document *fpdf.Fpdf
	title    string
	// y is the top of the next item.
	y float64
}

// span is a horizontal range of the page.
type span struct {
	left           float64
	width          float64
	isRightAligned bool
}

var fullSpan = span{left: contentLeft, width: contentWidth}

func newLayout(title string) *layout {
	l := &layout{document: newDocument(title), title: title}
	l.document.SetAutoPageBreak(false, 0)
	l.document.SetCellMargin(0)
	l.document.SetDrawColor(getComponents(dividerColor))
	l.document.SetFillColor(getComponents(tintColor))
	l.addPage()
	return l
}

func (l *layout) addPage() {
	l.document.AddPage()
	l.y = contentTop
}

// reserveHeight starts a page unless height fits on the current one, and reports whether it did.
func (l *layout) reserveHeight(height float64) bool {
	if l.y+height <= contentBottom {
		return false
	}
	l.addPage()
	return true
}

func (l *layout) wrapText(text string, style textStyle, width float64) []string {
	l.document.SetFont(fontFamily, style.fontStyle, style.size)
	return l.document.SplitText(sanitizeText(text), width)
}

// drawLine draws one line of text at y, and leaves y unchanged.
func (l *layout) drawLine(text string, style textStyle, area span) {
	alignment := fpdf.AlignLeft
	if area.isRightAligned {
		alignment = fpdf.AlignRight
	}
	l.document.SetFont(fontFamily, style.fontStyle, style.size)
	l.document.SetTextColor(getComponents(style.color))
	l.document.SetXY(area.left, l.y)
	l.document.CellFormat(area.width, style.lineHeight, sanitizeText(text), "", 0, alignment, false, 0, "")
}

func (l *layout) writeText(text string, style textStyle, area span) {
	for _, line := range l.wrapText(text, style, area.width) {
		l.reserveHeight(style.lineHeight)
		l.drawLine(line, style, area)
		l.y += style.lineHeight
	}
}

// writeHeading keeps the heading on the same page as the first contentHeight of its section.
func (l *layout) writeHeading(text string, contentHeight float64) {
	l.y += sectionGap
	l.reserveHeight(headingText.lineHeight + contentHeight)
	l.writeText(text, headingText, fullSpan)
}

// writeSection omits a section that has no text.
func (l *layout) writeSection(heading, text string) {
	if text != "" {
		l.writeHeading(heading, 2*bodyText.lineHeight)
		l.writeText(text, bodyText, fullSpan)
	}
}

// encodePages adds the footers, which need the page count, and returns the file's content.
func (l *layout) encodePages() ([]byte, error) {
	pageCount := l.document.PageCount()
	l.y = footerTop
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		l.document.SetPage(pageNumber)
		l.drawLine(l.title, captionText, fullSpan)
		l.drawLine(fmt.Sprintf("Page %d of %d", pageNumber, pageCount), captionText, span{contentLeft, contentWidth, true})
	}
	return encodeDocument(l.document)
}

func getComponents(value color.RGBA) (red, green, blue int) {
	return int(value.R), int(value.G), int(value.B)
}
