// Package pdf lays out the documents that the server prints. It reads no database.
package pdf

import (
	"bytes"
	"fmt"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	fontFamily   = "go"
	styleRegular = ""
	styleBold    = "B"
)

var loadGlyphTable = sync.OnceValue(func() *sfnt.Font {
	font, err := sfnt.Parse(goregular.TTF)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return font
})

// newDocument returns a US Letter document without pages, measured in points, with both font styles registered.
func newDocument(title string) *fpdf.Fpdf {
	document := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	document.SetTitle(sanitizeText(title), true)
	// fpdf replaces its default alias, {nb}, in users' text too. Sanitized text cannot contain this one.
	document.AliasNbPages("\x01pageCount\x01")
	// fpdf writes to the font's bytes while subsetting, so each document has its own copy.
	document.AddUTF8FontFromBytes(fontFamily, styleRegular, bytes.Clone(goregular.TTF))
	document.AddUTF8FontFromBytes(fontFamily, styleBold, bytes.Clone(gobold.TTF))
	return document
}

// encodeDocument returns the file's content, or the first error of any drawing call.
func encodeDocument(document *fpdf.Fpdf) ([]byte, error) {
	var buffer bytes.Buffer
	if err := document.Output(&buffer); err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return buffer.Bytes(), nil
}

// sanitizeText limits text to line feeds and the font's glyphs, which cover Latin, Greek and Cyrillic.
// Every string passed to fpdf goes through it, because fpdf fails on a character above U+FFFF.
func sanitizeText(text string) string {
	return strings.Map(mapToGlyph, norm.NFC.String(text))
}

func mapToGlyph(character rune) rune {
	const omitted = -1
	switch {
	case character == '\n':
		return character
	case character != '\r' && unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Mn):
		return omitted
	case hasGlyph(character):
		return character
	}
	if baseLetter := []rune(norm.NFD.String(string(character)))[0]; hasGlyph(baseLetter) {
		return baseLetter
	}
	return '□'
}

func hasGlyph(character rune) bool {
	glyphIndex, err := loadGlyphTable().GlyphIndex(nil, character)
	return err == nil && glyphIndex != 0
}
