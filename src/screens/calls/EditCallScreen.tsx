import type { ReactElement } from 'react';
import { JobLoader } from '../../components/jobs';
import { EditCallForm } from './components/EditCallForm';
import type { CallScreenProps } from './routes';

export function EditCallScreen({ route }: CallScreenProps<'EditCall'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job }) => job.type === 'call' && <EditCallForm call={job} />}
    </JobLoader>
  );
}
