import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { fetchAllRows, type ListRow } from '../../../api/requests';
import { ExportButton, QueryView, Section, type Column } from '../../../components';
import { useApiQuery, useSession } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';

type ExportPath = '/invoice-lines' | '/payment-entries' | '/credit-note-entries';

interface Props<Path extends ExportPath> {
  title: string;
  description: string;
  path: Path;
  period: { from: string; to: string };
  columns: Column<ListRow<Path>>[];
}

export function ExportSection<Path extends ExportPath>({
  title,
  description,
  path,
  period,
  columns,
}: Props<Path>): ReactNode {
  const { client } = useSession();
  const countQuery = useApiQuery<ExportPath>(path, {
    query: { ...period, pageSize: 1 },
    keepsPreviousData: true,
  });

  return (
    <Section title={title}>
      <QueryView query={countQuery}>
        {({ totalCount }) => (
          <Group gap="md">
            <Text c="dimmed" flex={1}>
              {description}
            </Text>
            <Text fw={700}>{formatCount(totalCount, 'row')}</Text>
            <ExportButton
              name={title}
              columns={columns}
              loadRows={() => fetchAllRows<ListRow<Path>>(client, path, { query: period })}
            />
          </Group>
        )}
      </QueryView>
    </Section>
  );
}
