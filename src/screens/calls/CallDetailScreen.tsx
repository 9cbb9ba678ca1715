import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { CallDetail } from './components/CallDetail';
import type { CallScreenProps } from './routes';

export function CallDetailScreen({ route }: CallScreenProps<'CallDetail'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, ...access }) => job.type === 'call' && <CallDetail job={job} {...access} />}
    </JobLoader>
  );
}
