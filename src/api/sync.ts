import type { ApiClient } from './client';
import { getResponseBody } from './responses';
import type { SyncPage } from './schema';

/** A null `cursor` begins a first pull. */
export async function fetchSyncPage(client: ApiClient, cursor: string | null): Promise<SyncPage> {
  const response = await client.get<SyncPage>('/sync', { params: { since: cursor } });
  return getResponseBody(response, 'changes');
}
