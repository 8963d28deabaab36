// The unencrypted files that a picker returns and that an upload reads.
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { LocalFile } from './local-file';

// Where the Expo pickers, the image manipulator and the printer write inside the cache directory.
const LIBRARY_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function createTemporaryFile(name: string, base64: string): LocalFile {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(base64, { encoding: 'base64' });
  return { uri: file.uri, name };
}

export function readTemporaryFile({ uri }: LocalFile): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export function deleteTemporaryFile({ uri }: LocalFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Also deletes shared PDFs and statements, which must outlive the share sheet on Android. */
export function deleteAllTemporaryFiles(): void {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File || LIBRARY_DIRECTORIES.includes(entry.name)) entry.delete();
  }
}
