import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const maxEdgePx = 1600;
const jpegQuality = 0.75;

/**
 * Writes a temporary JPEG of at most `maxEdgePx` and returns its URI. Re-encoding also converts
 * HEIC and drops the metadata, which can hold the position where the photo was taken.
 */
export async function downscalePhoto(photo: {
  uri: string;
  width: number;
  height: number;
}): Promise<string> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > maxEdgePx) {
    context.resize(photo.width >= photo.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  // The bitmaps are native memory, which garbage collection would free too late for six photos.
  context.release();
  image.release();
  return uri;
}
