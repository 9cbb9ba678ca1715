import { Text } from '@mantine/core';
import { ListChecks, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { TemplateListItem } from '../../../../src/api/schema';
import { DataTable, DialogButton, Page, type Column } from '../../components';
import { TemplateActions } from './components/TemplateActions';
import { TemplateDialog } from './components/TemplateDialog';

const COLUMNS: Column<TemplateListItem>[] = [
  {
    header: 'Name',
    sort: 'name',
    width: '24%',
    getValue: template => template.name,
    render: template => <b>{template.name}</b>,
  },
  {
    header: 'Checklist',
    getValue: template => joinItems(template, '\n'),
    render: template => (
      <Text inherit c="dimmed" lineClamp={2}>
        {joinItems(template, ' · ')}
      </Text>
    ),
  },
  {
    header: 'Items',
    sort: 'itemCount',
    format: 'number',
    getValue: template => template.items.length,
  },
  {
    header: 'Machines',
    sort: 'machineCount',
    format: 'number',
    getValue: template => template.machineCount,
  },
  { header: 'Actions', render: template => <TemplateActions template={template} /> },
];

export function TemplateListScreen(): ReactNode {
  return (
    <Page
      title="PM templates"
      subtitle="The checklist that a technician works through for each type of service."
      actions={
        <DialogButton label="New template" variant="filled" leftSection={<Plus size={16} />}>
          {onClose => <TemplateDialog onClose={onClose} />}
        </DialogButton>
      }
    >
      <DataTable
        name="PM templates"
        path="/templates"
        columns={COLUMNS}
        defaultSort={{ sort: 'name', order: 'asc' }}
        searchPlaceholder="Template name"
        emptyState={{
          icon: ListChecks,
          title: 'No templates yet',
          description: 'Create one for each type of service, then schedule it on your machines.',
        }}
      />
    </Page>
  );
}

function joinItems(template: TemplateListItem, separator: string): string {
  return template.items.map(item => item.text).join(separator);
}
