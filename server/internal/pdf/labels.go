package pdf

import (
	"fmt"
	"image/color"
	"slices"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"github.com/boombuler/barcode/qr"
)

const (
	pointsPerMillimeter = 72 / 25.4
	labelPadding        = 12.0
	// qrQuietZoneModules is the blank margin that the QR standard requires.
	qrQuietZoneModules    = 4
	maxUnitNumberFontSize = 28.0
	minUnitNumberFontSize = 9.0
	labelDetailFontSize   = 8.5
	labelDetailLineHeight = 11.0
)

// LabelSheet is the geometry of a sheet of adhesive labels, in points. The grid is centered on the page.
type LabelSheet struct {
	pageSize    string
	columnCount int
	rowCount    int
	labelWidth  float64
	labelHeight float64
	columnGap   float64
}

// The supported sheets: Avery 5163 and L7163, whose layouts weatherproof labels also use.
var (
	LetterLabelSheet = LabelSheet{
		pageSize:    fpdf.PageSizeLetter,
		columnCount: 2,
		rowCount:    5,
		labelWidth:  288,
		labelHeight: 144,
		columnGap:   13.5,
	}
	A4LabelSheet = LabelSheet{
		pageSize: fpdf.PageSizeA4, columnCount: 2, rowCount: 7,
		labelWidth: 99.1 * pointsPerMillimeter, labelHeight: 38.1 * pointsPerMillimeter, columnGap: 2.5 * pointsPerMillimeter,
	}
)

// UnitLabel is the content of one machine's label.
type UnitLabel struct {
	CompanyName string
	UnitNumber  string
	Description string
	Serial      string
}

// RenderUnitLabels lays labels out on as many sheets as they need. Each QR code holds the plain unit number.
func RenderUnitLabels(sheet LabelSheet, labels []UnitLabel) ([]byte, error) {
	document := newDocument("Unit labels")
	page := document.GetPageSizeStr(sheet.pageSize)
	columnPitch := sheet.labelWidth + sheet.columnGap
	leftMargin := (page.Wd - float64(sheet.columnCount)*columnPitch + sheet.columnGap) / 2
	topMargin := (page.Ht - float64(sheet.rowCount)*sheet.labelHeight) / 2

	for index, label := range labels {
		cellIndex := index % (sheet.columnCount * sheet.rowCount)
		if cellIndex == 0 {
			document.AddPageFormat(fpdf.OrientationPortrait, page)
		}
		left := leftMargin + float64(cellIndex%sheet.columnCount)*columnPitch
		top := topMargin + float64(cellIndex/sheet.columnCount)*sheet.labelHeight
		codeSize := sheet.labelHeight
		if err := drawQRCode(document, label.UnitNumber, left, top, codeSize); err != nil {
			return nil, err
		}
		drawLabelText(document, label, left+codeSize, top+sheet.labelHeight/2, sheet.labelWidth-codeSize-labelPadding)
	}
	return encodeDocument(document)
}

// drawQRCode fills all modules as one path, which prints without seams between them. size includes the quiet zone.
func drawQRCode(document *fpdf.Fpdf, content string, left, top, size float64) error {
	code, err := qr.Encode(content, qr.H, qr.Unicode)
	if err != nil {
		return fmt.Errorf("encode %q as a QR code: %w", content, err)
	}
	moduleCount := code.Bounds().Dx()
	moduleSize := size / float64(moduleCount+2*qrQuietZoneModules)
	for row := range moduleCount {
		for column := range moduleCount {
			if code.At(column, row) != color.Black {
				continue
			}
			x, y := left+float64(column+qrQuietZoneModules)*moduleSize, top+float64(row+qrQuietZoneModules)*moduleSize
			document.MoveTo(x, y)
			document.LineTo(x+moduleSize, y)
			document.LineTo(x+moduleSize, y+moduleSize)
			document.LineTo(x, y+moduleSize)
		}
	}
	document.DrawPath("F")
	return nil
}

// drawLabelText centers the text on middle, and shrinks a long unit number before it truncates it.
func drawLabelText(document *fpdf.Fpdf, label UnitLabel, left, middle, width float64) {
	document.SetFont(fontFamily, styleBold, maxUnitNumberFontSize)
	fittingFontSize := maxUnitNumberFontSize * (width - 1) / document.GetStringWidth(sanitizeText(label.UnitNumber))
	document.SetFontSize(min(max(fittingFontSize, minUnitNumberFontSize), maxUnitNumberFontSize))
	drawTruncatedLine(document, label.UnitNumber, left, middle+2, width)

	document.SetFont(fontFamily, styleRegular, labelDetailFontSize)
	drawTruncatedLine(document, label.CompanyName, left, middle-maxUnitNumberFontSize, width)
	drawTruncatedLine(document, label.Description, left, middle+2*labelDetailLineHeight, width)
	if label.Serial != "" {
		drawTruncatedLine(document, "Serial "+label.Serial, left, middle+3*labelDetailLineHeight, width)
	}
}

// drawTruncatedLine elides the middle of text that exceeds width, because unit numbers and serials differ at the end.
func drawTruncatedLine(document *fpdf.Fpdf, text string, left, baseline, width float64) {
	line := strings.ReplaceAll(sanitizeText(text), "\n", " ")
	for characters := []rune(line); document.GetStringWidth(line) > width; {
		middleIndex := len(characters) / 2
		characters = slices.Delete(characters, middleIndex, middleIndex+1)
		line = string(characters[:middleIndex]) + "…" + string(characters[middleIndex:])
	}
	document.Text(left, baseline, line)
}
