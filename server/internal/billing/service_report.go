package billing

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/pdf"
)

func loadServiceReportPrintout(ctx context.Context, ledger Ledger, jobID uuid.UUID) (report printout[pdf.ServiceReport], err error) {
	report.content, err = database.QueryRecord[pdf.ServiceReport](ctx, ledger, `
		SELECT `+JobTitleExpression+` AS job_title, `+machineTitleExpression+` AS machine_title,
			coalesce(customer.name, job.customer_name) AS customer_name, job.customer_reference,
			job.status, job.created_at, job.closed_at, job.complaint, job.findings, job.damage_note,
			coalesce((SELECT name FROM users WHERE company_id = $1 AND id = job.assignee_id), '') AS technician_name,
			(
				SELECT hours FROM meter_readings WHERE company_id = $1 AND source_job_id = $2 AND NOT is_voided
				ORDER BY taken_at DESC, revision DESC LIMIT 1
			) AS meter_hours,
			(
				SELECT json_agg(json_build_object('text', text, 'result', result, 'note', note) ORDER BY item_index)
				FROM checklist_items WHERE company_id = $1 AND job_id = $2
			) AS checklist,
			(
				SELECT json_agg(json_build_object('technicianName', users.name, 'startAt', start_at, 'minutes', minutes) ORDER BY start_at)
				FROM labor_entries AS entry JOIN users ON (users.company_id, users.id) = (entry.company_id, entry.user_id)
				WHERE entry.company_id = $1 AND job_id = $2 AND minutes > 0
			) AS labor,
			(
				SELECT json_agg(json_build_object('name', name, 'partNumber', part_number, 'quantity', quantity, 'unit', unit)
					ORDER BY added_at, name)
				FROM part_usages WHERE company_id = $1 AND job_id = $2
			) AS parts,
			(
				SELECT json_build_object('signerName', signer_name, 'path', path, 'signedAt', signed_at)
				FROM job_signatures WHERE company_id = $1 AND job_id = $2
			) AS signature
		FROM jobs AS job `+joinMachineAndCustomer+`
		WHERE job.company_id = $1 AND job.id = $2`, ledger.companyID, jobID)
	if err != nil {
		return report, database.MapNotFound(err, "id", jobID)
	}

	report.photos, err = database.QueryRecords[pdf.Photo](ctx, ledger, `
		SELECT photo.storage_key, photo.taken_at, author.name AS author_name,
			CASE WHEN photo.is_damage THEN 'Damage' ELSE coalesce(item.text, '') END AS subject
		FROM photos AS photo
		JOIN users AS author ON (author.company_id, author.id) = (photo.company_id, photo.taken_by)
		LEFT JOIN checklist_items AS item ON (item.company_id, item.id) = (photo.company_id, photo.checklist_item_id)
		WHERE photo.company_id = $1 AND photo.job_id = $2 AND photo.removed_at IS NULL
		ORDER BY photo.taken_at, photo.id`, ledger.companyID, jobID)
	if err != nil {
		return report, err
	}
	report.issuer, err = loadCurrentIssuer(ctx, ledger)
	return report, err
}
