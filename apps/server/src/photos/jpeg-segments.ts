const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const JFIF = 0xe0;
const ADOBE = 0xee;
const COMMENT = 0xfe;
const SEQUENTIAL_FRAMES = [0xc0, 0xc1, 0xc9];
const PROGRESSIVE_FRAMES = [0xc2, 0xca];

/** Far more than any camera writes. Each segment costs memory, and each scan a pass over the whole picture. */
const MOST_SEGMENTS = 1000;
const MOST_SCANS = 64;

const isRestart = (marker: number): boolean => marker >= 0xd0 && marker <= 0xd7;

/** The JFIF and Adobe headers say how to read the colours. At these sizes they have room for nothing else. */
function isMetadata(marker: number, segment: Buffer): boolean {
  if (marker !== COMMENT && (marker < 0xe0 || marker > 0xef)) return false;
  const name = segment.toString('latin1', 4, 9);
  if (marker === JFIF) return !(name === 'JFIF\0' && segment.length === 18);
  return !(marker === ADOBE && name === 'Adobe' && segment.length === 16);
}

/** Where a scan's coded data ends: at the first marker that is not a stuffed byte or a restart. */
function endOfScan(file: Buffer, from: number): number {
  for (let at = file.indexOf(0xff, from); at >= 0; at = file.indexOf(0xff, at)) {
    const start = at;
    while (file[at] === 0xff) at += 1;
    const marker = file[at] ?? 0;
    if (marker !== 0 && !isRestart(marker)) return start;
  }
  return file.length;
}

interface Segment {
  marker: number;
  bytes: Buffer;
}

/** Null unless the file runs from a start marker to an end marker. */
function segmentsOf(file: Buffer): Segment[] | null {
  if (!file.subarray(0, 2).equals(START_OF_IMAGE)) return null;
  const segments: Segment[] = [];
  for (let at = 2; file[at] === 0xff && segments.length < MOST_SEGMENTS;) {
    const marker = file[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return [...segments, { marker, bytes: file.subarray(at, at + 2) }];
    if (marker === 0xff) {
      at += 1;
      continue;
    }
    // A decoder reads no length after these, so from here on it would see other segments than we do.
    if (marker < 0xc0 || isRestart(marker) || at + 4 > file.length) break;
    const size = file.readUInt16BE(at + 2);
    if (size < 2) break;
    const end = marker === START_OF_SCAN ? endOfScan(file, at + 2 + size) : at + 2 + size;
    segments.push({ marker, bytes: file.subarray(at, end) });
    at = end;
  }
  return null;
}

export interface Jpeg {
  /** The same picture, bit for bit, without its EXIF, XMP, colour profile and comments, or anything after its end. */
  bare: Buffer;
  width: number;
  height: number;
  /** It comes in several passes, so a decoder must hold all of it at once. */
  isProgressive: boolean;
}

/** What a JPEG's segments say, with nothing decoded. Null when it is cut off, or is no JPEG. */
export function readJpeg(file: Buffer): Jpeg | null {
  const segments = segmentsOf(file) ?? [];
  const scans = segments.filter(({ marker }) => marker === START_OF_SCAN);
  const frame = segments.find(
    ({ marker }) => SEQUENTIAL_FRAMES.includes(marker) || PROGRESSIVE_FRAMES.includes(marker),
  );
  if (!frame || frame.bytes.length < 10 || !scans[0] || scans.length > MOST_SCANS) return null;

  const kept = segments.flatMap(({ marker, bytes }) => (isMetadata(marker, bytes) ? [] : [bytes]));
  const length = kept.reduce((sum, bytes) => sum + bytes.length, START_OF_IMAGE.length);
  const [channels, channelsInFirstScan] = [frame.bytes[9], scans[0].bytes[4]];
  return {
    bare: length === file.length ? file : Buffer.concat([START_OF_IMAGE, ...kept], length),
    height: frame.bytes.readUInt16BE(5),
    width: frame.bytes.readUInt16BE(7),
    isProgressive: PROGRESSIVE_FRAMES.includes(frame.marker) || channelsInFirstScan !== channels,
  };
}
