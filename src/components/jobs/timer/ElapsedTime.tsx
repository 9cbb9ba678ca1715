import { millisecondsInSecond } from 'date-fns/constants';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatElapsedTime } from '../../../utils/formatTime';

interface Props {
  startAt: string;
}

/** Owns the tick, so that nothing else re-renders each second. Render it inside a text element. */
export function ElapsedTime({ startAt }: Props): string {
  return formatElapsedTime(startAt, useCurrentTime(millisecondsInSecond));
}
