import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { launchCamera } from 'react-native-image-picker';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PIXELS, type Camera } from '../Camera';

export const camera: Camera = {
  // launchCamera does not prompt on Android, and does not report a denial on iOS.
  requestPermission: () => VisionCamera.requestCameraPermission(),

  async capturePhoto() {
    const { didCancel, errorCode, errorMessage, assets } = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    if (didCancel) {
      return null;
    }
    const originalUri = assets?.[0]?.uri;
    if (!originalUri) {
      throw new Error(`launchCamera failed with errorCode "${errorCode}": ${errorMessage}`);
    }
    const compressedUri = await compressPhoto(originalUri);
    // The compressor returns its input when the output would be larger.
    if (compressedUri !== originalUri) {
      // The system purges the original's directory, so a failed deletion need not fail the capture.
      await unlink(originalUri).catch(() => {});
    }
    return compressedUri;
  },
};

async function compressPhoto(inputUri: string): Promise<string> {
  // A missing input crashes the compressor on iOS.
  await requireFile(inputUri);
  const output = await ImageCompressor.compress(inputUri, {
    // On Android, `manual` decodes the full-size bitmap, which can exhaust memory.
    compressionMethod: Platform.OS === 'android' ? 'auto' : 'manual',
    maxWidth: PHOTO_MAX_EDGE_PIXELS,
    maxHeight: PHOTO_MAX_EDGE_PIXELS,
    quality: PHOTO_JPEG_QUALITY,
    output: 'jpg',
  });
  // Android returns `file:/path`, which react-native-fs does not parse, and '' after a failed write.
  const outputUri = output.replace(/^file:\/+/, 'file:///');
  await requireFile(outputUri);
  return outputUri;
}

async function requireFile(uri: string): Promise<void> {
  if (!(await exists(uri))) {
    throw new Error(`photo file "${uri}" does not exist`);
  }
}
