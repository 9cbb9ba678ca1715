import type { ReactNode } from 'react';
import type { JsonPath, QueryParams, ResponseBody } from '../../../api/requests';
import { QueryView } from '../../../components';
import { useApiQuery } from '../../../hooks';

interface Props<Path extends JsonPath> {
  path: Path;
  query: QueryParams<Path>;
  children(report: ResponseBody<Path>): ReactNode;
}

/** Fetches a report where it is rendered, so that an invalid date range sends no request. */
export function ReportQuery<Path extends JsonPath>({
  path,
  query,
  children,
}: Props<Path>): ReactNode {
  return <QueryView query={useApiQuery(path, { query })}>{children}</QueryView>;
}
