import type { Job } from '../../domain/jobs';
import { useJobPhotos, type JobPhoto } from '../../hooks';
import { useAddPhoto } from './useAddPhoto';

interface PhotoGroup {
  photos: JobPhoto[];
  addPhoto(): Promise<boolean>;
}

/** Checklist photos belong to neither group. */
export function usePhotoGroup(job: Job, group: 'general' | 'damage'): PhotoGroup {
  const isDamage = group === 'damage';
  return {
    photos: useJobPhotos(job).filter(
      photo => photo.checklistItemId === null && photo.isDamage === isDamage,
    ),
    addPhoto: useAddPhoto({ jobId: job.id, jobType: job.type, checklistItemId: null, isDamage }),
  };
}
