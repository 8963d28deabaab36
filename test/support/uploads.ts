import sharp from 'sharp';

import type { ApiClient } from './api-client';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#C98B63' } }).jpeg();
}

export function createUploadForm(bytes: Buffer, fileName = 'photo.jpg', fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), fileName);
  return form;
}

export async function createImageForm() {
  return createUploadForm(await createImage().toBuffer());
}

/** Returns the upload's URL. */
export async function uploadImage(client: Pick<ApiClient, 'post'>): Promise<string> {
  return (await client.post('/files', await createImageForm())).url;
}
