package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/jobs"
	"wrenchline/server/internal/openapi"
)

// settlement is a billing decision for all of a job's unbilled work.
type settlement struct {
	billingType    openapi.BillingType
	invoiceID      *uuid.UUID
	damageDecision *openapi.DamageDecision
}

// MarkJobsNonBillable takes jobs out of Ready to bill as internal or warranty work.
func MarkJobsNonBillable(ctx context.Context, tx *database.CompanyTx, payload openapi.MarkJobsNonBillablePayload) error {
	for _, jobID := range payload.JobIds {
		job, err := requireBillableJob(ctx, tx, jobID)
		if err != nil {
			return err
		}
		decision := settlement{billingType: openapi.BillingType(payload.BillingType)}
		if job.HasUndecidedDamage && slices.Contains(openapi.GetValue(payload.WaivedDamageJobIds), jobID) {
			decision.damageDecision = new(openapi.DamageDecisionWaived)
		}
		if err := settleJob(ctx, tx, job, decision); err != nil {
			return err
		}
	}
	return nil
}

// UndoNonBillable returns internal or warranty work to Ready to bill.
func UndoNonBillable(ctx context.Context, tx *database.CompanyTx, payload openapi.UndoNonBillablePayload) error {
	result, err := tx.Exec(ctx, `DELETE FROM job_settlements WHERE company_id = $1 AND id = $2 AND invoice_id IS NULL`,
		tx.CompanyID, payload.SettlementID)
	if err != nil {
		return fmt.Errorf("delete settlement %s: %w", payload.SettlementID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("settlementId", payload.SettlementID)
	}
	return nil
}

func requireBillableJob(ctx context.Context, tx *database.CompanyTx, jobID uuid.UUID) (*openapi.BillableJob, error) {
	job, err := findBillableJob(ctx, tx, tx.CompanyID, jobID)
	if err == nil && job == nil {
		return nil, apperror.New(openapi.ErrorCodeJobNotBillable, "job %s is not a closed job with unbilled work", jobID)
	}
	return job, err
}

func settleJob(ctx context.Context, tx *database.CompanyTx, job *openapi.BillableJob, decision settlement) error {
	if job.HasUndecidedDamage {
		if decision.damageDecision == nil {
			return apperror.New(openapi.ErrorCodeDamageDecisionRequired, "job %s has damage that is neither billed nor waived", job.ID)
		}
		if err := jobs.ReviewDamage(ctx, tx, openapi.ReviewDamagePayload{JobID: job.ID}); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO job_settlements (company_id, job_id, billing_type, invoice_id, damage_decision, damage_note,
			job_closed_at, created_at, labor_minutes, part_ids)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8,
			(SELECT coalesce(jsonb_object_agg(id, minutes), '{}') FROM unbilled_labor WHERE company_id = $1 AND job_id = $2),
			ARRAY(SELECT id FROM unbilled_parts WHERE company_id = $1 AND job_id = $2))`,
		tx.CompanyID, job.ID, decision.billingType, decision.invoiceID, decision.damageDecision, job.DamageNote,
		job.ClosedAt, tx.Now)
	if err != nil {
		return fmt.Errorf("insert settlement of job %s: %w", job.ID, err)
	}
	return nil
}
