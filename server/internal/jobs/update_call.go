package jobs

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// UpdateCall changes the fields that payload specifies; a customerId without a customerName also sets
// the name. A closed call accepts it too, so that the office can link its customer before billing.
func UpdateCall(ctx context.Context, tx *database.CompanyTx, payload openapi.UpdateCallPayload) error {
	call, err := loadCallForUpdate(ctx, tx, payload.JobID)
	if err != nil {
		return err
	}
	siteID := getNullableValue(payload.CustomerSiteID)
	var customerID *uuid.UUID
	err = tx.QueryRow(ctx, `
		UPDATE jobs SET
			customer_name = coalesce(btrim($3), (SELECT name FROM customers WHERE company_id = $1 AND id = $12), customer_name),
			customer_reference = coalesce(btrim($4), customer_reference),
			complaint = coalesce(btrim($5), complaint),
			site_note = coalesce(btrim($6), site_note),
			priority = coalesce($7, priority),
			is_machine_down = coalesce($8, is_machine_down),
			due_at = CASE WHEN $9 THEN $10 ELSE due_at END,
			customer_id = CASE WHEN $11 THEN $12 ELSE customer_id END,
			customer_site_id = CASE
				WHEN $13 OR ($11 AND customer_id IS DISTINCT FROM $12) THEN $14 ELSE customer_site_id
			END
		WHERE company_id = $1 AND id = $2
		RETURNING customer_id`,
		tx.CompanyID, call.ID, payload.CustomerName, payload.CustomerReference, payload.Complaint, payload.SiteNote,
		payload.Priority, payload.IsMachineDown,
		payload.DueAt.IsSpecified(), getNullableValue(payload.DueAt),
		payload.CustomerID.IsSpecified(), getNullableValue(payload.CustomerID),
		payload.CustomerSiteID.IsSpecified(), siteID).Scan(&customerID)
	if err != nil {
		return fmt.Errorf("update call %s: %w", call.ID, err)
	}
	isValidSite, err := isCustomerSite(ctx, tx, customerID, siteID)
	if err != nil {
		return err
	}
	if !isValidSite {
		return apperror.NewNotFound("customerSiteId", siteID)
	}

	if call.IsClosed() {
		return nil
	}
	if isMachineDown := openapi.GetValueOr(payload.IsMachineDown, call.IsMachineDown); isMachineDown != call.IsMachineDown {
		if err := RefreshMachineStatus(ctx, tx, call.MachineID); err != nil {
			return err
		}
	}
	return notifyAssignee(ctx, tx, call, openapi.NotificationKindUpdate)
}

// isCustomerSite reports whether siteID is nil or one of the customer's sites.
func isCustomerSite(ctx context.Context, tx *database.CompanyTx, customerID, siteID *uuid.UUID) (bool, error) {
	if siteID == nil {
		return true, nil
	}
	var isFound bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT FROM customers, jsonb_array_elements(sites) AS site
			WHERE company_id = $1 AND id = $2 AND (site ->> 'id')::uuid = $3
		)`, tx.CompanyID, customerID, siteID).Scan(&isFound)
	if err != nil {
		return false, fmt.Errorf("find customer site %s: %w", siteID, err)
	}
	return isFound, nil
}

// getNullableValue returns nil for a field that is null or absent.
func getNullableValue[T any](field nullable.Nullable[T]) *T {
	if !field.IsSpecified() || field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}
