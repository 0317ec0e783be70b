import { LIMITS, refusal, shrinkTo, t, type ApiError } from '@fleet-tyres/shared';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { readJpeg, type Jpeg } from './jpeg-segments';

const THUMB_EDGE_PX = 320;
/** Decoding one takes up to 8 bytes a pixel. Any other JPEG is decoded a few rows at a time. */
const PROGRESSIVE_PIXELS = 20_000_000;

// Uploads reach the JPEG decoder and no other, whatever they claim to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// Each photo is seen once, and several are worked on side by side: a cache or more threads only cost memory.
sharp.cache(false);
sharp.concurrency(1);

/** Node has four threads, and files need one. */
const decoding = pLimit(3);
/** A phone's own photos never wait behind these. */
const redrawing = pLimit(1);

const notJpeg = (): ApiError =>
  refusal('invalid', t('server.photo.notJpeg'), { fields: { file: t('server.photo.notJpeg') } });

/** sharp gives only words. A failure that is not plainly the file's is ours, so that the phone tries again. */
const blamesFile = ({ message }: Error): boolean =>
  /jpeg|corrupt|unsupported image/i.test(message) && !/memory|alloc|thread/i.test(message);

/** Decoding fails on any warning, since a file with a damaged middle gives only that. */
const decode = (file: Buffer): Sharp =>
  sharp(file, { failOn: 'warning', limitInputPixels: LIMITS.photoPixels });

const shrunk = (file: Buffer, edge: number): Promise<Buffer> =>
  decode(file)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer();

/** A browser's canvas names its profile in UTF-16, and cameras in ASCII. */
const isSrgb = (profile: Buffer): boolean => /s\0?R\0?G\0?B/.test(profile.toString('latin1'));

/** Whether it would look the same with its metadata simply cut out. */
async function looksTheSameBare(upload: Buffer): Promise<boolean> {
  const { orientation = 1, space, icc } = await decode(upload).metadata();
  return orientation === 1 && space !== 'cmyk' && (!icc || isSrgb(icc));
}

/** The last pixel can be had only by reading all that comes before it. */
const readToEnd = ({ bare, width, height }: Jpeg): Promise<unknown> =>
  decode(bare)
    .extract({ left: width - 1, top: height - 1, width: 1, height: 1 })
    .raw()
    .toBuffer();

/** An upright photo of at most 1600 px with no metadata. The phone's own is checked, and not re-encoded. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  const jpeg = readJpeg(upload);
  if (!jpeg) throw notJpeg();
  const pixels = jpeg.width * jpeg.height;
  if (pixels > LIMITS.photoPixels) throw refusal('too_large', t('server.photo.tooManyPixels'));
  if (jpeg.isProgressive && pixels > PROGRESSIVE_PIXELS)
    throw refusal('too_large', t('server.photo.tooManyProgressivePixels'));
  try {
    if (shrinkTo(jpeg) || !(await looksTheSameBare(upload)))
      return await redrawing(shrunk, upload, LIMITS.photoEdgePx);
    await decoding(readToEnd, jpeg);
    return jpeg.bare;
  } catch (error) {
    throw blamesFile(error as Error) ? notJpeg() : error;
  }
}

export const thumbnailOf = (photo: Buffer): Promise<Buffer> => decoding(shrunk, photo, THUMB_EDGE_PX);
