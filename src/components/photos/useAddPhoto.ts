import { usePhotoActions } from '../../hooks';
import type { PhotoTarget } from '../../sync/takePhoto';
import { useToast } from '../ui';
import { useCameraDeniedDialog } from './useCameraDeniedDialog';

/** Returns a function that opens the camera, and explains a denied permission or a failed save. */
export function useAddPhoto(target: PhotoTarget): () => Promise<void> {
  const { takePhoto } = usePhotoActions();
  const showToast = useToast();
  const showCameraDeniedDialog = useCameraDeniedDialog();

  return async () => {
    try {
      if ((await takePhoto(target)) === 'denied') {
        await showCameraDeniedDialog();
      }
    } catch {
      showToast('Photo not saved. Check this phone’s free storage and try again.', 'error');
    }
  };
}
