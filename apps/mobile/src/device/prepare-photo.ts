import { LIMITS, UnreadablePhoto, shrinkTo } from '@fleet-tyres/shared';
import { attempt } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

/**
 * Makes an upright JPEG in the cache, and deletes the picker's original, which has GPS tags. A small photo
 * is encoded again too, to drop them.
 */
export async function preparePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    upright = await context.renderAsync().catch((cause: unknown) => {
      throw new UnreadablePhoto('notAPicture', cause);
    });
    const side = shrinkTo(upright);
    if (side) shrunk = await context.resize(side).renderAsync();
    const saved = await (shrunk ?? upright).saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.photoQuality,
    });
    return saved.uri;
  } finally {
    context.release();
    upright?.release();
    shrunk?.release();
    attempt(() => new File(uri).delete());
  }
}
