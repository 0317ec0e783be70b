import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { LIMITS, refusal, shrinkTo, t, type ApiError } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { readJpeg, type Jpeg } from './jpeg-segments';
import { decode, shrink } from './pixels.js';

const THUMB_EDGE_PX = 320;
const REDRAW_MS = 60_000;
/** Decoding one takes up to 8 bytes a pixel. Any other JPEG is decoded a few rows at a time. */
const PROGRESSIVE_PIXELS = 13_000_000;

/** Node has four threads, and files need one. */
const decoding = pLimit(3);
/** A phone's own photos never wait behind these. */
const redrawing = pLimit(1);

const notJpeg = (): ApiError =>
  refusal('invalid', t('server.photo.notJpeg'), { fields: { file: t('server.photo.notJpeg') } });

/** sharp gives only words. A failure that is not plainly the file's is ours, so that the phone tries again. */
const blamesFile = ({ message }: Error): boolean =>
  /jpeg|corrupt|unsupported image/i.test(message) && !/memory|alloc|thread/i.test(message);

const redraw = (file: Buffer): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    // By way of the parent folder, which finds it from the source and from the bundle alike.
    const script = fileURLToPath(new URL('../photos/redraw-process.js', import.meta.url));
    const { stdin } = execFile(
      process.execPath,
      [script, JSON.stringify(LIMITS)],
      { encoding: 'buffer', maxBuffer: LIMITS.photoBytes, timeout: REDRAW_MS },
      (cause, photo, said) => (cause ? reject(new Error(String(said), { cause })) : resolve(photo)),
    );
    // A process that dies breaks the pipe, and is answered for above.
    stdin?.on('error', noop).end(file);
  });

/** A browser's canvas names its profile in UTF-16, and cameras in ASCII. */
const isSrgb = (profile: Buffer): boolean => /s\0?R\0?G\0?B/.test(profile.toString('latin1'));

/** Whether it would look the same with its metadata simply cut out. */
async function looksTheSameBare(upload: Buffer): Promise<boolean> {
  const { orientation = 1, space, icc } = await decode(upload, LIMITS).metadata();
  return orientation === 1 && space !== 'cmyk' && (!icc || isSrgb(icc));
}

/** The last pixel can be had only by reading all that comes before it. */
const readToEnd = ({ bare, width, height }: Jpeg): Promise<unknown> =>
  decode(bare, LIMITS)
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
    if (shrinkTo(jpeg) || !(await looksTheSameBare(upload))) return await redrawing(redraw, upload);
    await decoding(readToEnd, jpeg);
    return jpeg.bare;
  } catch (error) {
    throw blamesFile(error as Error) ? notJpeg() : error;
  }
}

export const thumbnailOf = (photo: Buffer): Promise<Buffer> => decoding(shrink, photo, THUMB_EDGE_PX, LIMITS);
