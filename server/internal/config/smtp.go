package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// TLSMode is how the connection to the relay is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// SMTP is the company's mail relay.
type SMTP struct {
	Host     string  `env:"HOST"`
	Port     uint16  `env:"PORT"     envDefault:"587"`
	TLSMode  TLSMode `env:"TLS"      envDefault:"starttls"`
	From     string  `env:"FROM"`
	Username string  `env:"USERNAME"`
	Password string  `env:"PASSWORD"`
}

// IsConfigured reports whether the server sends mail.
func (s SMTP) IsConfigured() bool {
	return s.Host != ""
}

func (s SMTP) validateRelay() error {
	if !s.IsConfigured() {
		return nil
	}
	if !slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, s.TLSMode) {
		return fmt.Errorf("SMTP_TLS %q is not starttls, tls or none", s.TLSMode)
	}
	if address, err := mail.ParseAddress(s.From); err != nil || address.Address != s.From {
		return fmt.Errorf("SMTP_FROM %q is not an address such as service@example.com", s.From)
	}
	if (s.Username == "") != (s.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	return nil
}
