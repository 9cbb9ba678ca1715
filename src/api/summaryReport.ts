import type { ApiClient } from './client';
import { getResponseBody } from './responses';
import type { operations, SummaryReport } from './schema';

export type SummaryReportParameters = operations['getSummaryReport']['parameters']['query'];

export async function fetchSummaryReport(
  client: ApiClient,
  parameters: SummaryReportParameters,
): Promise<SummaryReport> {
  const response = await client.get<SummaryReport>('/reports/summary', { params: parameters });
  return getResponseBody(response, 'completedCount');
}
