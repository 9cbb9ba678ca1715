import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import type { ScreenProps } from '../ScreenProps';
import { JobPhotos } from './components/JobPhotos';

export function JobPhotosScreen({ route }: ScreenProps<'JobPhotos'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>{loadedJob => <JobPhotos {...loadedJob} />}</JobLoader>
  );
}
