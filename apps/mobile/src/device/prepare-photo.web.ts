import { LIMITS, PALETTES, shrinkTo } from '@fleet-tyres/shared';

/**
 * Makes an upright JPEG with no GPS tags. In a browser, expo-image-manipulator resizes in JavaScript, which
 * freezes the page, and keeps a full-size PNG of each photo in memory until the page is closed.
 */
export async function preparePhoto(uri: string): Promise<string> {
  const original = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const upright = await createImageBitmap(original);
  try {
    const scale = shrinkTo(upright) ? LIMITS.photoEdgePx / Math.max(upright.width, upright.height) : 1;
    const canvas = new OffscreenCanvas(Math.round(upright.width * scale), Math.round(upright.height * scale));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser has no memory left to draw the photo');
    // A JPEG has no transparency, and would show it as black.
    context.fillStyle = PALETTES.light.card;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality }),
    );
  } finally {
    upright.close();
  }
}
