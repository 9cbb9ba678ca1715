package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestDispatcherCannotChangeLaborOnAnInvoicedCall(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	entry := f.Technician.BuildLaborPayload(f.jobID, time.Hour)
	f.invoiceCall()

	f.sendFromOffice("saveLaborEntry", entry).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJobInvoiced)
}

func TestInvoicedPartCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.invoiceCall()

	response := f.sendFromOffice("removePart", apitest.Object{"partId": f.getCall().Parts[0].ID})

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJobInvoiced)
}

func TestInvoicedCallCannotBeReopened(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.invoiceCall()

	f.sendFromOffice("reopenCall", nil).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeJobInvoiced)
}

func TestInvoicedCallAcceptsLaborFromAnOfflinePhone(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.invoiceCall()

	f.applyFromPhone("saveLaborEntry", f.Technician.BuildLaborPayload(f.jobID, time.Hour))

	require.Equal(t, []int{60}, f.listLaborMinutes())
}
