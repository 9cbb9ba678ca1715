import type { ApiClient } from './client';
import { getResponseBody } from './responses';
import type { HistoryPage, ReadingPage } from './schema';

export async function fetchHistoryPage(
  client: ApiClient,
  machineId: string,
  cursor: string | null,
): Promise<HistoryPage> {
  const response = await client.get<HistoryPage>(`/machines/${machineId}/history`, {
    params: { cursor },
  });
  return getResponseBody(response, 'calls');
}

export async function fetchReadingPage(
  client: ApiClient,
  machineId: string,
  cursor: string | null,
): Promise<ReadingPage> {
  const response = await client.get<ReadingPage>(`/machines/${machineId}/readings`, {
    params: { cursor },
  });
  return getResponseBody(response, 'readings');
}
