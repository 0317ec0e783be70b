import sharp from 'sharp';

/** Grey, with a red top-left quarter that shows which way up it is. */
export function markedImage(width: number, height: number) {
  const corner = { width: Math.floor(width / 2), height: Math.floor(height / 2), channels: 3 as const };
  return sharp({ create: { width, height, channels: 3, background: '#808080' } }).composite([
    { input: { create: { ...corner, background: '#ff0000' } }, left: 0, top: 0 },
  ]);
}

export function noisyJpeg(width: number, height: number) {
  const pixels = Buffer.alloc(width * height * 3).map((_, index) => Math.imul(index, index + 7919) >>> 9);
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** Which quarter of a `markedImage` is red. */
export async function redCorner(jpeg: Buffer) {
  const pixels = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  return corners.filter((_, index) => pixels[index * 3] > 200).join();
}
