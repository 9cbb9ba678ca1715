import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SummaryReport } from '../../../api/schema';
import { formatDecimal } from '../../../domain/numbers';
import { theme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { countOpenJobs, formatRate, formatTurnaround } from '../../../domain/reportFigures';
import { FigureCard } from './FigureCard';

interface Props {
  report: SummaryReport;
}

export function ReportFigures({ report }: Props): ReactElement {
  const { completedCount, openCount, technicianLoad } = report;
  const assignedJobCount = technicianLoad.reduce((total, load) => total + countOpenJobs(load), 0);

  return (
    <View style={styles.grid}>
      <FigureCard
        label="Completion rate"
        value={formatRate(report.completionRate)}
        caption={`${completedCount} of ${formatCount(completedCount + openCount, 'call')}`}
      />
      <FigureCard
        label="Median turnaround"
        value={formatTurnaround(report.medianTurnaroundMinutes)}
        caption="Call to completion"
      />
      <FigureCard
        label="Repeat machines"
        value={formatDecimal(report.repeatMachineCount)}
        caption="2+ calls in 30 days"
      />
      <FigureCard
        label="Load"
        value={formatDecimal(assignedJobCount)}
        caption="Assigned jobs now"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
});
