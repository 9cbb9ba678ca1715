import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PIXELS } from '../../src/services/Camera';
import { FakeCamera } from '../standIns/FakeCamera';

/** Takes an image file in place of a capture, and compresses it with the phone's settings. */
export class FileCamera extends FakeCamera {
  async capturePhoto(): Promise<string | null> {
    const file = await chooseImageFile();
    return file ? compressImage(await createImageBitmap(file)) : null;
  }
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function compressImage(image: ImageBitmap): string {
  const scale = Math.min(1, PHOTO_MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}
