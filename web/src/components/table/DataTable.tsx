import { Button, Group, Paper, Text, Title } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { formatDecimal } from '../../../../src/domain/numbers';
import {
  fetchAllRows,
  type ListPage,
  type ListPath,
  type ListRow,
  type QueryParams,
} from '../../api/requests';
import { useApiQuery, useSession } from '../../hooks';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import type { Column, SortState } from './columns';
import { ExportButton } from './ExportButton';
import type { Filter } from './FilterControl';
import { ListFilters } from './ListFilters';
import { PageControls } from './PageControls';
import classes from './Table.module.css';
import { TableGrid } from './TableGrid';
import { TableSkeleton } from './TableSkeleton';
import { useListState } from './useListState';
import { useRowSelection } from './useRowSelection';

const FULL_PAGE_SIZE = 50;
const SECTION_PAGE_SIZE = 10;

interface Props<Path extends ListPath> {
  /** Names the table and its CSV file, such as "Customers". */
  name: string;
  /** Shows `name` as a heading and fewer rows, for a table that is one section of a page. */
  hasTitle?: boolean;
  path: Path;
  /** Replaces `{id}` in `path`. */
  id?: string;
  /** Query parameters that the user cannot change. */
  query?: Partial<QueryParams<Path>>;
  columns: Column<ListRow<Path>>[];
  defaultSort?: SortState;
  /** Omit it for a list without search. */
  searchPlaceholder?: string;
  filters?: Filter[];
  emptyState: EmptyStateProps;
  /** Separates the URL parameters of two tables on one page. */
  urlPrefix?: string;
  /** Makes the first cell a link and the row clickable. */
  getRowPath?(row: ListRow<Path>): string;
  /** Adds checkboxes, and renders the actions for the selected rows. */
  renderSelectionActions?(rows: ListRow<Path>[], clearSelection: () => void): ReactNode;
}

/** A list that the server searches, sorts and pages, with its state in the URL. */
export function DataTable<Path extends ListPath>({
  name,
  hasTitle,
  path,
  id,
  query: fixedQuery,
  columns,
  defaultSort,
  searchPlaceholder,
  filters = [],
  emptyState,
  urlPrefix,
  getRowPath,
  renderSelectionActions,
}: Props<Path>): ReactNode {
  const { client } = useSession();
  const pageSize = hasTitle ? SECTION_PAGE_SIZE : FULL_PAGE_SIZE;
  const cardRef = useRef<HTMLDivElement>(null);
  const list = useListState({
    filters,
    sortKeys: columns.map(column => column.sort),
    defaultSort,
    urlPrefix,
  });
  const query = {
    search: list.search || undefined,
    ...list.filterValues,
    ...list.sortState,
    ...fixedQuery,
  };
  const pageQuery = useApiQuery(path, {
    id,
    query: { ...query, page: list.page, pageSize } as QueryParams<Path>,
    keepsPreviousData: true,
  });
  const page = pageQuery.data as ListPage<ListRow<Path>> | undefined;
  const selection = useRowSelection(page?.items ?? []);
  const hasRows = page !== undefined && page.totalCount > 0;

  function changePage(nextPage: number): void {
    list.setPage(nextPage);
    cardRef.current?.scrollIntoView();
  }

  function renderBody(): ReactNode {
    if (!page) {
      return pageQuery.isError ? (
        <ErrorState error={pageQuery.error} onRetry={pageQuery.refetch} />
      ) : (
        <TableSkeleton />
      );
    }
    if (hasRows) {
      return (
        <>
          <TableGrid
            name={name}
            columns={columns}
            rows={page.items}
            isStale={pageQuery.isPlaceholderData}
            sortState={list.sortState}
            selection={renderSelectionActions && selection}
            getRowPath={getRowPath}
            onSort={list.setSort}
          />
          {(!hasTitle || page.totalCount > page.items.length) && (
            <PageControls
              page={list.page}
              pageSize={pageSize}
              totalCount={page.totalCount}
              onChange={changePage}
            />
          )}
        </>
      );
    }
    if (pageQuery.isPlaceholderData) {
      return <TableSkeleton />;
    }
    return list.isFiltered ? (
      <EmptyState
        icon={SearchX}
        title="No matches"
        description="Try other words or fewer filters."
        action={
          <Button variant="light" onClick={list.clearFilters}>
            Clear search and filters
          </Button>
        }
      />
    ) : (
      <EmptyState {...emptyState} />
    );
  }

  return (
    <Paper ref={cardRef} component="section" withBorder className={classes.card}>
      <Group px="md" py="sm" gap="xs">
        {hasTitle && (
          <Title order={2} mr="xs">
            {name}
          </Title>
        )}
        <ListFilters
          name={name}
          searchPlaceholder={searchPlaceholder}
          filters={filters}
          list={list}
        />
        {hasRows && (
          <Group ml="auto">
            <ExportButton
              name={name}
              columns={columns}
              loadRows={() => fetchAllRows<ListRow<Path>>(client, path, { id, query })}
            />
          </Group>
        )}
      </Group>
      {selection.rows.length > 0 && (
        <Group px="md" py={8} gap="xs" className={classes.selectionBar}>
          <Text fw={700} mr="xs">
            {formatDecimal(selection.rows.length)} selected
          </Text>
          {renderSelectionActions?.(selection.rows, selection.clearSelection)}
          <Button variant="subtle" size="compact-sm" ml="auto" onClick={selection.clearSelection}>
            Clear selection
          </Button>
        </Group>
      )}
      {renderBody()}
    </Paper>
  );
}
