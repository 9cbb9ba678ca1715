import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobDetail, JobNoteKind } from '../../../../../../src/api/schema';
import { Section } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { getJobRecord } from '../../jobDetail';
import { UserText } from '../UserText';

const NOTE_KIND_LABELS: Record<JobNoteKind, string> = {
  conflict: 'Kept from a conflicting change',
  follow_up: 'Failed PM item',
};

interface Props {
  detail: JobDetail;
}

export function NotesSection({ detail }: Props): ReactNode {
  const { formatDateTime } = useFormatters();
  const { notes } = getJobRecord(detail);

  return (
    notes.length > 0 && (
      <Section title="Notes">
        <Stack gap="sm">
          {notes.map(note => (
            <div key={note.id}>
              <UserText>{note.text}</UserText>
              <Text size="xs" c="dimmed">
                {NOTE_KIND_LABELS[note.kind]} · {detail.userNames[note.authorId]} ·{' '}
                {formatDateTime(note.createdAt)}
              </Text>
            </div>
          ))}
        </Stack>
      </Section>
    )
  );
}
