import type { ComboboxItem } from '@mantine/core';

/** Converts a map from values to labels into the options of a Select. */
export function buildOptions(labels: Record<string, string>): ComboboxItem[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
