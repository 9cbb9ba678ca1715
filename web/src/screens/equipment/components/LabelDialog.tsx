import { Button, Group, Radio, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { LabelSheet } from '../../../../../src/api/schema';
import { Dialog, DownloadButton } from '../../../components';
import { formatCount } from '../../../utils/formatters';

interface Props {
  machineIds: string[];
  onClose(): void;
}

export function LabelDialog({ machineIds, onClose }: Props): ReactNode {
  const [sheet, setSheet] = useState<LabelSheet>('letter');

  return (
    <Dialog title={`Print ${formatCount(machineIds.length, 'label')}`} onClose={onClose}>
      <Stack>
        <Text>
          Technicians scan a label’s QR code to open its machine. Print at actual size, on
          weatherproof labels.
        </Text>
        <Radio.Group label="Label sheet" value={sheet} onChange={setSheet}>
          <Stack gap="xs" mt="xs">
            <Radio
              value="letter"
              label="US Letter"
              description="10 labels of 4 × 2 in (Avery 5163)"
              data-autofocus
            />
            <Radio value="a4" label="A4" description="14 labels of 99.1 × 38.1 mm (Avery L7163)" />
          </Stack>
        </Radio.Group>
        <Group gap="xs" mt="xs" justify="flex-end">
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
          <DownloadButton
            variant="filled"
            request={{ method: 'POST', url: '/unit-labels', data: { machineIds, sheet } }}
            fileName="unit-labels.pdf"
          >
            Download PDF
          </DownloadButton>
        </Group>
      </Stack>
    </Dialog>
  );
}
