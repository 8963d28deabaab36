import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sendRequest } from './client';

/**
 * Saves an upload in a private temporary directory, and returns its path. The extension comes from
 * the type that the server detected, never from the name that the user gave the file.
 */
export async function downloadFile(fileUrl: string, baseName: string): Promise<string> {
  const response = await sendRequest('get', fileUrl);
  const extension = response.headers.get('content-type')?.match(/\/(\w+)/)?.[1] ?? 'bin';
  const directory = await mkdtemp(path.join(tmpdir(), 'loupe-office-'));
  const filePath = path.join(directory, `${baseName}.${extension}`);
  await writeFile(filePath, Buffer.from(await response.arrayBuffer()));
  return filePath;
}
