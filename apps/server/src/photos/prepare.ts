import { LIMITS, isRefusal, refusal, shrinkTo, t, type PhotoSize } from '@fleet-tyres/shared';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { withoutMetadata } from './jpeg-segments';

const THUMB_EDGE_PX = 320;

// Uploads reach the JPEG decoder and no other, whatever they claim to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// Each photo is seen once, and several are worked on side by side: a cache or more threads only cost memory.
sharp.cache(false);
sharp.concurrency(1);

export type PreparedPhoto = Record<PhotoSize, Buffer>;

const notJpeg = () =>
  refusal('invalid', t('server.photo.notJpeg'), { fields: { file: t('server.photo.notJpeg') } });

/** Decoding fails on any warning, since a file with a damaged middle gives only that. */
const decode = (file: Buffer): Sharp => sharp(file, { failOn: 'warning', limitInputPixels: false });

const shrunk = (file: Buffer, edge: number): Promise<Buffer> =>
  decode(file)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer();

/** A browser's canvas names its profile in UTF-16, and cameras in ASCII. */
const isSrgb = (profile: Buffer): boolean => /s\0?R\0?G\0?B/.test(profile.toString('latin1'));

/** Whether it would look the same with its metadata simply cut out. */
const needsNoRedrawing = (found: Metadata): boolean =>
  shrinkTo(found) === null &&
  (found.orientation ?? 1) === 1 &&
  found.space !== 'cmyk' &&
  (!found.icc || isSrgb(found.icc));

/** An upright photo of at most 1600 px with no metadata, and its thumbnail. The phone's own is not re-encoded. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  const bare = withoutMetadata(upload);
  if (!bare) throw notJpeg();
  try {
    const found = await decode(upload).metadata();
    if (found.width * found.height > LIMITS.photoPixels)
      throw refusal('too_large', t('server.photo.tooManyPixels'));
    const full = needsNoRedrawing(found) ? bare : await shrunk(upload, LIMITS.photoEdgePx);
    return { full, thumb: await shrunk(full, THUMB_EDGE_PX) };
  } catch (error) {
    throw isRefusal(error) ? error : notJpeg();
  }
}
