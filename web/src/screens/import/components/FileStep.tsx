import { Alert, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ImportKind } from '../../../../../src/api/schema';
import { Section } from '../../../components';
import { describeError } from '../../../errors/describeError';
import { KINDS } from '../kinds';
import { FileError, readSheets, type Sheet } from '../parsing/readSheets';
import { FileDropZone } from './FileDropZone';
import classes from './Import.module.css';

export interface ChosenFile {
  kind: ImportKind;
  name: string;
  sheets: Sheet[];
}

interface Props {
  kind: ImportKind;
  onKindChange(kind: ImportKind): void;
  onRead(file: ChosenFile): void;
}

export function FileStep({ kind, onKindChange, onRead }: Props): ReactNode {
  const { fields } = KINDS[kind];
  const {
    mutate: readFile,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (file: File) =>
      onRead({ kind, name: file.name, sheets: await readSheets(file, fields) }),
  });
  const listLabels = (isRequired: boolean): string =>
    fields
      .filter(field => Boolean(field.isRequired) === isRequired)
      .map(field => field.label)
      .join(', ');

  return (
    <>
      <Section title="What are you importing?">
        <Radio.Group aria-label="What are you importing?" value={kind} onChange={onKindChange}>
          <SimpleGrid cols={{ base: 2, lg: 4 }} spacing="xs">
            {Object.entries(KINDS).map(([value, { title, description }]) => (
              <Radio.Card key={value} value={value} className={classes.kindCard}>
                <Radio.Indicator size="xs" mt={2} />
                <div>
                  <Text fw={700}>{title}</Text>
                  <Text size="xs" c="dimmed">
                    {description}
                  </Text>
                </div>
              </Radio.Card>
            ))}
          </SimpleGrid>
        </Radio.Group>
      </Section>
      <Section title="Your file">
        <Stack gap="sm">
          {error && (
            <Alert color="red" icon={<CircleAlert size={18} />}>
              {error instanceof FileError ? error.message : describeError(error)}
            </Alert>
          )}
          <FileDropZone isReading={isPending} onChoose={readFile} />
          <div>
            <Text>
              <b>Needs:</b> {listLabels(true)}
            </Text>
            <Text>
              <b>Can also have:</b> {listLabels(false)}
            </Text>
            <Text c="dimmed" mt={4}>
              Your columns can have other names, in any order. You match them next.
            </Text>
          </div>
        </Stack>
      </Section>
    </>
  );
}
