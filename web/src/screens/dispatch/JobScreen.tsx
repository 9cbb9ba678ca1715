import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { JobStatusBadge, Page, QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { JobBillingCard } from '../billing/components/JobBillingCard';
import { ActivitySection } from './components/job/ActivitySection';
import { AssignmentSection } from './components/job/AssignmentSection';
import { CallSection } from './components/job/CallSection';
import { ChecklistSection } from './components/job/ChecklistSection';
import { CustomerSection } from './components/job/CustomerSection';
import { DamageSection } from './components/job/DamageSection';
import { JobActions } from './components/job/JobActions';
import { JobAlerts } from './components/job/JobAlerts';
import { LaborTable } from './components/job/LaborTable';
import { MachineSection } from './components/job/MachineSection';
import { NotesSection } from './components/job/NotesSection';
import { PartsTable } from './components/job/PartsTable';
import { PhotosSection } from './components/job/PhotosSection';
import { SignatureSection } from './components/job/SignatureSection';
import { UrgencyBadges } from './components/UrgencyBadges';
import { getJobRecord } from './jobDetail';
import { formatJobTitle } from './jobLabels';
import classes from './JobScreen.module.css';

export function JobScreen(): ReactNode {
  const { id } = useParams();
  const detailQuery = useApiQuery('/jobs/{id}', { id });

  return (
    <QueryView key={id} query={detailQuery}>
      {detail => (
        <Page
          title={formatJobTitle(detail.summary)}
          subtitle={[detail.summary.unitNumber, detail.summary.machineDescription]
            .filter(Boolean)
            .join(' · ')}
          parent={{ label: 'Jobs', path: '/jobs' }}
          badges={
            <>
              <JobStatusBadge status={detail.summary.status} />
              <UrgencyBadges job={detail.summary} />
            </>
          }
          actions={<JobActions detail={detail} />}
        >
          <JobAlerts detail={detail} />
          <div className={classes.columns}>
            <Stack>
              {detail.call && <CallSection call={detail.call} />}
              {detail.call?.damageFlag && (
                <DamageSection call={detail.call} userNames={detail.userNames} />
              )}
              {detail.pmJob && <ChecklistSection pmJob={detail.pmJob} detail={detail} />}
              <NotesSection detail={detail} />
              <LaborTable detail={detail} />
              <PartsTable detail={detail} />
              <PhotosSection detail={detail} />
              <ActivitySection
                jobId={detail.summary.id}
                checklist={detail.pmJob?.checklist ?? []}
              />
            </Stack>
            <Stack>
              <AssignmentSection job={detail.summary} />
              {detail.call && <CustomerSection call={detail.call} customer={detail.customer} />}
              <JobBillingCard jobId={detail.summary.id} />
              <MachineSection detail={detail} />
              <SignatureSection signature={getJobRecord(detail).signature} />
            </Stack>
          </div>
        </Page>
      )}
    </QueryView>
  );
}
