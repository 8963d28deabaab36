import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { MultipartReply, MultipartRequest } from './local-file';

/** Resolves for any HTTP status, and rejects only when no JSON reply arrives. */
export async function postMultipart(request: MultipartRequest): Promise<MultipartReply> {
  const { url, file, fields, headers, signal, onProgress } = request;
  // The upload takes its file name from the disk, where a picker leaves a random one.
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  try {
    const namedCopy = new File(directory, file.name.replace(/[/\\"\r\n]/g, '_'));
    await new File(file.uri).copy(namedCopy);
    const { status, body } = await namedCopy.upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session would wait for the network indefinitely instead of failing.
      sessionType: 'foreground',
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return { status, body: JSON.parse(body) };
  } finally {
    directory.delete();
  }
}
