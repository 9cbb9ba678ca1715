import { ActionIcon, Button, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';

// Aligns the remove button with the inputs below their labels.
const LABEL_HEIGHT = 26;

interface Props {
  title: string;
  description: string;
  /** Names one row, such as "contact". */
  noun: string;
  rowIds: string[];
  renderInputs(index: number, isNew: boolean): ReactNode;
  onAdd(id: string): void;
  onRemove(index: number): void;
}

/** An editable list whose rows have three inputs. */
export function FieldRows({
  title,
  description,
  noun,
  rowIds,
  renderInputs,
  onAdd,
  onRemove,
}: Props): ReactNode {
  const [newRowId, setNewRowId] = useState('');

  function addRow(): void {
    const id = generateUuid();
    setNewRowId(id);
    onAdd(id);
  }

  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <div>
          <Title order={3}>{title}</Title>
          <Text size="xs" c="dimmed">
            {description}
          </Text>
        </div>
        <Button variant="light" size="xs" leftSection={<Plus size={14} />} onClick={addRow}>
          Add {noun}
        </Button>
      </Group>
      {rowIds.map((id, index) => (
        <Group
          key={id}
          role="group"
          aria-label={`${noun} ${index + 1}`}
          gap="xs"
          align="flex-start"
          wrap="nowrap"
        >
          <SimpleGrid cols={3} spacing="xs" flex={1}>
            {renderInputs(index, id === newRowId)}
          </SimpleGrid>
          <ActionIcon
            variant="subtle"
            color="gray"
            size="input-sm"
            mt={LABEL_HEIGHT}
            aria-label={`Remove ${noun} ${index + 1}`}
            onClick={() => onRemove(index)}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      ))}
    </Stack>
  );
}
