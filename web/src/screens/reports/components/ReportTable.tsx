import { ChartColumn } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import type { ListPath } from '../../../api/requests';
import { DataTable } from '../../../components';

type TableProps<Path extends ListPath> = ComponentProps<typeof DataTable<Path>>;

interface Props<Path extends ListPath> extends Omit<TableProps<Path>, 'emptyState'> {
  /** Such as "No calls". */
  emptyTitle: string;
}

/** The records behind a report's figures, newest or largest first. */
export function ReportTable<Path extends ListPath>({
  emptyTitle,
  query,
  ...tableProps
}: Props<Path>): ReactNode {
  return (
    <DataTable
      hasTitle
      {...tableProps}
      query={tableProps.defaultSort ? query : { ...query!, order: 'desc' }}
      emptyState={{
        icon: ChartColumn,
        title: `${emptyTitle} in this date range`,
        description: 'Choose a longer range to see earlier work.',
      }}
    />
  );
}
