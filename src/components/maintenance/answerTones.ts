import type { ChecklistAnswer } from '../../api/schema';
import type { Tone } from '../../theme';

export const ANSWER_TONES: Record<ChecklistAnswer, Tone> = {
  pass: 'success',
  fail: 'danger',
  na: 'neutral',
};
