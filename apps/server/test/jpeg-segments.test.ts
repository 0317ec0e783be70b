import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readJpeg } from '../src/photos/jpeg-segments';
import { preparePhoto, thumbnailOf } from '../src/photos/prepare';
import { noisyJpeg } from './support/images';

const SECRET = 'taken-at-the-north-gate';
const SEEDED = { seed: 1600, numRuns: 500 };

const baseline = await noisyJpeg(48, 32);
const progressive = await sharp(baseline).jpeg({ progressive: true }).toBuffer();
const clean = fc.constantFrom(baseline, progressive);

const markerBytes = fc.array(fc.oneof(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda, 0), fc.nat(255)), {
  maxLength: 40,
});
const metadata = fc
  .tuple(fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe)), markerBytes, fc.nat(3))
  .map(([marker, bytes, fill]) => {
    const content = Buffer.concat([Buffer.from(bytes), Buffer.from(SECRET)]);
    return Buffer.concat([
      Buffer.alloc(fill, 0xff),
      Buffer.from([0xff, marker, 0, content.length + 2]),
      content,
    ]);
  });

/** Where the tables, the scans and the end marker start. */
const boundariesOf = (file: Buffer) =>
  [...file.keys()].filter((at) => file[at] === 0xff && [0xdb, 0xc4, 0xda, 0xd9].includes(file[at + 1]));

it('cuts out metadata wherever it stands, and gives back the very picture', () => {
  const insertions = fc.array(fc.tuple(fc.nat(), metadata), { maxLength: 8 });
  const property = fc.property(clean, insertions, markerBytes, (file, segments, trailer) => {
    const starts = [0, ...boundariesOf(file)];
    const parts = starts.map((start, index) => [file.subarray(start, starts[index + 1])]);
    for (const [place, segment] of segments) parts[place % parts.length].push(segment);
    const { bare, ...facts } = readJpeg(Buffer.concat([...parts.flat(), Buffer.from(trailer)]));
    expect(bare.equals(file)).toBe(true);
    expect(facts).toMatchObject({ width: 48, height: 32, isProgressive: file === progressive });
  });
  fc.assert(property, SEEDED);
});

it('refuses a file that is cut off at any byte', () => {
  for (const file of [baseline, progressive])
    expect([...file.keys()].filter((length) => readJpeg(file.subarray(0, length)))).toEqual([]);
});

it('refuses a file with random damage, or stores one that can be shown', async () => {
  const damage = fc.array(
    fc.tuple(
      fc.nat(700),
      fc.nat(4),
      markerBytes.map((bytes) => bytes.slice(0, 4)),
    ),
    {
      minLength: 1,
      maxLength: 2,
    },
  );
  const outcomes = new Set();
  const property = fc.asyncProperty(clean, damage, async (file, edits) => {
    const bytes = [...file];
    for (const [at, count, others] of edits) bytes.splice(at, count, ...others);
    const stored = await preparePhoto(Buffer.from(bytes)).catch((error) => error);
    outcomes.add(stored instanceof Error);
    if (stored instanceof Error)
      return void expect([413, 422], stored.message).toContain(stored.problem?.status);
    expect(readJpeg(stored).bare).toBe(stored);
    expect(readJpeg(await thumbnailOf(stored))).not.toBeNull();
  });
  await fc.assert(property, SEEDED);
  expect(outcomes.size).toBe(2);
});
