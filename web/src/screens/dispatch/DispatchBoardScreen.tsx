import { Group, Pagination, SegmentedControl } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Page, QueryView, SearchInput } from '../../components';
import { useApiQuery, useUrlParams } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { Board } from './components/board/Board';
import { NewCallButton } from './components/NewCallButton';
import { JOB_TYPE_LABELS } from './jobLabels';

const COLUMNS_PER_PAGE = 20;
const CLOCK_INTERVAL_MS = 60_000;
const TYPE_OPTIONS = [{ value: 'all', label: 'All work' }, ...buildOptions(JOB_TYPE_LABELS)];

export function DispatchBoardScreen(): ReactNode {
  const { getParam, setParams } = useUrlParams();
  const search = getParam('search') ?? '';
  const type = (['call', 'pm'] as const).find(jobType => jobType === getParam('type'));
  const page = Math.max(1, Math.trunc(Number(getParam('page'))) || 1);
  const boardQuery = useApiQuery('/dispatch-board', {
    query: { search, type, page, pageSize: COLUMNS_PER_PAGE },
    keepsPreviousData: true,
  });
  const [tickTime, setTickTime] = useState(Date.now);
  useInterval(() => setTickTime(Date.now()), CLOCK_INTERVAL_MS, { autoInvoke: true });

  return (
    <Page title="Dispatch board" actions={<NewCallButton />}>
      <Group gap="xs">
        <SegmentedControl
          aria-label="Job type"
          data={TYPE_OPTIONS}
          value={type ?? 'all'}
          onChange={value => setParams({ type: value === 'all' ? null : value })}
        />
        <SearchInput
          label="Search technicians"
          placeholder="Technician"
          value={search}
          onChange={value => setParams({ search: value, page: null })}
        />
        <Pagination
          ml="auto"
          size="sm"
          hideWithOnePage
          withControls={false}
          total={Math.max(page, Math.ceil((boardQuery.data?.totalCount ?? 0) / COLUMNS_PER_PAGE))}
          value={page}
          onChange={value => setParams({ page: String(value) })}
          getItemProps={itemPage => ({ 'aria-label': `Technicians, page ${itemPage}` })}
        />
      </Group>
      <QueryView query={boardQuery}>
        {board => (
          <Board
            board={board}
            now={Math.max(tickTime, boardQuery.dataUpdatedAt)}
            isSearched={search !== ''}
          />
        )}
      </QueryView>
    </Page>
  );
}
