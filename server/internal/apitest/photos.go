package apitest

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// BuildJPEG returns an image whose left half is white and whose right half is black.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, canvas, nil))
	return content.Bytes()
}

// BuildPhotoFields returns the form fields of a new photo of a call.
func BuildPhotoFields(callID uuid.UUID) Object {
	return Object{"id": uuid.New(), "jobId": callID, "jobType": "call"}
}

// UploadPhoto sends POST /photos. A nil content omits the file part.
func (c *Client) UploadPhoto(fields Object, content []byte) Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, fmt.Sprint(value)))
	}
	if content != nil {
		file, err := form.CreateFormFile("file", "photo.jpg")
		require.NoError(t, err)
		_, err = file.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	request := c.NewRequest(http.MethodPost, "/photos", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.SendRequest(request)
}
