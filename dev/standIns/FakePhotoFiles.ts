import { fromByteArray, toByteArray } from 'base64-js';
import type { PhotoFiles } from '../../src/services/PhotoFiles';
import { createMemoryStorage, type BackingStorage } from './memoryStorage';

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** Stores each file as a data URI, which is also what the camera stand-ins yield. */
export class FakePhotoFiles implements PhotoFiles {
  constructor(private readonly backingStorage: BackingStorage = createMemoryStorage()) {}

  storeFile(temporaryUri: string, fileName: string): Promise<void> {
    return this.backingStorage.setMany({ [fileName]: temporaryUri });
  }

  async findFileUri(fileName: string): Promise<string | null> {
    return (await this.backingStorage.getMany([fileName]))[fileName];
  }

  async appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void> {
    const uri = await this.findFileUri(fileName);
    if (uri === null) {
      throw new Error(`file "${fileName}" does not exist`);
    }
    const content = new Uint8Array(toByteArray(uri.slice(JPEG_URI_PREFIX.length)));
    form.append(fieldName, new File([content], fileName, { type: 'image/jpeg' }));
  }

  deleteFile(fileName: string): Promise<void> {
    return this.backingStorage.removeMany([fileName]);
  }

  listFileNames(): Promise<string[]> {
    return this.backingStorage.getAllKeys();
  }

  writeFile(fileName: string, content: ArrayBuffer): Promise<void> {
    return this.storeFile(JPEG_URI_PREFIX + fromByteArray(new Uint8Array(content)), fileName);
  }
}
