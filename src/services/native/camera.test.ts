import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { launchCamera } from 'react-native-image-picker';
import { camera } from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({}));

const ORIGINAL_URI = 'file:///cache/original.jpg';
const COMPRESSED_URI = 'file:///cache/compressed.jpg';
let fileUris;

beforeEach(() => {
  fileUris = new Set([ORIGINAL_URI, COMPRESSED_URI]);
  exists.mockImplementation(async uri => fileUris.has(uri));
  unlink.mockImplementation(async uri => fileUris.delete(uri));
  launchCamera.mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });
  Image.compress.mockReset().mockResolvedValue(COMPRESSED_URI);
});

test.each([
  ['android', 'auto'],
  ['ios', 'manual'],
])(
  '%s compresses to 1600 px at quality 0.7 with method %s',
  async (platform, compressionMethod) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await camera.capturePhoto();
    expect(Image.compress).toHaveBeenCalledWith(ORIGINAL_URI, {
      compressionMethod,
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.7,
      output: 'jpg',
    });
  },
);

test('the full-size original is deleted', async () => {
  await camera.capturePhoto();
  expect([...fileUris]).toEqual([COMPRESSED_URI]);
});

test('the original is kept when the compressor returns it', async () => {
  Image.compress.mockResolvedValue(ORIGINAL_URI);
  expect(fileUris).toContain(await camera.capturePhoto());
});

test('a single-slash file URI is normalized', async () => {
  Image.compress.mockResolvedValue('file:/cache/compressed.jpg');
  expect(await camera.capturePhoto()).toBe(COMPRESSED_URI);
});

test('an empty compressor result is an error', async () => {
  Image.compress.mockResolvedValue('');
  await expect(camera.capturePhoto()).rejects.toThrow('does not exist');
});

test('a missing original never reaches the compressor', async () => {
  fileUris.clear();
  await expect(camera.capturePhoto()).rejects.toThrow('does not exist');
  expect(Image.compress).not.toHaveBeenCalled();
});

test('a cancelled capture resolves to null', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await camera.capturePhoto()).toBeNull();
});

test('a camera failure rejects with its error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(camera.capturePhoto()).rejects.toThrow('camera_unavailable');
});
