package pdf

import (
	"regexp"
	"strconv"
	"strings"

	"wrenchline/server/internal/openapi"
)

const (
	// signatureScale converts the 1000 by 400 box of a SignaturePath to points.
	signatureScale  = 0.2
	signatureHeight = 400 * signatureScale
)

var pathCommandPattern = regexp.MustCompile(`([ML])(\d+) (\d+)`)

func (l *layout) writeSignature(issuer Issuer, signature openapi.Signature) {
	l.writeHeading("Customer sign-off", signatureHeight+2*bodyText.lineHeight)
	if signature.Path != "" {
		l.drawSignaturePath(signature.Path)
		l.y += signatureHeight
	}
	l.writeText(strings.TrimSpace(signature.SignerName+"\n"+issuer.formatTime(&signature.SignedAt)), bodyText, fullSpan)
}

func (l *layout) drawSignaturePath(path string) {
	l.document.SetDrawColor(getComponents(textColor))
	l.document.SetLineCapStyle("round")
	l.document.SetLineJoinStyle("round")
	for _, command := range pathCommandPattern.FindAllStringSubmatch(path, -1) {
		// The pattern matches only digits, so parsing cannot fail.
		x, _ := strconv.ParseFloat(command[2], 64)
		y, _ := strconv.ParseFloat(command[3], 64)
		x, y = contentLeft+x*signatureScale, l.y+y*signatureScale
		if command[1] == "M" {
			l.document.MoveTo(x, y)
		}
		l.document.LineTo(x, y)
	}
	l.document.DrawPath("D")
	l.document.SetDrawColor(getComponents(dividerColor))
}
