import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchJson,
  type JsonPath,
  type QueryParams,
  type RequestParams,
  type ResponseBody,
} from '../api/requests';
import { useSession } from './useSession';

/** Prefixes the key of every query that a write or a `sync_required` message invalidates. */
export const API_QUERY_KEY = 'api';

interface Options<Path extends JsonPath> extends RequestParams<QueryParams<Path>> {
  enabled?: boolean;
  /** Keeps the previous parameters' data on screen while the next is loading. */
  keepsPreviousData?: boolean;
}

export function useApiQuery<Path extends JsonPath>(
  path: Path,
  { enabled, keepsPreviousData, ...params }: Options<Path> = {},
): UseQueryResult<ResponseBody<Path>> {
  const { client } = useSession();
  return useQuery<ResponseBody<Path>>({
    queryKey: [API_QUERY_KEY, path, params],
    queryFn: ({ signal }) => fetchJson(client, path, params, signal),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
