import { useUrlParams } from '../../hooks';
import type { SortState } from './columns';
import type { Filter } from './FilterControl';

interface Options {
  filters: Filter[];
  sortKeys: (string | undefined)[];
  defaultSort?: SortState;
  urlPrefix?: string;
}

export interface ListState {
  search: string;
  filterValues: Record<string, string | undefined>;
  sortState?: SortState;
  page: number;
  isFiltered: boolean;
  setFilter(param: string, value: string | null): void;
  clearFilters(): void;
  setSort(sortState: SortState): void;
  setPage(page: number): void;
}

/** Keeps a list's search, filters, sort and page in the URL. Any other change returns to page 1. */
export function useListState({ filters, sortKeys, defaultSort, urlPrefix }: Options): ListState {
  const { getParam, setParams } = useUrlParams(urlPrefix);
  const filterParams = ['search', ...filters.map(filter => filter.param)];
  const sort = getParam('sort');
  const page = Number(getParam('page'));

  return {
    search: getParam('search') ?? '',
    filterValues: Object.fromEntries(
      filters.map(({ param, defaultValue }) => [param, getParam(param) ?? defaultValue]),
    ),
    sortState:
      sort && sortKeys.includes(sort)
        ? { sort, order: getParam('order') === 'desc' ? 'desc' : 'asc' }
        : defaultSort,
    page: Number.isInteger(page) && page > 1 ? page : 1,
    isFiltered: filterParams.some(getParam),
    setFilter(param, value) {
      const isDefault = filters.some(
        filter => filter.param === param && filter.defaultValue === value,
      );
      setParams({ [param]: isDefault ? null : value, page: null });
    },
    clearFilters: () =>
      setParams(Object.fromEntries([...filterParams, 'page'].map(param => [param, null]))),
    setSort: sortState => setParams({ ...sortState, page: null }),
    setPage: nextPage => setParams({ page: nextPage > 1 ? String(nextPage) : null }),
  };
}
