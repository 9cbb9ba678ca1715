import { Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../errors/describeError';

const SEARCH_DELAY_MS = 150;

export const PICKER_PAGE_SIZE = 20;

export type PickerProps = Omit<SelectProps, 'data'>;

interface Props extends PickerProps {
  /** The search text that `options` answers. */
  search: string;
  searchQuery: UseQueryResult;
  options: ComboboxItem[];
  selectedOption: ComboboxItem | undefined;
  onSearch(search: string): void;
}

/** A Select whose options are searched on the server. */
export function RecordPicker({
  search,
  searchQuery,
  options,
  selectedOption,
  onSearch,
  ...selectProps
}: Props): ReactNode {
  const [typedSearch, setTypedSearch] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  // Options for earlier text are hidden, so that a fast typist cannot choose one.
  const isSearching = typedSearch !== search || searchQuery.isPending;
  const isSelectedMissing =
    selectedOption && !options.some(option => option.value === selectedOption.value);

  function handleSearchChange(text: string): void {
    const isLabel = [...options, selectedOption].some(
      option => option?.label === text && option.value === selectProps.value,
    );
    const nextSearch = isLabel ? '' : text;
    setTypedSearch(nextSearch);
    scheduleSearch(nextSearch);
  }

  function getEmptyMessage(): string {
    if (isSearching) {
      return 'Searching…';
    }
    return searchQuery.isError ? describeError(searchQuery.error) : 'No matches';
  }

  return (
    <Select
      searchable
      openOnFocus={false}
      clearable={!selectProps.required}
      maxLength={200}
      {...selectProps}
      data={isSelectedMissing ? [selectedOption, ...options] : options}
      filter={() => (isSearching ? [] : options)}
      nothingFoundMessage={getEmptyMessage()}
      onSearchChange={handleSearchChange}
    />
  );
}
