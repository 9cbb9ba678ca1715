import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AddPartSheet, JobLoader, PARTS_TITLES } from '../../components/jobs';
import {
  ActionBar,
  BackHeader,
  Button,
  EmptyState,
  RowGroup,
  Screen,
  ScrollBody,
  useOpenModal,
} from '../../components/ui';
import type { ScreenProps } from '../ScreenProps';
import { PartUsageRow } from './components/PartUsageRow';

export function JobPartsScreen({ route }: ScreenProps<'JobParts'>): ReactElement {
  const openModal = useOpenModal();

  return (
    <JobLoader jobId={route.params.jobId}>
      {({ job, isReadOnly }) => (
        <Screen>
          <BackHeader title={PARTS_TITLES[job.type]} />
          <ScrollBody>
            {job.parts.length === 0 ? (
              <EmptyState
                icon={Package}
                title="No parts used"
                message="Parts and fluids added to this job are listed here."
              />
            ) : (
              <RowGroup>
                {job.parts.map(part => (
                  <PartUsageRow key={part.id} part={part} isReadOnly={isReadOnly} />
                ))}
              </RowGroup>
            )}
          </ScrollBody>
          {!isReadOnly && (
            <ActionBar>
              <Button
                label="Add part"
                icon={Plus}
                onPress={() => openModal(<AddPartSheet jobId={job.id} />)}
              />
            </ActionBar>
          )}
        </Screen>
      )}
    </JobLoader>
  );
}
