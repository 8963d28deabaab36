import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { RequestError } from '@/api/errors';

import type { LocalFile } from './local-file';
import { deleteTemporaryFile } from './temporary-file';

// Keeps a 48-megapixel photo well under the upload limit, with detail to spare for zooming.
const MAX_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.85;

/**
 * Re-encodes any image that the device can read, an iPhone's HEIC included, for the server.
 * `source` is a picker's temporary copy, and is deleted.
 */
export async function convertImage(
  source: LocalFile,
  maxEdgePixels = MAX_EDGE_PIXELS,
): Promise<LocalFile> {
  try {
    return await encodeImage(source, maxEdgePixels);
  } catch {
    const message = `We couldn't read ${source.name} as an image. Try a JPEG or PNG copy.`;
    throw new RequestError(422, { code: 'unreadable_image', message });
  } finally {
    deleteTemporaryFile(source);
  }
}

async function encodeImage({ uri, name }: LocalFile, maxEdgePixels: number): Promise<LocalFile> {
  const manipulator = ImageManipulator.manipulate(uri);
  let image = await manipulator.renderAsync();
  const scale = maxEdgePixels / Math.max(image.width, image.height);
  if (scale < 1) {
    image = await manipulator.resize({ width: Math.round(image.width * scale) }).renderAsync();
  }
  // JPEG has no transparency, so it would turn the background of a signature black.
  const format = /\.png$/i.test(name) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri: saved.uri, name: name.replace(/(\.\w+)?$/, `.${format}`) };
}

/** Opens the system's photo picker. Returns null if the user cancels. */
export async function pickImage({
  maxEdgePixels = MAX_EDGE_PIXELS,
} = {}): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return null;
  return convertImage({ uri: asset.uri, name: asset.fileName ?? 'photo' }, maxEdgePixels);
}
