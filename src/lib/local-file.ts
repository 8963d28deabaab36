/** A file on the device that is ready to upload. In a browser, `uri` is a blob or data URL. */
export type LocalFile = { uri: string; name: string };

export type MultipartRequest = {
  url: string;
  file: LocalFile;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type MultipartReply = { status: number; body: unknown };
