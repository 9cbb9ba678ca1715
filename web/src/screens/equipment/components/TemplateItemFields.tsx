import { ActionIcon, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { useState, type ClipboardEvent, type KeyboardEvent, type ReactNode } from 'react';
import type { TemplateItem } from '../../../../../src/api/schema';
import { createItem, removeBlankItems, type TemplateValues } from '../templateValues';
import classes from './TemplateItemFields.module.css';

const ICON_BUTTON_PROPS = {
  variant: 'subtle',
  color: 'gray',
  size: 'input-sm',
  className: classes.itemButton,
} as const;

interface Props {
  form: UseFormReturnType<TemplateValues>;
}

export function TemplateItemFields({ form }: Props): ReactNode {
  const [focusedItemId, setFocusedItemId] = useState('');
  const { items } = form.values;

  function spliceItems(index: number, removedCount: number, newItems: TemplateItem[]): void {
    form.setFieldValue('items', items.toSpliced(index, removedCount, ...newItems));
    form.clearErrors();
    setFocusedItemId(newItems.at(-1)!.id);
  }

  function handleKeyDown(event: KeyboardEvent, index: number): void {
    if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
      event.preventDefault();
      spliceItems(index + 1, 0, [createItem()]);
    }
  }

  function handlePaste(event: ClipboardEvent, index: number): void {
    const lines = event.clipboardData.getData('text').split('\n');
    const pastedItems = removeBlankItems(lines.map(line => createItem(line.trim())));
    if (pastedItems.length > 1) {
      event.preventDefault();
      spliceItems(index, 1, removeBlankItems([items[index], ...pastedItems]));
    }
  }

  return (
    <Stack gap={6}>
      <div>
        <Title order={3}>Checklist</Title>
        <Text size="xs" c="dimmed">
          Press Enter for the next item, or paste a list with one item on each line.
        </Text>
      </div>
      {items.map((item, index) => (
        <Group key={item.id} gap={2} align="flex-start" wrap="nowrap">
          <TextInput
            flex={1}
            mr={4}
            aria-label={`Item ${index + 1}`}
            leftSection={<Text size="xs">{index + 1}</Text>}
            autoFocus={item.id === focusedItemId}
            onKeyDown={event => handleKeyDown(event, index)}
            onPaste={event => handlePaste(event, index)}
            {...form.getInputProps(`items.${index}.text`)}
          />
          <ActionIcon
            {...ICON_BUTTON_PROPS}
            aria-label={`Move item ${index + 1} up`}
            disabled={index === 0}
            onClick={() => form.reorderListItem('items', { from: index, to: index - 1 })}
          >
            <ArrowUp size={16} />
          </ActionIcon>
          <ActionIcon
            {...ICON_BUTTON_PROPS}
            aria-label={`Move item ${index + 1} down`}
            disabled={index === items.length - 1}
            onClick={() => form.reorderListItem('items', { from: index, to: index + 1 })}
          >
            <ArrowDown size={16} />
          </ActionIcon>
          <ActionIcon
            {...ICON_BUTTON_PROPS}
            aria-label={`Remove item ${index + 1}`}
            disabled={items.length === 1}
            onClick={() => form.removeListItem('items', index)}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Button
        variant="light"
        size="xs"
        w="fit-content"
        leftSection={<Plus size={14} />}
        onClick={() => spliceItems(items.length, 0, [createItem()])}
      >
        Add item
      </Button>
    </Stack>
  );
}
