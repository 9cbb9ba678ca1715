import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PARTS_TITLES, StatusBadge, useOpenJob } from '../../../components/jobs';
import { ChecklistItemSummary } from '../../../components/maintenance/ChecklistItemSummary';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import {
  AppText,
  BottomSheet,
  Button,
  IconLabel,
  useCurrentModal,
  WrapRow,
} from '../../../components/ui';
import { formatMinutes } from '../../../domain/formatMinutes';
import { formatJobReference, type Job } from '../../../domain/jobs';
import { sumLaborMinutes } from '../../../domain/labor';
import { formatDecimal } from '../../../domain/numbers';
import { useJob, useJobPhotos, type JobPhoto } from '../../../hooks';
import { CallSections } from './CallSections';
import { HistoryEntryFields } from './HistoryEntryFields';
import { HistorySection } from './HistorySection';

interface Props {
  job: Job;
}

/** Shows any job of a machine, including one outside the user's sync scope. */
export function HistoryEntrySheet({ job: listedJob }: Props): ReactElement {
  const storedJob = useJob(listedJob.id);
  const job = storedJob ?? listedJob;
  const photos = useJobPhotos(job);
  const openJob = useOpenJob();
  const { closeModal } = useCurrentModal();
  const listPhotos = (itemId: string | null): JobPhoto[] =>
    photos.filter(photo => photo.checklistItemId === itemId);
  const jobPhotos = listPhotos(null);

  function openJobScreen(): void {
    closeModal();
    openJob({ jobId: job.id, jobType: job.type });
  }

  return (
    <BottomSheet
      title={formatJobReference(job)}
      footer={storedJob && <Button label="Open job" variant="secondary" onPress={openJobScreen} />}
    >
      <WrapRow>
        <StatusBadge status={job.status} />
        <IconLabel
          icon={Clock}
          label={`${formatMinutes(sumLaborMinutes(job.laborEntries))} of labor`}
        />
      </WrapRow>
      <HistoryEntryFields job={job} />
      {job.cancelReason !== '' && (
        <HistorySection title="Reason for cancelling">
          <AppText selectable>{job.cancelReason}</AppText>
        </HistorySection>
      )}
      {job.type === 'call' ? (
        <CallSections call={job} />
      ) : (
        <HistorySection title="Checklist">
          {job.checklist.map(item => (
            <ChecklistItemSummary key={item.id} item={item} photos={listPhotos(item.id)} />
          ))}
        </HistorySection>
      )}
      {job.notes.length > 0 && (
        <HistorySection title="Notes">
          {job.notes.map(note => (
            <AppText key={note.id} selectable>
              {note.text}
            </AppText>
          ))}
        </HistorySection>
      )}
      {job.parts.length > 0 && (
        <HistorySection title={PARTS_TITLES[job.type]}>
          {job.parts.map(({ id, name, partNumber, quantity, unit }) => (
            <View key={id} accessible>
              <AppText>{name}</AppText>
              <AppText variant="detail" color="textSecondary">
                {[`${formatDecimal(quantity)} ${unit}`, partNumber].filter(Boolean).join(' · ')}
              </AppText>
            </View>
          ))}
        </HistorySection>
      )}
      {jobPhotos.length > 0 && (
        <HistorySection title="Photos">
          <PhotoGrid photos={jobPhotos} />
        </HistorySection>
      )}
    </BottomSheet>
  );
}
