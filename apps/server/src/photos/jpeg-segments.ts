const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const JFIF = 0xe0;
const ADOBE = 0xee;
const COMMENT = 0xfe;

const isRestart = (marker: number): boolean => marker >= 0xd0 && marker <= 0xd7;

/** The JFIF and Adobe headers say how to read the colours. At these sizes they have room for nothing else. */
const isMetadata = (marker: number, size: number): boolean =>
  (marker === COMMENT || (marker >= 0xe0 && marker <= 0xef)) &&
  !(marker === JFIF && size === 16) &&
  !(marker === ADOBE && size === 14);

/** Where a scan's coded data ends: at the first marker that is not a stuffed byte or a restart. */
function endOfScan(file: Buffer, from: number): number {
  for (let at = file.indexOf(0xff, from); at !== -1; at = file.indexOf(0xff, at + 1)) {
    const marker = file[at + 1] ?? 0;
    if (marker !== 0 && marker !== 0xff && !isRestart(marker)) return at;
  }
  return file.length;
}

/**
 * The same picture, bit for bit, without its EXIF, XMP, colour profile and comments, or anything after its
 * end. Null when the file does not run from a JPEG's start marker to its end marker.
 */
export function withoutMetadata(file: Buffer): Buffer | null {
  if (!file.subarray(0, 2).equals(START_OF_IMAGE)) return null;
  const kept: Buffer[] = [START_OF_IMAGE];
  for (let at = 2; file[at] === 0xff;) {
    const marker = file[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      kept.push(file.subarray(at, at + 2));
      const length = kept.reduce((sum, part) => sum + part.length, 0);
      return length === file.length ? file : Buffer.concat(kept, length);
    }
    if (marker === 0xff) {
      at += 1;
      continue;
    }
    if (at + 4 > file.length) break;
    const size = file.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(file, at + 2 + size) : at + 2 + size;
    if (!isMetadata(marker, size)) kept.push(file.subarray(at, end));
    at = end;
  }
  return null;
}
