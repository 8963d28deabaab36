import type { LocalFile } from './local-file';

export function createTemporaryFile(name: string, base64: string): LocalFile {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return { uri: URL.createObjectURL(new Blob([bytes])), name };
}

export async function readTemporaryFile({ uri }: LocalFile): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function deleteTemporaryFile({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}

export function deleteAllTemporaryFiles(): void {
  // A blob URL is never written to disk, and cannot be reached once its holder is gone.
}
