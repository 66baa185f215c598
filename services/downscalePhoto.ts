import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PictureResult } from '.';

const photoOptions = { maxEdgePx: 1600, format: SaveFormat.JPEG, quality: 0.75 };
/**
 * Keeps a map's text legible. Android's image pipeline halves a bitmap with a longer edge. JPEG
 * would turn a line drawing's transparent background as black as its lines.
 */
const pictureOptions = { maxEdgePx: 2048, format: SaveFormat.WEBP, quality: 0.85 };
/** The source is decoded whole, at 4 bytes a pixel. The limit admits a 50 megapixel camera. */
const maxSourcePixelCount = 52_000_000;

interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

/**
 * Writes a temporary image of at most `maxEdgePx`. Re-encoding also converts HEIC and drops the
 * metadata, which can hold the position where the photo was taken.
 */
async function encodeImage(
  source: SourceImage,
  { maxEdgePx, format, quality }: typeof photoOptions,
) {
  const context = ImageManipulator.manipulate(source.uri);
  if (Math.max(source.width, source.height) > maxEdgePx) {
    context.resize(source.width >= source.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: quality });
  // The bitmaps are native memory, which garbage collection would free too late for six photos.
  context.release();
  image.release();
  return result;
}

/** Returns the URI of a temporary diary photo. */
export async function downscalePhoto(source: SourceImage): Promise<string> {
  return (await encodeImage(source, photoOptions)).uri;
}

/** Makes a temporary picture for tracing. Rejects when `source` cannot be decoded. */
export async function convertPicture(source: SourceImage): Promise<PictureResult> {
  if (source.width * source.height > maxSourcePixelCount) return { ok: false, reason: 'tooLarge' };
  const { uri, width, height } = await encodeImage(source, pictureOptions);
  return { ok: true, picture: { uri, widthPx: width, heightPx: height } };
}
