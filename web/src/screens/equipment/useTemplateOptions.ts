import type { ComboboxItem } from '@mantine/core';
import { MAX_PAGE_SIZE } from '../../api/requests';
import { useApiQuery } from '../../hooks';

/** Returns undefined until the templates have loaded. */
export function useTemplateOptions(): ComboboxItem[] | undefined {
  const { data } = useApiQuery('/templates', { query: { pageSize: MAX_PAGE_SIZE } });
  return data?.items.map(template => ({ value: template.id, label: template.name }));
}
