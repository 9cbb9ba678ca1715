import type { ChecklistAnswer, ChecklistResult } from '../api/schema';
import { selectChecklistNoteText, selectFindingsText } from '../redux/drafts/selectors';
import { changeDraft, queueDrafts, saveOperation } from '../sync/saveOperation';
import { useAppSelector, useSession } from './context';

/** Text that survives a restart. Any save, and leaving the app, also queue it. */
interface TextDraft {
  text: string;
  setText(text: string): void;
  /** Queues the text. Call it on blur. */
  saveText(): Promise<void>;
}

interface ChecklistItemDraft extends TextDraft {
  saveResult(result: ChecklistAnswer | null): Promise<void>;
}

export function useFindingsDraft(jobId: string): TextDraft {
  const session = useSession();
  return {
    text: useAppSelector(state => selectFindingsText(state, jobId)),
    setText: findings =>
      changeDraft(session, jobId, { op: 'saveFindings', payload: { jobId, findings } }),
    saveText: () => queueDrafts(session),
  };
}

export function useChecklistItemDraft(item: ChecklistResult): ChecklistItemDraft {
  const session = useSession();
  const ids = { jobId: item.pmJobId, itemId: item.id };
  const text = useAppSelector(state => selectChecklistNoteText(state, item.pmJobId, item.id));
  return {
    text,
    setText: note =>
      changeDraft(session, item.id, {
        op: 'answerChecklistItem',
        payload: { ...ids, result: item.result, note },
      }),
    saveText: () => queueDrafts(session),
    saveResult: result =>
      saveOperation(session, {
        op: 'answerChecklistItem',
        payload: { ...ids, result, note: text },
      }),
  };
}
