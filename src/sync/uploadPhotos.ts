import { getRejectionCode } from '../api/errors';
import { uploadPhoto } from '../api/photoTransfer';
import { listItems } from '../domain/records';
import { selectNextUpload } from '../redux/photos/selectors';
import { uploadStateChanged, type PhotoUpload } from '../redux/photos/slice';
import { getPhotoFileName } from './photoCache';
import type { SessionContext } from './session';

/** Uploads the queued photos one at a time, and rejects at the first failure that a retry can resolve. */
export async function uploadPhotos(
  context: SessionContext,
  onAttemptEnded: () => void,
): Promise<void> {
  let upload = selectNextUpload(context.store.getState());
  while (upload) {
    await attemptUpload(context, upload).finally(() => {
      onAttemptEnded();
    });
    upload = selectNextUpload(context.store.getState());
  }
}

/** Returns to `pending` an upload that was in progress when the last session ended. */
export function resetInterruptedUploads({ store }: SessionContext): void {
  for (const { id, uploadState } of listItems(store.getState().photos.uploads)) {
    if (uploadState === 'uploading') {
      store.dispatch(uploadStateChanged({ id, uploadState: 'pending' }));
    }
  }
}

async function attemptUpload(context: SessionContext, upload: PhotoUpload): Promise<void> {
  const { client, store } = context;
  const { photoFiles } = context.services;
  const { id } = upload;
  const fileName = getPhotoFileName(context, id, 'full');

  store.dispatch(uploadStateChanged({ id, uploadState: 'uploading' }));
  try {
    // React Native reports a missing file as a network error, which would be retried without end.
    if ((await photoFiles.findFileUri(fileName)) === null) {
      store.dispatch(uploadStateChanged({ id, uploadState: 'failed', lastError: 'photo_invalid' }));
      return;
    }
    await uploadPhoto(client, upload, (form, fieldName) =>
      photoFiles.appendToForm(form, fieldName, fileName),
    );
    store.dispatch(uploadStateChanged({ id, uploadState: 'done' }));
  } catch (error) {
    const lastError = getRejectionCode(error);
    if (lastError) {
      store.dispatch(uploadStateChanged({ id, uploadState: 'failed', lastError }));
      return;
    }
    // Without a network the photo is only waiting.
    const uploadState = store.getState().status.isNetworkConnected ? 'failed' : 'pending';
    store.dispatch(uploadStateChanged({ id, uploadState }));
    throw error;
  }
}
