import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { AppText, Banner } from '../../../components/ui';
import { useUser } from '../../../hooks';
import type { SummaryReportResult } from '../../../redux/reports/slice';
import { formatDate, formatDateTime } from '../../../utils/formatTime';

interface Props {
  result: SummaryReportResult;
  isLoading: boolean;
  /** The last request failed, so `result` can have other parameters than the filters show. */
  isStale: boolean;
}

export function ReportCaption({ result, isLoading, isStale }: Props): ReactElement {
  const { from, to, technicianId = null } = result.parameters;
  const technician = useUser(technicianId);
  const rangeText = `${formatDate(from)} – ${formatDate(to)}`;

  if (isStale) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={`Last result, from ${formatDateTime(result.fetchedAt)}`}
        message={`It covers ${rangeText} for ${technician?.name ?? 'all technicians'}, and updates when the server can be reached.`}
      />
    );
  }
  return (
    <AppText variant="detail" color="textSecondary">
      {isLoading ? `${rangeText} · Updating…` : rangeText}
    </AppText>
  );
}
