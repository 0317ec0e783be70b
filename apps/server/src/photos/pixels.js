/** All use of the image library. It is JavaScript because Node starts `redraw-process.js` directly. */
import sharp from 'sharp';

// Uploads reach the JPEG decoder and no other, whatever they claim to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// Each photo is seen once, and several are worked on side by side: a cache or more threads only cost memory.
sharp.cache(false);
sharp.concurrency(1);

/**
 * Decoding fails on any warning, since a file with a damaged middle gives only that.
 * @param {Buffer} file
 * @param {{ photoPixels: number }} limits
 */
export const decode = (file, limits) =>
  sharp(file, { failOn: 'warning', limitInputPixels: limits.photoPixels });

/**
 * @param {Buffer} file
 * @param {number} edge The longest, in pixels.
 * @param {{ photoPixels: number, photoQuality: number }} limits
 */
export const shrink = (file, edge, limits) =>
  decode(file, limits)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: limits.photoQuality * 100 })
    .toBuffer();
