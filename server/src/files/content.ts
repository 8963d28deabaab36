// Validates and normalizes uploaded bytes. The client's file name and media type are not trusted.
import { fileTypeFromBuffer } from 'file-type';

import { createInvalidFieldError } from '../http/refusals';
import { encodeImage, type ImageFormat } from './image-encoding';

const IMAGE_FORMATS: Record<string, ImageFormat> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/webp': 'webp',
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

async function normalizeImage(bytes: Buffer, acceptedTypesText: string): Promise<FileContent> {
  const fileType = await fileTypeFromBuffer(bytes);
  const format = fileType && IMAGE_FORMATS[fileType.mime];
  if (!format) {
    const typeName = fileType ? `${fileType.ext.toUpperCase()} files` : 'this kind of file';
    throw createInvalidFieldError('file', `We can't take ${typeName}. Use ${acceptedTypesText}.`);
  }

  try {
    return { contentType: fileType.mime, ...(await encodeImage(bytes, format)) };
  } catch {
    throw createInvalidFieldError('file', 'That image is damaged or is over 110 megapixels.');
  }
}
