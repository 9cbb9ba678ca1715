import { getErrorMessage } from '../../domain/errorMessages';
import { StorageError } from '../../domain/storageError';
import { usePhotoActions } from '../../hooks';
import type { PhotoTarget } from '../../sync/takePhoto';
import { useToast } from '../ui';
import { useCameraDeniedDialog } from './useCameraDeniedDialog';

/** The returned function opens the camera, explains any failure, and resolves to whether it saved a photo. */
export function useAddPhoto(target: PhotoTarget): () => Promise<boolean> {
  const { takePhoto } = usePhotoActions();
  const showToast = useToast();
  const showCameraDeniedDialog = useCameraDeniedDialog();

  return async () => {
    try {
      const result = await takePhoto(target);
      if (result === 'denied') {
        await showCameraDeniedDialog();
      }
      return result === 'saved';
    } catch (error) {
      const isStorageError = error instanceof StorageError;
      showToast(
        isStorageError ? getErrorMessage(error) : 'The camera didn’t return a photo. Try again.',
        'error',
      );
      return false;
    }
  };
}
