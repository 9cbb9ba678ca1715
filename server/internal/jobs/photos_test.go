package jobs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func TestRemovedPhotoLeavesTheJob(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	photo := f.uploadPhoto(nil)

	f.applyFromPhone("removePhoto", apitest.Object{"photoId": photo.ID})

	require.Empty(t, f.getCall().Photos)
}

func TestDamagePhotoCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	photo := f.uploadPhoto(apitest.Object{"isDamage": true})

	f.sendFromOffice("removePhoto", apitest.Object{"photoId": photo.ID}).RequireFieldError(openapi.ErrorCodeDamagePhotoPermanent, "photoId")

	require.Len(t, f.getCall().Photos, 1)
}

func TestPhotoAfterTheTechniciansOwnCompletionNeedsNoReview(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.completeCall()

	f.uploadPhoto(nil)

	require.Empty(t, f.listReviewKinds())
}

func TestPhotoAfterACancellationGoesToReview(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.cancelJob()

	f.uploadPhoto(nil)

	require.Equal(t, []openapi.ReviewKind{"late_photo"}, f.listReviewKinds())
}

func TestPhotoWithAnAbsentOrFutureTimeTakesTheServersTime(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.uploadPhoto(nil)
	f.uploadPhoto(apitest.Object{"takenAt": "2030-01-01T00:00:00Z"})

	actual := mapItems(f.getCall().Photos, func(photo openapi.Photo) time.Time { return photo.TakenAt.UTC() })
	require.Equal(t, []time.Time{f.Clock.Now(), f.Clock.Now()}, actual)
}
