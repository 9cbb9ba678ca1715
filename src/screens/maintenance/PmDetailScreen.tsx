import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import type { ScreenProps } from '../ScreenProps';
import { PmDetail } from './components/PmDetail';

export function PmDetailScreen({ route }: ScreenProps<'PmDetail'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, ...access }) => job.type === 'pm' && <PmDetail job={job} {...access} />}
    </JobLoader>
  );
}
