import { Button, Group, Menu, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { TemplateListItem } from '../../../../../src/api/schema';
import { ActionMenu, ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { TemplateDialog } from './TemplateDialog';

interface Props {
  template: TemplateListItem;
}

export function TemplateActions({ template }: Props): ReactNode {
  const { id, name, items, machineCount } = template;
  const [dialog, setDialog] = useState<'edit' | 'duplicate' | 'archive' | null>(null);
  const archiveTemplate = useOperation('archiveTemplate');
  const closeDialog = (): void => setDialog(null);

  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <Button
        variant="subtle"
        size="compact-sm"
        aria-label={`Edit ${name}`}
        onClick={() => setDialog('edit')}
      >
        Edit
      </Button>
      <ActionMenu label={`Actions for ${name}`}>
        <Menu.Item onClick={() => setDialog('duplicate')}>Duplicate</Menu.Item>
        <Menu.Item color="red" disabled={machineCount > 0} onClick={() => setDialog('archive')}>
          {machineCount > 0 ? 'Can’t archive while scheduled' : 'Archive'}
        </Menu.Item>
      </ActionMenu>
      {dialog === 'edit' && (
        <TemplateDialog template={template} initialValues={{ name, items }} onClose={closeDialog} />
      )}
      {dialog === 'duplicate' && (
        <TemplateDialog initialValues={{ name: `${name} copy`, items }} onClose={closeDialog} />
      )}
      {dialog === 'archive' && (
        <ConfirmationDialog
          title={`Archive ${name}?`}
          submitLabel="Archive template"
          isDestructive
          onSubmit={() =>
            archiveTemplate.send({ templateId: id }, { successMessage: 'Template archived' })
          }
          onClose={closeDialog}
        >
          <Text>It can no longer be scheduled. Past PM jobs keep their checklists.</Text>
        </ConfirmationDialog>
      )}
    </Group>
  );
}
