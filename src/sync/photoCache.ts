import { downloadPhoto } from '../api/photoTransfer';
import type { PhotoSize } from '../api/schema';
import { listItems } from '../domain/records';
import type { SessionContext } from './session';

export function getPhotoFileName(
  { store }: SessionContext,
  photoId: string,
  size: PhotoSize,
): string {
  return `${store.getState().user.id}_${photoId}_${size}.jpg`;
}

/** Resolves to the URI of a local file, which it downloads when absent. A full photo serves as its thumbnail. */
export async function loadPhotoUri(
  context: SessionContext,
  photoId: string,
  size: PhotoSize,
): Promise<string | null> {
  const { photoFiles } = context.services;
  const fileName = getPhotoFileName(context, photoId, size);
  const cachedUri =
    (await photoFiles.findFileUri(fileName)) ??
    (await photoFiles.findFileUri(getPhotoFileName(context, photoId, 'full')));
  if (cachedUri) {
    return cachedUri;
  }
  await photoFiles.writeFile(fileName, await downloadPhoto(context.client, photoId, size));
  return photoFiles.findFileUri(fileName);
}

/** Deletes the user's files that belong to no queued upload and no cached job. */
export async function deleteUnusedPhotoFiles({ store, services }: SessionContext): Promise<void> {
  const fileNames = await services.photoFiles.listFileNames();
  const { user, records, history, photos } = store.getState();
  const jobs = [...listItems(records.jobs), ...listItems(history.jobs).flatMap(list => list.items)];
  const usedIds = new Set([
    ...Object.keys(photos.uploads),
    ...jobs.flatMap(job => job.photos.map(photo => photo.id)),
  ]);

  for (const fileName of fileNames) {
    const [userId, photoId] = fileName.split('_');
    if (userId === user.id && !usedIds.has(photoId)) {
      await services.photoFiles.deleteFile(fileName);
    }
  }
}
