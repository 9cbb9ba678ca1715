package httpapi

import (
	"crypto/rand"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-gonic/gin"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

const (
	// noncePlaceholder is html.cspNonce in web/vite.config.ts.
	noncePlaceholder = "__CSP_NONCE__"

	// The nonce admits the style elements that Mantine generates. Photos are fetched with the access
	// token and shown as blobs. The XLSX reader unzips in workers that it creates from blobs.
	officePolicyFormat = "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-%s'; font-src 'self'; " +
		"img-src 'self' blob: data:; connect-src 'self'; worker-src 'self' blob:; " +
		"base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

// registerOfficeRoutes serves the office app's build in WEB_DIRECTORY, when that variable is set.
func (s *Server) registerOfficeRoutes(router *gin.Engine) {
	if s.Config.WebDirectory == "" {
		return
	}
	files := os.DirFS(s.Config.WebDirectory)
	router.GET("/", func(c *gin.Context) { c.Redirect(http.StatusFound, "/office/") })
	router.GET("/office/*path", func(c *gin.Context) {
		if path := strings.TrimPrefix(c.Param("path"), "/"); strings.HasPrefix(path, "assets/") {
			serveOfficeAsset(c, files, path)
		} else {
			serveOfficeIndex(c, files)
		}
	})
}

// serveOfficeAsset lets browsers cache the file indefinitely, because its name holds a content hash.
func serveOfficeAsset(c *gin.Context, files fs.FS, path string) {
	if info, err := fs.Stat(files, path); err != nil || info.IsDir() {
		writeError(c, apperror.New(openapi.ErrorCodeNotFound, "WEB_DIRECTORY has no such asset"))
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	http.ServeFileFS(c.Writer, c.Request, files, path)
}

// serveOfficeIndex answers every page path, which the app's router then resolves.
func serveOfficeIndex(c *gin.Context, files fs.FS) {
	document, err := fs.ReadFile(files, "index.html")
	if err != nil {
		writeError(c, fmt.Errorf("read index.html in WEB_DIRECTORY: %w", err))
		return
	}
	nonce := rand.Text()
	c.Header("Content-Security-Policy", fmt.Sprintf(officePolicyFormat, nonce))
	c.Header("Referrer-Policy", "same-origin")
	c.Header("Content-Type", "text/html; charset=utf-8")
	// c.Data sets Content-Length, with which the gzip middleware labels a short body as compressed.
	c.String(http.StatusOK, "%s", strings.ReplaceAll(string(document), noncePlaceholder, nonce))
}
