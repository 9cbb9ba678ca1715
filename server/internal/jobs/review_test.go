package jobs_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) listReviews(query string) []openapi.JobReview {
	f.t.Helper()
	return apitest.DecodeBody[openapi.JobReviewPage](f.Dispatcher.Get("/job-reviews?" + query)).Items
}

func TestReviewListGroupsItemsByJob(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.cancelJob()
	f.addPart(apitest.Object{"name": "Seal kit"})
	f.addPart(apitest.Object{"name": "Filter"})

	reviews := f.listReviews("")

	require.Len(t, reviews, 1)
	details := mapItems(reviews[0].ReviewItems, func(item openapi.ReviewItem) string { return item.Detail })
	require.ElementsMatch(t, []string{"Seal kit", "Filter"}, details)
}

func TestReviewListIsSearched(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.cancelJob()
	f.addPart(nil)

	require.Len(t, f.listReviews("search=u-104"), 1)
	require.Empty(t, f.listReviews("search=u-999"))
}

func TestResolvingLeavesAnItemThatArrivedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.cancelJob()
	f.addPart(nil)
	seenItem := f.getDetail().ReviewItems[0]
	f.startTimer()

	f.applyFromOffice("resolveReviewItems", apitest.Object{"itemIds": []uuid.UUID{seenItem.ID}})

	require.Equal(t, []openapi.ReviewKind{"late_labor"}, f.listReviewKinds())
}
