package jobs

import (
	"context"
	"fmt"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/openapi"
)

// CreateCall adds a call with the company's next number. The device may have been offline, so it
// accepts a machine retired since, and drops an assignee disabled or a site deleted since.
func CreateCall(ctx context.Context, tx *database.CompanyTx, payload openapi.CreateCallPayload) error {
	call := &Job{ID: payload.ID, MachineID: payload.MachineID, CreatedAt: tx.Origin.PerformedAt}
	if payload.AssigneeID != nil {
		isActive, err := isAssigneeActive(ctx, tx, *payload.AssigneeID)
		if err != nil {
			return err
		}
		if isActive {
			setAssignee(tx, call, payload.AssigneeID)
		}
	}
	isValidSite, err := isCustomerSite(ctx, tx, payload.CustomerID, payload.CustomerSiteID)
	if err != nil {
		return err
	}
	if !isValidSite {
		payload.CustomerSiteID = nil
	}
	if err := insertCall(ctx, tx, call, payload); err != nil {
		return err
	}

	if payload.SourcePmJobID != nil {
		if err := linkFollowUpCall(ctx, tx, call, *payload.SourcePmJobID); err != nil {
			return err
		}
	}
	if openapi.GetValue(payload.IsMachineDown) {
		if err := equipment.SetMachineStatus(ctx, tx, call.MachineID, openapi.MachineStatusDown); err != nil {
			return err
		}
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindAssignment)
}

// insertCall relies on the company lock to make the highest number plus one unique and gapless.
func insertCall(ctx context.Context, tx *database.CompanyTx, call *Job, payload openapi.CreateCallPayload) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO jobs (company_id, id, type, number, version, updated_at, created_by, created_at,
			machine_id, status, assignee_id, assigned_at, delivered_at,
			customer_name, customer_id, customer_site_id, customer_reference,
			complaint, priority, site_note, due_at, is_machine_down, source_pm_job_id)
		VALUES ($1, $2, 'call', (SELECT coalesce(max(number), 0) + 1 FROM jobs WHERE company_id = $1), $3, $4, $5, $6,
			$7, $8, $9, $10, $11,
			btrim($12), $13, $14, btrim($15),
			btrim($16), $17, btrim($18), $19, $20, $21)`,
		tx.CompanyID, call.ID, tx.Revision, tx.Now, tx.UserID, call.CreatedAt,
		call.MachineID, getUnstartedCallStatus(call.AssigneeID), call.AssigneeID, call.AssignedAt, call.DeliveredAt,
		payload.CustomerName, payload.CustomerID, payload.CustomerSiteID, openapi.GetValue(payload.CustomerReference),
		payload.Complaint, payload.Priority, openapi.GetValue(payload.SiteNote), payload.DueAt,
		openapi.GetValue(payload.IsMachineDown), payload.SourcePmJobID)
	if err != nil {
		return fmt.Errorf("insert call %s: %w", call.ID, err)
	}
	tx.MarkAffected(database.Jobs, call.ID)
	signalAssignee(tx, call.AssigneeID)
	return nil
}
