import axios from 'axios';

import { downloadBlob } from './browser-download';

/** Fetches the PDF first, because a plain link could not send `headers`. */
export async function openRemotePdf(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
  downloadBlob(data, fileName);
}
