import axios from 'axios';

/** Saves a PDF through the browser's downloads. A plain link could not send `headers`. */
export async function openRemotePdf(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
