import { TextInput } from '@mantine/core';
import { useDebouncedCallback, useHotkeys } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';

const SEARCH_DELAY_MS = 200;

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

/** Reports its text once typing pauses. The / key focuses it. */
export function SearchInput({ label, placeholder, value, onChange }: Props): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const scheduleChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);
  useHotkeys([['/', () => inputRef.current?.focus()]]);
  if (draft === value) {
    setDraft(null);
  }

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={label}
      placeholder={placeholder}
      leftSection={<Search size={16} />}
      maxLength={200}
      flex="1 1 13rem"
      maw="22rem"
      value={draft ?? value}
      onChange={event => {
        setDraft(event.currentTarget.value);
        scheduleChange(event.currentTarget.value);
      }}
    />
  );
}
