// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minJWTSecretBytes = 32

// Database is the configuration that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	BcryptCost  int    `env:"BCRYPT_COST"           envDefault:"11"`
}

// Server is the configuration of the serve command.
type Server struct {
	Database
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	QueueName      string   `env:"QUEUE_NAME"          envDefault:"wrenchline"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS"      envDefault:"127.0.0.1:8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	PhotoDirectory string   `env:"PHOTO_DIRECTORY"`
	WebDirectory   string   `env:"WEB_DIRECTORY"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	SMTP           SMTP     `                                                      envPrefix:"SMTP_"`
	S3             S3       `                                                      envPrefix:"S3_"`
}

// S3 is the photo bucket, the alternative to PHOTO_DIRECTORY.
type S3 struct {
	Endpoint  url.URL `env:"ENDPOINT"`
	Region    string  `env:"REGION"`
	Bucket    string  `env:"BUCKET"`
	AccessKey string  `env:"ACCESS_KEY"`
	SecretKey string  `env:"SECRET_KEY"`
}

// LoadDatabase reads the Database configuration from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return database, database.validateBcryptCost()
}

// LoadServer reads and validates the Server configuration from environment.
func LoadServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	server.PublicURL = strings.TrimRight(server.PublicURL, "/")
	return server, errors.Join(
		server.validateSecret(), server.validateTransport(), server.validatePublicURL(),
		server.validateBcryptCost(), server.validateWebDirectory(), server.validatePhotoStore(), server.SMTP.validateRelay(),
	)
}

func (d Database) validateBcryptCost() error {
	if d.BcryptCost < bcrypt.MinCost || d.BcryptCost > bcrypt.MaxCost {
		return fmt.Errorf("BCRYPT_COST %d is outside %d to %d", d.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost)
	}
	return nil
}

func (s Server) validateWebDirectory() error {
	if s.WebDirectory == "" {
		return nil
	}
	if _, err := os.Stat(filepath.Join(s.WebDirectory, "index.html")); err != nil {
		return fmt.Errorf("WEB_DIRECTORY is not a build of the office app: %w", err)
	}
	return nil
}

func (s Server) validateSecret() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(s.JWTSecret), minJWTSecretBytes)
	}
	return nil
}

func (s Server) validateTransport() error {
	host, _, err := net.SplitHostPort(s.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS %q is not host:port", s.ListenAddress)
	}
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	if !isLoopback && s.TLSCertFile == "" && len(s.TrustedProxies) == 0 {
		return fmt.Errorf("LISTEN_ADDRESS %q is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, "+
			"or TRUSTED_PROXIES behind an HTTPS proxy", s.ListenAddress)
	}
	return nil
}

func (s Server) validatePublicURL() error {
	if publicURL, err := url.Parse(s.PublicURL); err != nil || !isHTTPURL(*publicURL) {
		return fmt.Errorf("PUBLIC_URL %q is not a URL such as https://service.example.com", s.PublicURL)
	}
	return nil
}

func (s Server) validatePhotoStore() error {
	if (s.PhotoDirectory == "") == (s.S3.Bucket == "") {
		return errors.New("exactly one of PHOTO_DIRECTORY and S3_BUCKET must be set")
	}
	if s.S3.Bucket != "" && (!isHTTPURL(s.S3.Endpoint) || s.S3.AccessKey == "" || s.S3.SecretKey == "") {
		return errors.New("S3_BUCKET requires S3_ENDPOINT (a URL such as https://s3.example.com), S3_ACCESS_KEY and S3_SECRET_KEY")
	}
	return nil
}

func isHTTPURL(address url.URL) bool {
	return (address.Scheme == "https" || address.Scheme == "http") && address.Host != ""
}
