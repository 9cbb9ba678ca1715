version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - misspell
    - noctx
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    testifylint:
      # Hours and quantities are exact decimals, so tests compare them exactly.
      disable: [float-compare]
formatters:
  enable: [gofmt, golines]
  settings:
    golines:
      max-len: 140
