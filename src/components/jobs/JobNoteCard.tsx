import type { ReactElement } from 'react';
import type { JobNote, JobNoteKind } from '../../api/schema';
import { useUser } from '../../hooks';
import { formatDateTime } from '../../utils/formatTime';
import { AppText, Card } from '../ui';

const NOTE_TITLES: Record<JobNoteKind, string> = {
  conflict: 'Kept as a note',
  follow_up: 'From the PM checklist',
};

interface Props {
  note: JobNote;
}

export function JobNoteCard({ note }: Props): ReactElement {
  const author = useUser(note.authorId);

  return (
    <Card title={NOTE_TITLES[note.kind]}>
      <AppText selectable>{note.text}</AppText>
      <AppText variant="detail" color="textSecondary">
        {author?.name} · {formatDateTime(note.createdAt)}
      </AppText>
    </Card>
  );
}
