package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

func TestPartKeepsItsFractionalQuantity(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.addPart(apitest.Object{"name": "Hydraulic oil", "quantity": 1.5, "unit": "gal", "isFluid": true})

	require.Equal(t, 1.5, f.getCall().Parts[0].Quantity)
}

func TestCatalogPartIsDrawnFromStock(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	catalogPart := f.CreateCatalogPart("HF-20")

	f.addPart(apitest.Object{"catalogPartId": catalogPart.ID, "quantity": 2})

	require.Equal(t, -2.0, f.GetStock(catalogPart.ID).Part.TotalQuantity)
}

func TestRemovedPartReturnsToStock(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	catalogPart := f.CreateCatalogPart("HF-20")
	partID := f.addPart(apitest.Object{"catalogPartId": catalogPart.ID})

	f.applyFromPhone("removePart", apitest.Object{"partId": partID})

	require.Empty(t, f.getCall().Parts)
	require.Zero(t, f.GetStock(catalogPart.ID).Part.TotalQuantity)
}

func TestCatalogPartInAnotherUnitIsKeptAsFreeText(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.addPart(apitest.Object{"catalogPartId": f.CreateCatalogPart("HF-20").ID, "unit": "kg"})

	require.Nil(t, f.getCall().Parts[0].CatalogPartID)
}

func TestRemovingARecordThatNeverArrivedSucceeds(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	for op, field := range map[string]string{"removePart": "partId", "removePhoto": "photoId", "removeLaborEntry": "laborEntryId"} {
		f.sendFromPhone(op, apitest.Object{field: uuid.New()}).RequireStatus(http.StatusOK)
	}
}

func TestPastAssigneeCannotRemoveTheNewAssigneesPart(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	part := apitest.BuildPartPayload(f.jobID, nil)
	f.reassignJob().ApplyOperation("addPart", part)

	f.sendFromPhone("removePart", apitest.Object{"partId": part["id"]}).RequireStatus(http.StatusForbidden)
}
