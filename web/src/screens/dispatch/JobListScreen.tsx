import type { ReactNode } from 'react';
import { Page } from '../../components';
import { JobTable } from './components/JobTable';
import { NewCallButton } from './components/NewCallButton';

export function JobListScreen(): ReactNode {
  return (
    <Page title="Jobs" actions={<NewCallButton />}>
      <JobTable />
    </Page>
  );
}
