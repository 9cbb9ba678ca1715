import type { ReactNode } from 'react';
import type { JobDetail } from '../../../../../../src/api/schema';
import { Section } from '../../../../components';
import { getJobRecord } from '../../jobDetail';
import { JobPhotos } from './JobPhotos';

interface Props {
  detail: JobDetail;
}

/** Shows the photos that the checklist and damage sections do not. */
export function PhotosSection({ detail }: Props): ReactNode {
  const photos = getJobRecord(detail).photos.filter(
    photo => !photo.checklistItemId && !(photo.isDamage && detail.call?.damageFlag),
  );

  return (
    photos.length > 0 && (
      <Section title="Photos">
        <JobPhotos photos={photos} userNames={detail.userNames} />
      </Section>
    )
  );
}
