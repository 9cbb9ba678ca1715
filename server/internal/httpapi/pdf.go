package httpapi

import (
	"bytes"

	"wrenchline/server/internal/openapi"
)

func newPdfResponse(content []byte) openapi.PdfApplicationPdfResponse {
	return openapi.PdfApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}
}
