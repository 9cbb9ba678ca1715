import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { TechnicianChip } from '../../components/jobs';
import { UnsyncedBadge } from '../../components/sync';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScrollBody,
  TitleHeader,
  WrapRow,
} from '../../components/ui';
import { getErrorMessage } from '../../domain/errorMessages';
import { useCompanyDate, useSummaryReport } from '../../hooks';
import { LoadCard } from './components/LoadCard';
import { RangeChip } from './components/RangeChip';
import { RepeatMachinesCard } from './components/RepeatMachinesCard';
import { ReportCaption } from './components/ReportCaption';
import { ReportFigures } from './components/ReportFigures';
import { getPresetRange, type DateRange, type RangePreset } from '../../domain/dateRanges';

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const companyDate = useCompanyDate();
  const [selection, setSelection] = useState<RangePreset | DateRange>('last30Days');
  const [technicianId, setTechnicianId] = useState<string | null>(null);
  const range = typeof selection === 'string' ? getPresetRange(selection, companyDate) : selection;
  const { result, isLoading, error, reloadReport } = useSummaryReport({
    ...range,
    technicianId: technicianId ?? undefined,
  });

  // A tab stays mounted, so its figures would otherwise date from the first visit.
  useEffect(() => navigation.addListener('focus', reloadReport), [navigation, reloadReport]);

  return (
    <Screen>
      <TitleHeader title="Reports" trailing={<UnsyncedBadge />} />
      <ScrollBody refreshControl={<RefreshControl refreshing={false} onRefresh={reloadReport} />}>
        <WrapRow>
          <RangeChip
            value={typeof selection === 'string' ? selection : 'custom'}
            range={range}
            onChange={setSelection}
          />
          <TechnicianChip value={technicianId} onChange={setTechnicianId} />
        </WrapRow>
        {result && (
          <>
            <ReportCaption result={result} isLoading={isLoading} isStale={error !== null} />
            <ReportFigures report={result.report} />
            <LoadCard loads={result.report.technicianLoad} />
            <RepeatMachinesCard report={result.report} />
          </>
        )}
        {!result && isLoading && <ListSkeleton />}
        {!result && !isLoading && (
          <EmptyState
            icon={CloudOff}
            title="Report not loaded"
            message={getErrorMessage(error)}
            action={{ label: 'Try again', onPress: reloadReport }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
