import { getApiError, isConnectionError } from '../api/errors';
import type { ErrorCode } from '../api/schema';
import { DAMAGE_NOTE_MIN_LENGTH } from './jobs';
import { StorageError } from './storageError';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

// The office app words the codes that only it can receive.
const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  // Any request
  invalid_request: 'Some of this entry could not be read. Check it and try again.',
  field_required: 'A required field is empty.',
  field_too_short: 'This entry is too short.',
  field_too_long: 'This entry is too long.',
  field_out_of_range: 'This number is outside the allowed range.',
  field_invalid: 'This entry is not valid.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This record could not be found.',
  duplicate_id: 'This entry has already been saved.',
  request_timeout: 'The server took too long to answer. Try again.',
  body_too_large: 'This entry is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server ran into a problem. Try again.',
  unavailable: 'The server is not available right now. Try again shortly.',
  cursor_expired: 'Your lists need to be downloaded again.',
  version_conflict: 'Someone else changed this first. Check the latest version and try again.',
  unknown_operation: 'The server needs an update before it can accept this.',

  // Accounts
  invalid_credentials: 'Email or password is incorrect.',
  account_inactive: 'Account not active, contact your administrator',
  email_taken: 'Another account already uses this email.',
  last_administrator: 'The company needs at least one active administrator.',
  current_password_incorrect: 'Your current password is incorrect.',

  // Jobs and photos
  findings_required: 'Enter your findings before completing this call.',
  timer_running: 'Stop the timer before completing this call.',
  reason_required: 'Enter a reason.',
  damage_note_too_short: `Describe the damage in at least ${DAMAGE_NOTE_MIN_LENGTH} characters.`,
  job_closed: 'This job is closed and can no longer be changed.',
  job_started: 'Work has started, so this job needs a technician.',
  invalid_transition: 'The job’s current status does not allow this.',
  assignee_inactive: 'That technician’s account is not active.',
  labor_range_invalid: 'Check the start and end times.',
  job_invoiced: 'This job has been invoiced and can no longer be changed.',
  damage_photo_permanent: 'Damage photos are evidence and cannot be removed.',
  photo_invalid: 'This photo could not be read.',
  photo_too_large: 'This photo is too large to upload.',

  // Equipment and maintenance
  unit_number_taken: 'Another machine already has this unit number.',
  machine_retired: 'This machine is retired.',
  interval_required: 'Enter an interval in hours, days or both.',
  checklist_incomplete: 'Answer every checklist item first.',
  template_in_use: 'A PM schedule still uses this checklist.',
  schedule_exists: 'This machine already has a schedule for this checklist.',
  schedule_archived: 'This schedule has been archived.',
  schedule_limit_reached: 'This machine cannot have any more schedules.',
  included_schedule_invalid:
    'A schedule can include only this machine’s other schedules, and two cannot include each other.',
  last_done_in_future: 'The last service cannot be in the future.',
  service_already_open: 'This service already has an open PM job.',
};

export function getErrorCodeMessage(code: ErrorCode): string {
  // A newer server can send a code that this build lacks.
  return ERROR_MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** Describes any rejection in the user's words. */
export function getErrorMessage(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) {
    return getErrorCodeMessage(apiError.code);
  }
  if (isConnectionError(error)) {
    return 'Can’t reach the server. Check your connection and try again.';
  }
  if (error instanceof StorageError) {
    return 'Not saved. Free up storage on this phone and try again.';
  }
  return UNEXPECTED_ERROR_MESSAGE;
}
