import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import type { ScreenProps } from '../ScreenProps';
import { CallDetail } from './components/CallDetail';

export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, ...access }) => job.type === 'call' && <CallDetail job={job} {...access} />}
    </JobLoader>
  );
}
