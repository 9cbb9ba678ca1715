import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { QueryView } from '../../components';
import { useApiQuery } from '../../hooks';

/** Opens the setup checklist until the company has its first call. */
export function HomeRedirect(): ReactNode {
  const progressQuery = useApiQuery('/setup-progress');

  return (
    <QueryView query={progressQuery}>
      {({ hasCalls }) => <Navigate to={hasCalls ? '/dispatch' : '/setup'} replace />}
    </QueryView>
  );
}
