import { Alert, Stack } from '@mantine/core';
import { MailWarning } from 'lucide-react';
import type { ReactNode } from 'react';
import type { SetupProgress } from '../../../../src/api/schema';
import { Page, QueryView, Section } from '../../components';
import { useApiQuery, useCompany } from '../../hooks';
import { SetupStepList } from './components/SetupStepList';
import { DISPATCH_STEPS, LATER_STEPS } from './setupSteps';

export function SetupScreen(): ReactNode {
  const company = useCompany();
  const progressQuery = useApiQuery('/setup-progress');

  return (
    <Page title="Get started" subtitle={`Set up Wrenchline for ${company.name}.`}>
      <Stack maw="56rem">
        {!company.isMailConfigured && (
          <Alert color="yellow" icon={<MailWarning size={20} />} title="Email is not set up">
            Wrenchline cannot email invitations, invoices or missed assignments. You can still copy
            invitation links and download invoices. Ask whoever runs your server to connect your
            mail relay.
          </Alert>
        )}
        <QueryView query={progressQuery}>{renderChecklists}</QueryView>
      </Stack>
    </Page>
  );
}

function renderChecklists(progress: SetupProgress): ReactNode {
  const nextStep = [...DISPATCH_STEPS, ...LATER_STEPS].find(step => !progress[step.progressField]);

  return (
    <>
      <Section title="Three steps to your first call">
        <SetupStepList steps={DISPATCH_STEPS} progress={progress} nextStep={nextStep} />
      </Section>
      <Section title="When you are ready">
        <SetupStepList steps={LATER_STEPS} progress={progress} nextStep={nextStep} />
      </Section>
    </>
  );
}
