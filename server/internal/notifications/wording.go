package notifications

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const maxDetailLength = 300

type jobSummary struct {
	Type         openapi.JobType
	Number       int
	Name         string
	IsUrgent     bool
	CustomerName string
	Complaint    string
	HoldReason   string
	CancelReason string
	UnitNumber   string
	Description  string
}

func loadJobSummary(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (jobSummary, error) {
	return database.QueryRecord[jobSummary](ctx, tx, `
		SELECT job.type, coalesce(job.number, 0) AS number, job.name, job.priority = 'urgent' AS is_urgent,
			job.customer_name, job.complaint, job.hold_reason, job.cancel_reason, machine.unit_number, machine.description
		FROM jobs AS job
		JOIN machines AS machine ON machine.company_id = job.company_id AND machine.id = job.machine_id
		WHERE job.company_id = $1 AND job.id = $2`, tx.CompanyID, jobID)
}

func (j jobSummary) formatNotification(kind openapi.NotificationKind) (title, body string) {
	var event, detail string
	switch kind {
	case openapi.NotificationKindAssignment:
		event, detail = "assigned to you", j.Complaint
	case openapi.NotificationKindReassignment:
		event = "is no longer assigned to you"
	case openapi.NotificationKindUpdate:
		event, detail = "updated", j.Complaint
	case openapi.NotificationKindHold:
		event, detail = "put on hold", j.HoldReason
	case openapi.NotificationKindCancellation:
		event, detail = "cancelled", j.CancelReason
	case openapi.NotificationKindPmDue:
		event = "is due"
	case openapi.NotificationKindReminder:
		event, detail = "has not been started", j.Complaint
	case openapi.NotificationKindLongTimer:
		event, detail = "still has your timer running", "It has run for 10 hours. Stop it if you have finished."
	}
	return j.formatReference() + " " + event, strings.TrimSpace(j.formatMachine() + "\n" + truncateDetail(detail))
}

func (j jobSummary) formatReference() string {
	switch {
	case j.Type == openapi.JobTypePm:
		return j.Name
	case j.IsUrgent:
		return fmt.Sprintf("Urgent call %d", j.Number)
	default:
		return fmt.Sprintf("Call %d", j.Number)
	}
}

func (j jobSummary) formatMachine() string {
	machine := strings.TrimSpace(j.UnitNumber + " " + j.Description)
	if j.CustomerName == "" {
		return machine
	}
	return machine + " · " + j.CustomerName
}

func truncateDetail(detail string) string {
	if characters := []rune(detail); len(characters) > maxDetailLength {
		return string(characters[:maxDetailLength]) + "…"
	}
	return detail
}
