import type { ApiClient } from './client';
import { getResponseBody, verifyResponse } from './responses';
import type { Photo, PhotoSize, StoredPhoto } from './schema';

// Android applies a timeout to the whole transfer.
const PHOTO_TIMEOUT_MS = 180_000;

export type PhotoMetadata = Omit<Photo, 'storageKey'>;

export async function uploadPhoto(
  client: ApiClient,
  photo: PhotoMetadata,
  appendFile: (form: FormData, fieldName: string) => Promise<void>,
): Promise<StoredPhoto> {
  const form = new FormData();
  form.append('id', photo.id);
  form.append('jobId', photo.jobId);
  form.append('jobType', photo.jobType);
  form.append('isDamage', String(photo.isDamage));
  form.append('takenAt', photo.takenAt);
  if (photo.checklistItemId) {
    form.append('checklistItemId', photo.checklistItemId);
  }
  await appendFile(form, 'file');

  const response = await client.post<StoredPhoto>('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PHOTO_TIMEOUT_MS,
  });
  return getResponseBody(response, 'storageKey');
}

export async function downloadPhoto(
  client: ApiClient,
  photoId: string,
  size: PhotoSize,
): Promise<ArrayBuffer> {
  const response = await client.get<ArrayBuffer>(`/photos/${photoId}`, {
    params: { size },
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
  });
  verifyResponse(response, response.headers['content-type'] === 'image/jpeg');
  return response.data;
}
