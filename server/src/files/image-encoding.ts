import sharp, { type Sharp } from 'sharp';

const MAX_PIXEL_COUNT = 110_000_000;
// A 12-megapixel photo fits unscaled. Encoding one of 100 megapixels would take over 1 GB.
const MAX_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 480;
// Skin is judged by its colour and texture, so lossy formats are re-encoded at high quality.
const ENCODER_OPTIONS = {
  jpeg: { quality: 92, chromaSubsampling: '4:4:4' },
  png: {},
  webp: { quality: 92 },
};

export type ImageFormat = keyof typeof ENCODER_OPTIONS;

let largeImageQueue: Promise<unknown> = Promise.resolve();

/** Turns the image upright, limits its size, and drops all metadata except the colour profile. */
export async function encodeImage(bytes: Buffer, format: ImageFormat) {
  const image = sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'truncated' })
    .autoOrient()
    .keepIccProfile()
    .toFormat(format, ENCODER_OPTIONS[format]);
  const { width, height } = await image.metadata();
  if (width * height <= MAX_EDGE_PIXELS ** 2) return encodeSizes(image);

  // Some formats decode whole in memory, so large images are decoded one at a time.
  const result = largeImageQueue.then(() => encodeSizes(image));
  largeImageQueue = result.catch(() => undefined);
  return result;
}

async function encodeSizes(image: Sharp) {
  return {
    bytes: await encodeToFit(image, MAX_EDGE_PIXELS),
    thumbnailBytes: await encodeToFit(image, THUMBNAIL_EDGE_PIXELS),
  };
}

function encodeToFit(image: Sharp, edgePixels: number): Promise<Buffer> {
  return image
    .clone()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}
