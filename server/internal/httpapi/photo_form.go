package httpapi

import (
	"errors"
	"mime/multipart"
	"strconv"
	"time"

	"github.com/oapi-codegen/runtime"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/openapi"
)

const (
	photoFileField = "file"
	// A larger file waits for its decode in a temporary file.
	maxInMemoryUploadBytes = 1 << 20
)

var errMalformedPhotoForm = apperror.New(openapi.ErrorCodeInvalidRequest, "request body is not a PhotoUpload in multipart/form-data")

func readPhotoForm(body *multipart.Reader) (*multipart.Form, error) {
	form, err := body.ReadForm(maxInMemoryUploadBytes)
	if _, isCoded := errors.AsType[*apperror.Error](err); err != nil && !isCoded {
		return nil, errMalformedPhotoForm
	}
	return form, err
}

// decodePhotoFields validates form against the PhotoUpload schema. takenAt defaults to the present.
func (s *Server) decodePhotoFields(form *multipart.Form) (openapi.Photo, error) {
	if len(form.File[photoFileField]) == 0 {
		return openapi.Photo{}, apperror.NewField(openapi.ErrorCodeFieldRequired, photoFileField, "file must be a part with a filename")
	}
	fields := map[string]any{photoFileField: "", "takenAt": s.DB.Now().Format(time.RFC3339Nano)}
	for name, values := range form.Value {
		fields[name] = values[0]
		if isDamage, err := strconv.ParseBool(values[0]); name == "isDamage" && err == nil {
			fields[name] = isDamage
		}
	}
	if err := contract.ValidateValue(s.Contract.GetSchema("PhotoUpload"), fields); err != nil {
		return openapi.Photo{}, err
	}
	var photo openapi.Photo
	if err := runtime.BindJSONValue(fields, &photo); err != nil {
		return openapi.Photo{}, errMalformedPhotoForm
	}
	return photo, nil
}
