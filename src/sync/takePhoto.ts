import { v4 as generateUuid } from 'uuid';
import type { Photo } from '../api/schema';
import { StorageError } from '../domain/storageError';
import { photoQueued } from '../redux/photos/slice';
import { getPhotoFileName } from './photoCache';
import { queueDrafts } from './saveOperation';
import { getServerInstant, type UserSession } from './session';

export type PhotoTarget = Pick<Photo, 'jobId' | 'jobType' | 'checklistItemId' | 'isDamage'>;
export type CaptureResult = 'saved' | 'cancelled' | 'denied';

/** Resolves to `saved` once the file and its queue entry are in storage. */
export async function takePhoto(session: UserSession, target: PhotoTarget): Promise<CaptureResult> {
  const { camera, photoFiles } = session.services;
  // Android can end the process while the camera is open.
  await queueDrafts(session);
  if ((await camera.requestPermission()) === 'denied') {
    return 'denied';
  }
  const temporaryUri = await camera.capturePhoto();
  if (temporaryUri === null) {
    return 'cancelled';
  }

  const id = generateUuid();
  try {
    await photoFiles.storeFile(temporaryUri, getPhotoFileName(session, id, 'full'));
  } catch (error) {
    throw new StorageError(error);
  }
  await session.store.commitAction(({ user }) =>
    photoQueued({ ...target, id, takenAt: getServerInstant(session), takenBy: user.id }),
  );
  session.requestSync();
  return 'saved';
}
