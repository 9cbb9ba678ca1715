package photos_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

// exifPayload is a big-endian TIFF structure with orientation 6 and a GPS directory.
const exifPayload = "Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" + // Entry count
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // Offset of the GPS directory
	"\x00\x00\x00\x00" +
	"\x00\x01" + // Entry count
	"\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + // GPSLatitudeRef
	"\x00\x00\x00\x00"

func insertEXIF(content []byte) []byte {
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exifPayload)+2))
	return slices.Concat(content[:2], segmentHeader, []byte(exifPayload), content[2:])
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 200
}

func TestCameraOriginalIsStoredUprightAndScaled(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	shop.Technician.UploadPhoto(fields, insertEXIF(apitest.BuildJPEG(t, 4032, 3024)))

	photo := decodeImage(t, downloadPhoto(shop.Dispatcher, fields, "full"))
	require.Equal(t, image.Pt(1200, 1600), photo.Bounds().Size())
	require.True(t, isWhite(photo.At(1100, 100)), "the left half becomes the top half")
	require.False(t, isWhite(photo.At(100, 1500)))
}

func TestStoredFilesHoldNoMetadata(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	shop.Technician.UploadPhoto(fields, insertEXIF(apitest.BuildJPEG(t, 40, 30)))

	for _, size := range []string{"full", "thumbnail"} {
		response := downloadPhoto(shop.Dispatcher, fields, size)
		response.RequireStatus(http.StatusOK)
		require.NotContains(t, string(response.Body), "Exif")
	}
}

func TestThumbnailKeepsTheAspectRatio(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	uploadSmallPhoto(t, shop.Technician, fields)

	require.Equal(t, image.Pt(400, 300), decodeImage(t, downloadPhoto(shop.Technician, fields, "thumbnail")).Bounds().Size())
}

func TestExtremeAspectRatioKeepsOnePixel(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)

	shop.Technician.UploadPhoto(fields, apitest.BuildJPEG(t, 8000, 1))

	require.Equal(t, image.Pt(1600, 1), decodeImage(t, downloadPhoto(shop.Technician, fields, "full")).Bounds().Size())
}

func TestExcessiveDimensionsAreRefusedFromTheHeader(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	content := apitest.BuildJPEG(t, 8, 8)
	dimensionsOffset := bytes.Index(content, []byte{0xff, 0xc0}) + 5
	copy(content[dimensionsOffset:], []byte{0xff, 0xff, 0xff, 0xff})

	shop.Technician.UploadPhoto(fields, content).RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodePhotoTooLarge)
}

func TestFileThatIsNotACompleteJPEGIsRejected(t *testing.T) {
	t.Parallel()
	shop, fields := preparePhoto(t)
	complete := apitest.BuildJPEG(t, 800, 600)

	for _, content := range [][]byte{{}, []byte("<svg/>"), complete[:len(complete)/2]} {
		shop.Technician.UploadPhoto(fields, content).RequireFieldError(openapi.ErrorCodePhotoInvalid, "file")
	}
}
