import { LIMITS } from '../limits';
import { PALETTES } from '../palette';
import { shrinkTo } from '../rules/photo-size';
import { UnreadablePhoto } from '../rules/unreadable-photo';

/** By its first bytes, since Windows gives such a file no type, and a shared one may be named ".jpg". */
const isHeic = async (file: Blob): Promise<boolean> =>
  /^ftyp(hei[cxms]|hev[cxms]|m[is]f1)/.test(await file.slice(4, 12).text());

/** Makes an upright JPEG with no metadata, shrunk as a phone sends it. */
export async function shrinkInBrowser(file: Blob): Promise<Blob> {
  const upright = await createImageBitmap(file).catch(async (cause: unknown) => {
    throw new UnreadablePhoto((await isHeic(file)) ? 'heic' : 'notAPicture', cause);
  });
  try {
    const scale = shrinkTo(upright) ? LIMITS.photoEdgePx / Math.max(upright.width, upright.height) : 1;
    const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    const canvas = new OffscreenCanvas(scaled(upright.width), scaled(upright.height));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser has no memory left to draw the photo');
    // A JPEG has no transparency, and would show it as black.
    context.fillStyle = PALETTES.light.card;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality });
  } finally {
    upright.close();
  }
}
