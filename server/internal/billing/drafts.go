package billing

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// DraftInvoice puts a job's unbilled labor, parts and damage charge on a draft.
func DraftInvoice(ctx context.Context, tx *database.CompanyTx, payload openapi.DraftInvoicePayload) error {
	job, err := requireBillableJob(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	if err := validateDamageCharge(job, payload); err != nil {
		return err
	}

	if job.DraftInvoiceID == nil {
		if err := insertDraft(ctx, tx, payload.InvoiceID, job.ID, cmp.Or(payload.CustomerID, job.CustomerID)); err != nil {
			return err
		}
	} else if *job.DraftInvoiceID != payload.InvoiceID {
		return apperror.New(openapi.ErrorCodeJobNotBillable, "job %s already has draft %s", job.ID, job.DraftInvoiceID)
	}

	if openapi.GetValue(payload.DamageDecision) != openapi.DamageDecisionAmountOnly {
		if err := insertRepairLines(ctx, tx, payload.InvoiceID, job.ID); err != nil {
			return err
		}
	}
	if payload.DamageAmountCents != nil {
		if err := insertDamageLine(ctx, tx, payload.InvoiceID, job.DamageNote, *payload.DamageAmountCents); err != nil {
			return err
		}
	}
	return settleJob(ctx, tx, job, settlement{
		billingType:    openapi.BillingTypeCustomer,
		invoiceID:      &payload.InvoiceID,
		damageDecision: payload.DamageDecision,
	})
}

func validateDamageCharge(job *openapi.BillableJob, payload openapi.DraftInvoicePayload) error {
	decision := openapi.GetValue(payload.DamageDecision)
	needsAmount := decision == openapi.DamageDecisionAmountOnly || decision == openapi.DamageDecisionRepairAndAmount
	switch {
	case payload.DamageDecision != nil && !job.HasUndecidedDamage:
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "damageDecision", "job %s has no undecided damage", job.ID)
	case needsAmount && payload.DamageAmountCents == nil:
		return apperror.NewField(openapi.ErrorCodeFieldRequired, "damageAmountCents",
			"damageDecision %q requires damageAmountCents", decision)
	case !needsAmount && payload.DamageAmountCents != nil:
		return apperror.NewField(openapi.ErrorCodeFieldInvalid, "damageAmountCents",
			"damageDecision %q takes no damageAmountCents", decision)
	}
	return nil
}

func insertDraft(ctx context.Context, tx *database.CompanyTx, invoiceID, jobID uuid.UUID, customerID *uuid.UUID) error {
	if customerID == nil {
		return apperror.NewField(openapi.ErrorCodeCustomerRequired, "customerId", "job %s matches no customer record", jobID)
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO invoices (company_id, id, job_id, customer_id, created_at, job_title, machine_title, customer_reference, note)
		SELECT $1, $2, $3, $4, $5, `+JobTitleExpression+`, `+machineTitleExpression+`, job.customer_reference, job.findings
		FROM jobs AS job `+joinMachineAndCustomer+`
		WHERE job.company_id = $1 AND job.id = $3`,
		tx.CompanyID, invoiceID, jobID, customerID, tx.Now)
	if err != nil {
		return fmt.Errorf("insert draft %s: %w", invoiceID, err)
	}
	return nil
}

func insertRepairLines(ctx context.Context, tx *database.CompanyTx, invoiceID, jobID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO invoice_lines (company_id, invoice_id, kind, description, quantity, unit, unit_price_cents, is_taxable,
			technician_id, has_long_entry, recorded_minutes)
		SELECT $1, $2, kind, description, quantity, unit, unit_price_cents, is_taxable,
			technician_id, has_long_entry, CASE kind WHEN 'labor' THEN quantity END
		FROM list_unbilled_lines($1, $3) ORDER BY kind, recorded_at, description`,
		tx.CompanyID, invoiceID, jobID)
	if err != nil {
		return fmt.Errorf("insert repair lines of draft %s: %w", invoiceID, err)
	}
	return nil
}

// insertDamageLine taxes the charge as the company taxes parts.
func insertDamageLine(ctx context.Context, tx *database.CompanyTx, invoiceID uuid.UUID, damageNote string, amountCents int64) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO invoice_lines (company_id, invoice_id, kind, description, quantity, unit_price_cents, is_taxable)
		SELECT id, $2, 'damage', $3, 1, $4, are_parts_taxable FROM companies WHERE id = $1`,
		tx.CompanyID, invoiceID, "Damage: "+damageNote, amountCents)
	if err != nil {
		return fmt.Errorf("insert damage line of draft %s: %w", invoiceID, err)
	}
	return nil
}
