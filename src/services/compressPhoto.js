import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG copy of `uri`. Re-encoding the pixels drops the location data. */
export async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = MAX_EDGE_PIXELS / Math.max(original.width, original.height);
  const width = Math.round(original.width * scale);
  const resized =
    scale < 1 ? await context.resize({ width }).renderAsync() : original;
  const result = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });

  // The bitmaps are native memory, which the garbage collector frees late.
  for (const sharedObject of new Set([original, resized, context]))
    sharedObject.release();
  return result.uri;
}
