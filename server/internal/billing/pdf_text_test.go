package billing_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"
)

var (
	compressedStreamPattern = regexp.MustCompile(`(?s)/FlateDecode /Length \d+>>\nstream\n(.*?)\nendstream`)
	textOperandPattern      = regexp.MustCompile(`(?s) Td \((.*?)\)Tj`)
	stringUnescaper         = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

func downloadPDF(shop billingShop, pathFormat string, args ...any) []byte {
	response := shop.Dispatcher.Get(fmt.Sprintf(pathFormat, args...))
	response.RequireStatus(http.StatusOK)
	return response.Body
}

// readPDFText returns each printed line, which fpdf stores as a UTF-16 string in a compressed page stream.
func readPDFText(t *testing.T, shop billingShop, pathFormat string, args ...any) string {
	t.Helper()
	var lines []string
	for _, stream := range compressedStreamPattern.FindAllSubmatch(downloadPDF(shop, pathFormat, args...), -1) {
		reader, err := zlib.NewReader(bytes.NewReader(stream[1]))
		require.NoError(t, err)
		page, err := io.ReadAll(reader)
		require.NoError(t, err)
		for _, operand := range textOperandPattern.FindAllStringSubmatch(string(page), -1) {
			encoded := stringUnescaper.Replace(operand[1])
			codeUnits := make([]uint16, len(encoded)/2)
			require.NoError(t, binary.Read(strings.NewReader(encoded), binary.BigEndian, codeUnits))
			lines = append(lines, string(utf16.Decode(codeUnits)))
		}
	}
	return strings.Join(lines, "\n")
}

func countPDFImages(content []byte) int {
	return bytes.Count(content, []byte("/Subtype /Image"))
}
