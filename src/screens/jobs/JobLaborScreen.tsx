import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { JobLabor } from './components/JobLabor';
import type { JobScreenProps } from './routes';

export function JobLaborScreen({ route }: JobScreenProps<'JobLabor'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>{loadedJob => <JobLabor {...loadedJob} />}</JobLoader>
  );
}
