import type { ApiClient } from '../../../src/api/client';
import type { paths } from '../../../src/api/schema';

export const MAX_PAGE_SIZE = 5000;

interface JsonRoute<Body> {
  get: { responses: { 200: { content: { 'application/json': Body } } } };
}

type PathReturning<Body> = {
  [Path in keyof paths]: paths[Path] extends JsonRoute<Body> ? Path : never;
}[keyof paths];

export interface ListPage<Row> {
  items: Row[];
  totalCount: number;
}

export type JsonPath = PathReturning<unknown>;
export type ResponseBody<Path extends JsonPath> =
  paths[Path] extends JsonRoute<infer Body> ? Body : never;
export type QueryParams<Path extends JsonPath> = NonNullable<
  paths[Path]['get']['parameters']['query']
>;

export type ListPath = PathReturning<ListPage<unknown>>;
export type ListRow<Path extends ListPath> =
  ResponseBody<Path> extends ListPage<infer Row> ? Row : never;

export interface RequestParams<Query = object> {
  /** Replaces `{id}` in the path. */
  id?: string;
  query?: Query;
}

export function getRowId(row: unknown): string | undefined {
  return (row as { id?: string }).id;
}

export async function fetchJson<Body>(
  client: ApiClient,
  path: JsonPath,
  { id = '', query }: RequestParams,
  signal?: AbortSignal,
): Promise<Body> {
  const url = path.replace('{id}', encodeURIComponent(id));
  return (await client.get<Body>(url, { params: query, signal })).data;
}

/** Fetches every page of a list. A row that an insert pushes onto the next page appears once. */
export async function fetchAllRows<Row>(
  client: ApiClient,
  path: ListPath,
  { id, query }: RequestParams,
): Promise<Row[]> {
  const rowsById = new Map<string | Row, Row>();
  for (let page = 1; ; page += 1) {
    const { items, totalCount } = await fetchJson<ListPage<Row>>(client, path, {
      id,
      query: { ...query, page, pageSize: MAX_PAGE_SIZE },
    });
    for (const row of items) {
      rowsById.set(getRowId(row) ?? row, row);
    }
    if (page * MAX_PAGE_SIZE >= totalCount) {
      return [...rowsById.values()];
    }
  }
}
