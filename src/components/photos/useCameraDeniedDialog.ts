import { useServices } from '../../hooks';
import { useDialogs } from '../ui';

/** Returns a function that explains the camera permission and offers to open the system settings. */
export function useCameraDeniedDialog(): () => Promise<void> {
  const services = useServices();
  const { confirmAction } = useDialogs();

  return async () => {
    const isConfirmed = await confirmAction({
      title: 'Allow camera access',
      message:
        'Wrenchline needs the camera to photograph machines and damage, and to scan unit labels. Turn on Camera in Settings.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await services.openSystemSettings();
    }
  };
}
