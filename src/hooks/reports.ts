import { useCallback } from 'react';
import { fetchSummaryReport, type SummaryReportParameters } from '../api/summaryReport';
import { summaryReportReceived, type SummaryReportResult } from '../redux/reports/slice';
import { getServerInstant } from '../sync/session';
import { useAppSelector, useSession } from './context';
import { useRequest } from './useRequest';

interface SummaryReportState {
  /** After a failure this is the last result fetched, whose parameters can differ. */
  result: SummaryReportResult | null;
  isLoading: boolean;
  error: unknown;
  reloadReport(): void;
}

export function useSummaryReport({
  from,
  to,
  technicianId,
}: SummaryReportParameters): SummaryReportState {
  const session = useSession();
  const loadReport = useCallback(async () => {
    const parameters = { from, to, technicianId };
    const report = await fetchSummaryReport(session.client, parameters);
    const fetchedResult = { parameters, report, fetchedAt: getServerInstant(session) };
    session.store.dispatch(summaryReportReceived(fetchedResult));
    return fetchedResult;
  }, [session, from, to, technicianId]);
  const { result, isLoading, error, repeatRequest } = useRequest(loadReport);

  const cachedResult = useAppSelector(state => state.reports.lastSummary);
  const isCacheMatch =
    cachedResult?.parameters.from === from &&
    cachedResult.parameters.to === to &&
    cachedResult.parameters.technicianId === technicianId;
  return {
    result: result ?? (error || isCacheMatch ? cachedResult : null),
    isLoading,
    error,
    reloadReport: repeatRequest,
  };
}
