import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import type { ScreenProps } from '../ScreenProps';
import { EditCallForm } from './components/EditCallForm';

export function EditCallScreen({ route }: ScreenProps<'EditCall'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job }) => job.type === 'call' && <EditCallForm call={job} />}
    </JobLoader>
  );
}
