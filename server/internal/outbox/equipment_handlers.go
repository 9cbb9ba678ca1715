package outbox

import (
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/maintenance"
)

var equipmentHandlers = handlerTable{
	"createMachine":       newHandler(equipment.CreateMachine),
	"updateMachine":       newHandler(maintenance.UpdateMachine),
	"recordReading":       newHandler(maintenance.RecordReading),
	"voidReading":         newHandler(maintenance.VoidReading),
	"replaceMeter":        newHandler(maintenance.ReplaceMeter),
	"saveTemplate":        newHandler(maintenance.SaveTemplate),
	"archiveTemplate":     newHandler(maintenance.ArchiveTemplate),
	"createSchedule":      newHandler(maintenance.CreateSchedule),
	"applySchedule":       newHandler(maintenance.ApplySchedule),
	"updateSchedule":      newHandler(maintenance.UpdateSchedule),
	"archiveSchedule":     newHandler(maintenance.ArchiveSchedule),
	"startService":        newHandler(maintenance.StartService),
	"answerChecklistItem": newHandler(maintenance.AnswerChecklistItem),
	"addChecklistItem":    newHandler(maintenance.AddChecklistItem),
	"completePmJob":       newHandler(maintenance.CompletePmJob),
	"cancelJob":           newHandler(maintenance.CancelJob),
}
