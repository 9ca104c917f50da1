import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG copy of `uri`. Re-encoding the pixels drops the location data. */
export async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(
    1,
    MAX_EDGE_PIXELS / Math.max(original.width, original.height),
  );
  const resized = await context
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const result = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });

  // The bitmaps are native memory, which the garbage collector frees late.
  [original, resized, context].forEach((sharedObject) =>
    sharedObject.release(),
  );
  return result.uri;
}
