import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import type { ScreenProps } from '../ScreenProps';
import { JobLabor } from './components/JobLabor';

export function JobLaborScreen({ route }: ScreenProps<'JobLabor'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>{loadedJob => <JobLabor {...loadedJob} />}</JobLoader>
  );
}
