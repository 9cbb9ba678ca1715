import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import type { LaborEntry } from '../../../api/schema';
import { SummaryRow } from '../../../components/jobs';
import { formatMinutes } from '../../../domain/formatMinutes';
import { useSyncMarker, useUser } from '../../../hooks';
import { formatDateTime, formatTimeOfDay } from '../../../utils/formatTime';

interface Props {
  entry: LaborEntry;
  onPress?: () => void;
}

export function LaborEntryRow({ entry, onPress }: Props): ReactElement {
  const user = useUser(entry.userId);
  const syncMarker = useSyncMarker(entry.id);

  return (
    <SummaryRow
      label={user?.name ?? 'Technician'}
      description={formatRange(entry)}
      value={entry.endAt ? formatMinutes(entry.minutes) : 'Running'}
      syncMarker={syncMarker}
      onPress={onPress}
    />
  );
}

function formatRange({ startAt, endAt }: LaborEntry): string {
  if (endAt === null) {
    return `Since ${formatDateTime(startAt)}`;
  }
  const formatEnd = isSameDay(startAt, endAt) ? formatTimeOfDay : formatDateTime;
  return `${formatDateTime(startAt)} – ${formatEnd(endAt)}`;
}
