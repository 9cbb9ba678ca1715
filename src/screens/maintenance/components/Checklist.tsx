import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { PmJob } from '../../../api/schema';
import { Banner, Button, useOpenModal } from '../../../components/ui';
import { useJobPhotos, type JobPhoto } from '../../../hooks';
import { AddItemSheet } from './AddItemSheet';
import { ChecklistItemCard } from './ChecklistItemCard';

// A stable identity, so that an answer does not re-render the other cards that have no photos.
const NO_PHOTOS: JobPhoto[] = [];

interface Props {
  job: PmJob;
  isReadOnly: boolean;
}

export function Checklist({ job, isReadOnly }: Props): ReactElement {
  const photos = useJobPhotos(job);
  const openModal = useOpenModal();

  function listItemPhotos(itemId: string): JobPhoto[] {
    const itemPhotos = photos.filter(photo => photo.checklistItemId === itemId);
    return itemPhotos.length > 0 ? itemPhotos : NO_PHOTOS;
  }

  if (job.checklist.length === 0) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title="No checklist yet"
        message="It appears once this job has reached the server."
      />
    );
  }
  return (
    <>
      {job.checklist.map(item => (
        <ChecklistItemCard
          key={item.id}
          item={item}
          photos={listItemPhotos(item.id)}
          isReadOnly={isReadOnly}
        />
      ))}
      {!isReadOnly && (
        <Button
          label="Add item"
          icon={Plus}
          variant="secondary"
          onPress={() => openModal(<AddItemSheet jobId={job.id} />)}
        />
      )}
    </>
  );
}
