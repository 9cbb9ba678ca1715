package jobs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestSigningAgainReplacesTheSignature(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.applyFromPhone("signJob", apitest.Object{"signerName": "Lee", "path": ""})

	f.applyFromPhone("signJob", apitest.Object{"signerName": "Lee Park", "path": "M1 2 L3 4"})

	signature := f.getCall().Signature
	require.Equal(t, "Lee Park", signature.SignerName)
	require.Equal(t, "M1 2 L3 4", signature.Path)
}

func TestSignOffRequiresANameOrASignature(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.sendFromPhone("signJob", apitest.Object{"signerName": " ", "path": ""}).
		RequireFieldError(openapi.ErrorCodeFieldRequired, "signerName")
}
