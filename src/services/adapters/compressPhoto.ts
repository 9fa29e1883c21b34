import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { PHOTO_LONG_EDGE_PX } from "../camera";

const JPEG_QUALITY = 0.7;

/** Replaces the photo at `uri` with an upright JPEG of at most `PHOTO_LONG_EDGE_PX`. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the size that the camera reports may not.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? "width" : "height";
  context.resize({ [longEdge]: Math.min(original[longEdge], PHOTO_LONG_EDGE_PX) });
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // The garbage collector is too late for bitmaps on a phone with little memory.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  new File(uri).delete();
  return result.uri;
}
