import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const uris = new Set();
  return {
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    exists: async uri => uris.has(uri),
    moveFile: async (_sourceUri, targetUri) => uris.add(targetUri),
    unlink: async uri => uris.delete(uri) || Promise.reject(new Error('ENOENT')),
  };
});

test('a stored photo is found by name in the document directory', async () => {
  await photoFiles.storeFile('file:///cache/capture.jpg', 'stored.jpg');
  expect(await photoFiles.findFileUri('stored.jpg')).toBe('file:///documents/photos/stored.jpg');
});

test('a deleted photo has no URI', async () => {
  await photoFiles.storeFile('file:///cache/capture.jpg', 'deleted.jpg');
  await photoFiles.deleteFile('deleted.jpg');
  expect(await photoFiles.findFileUri('deleted.jpg')).toBeNull();
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
