import axios from 'axios';

import type { MultipartReply, MultipartRequest } from './local-file';

/** Resolves for any HTTP status, and rejects only when no reply arrives. */
export async function postMultipart(request: MultipartRequest): Promise<MultipartReply> {
  const { url, file, fields, headers, signal, onProgress } = request;
  const blob = await (await fetch(file.uri)).blob();
  const { status, data } = await axios.postForm<unknown>(
    url,
    { ...fields, file: new File([blob], file.name) },
    {
      headers,
      signal,
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    },
  );
  return { status, body: data };
}
