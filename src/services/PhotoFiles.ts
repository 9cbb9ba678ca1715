/** JPEG files in app storage. They are addressed by name because the iOS container path changes on update. */
export interface PhotoFiles {
  /** Moves a captured file out of the purgeable directory. */
  storeFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Resolves to a URI for `Image`, or to null when the file does not exist. */
  findFileUri(fileName: string): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Stores a downloaded photo. */
  writeFile(fileName: string, content: ArrayBuffer): Promise<void>;
}
