import { LIMITS, shrinkTo } from '@fleet-tyres/shared';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** Makes an upright JPEG in the cache. A small photo is encoded again too, which drops its GPS tags. */
export async function preparePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    upright = await context.renderAsync();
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
  }
}
