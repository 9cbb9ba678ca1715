package jobs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *jobFixture) listDamageNotes(query string) []string {
	f.t.Helper()
	page := apitest.DecodeBody[openapi.DamageReportPage](f.Dispatcher.Get("/damage-reports?" + query))
	return mapItems(page.Items, func(report openapi.DamageReport) string { return report.Note })
}

func TestFlaggedCallAppearsInTheDamageInbox(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.flagDamage("Bent boom")

	require.Equal(t, []string{"Bent boom"}, f.listDamageNotes(""))
}

func TestDamageInboxSearchesTheNote(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.flagDamage("Cracked windshield")

	require.Len(t, f.listDamageNotes("search=WINDSHIELD"), 1)
	require.Empty(t, f.listDamageNotes("search=tire"))
}

func TestDamageNoteNeedsFiveCharacters(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	for _, note := range []string{"", " Bent ", "éééé"} {
		f.sendFromPhone("flagDamage", apitest.Object{"note": note}).RequireFieldError(openapi.ErrorCodeDamageNoteTooShort, "note")
	}
}

func TestReviewedDamageLeavesTheInbox(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.flagDamage("Bent boom")

	f.applyFromOffice("reviewDamage", nil)

	require.Empty(t, f.listDamageNotes(""))
	require.Equal(t, []string{"Bent boom"}, f.listDamageNotes("isReviewed=true"))
}

func TestChangedDamageNoteNeedsReviewAgain(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.flagDamage("Bent boom")
	f.applyFromOffice("reviewDamage", nil)

	f.flagDamage("Bent boom and basket")

	require.False(t, f.getCall().DamageReviewed)
}

func TestUnchangedDamageNoteStaysReviewed(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.flagDamage("Bent boom")
	f.applyFromOffice("reviewDamage", nil)

	f.flagDamage("Bent boom ")

	require.True(t, f.getCall().DamageReviewed)
}

func TestReviewOfAnOutdatedDamageNoteIsAConflict(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.flagDamage("Bent boom and basket")

	f.sendFromOffice("reviewDamage", apitest.Object{"note": "Bent boom"}).RequireStatus(http.StatusConflict)

	require.False(t, f.getCall().DamageReviewed)
}

func TestUnflaggedCallCannotBeReviewed(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)

	f.sendFromOffice("reviewDamage", nil).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidTransition)
}

func TestReplacedDamageNoteOfAnotherUserIsKept(t *testing.T) {
	t.Parallel()
	f := newCallFixture(t, nil)
	f.reassignJob().ApplyOperation("flagDamage", f.buildPayload(apitest.Object{"note": "Cut tire"}))

	f.flagDamage("Bent boom")

	require.Equal(t, []string{"Cut tire"}, f.listNoteTexts())
}
