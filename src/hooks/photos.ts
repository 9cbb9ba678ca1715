import { useCallback } from 'react';
import type { PhotoSize } from '../api/schema';
import type { Job } from '../domain/jobs';
import { selectJobPhotos } from '../redux/photos/selectors';
import type { JobPhoto } from '../redux/photos/slice';
import { loadPhotoUri } from '../sync/photoCache';
import { saveOperation } from '../sync/saveOperation';
import { takePhoto, type CaptureResult, type PhotoTarget } from '../sync/takePhoto';
import { useAppSelector, useSession } from './context';
import { useRequest } from './useRequest';

interface PhotoActions {
  takePhoto(target: PhotoTarget): Promise<CaptureResult>;
  removePhoto(jobId: string, photoId: string): Promise<void>;
}

/** Returns the job's uploaded and queued photos, oldest first. */
export function useJobPhotos(job: Job): JobPhoto[] {
  return useAppSelector(state => selectJobPhotos(state, job));
}

export function usePhotoActions(): PhotoActions {
  const session = useSession();
  return {
    takePhoto: target => takePhoto(session, target),
    removePhoto: (jobId, photoId) =>
      saveOperation(session, { op: 'removePhoto', payload: { jobId, photoId } }),
  };
}

export function usePhotoUri(
  photoId: string,
  size: PhotoSize,
): { uri: string | null; hasFailed: boolean } {
  const session = useSession();
  const { result, error } = useRequest(
    useCallback(() => loadPhotoUri(session, photoId, size), [session, photoId, size]),
  );
  return { uri: result, hasFailed: error !== null };
}
