package pdf

import (
	"bytes"
	"slices"
	"strings"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

const (
	photosPerRow = 2
	photoWidth   = (contentWidth - columnGap) / photosPerRow
	photoHeight  = photoWidth * 3 / 4
)

// Photo is a stored JPEG with the facts printed under it.
type Photo struct {
	StorageKey string
	Subject    string
	TakenAt    time.Time
	AuthorName string
	Content    []byte
}

// writePhotos embeds each JPEG as it is stored, without decoding it.
func (l *layout) writePhotos(issuer Issuer, heading string, photos []Photo) {
	if len(photos) == 0 {
		return
	}
	rowHeight := photoHeight + 2*captionText.lineHeight + cellPadding
	l.writeHeading(heading, rowHeight)
	for row := range slices.Chunk(photos, photosPerRow) {
		l.reserveHeight(rowHeight)
		captions := make([]cell, len(row))
		for index, photo := range row {
			left := contentLeft + float64(index)*(photoWidth+columnGap)
			l.drawPhoto(photo, left)
			caption := strings.TrimSpace(photo.Subject + "\n" + issuer.formatTime(&photo.TakenAt) + " · " + photo.AuthorName)
			captions[index] = cell{caption, captionText, span{left: left, width: photoWidth}}
		}
		l.y += photoHeight + cellPadding
		l.writeCells(captions, func() {})
		l.y += 2 * cellPadding
	}
}

func (l *layout) drawPhoto(photo Photo, left float64) {
	options := fpdf.ImageOptions{ImageType: "JPEG"}
	image := l.document.RegisterImageOptionsReader(photo.StorageKey, options, bytes.NewReader(photo.Content))
	if l.document.Err() {
		return // encodeDocument reports the error.
	}
	scale := min(photoWidth/image.Width(), photoHeight/image.Height())
	width, height := image.Width()*scale, image.Height()*scale
	l.document.ImageOptions(photo.StorageKey, left, l.y+photoHeight-height, width, height, false, options, 0, "")
}
