import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type { PhotoFiles } from '../PhotoFiles';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getFileUri(fileName: string): string {
  return `file://${PHOTO_DIRECTORY}/${fileName}`;
}

async function findFileUri(fileName: string): Promise<string | null> {
  const uri = getFileUri(fileName);
  return (await exists(uri)) ? uri : null;
}

export const photoFiles: PhotoFiles = {
  async storeFile(temporaryUri, fileName) {
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(temporaryUri, getFileUri(fileName));
  },
  findFileUri,
  async appendToForm(form, fieldName, fileName) {
    form.append(fieldName, { uri: getFileUri(fileName), name: fileName, type: 'image/jpeg' });
  },
  async deleteFile(fileName) {
    const uri = await findFileUri(fileName);
    if (uri) {
      await unlink(uri);
    }
  },
  async listFileNames() {
    await mkdir(PHOTO_DIRECTORY);
    return readdir(PHOTO_DIRECTORY);
  },
  async writeFile(fileName, content) {
    await mkdir(PHOTO_DIRECTORY);
    await writeFile(getFileUri(fileName), fromByteArray(new Uint8Array(content)), 'base64');
  },
};
