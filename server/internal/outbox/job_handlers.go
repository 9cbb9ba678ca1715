package outbox

import "wrenchline/server/internal/jobs"

var jobHandlers = handlerTable{
	"createCall":       newHandler(jobs.CreateCall),
	"updateCall":       newHandler(jobs.UpdateCall),
	"assignJob":        newHandler(jobs.AssignJob),
	"startTimer":       newHandler(jobs.StartTimer),
	"stopTimer":        newHandler(jobs.StopTimer),
	"saveLaborEntry":   newHandler(jobs.SaveLaborEntry),
	"removeLaborEntry": newHandler(jobs.RemoveLaborEntry),
	"saveFindings":     newHandler(jobs.SaveFindings),
	"completeCall":     newHandler(jobs.CompleteCall),
	"holdCall":         newHandler(jobs.HoldCall),
	"resumeCall":       newHandler(jobs.ResumeCall),
	"reopenCall":       newHandler(jobs.ReopenCall),
	"addPart":          newHandler(jobs.AddPart),
	"removePart":       newHandler(jobs.RemovePart),
	"flagDamage":       newHandler(jobs.FlagDamage),
	"reviewDamage":     newHandler(jobs.ReviewDamage),
	"removePhoto":      newHandler(jobs.RemovePhoto),
	"signJob":          newHandler(jobs.SignJob),

	"resolveReviewItems": newHandler(jobs.ResolveReviewItems),
}
