package openapi

// GetValue returns an optional field's value, or the zero value when it is absent.
func GetValue[T any](optional *T) T {
	var zero T
	return GetValueOr(optional, zero)
}

// GetValueOr returns an optional field's value, or fallback when it is absent.
func GetValueOr[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
