import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DownloadButton } from '../../../components';
import { VoidCreditNoteButton } from './VoidCreditNoteButton';

interface Props {
  creditNoteId: string;
  number: number;
  isVoided: boolean;
}

export function CreditNoteActions({ creditNoteId, number, isVoided }: Props): ReactNode {
  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <DownloadButton
        variant="subtle"
        size="compact-sm"
        request={{ url: `/credit-notes/${creditNoteId}/pdf` }}
        fileName={`credit-note-${number}.pdf`}
      >
        PDF
      </DownloadButton>
      {!isVoided && <VoidCreditNoteButton creditNoteId={creditNoteId} />}
    </Group>
  );
}
