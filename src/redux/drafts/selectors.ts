import { selectJob } from '../records/jobSelectors';
import type { RootState } from '../rootReducer';

/** Selects a call's findings, including text that is not yet queued. */
export function selectFindingsText(state: RootState, jobId: string): string {
  const draft = state.drafts.operations[jobId];
  if (draft?.op === 'saveFindings') {
    return draft.payload.findings;
  }
  const job = selectJob(state, jobId);
  return job?.type === 'call' ? job.findings : '';
}

/** Selects a checklist item's note, including text that is not yet queued. */
export function selectChecklistNoteText(state: RootState, jobId: string, itemId: string): string {
  const draft = state.drafts.operations[itemId];
  if (draft?.op === 'answerChecklistItem') {
    return draft.payload.note;
  }
  const job = selectJob(state, jobId);
  const checklist = job?.type === 'pm' ? job.checklist : [];
  return checklist.find(item => item.id === itemId)?.note ?? '';
}
