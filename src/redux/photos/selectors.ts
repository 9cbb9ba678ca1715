import { createSelector } from '@reduxjs/toolkit';
import { hasItem, listItems } from '../../domain/records';
import { selectOperations } from '../outbox/selectors';
import type { RootState } from '../rootReducer';
import type { Job } from '../../domain/jobs';
import type { JobPhoto, PhotoUpload } from './slice';

/** Omits the photos whose removal is queued. */
export const selectUploads = createSelector(
  [(state: RootState) => state.photos.uploads, selectOperations],
  (uploads, operations) =>
    listItems(uploads).filter(
      ({ id }) =>
        !operations.some(({ op, payload }) => op === 'removePhoto' && payload.photoId === id),
    ),
);

export const selectUnsentUploads = createSelector([selectUploads], uploads =>
  uploads.filter(upload => upload.uploadState !== 'done'),
);

/**
 * A photo waits for the operation that creates its job or checklist item. The one with the fewest
 * attempts goes first, so a photo that keeps failing does not block the others.
 */
export function selectNextUpload(state: RootState): PhotoUpload | undefined {
  const uncreatedIds = new Set<string | null>(
    selectOperations(state).flatMap(({ payload }) => ('id' in payload ? payload.id : [])),
  );
  return selectUnsentUploads(state)
    .filter(upload => upload.lastError === null)
    .filter(upload => !uncreatedIds.has(upload.jobId) && !uncreatedIds.has(upload.checklistItemId))
    .sort((first, second) => first.attempts - second.attempts)[0];
}

export const selectJobPhotos = createSelector(
  [selectUploads, (_: RootState, job: Job) => job],
  (uploads, job): JobPhoto[] =>
    [
      ...job.photos.map(photo => ({ ...photo, uploadState: 'done' as const })),
      ...uploads.filter(upload => upload.jobId === job.id && !hasItem(job.photos, upload.id)),
    ].sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt)),
);
