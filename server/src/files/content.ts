// Validates and normalizes uploaded bytes. The client's file name and media type are not trusted.
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { createInvalidFieldError } from '../http/refusals';

const MAX_PIXEL_COUNT = 110_000_000;
const THUMBNAIL_EDGE_PIXELS = 480;
const IMAGE_FORMATS: Record<string, 'jpeg' | 'png' | 'webp'> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/webp': 'webp',
};
// Skin is judged by its colour and texture, so lossy formats are re-encoded at high quality.
const ENCODER_OPTIONS = {
  jpeg: { quality: 92, chromaSubsampling: '4:4:4' },
  png: {},
  webp: { quality: 92 },
};

export type FileContent = { contentType: string; bytes: Buffer; thumbnailBytes?: Buffer };

export async function prepareImage(bytes: Buffer): Promise<FileContent> {
  return normalizeImage(bytes, 'a JPEG, PNG or WebP image');
}

export async function prepareDocument(bytes: Buffer): Promise<FileContent> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.mime === 'application/pdf') return { contentType: fileType.mime, bytes };
  return normalizeImage(bytes, 'a PDF, or a JPEG, PNG or WebP image');
}

/** Turns the image upright and drops all metadata except the colour profile. */
async function normalizeImage(bytes: Buffer, acceptedTypesText: string): Promise<FileContent> {
  const fileType = await fileTypeFromBuffer(bytes);
  const format = fileType && IMAGE_FORMATS[fileType.mime];
  if (!format) {
    const typeName = fileType ? `${fileType.ext.toUpperCase()} files` : 'this kind of file';
    throw createInvalidFieldError('file', `We can't take ${typeName}. Use ${acceptedTypesText}.`);
  }

  const image = sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'truncated' })
    .autoOrient()
    .keepIccProfile();
  const thumbnail = image.clone().resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  try {
    return {
      contentType: fileType.mime,
      bytes: await image.toFormat(format, ENCODER_OPTIONS[format]).toBuffer(),
      thumbnailBytes: await thumbnail.toBuffer(),
    };
  } catch {
    throw createInvalidFieldError('file', 'That image is damaged or is over 110 megapixels.');
  }
}
