import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { PmDetail } from './components/PmDetail';
import type { MaintenanceScreenProps } from './routes';

export function PmDetailScreen({ route }: MaintenanceScreenProps<'PmDetail'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, ...access }) => job.type === 'pm' && <PmDetail job={job} {...access} />}
    </JobLoader>
  );
}
