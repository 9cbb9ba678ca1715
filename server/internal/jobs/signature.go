package jobs

import (
	"context"
	"fmt"
	"strings"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// SignJob stores the customer's sign-off, which is a name, a signature or both. The latest one stands.
func SignJob(ctx context.Context, tx *database.CompanyTx, payload openapi.SignJobPayload) error {
	job, err := LoadJobForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	signerName := strings.TrimSpace(payload.SignerName)
	if err := acceptEntry(ctx, tx, job, openapi.ReviewKindLateSignature, signerName); err != nil {
		return err
	}
	if signerName == "" && payload.Path == "" {
		return apperror.NewField(openapi.ErrorCodeFieldRequired, "signerName", "signerName and path are both empty")
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO job_signatures (company_id, job_id, signer_name, path, signed_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (company_id, job_id) DO UPDATE SET signer_name = $3, path = $4, signed_at = $5
		WHERE job_signatures.signed_at <= $5`,
		tx.CompanyID, job.ID, signerName, payload.Path, tx.Origin.PerformedAt)
	if err != nil {
		return fmt.Errorf("save signature of job %s: %w", job.ID, err)
	}
	return nil
}
