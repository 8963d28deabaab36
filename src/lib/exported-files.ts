// Files that were handed to the share sheet. They cannot be encrypted, and another app may read one
// after the sheet has closed, so they are deleted later, all together.
import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** The location at which to write a file that is about to be shared. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
