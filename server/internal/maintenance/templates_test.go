package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
	"wrenchline/server/internal/openapi"
)

func (f *fixture) listTemplates(query string) []openapi.TemplateListItem {
	return apitest.DecodeBody[openapi.TemplatePage](f.Dispatcher.Get("/templates?" + query)).Items
}

func TestEditingATemplateKeepsExistingChecklists(t *testing.T) {
	shop := newFixture(t)
	job := shop.createDueJob()
	payload := apitest.BuildTemplatePayload("250-hour service", "Grease pivots")
	payload["id"] = shop.getDetail().Schedules[0].Schedule.TemplateID

	shop.Dispatcher.ApplyOperation("saveTemplate", payload)

	require.Equal(t, job.Checklist, shop.reloadJob(job).Checklist)
}

func TestScheduledTemplateCannotBeArchived(t *testing.T) {
	shop := newFixture(t)

	response := shop.Dispatcher.SendOperation("archiveTemplate", object{"templateId": shop.addSchedule(nil).TemplateID})

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeTemplateInUse)
}

func TestArchivedTemplateLeavesTheList(t *testing.T) {
	shop := newFixture(t)

	shop.Dispatcher.ApplyOperation("archiveTemplate", object{"templateId": shop.CreateTemplate("Annual", "Test the horn").ID})

	require.Empty(t, shop.listTemplates(""))
}

func TestScheduleRestoresATemplateArchivedMeanwhile(t *testing.T) {
	shop := newFixture(t)
	template := shop.CreateTemplate("Annual", "Test the horn")
	shop.Admin.ApplyOperation("archiveTemplate", object{"templateId": template.ID})

	shop.addSchedule(object{"templateId": template.ID})

	require.Len(t, shop.listTemplates(""), 1)
}

func TestTemplatesSortByMachineCount(t *testing.T) {
	shop := newFixture(t)
	shop.addSchedule(nil)
	shop.CreateTemplate("Annual", "Test the horn")

	templates := shop.listTemplates("sort=machineCount")

	require.Equal(t, []int{0, 1}, []int{templates[0].MachineCount, templates[1].MachineCount})
}

func TestAppliedScheduleRestoresATemplateArchivedMeanwhile(t *testing.T) {
	shop := newFixture(t)
	template := shop.CreateTemplate("Annual", "Test the horn")
	shop.Admin.ApplyOperation("archiveTemplate", object{"templateId": template.ID})

	shop.Dispatcher.ApplyOperation("applySchedule", object{
		"machineIds": []any{shop.CreateMachine("U-900").ID}, "templateId": template.ID, "intervalDays": 365,
	})

	require.Len(t, shop.listTemplates(""), 1)
}
