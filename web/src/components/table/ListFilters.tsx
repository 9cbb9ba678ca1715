import type { ReactNode } from 'react';
import { FilterControl, type Filter } from './FilterControl';
import { SearchInput } from './SearchInput';
import type { ListState } from './useListState';

interface Props {
  name: string;
  searchPlaceholder?: string;
  filters: Filter[];
  list: ListState;
}

export function ListFilters({ name, searchPlaceholder, filters, list }: Props): ReactNode {
  return (
    <>
      {searchPlaceholder && (
        <SearchInput
          label={`Search ${name.toLowerCase()}`}
          placeholder={searchPlaceholder}
          value={list.search}
          onChange={search => list.setFilter('search', search)}
        />
      )}
      {filters.map(filter => (
        <FilterControl
          key={filter.param}
          filter={filter}
          value={list.filterValues[filter.param] ?? null}
          onChange={value => list.setFilter(filter.param, value)}
        />
      ))}
    </>
  );
}
