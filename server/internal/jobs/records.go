// Package jobs owns calls and PM jobs with their labor, parts, notes and history.
package jobs

import (
	"context"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

// jobColumns selects what calls and PM jobs share. One statement reads a job with its children, so
// they always match its version.
const jobColumns = `
	type, id, company_id, machine_id, status, assignee_id, created_at, assigned_at, delivered_at, started_at,
	completed_at, closed_at, cancel_reason, updated_at, version,
	to_json(ARRAY(
		SELECT json_build_object('id', id, 'jobId', job_id, 'jobType', job.type, 'userId', user_id,
			'startAt', start_at, 'endAt', end_at, 'minutes', minutes)
		FROM labor_entries WHERE company_id = job.company_id AND job_id = job.id ORDER BY start_at, id
	)) AS labor_entries,
	to_json(ARRAY(
		SELECT json_build_object('id', id, 'jobId', job_id, 'jobType', job.type, 'name', name,
			'partNumber', part_number, 'quantity', quantity, 'unit', unit, 'isFluid', is_fluid,
			'catalogPartId', catalog_part_id, 'addedBy', added_by, 'addedAt', added_at)
		FROM part_usages WHERE company_id = job.company_id AND job_id = job.id ORDER BY added_at, id
	)) AS parts,
	to_json(ARRAY(
		SELECT json_build_object('id', id, 'jobId', job_id, 'jobType', job.type, 'checklistItemId', checklist_item_id,
			'isDamage', is_damage, 'storageKey', storage_key, 'takenAt', taken_at, 'takenBy', taken_by)
		FROM photos WHERE company_id = job.company_id AND job_id = job.id AND removed_at IS NULL ORDER BY taken_at, id
	)) AS photos,
	to_json(ARRAY(
		SELECT json_build_object('id', id, 'kind', kind, 'text', text, 'authorId', author_id, 'createdAt', created_at)
		FROM job_notes WHERE company_id = job.company_id AND job_id = job.id ORDER BY created_at, id
	)) AS notes,
	to_json(ARRAY(
		SELECT json_build_object('id', id, 'machineId', machine_id, 'hours', hours, 'takenAt', taken_at,
			'byUserId', by_user_id, 'sourceJobId', source_job_id)
		FROM meter_readings WHERE company_id = job.company_id AND source_job_id = job.id AND NOT is_voided
		ORDER BY taken_at, revision
	)) AS readings,
	(
		SELECT json_build_object('signerName', signer_name, 'path', path, 'signedAt', signed_at)
		FROM job_signatures WHERE company_id = job.company_id AND job_id = job.id
	) AS signature`

// LoadCalls returns the calls among the given job ids, newest first.
func LoadCalls(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.ServiceCall, error) {
	return database.QueryRecords[openapi.ServiceCall](ctx, q, `
		SELECT `+jobColumns+`, number, customer_name, customer_id, customer_site_id, customer_reference, complaint,
			priority, site_note, due_at, is_machine_down, source_pm_job_id, hold_reason, findings,
			damage_flag, damage_note, damage_reviewed, created_by
		FROM jobs AS job WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`) AND type = 'call'
		ORDER BY created_at DESC, id DESC`, actor.CompanyID, ids)
}

// LoadPmJobs returns the PM jobs among the given job ids, newest first.
func LoadPmJobs(ctx context.Context, q database.Querier, actor database.Actor, ids []uuid.UUID) ([]openapi.PmJob, error) {
	return database.QueryRecords[openapi.PmJob](ctx, q, `
		SELECT `+jobColumns+`, name, schedule_id, due_reason, due_hours, due_date::text, is_meter_unreadable,
			ARRAY(
				SELECT id FROM jobs WHERE company_id = job.company_id AND source_pm_job_id = job.id ORDER BY number
			) AS follow_up_call_ids,
			to_json(ARRAY(
				SELECT json_build_object('id', id, 'pmJobId', job_id, 'text', text, 'adHoc', ad_hoc, 'result', result,
					'note', note, 'answeredBy', answered_by)
				FROM checklist_items WHERE company_id = job.company_id AND job_id = job.id ORDER BY item_index
			)) AS checklist
		FROM jobs AS job WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`) AND type = 'pm'
		ORDER BY created_at DESC, id DESC`, actor.CompanyID, ids)
}

// FilterAccessibleJobs splits ids by job type. For a technician it keeps only the jobs that they
// created or have been assigned.
func FilterAccessibleJobs(
	ctx context.Context,
	q database.Querier,
	actor database.Actor,
	ids []uuid.UUID,
) (callIDs, pmJobIDs []uuid.UUID, err error) {
	err = q.QueryRow(ctx, `
		SELECT array_agg(id) FILTER (WHERE type = 'call'), array_agg(id) FILTER (WHERE type = 'pm')
		FROM jobs
		WHERE company_id = $1 AND id = ANY(`+database.IDArraySQL+`)
			AND ($3 OR $4 IN (assignee_id, created_by) OR $4 = ANY(past_assignee_ids))`,
		actor.CompanyID, ids, actor.IsDispatcher(), actor.UserID).Scan(&callIDs, &pmJobIDs)
	return callIDs, pmJobIDs, err
}
