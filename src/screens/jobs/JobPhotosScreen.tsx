import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { JobPhotos } from './components/JobPhotos';
import type { JobScreenProps } from './routes';

export function JobPhotosScreen({ route }: JobScreenProps<'JobPhotos'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>{loadedJob => <JobPhotos {...loadedJob} />}</JobLoader>
  );
}
