/** Draws the app's mark, a tyre with a tick, into assets/ and public/. Run it with `pnpm icons`. */
import { fileURLToPath } from 'node:url';
import { PALETTES } from '@fleet-tyres/shared';
import sharp from 'sharp';

const BLUE = PALETTES.light.brand.shape;
const WHITE = PALETTES.light.card;
const GROOVES = 20;

const groove = (index: number): string =>
  `<path d="M-4 -91 L4 -82 L-3 -73" transform="rotate(${(360 / GROOVES) * index})"/>`;

/** The mark has a radius of 100. Its grooves are holes, since Android's themed icon reads only transparency. */
const mark = (colour: string): string => `
  <mask id="tread">
    <circle r="100" fill="white"/>
    <g fill="none" stroke="black" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
      ${Array.from({ length: GROOVES }, (_, index) => groove(index)).join('')}
    </g>
    <circle r="62" fill="black"/>
  </mask>
  <circle r="100" fill="${colour}" mask="url(#tread)"/>
  <path d="M-29 3 L-9 23 L30 -20" fill="none" stroke="${colour}" stroke-width="17"
    stroke-linecap="round" stroke-linejoin="round"/>`;

interface Picture {
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  colour: string;
  /** The corner radius of a blue ground, if it has one. */
  ground?: number;
}

const PICTURES: Record<string, Picture> = {
  'assets/icon': { pixels: 1024, share: 0.72, colour: WHITE, ground: 0 },
  // Android may crop everything outside the middle 61%, and a splash image to a circle.
  'assets/adaptive-icon': { pixels: 1024, share: 0.5, colour: WHITE },
  'assets/splash': { pixels: 1024, share: 0.9, colour: BLUE },
  'assets/favicon': { pixels: 96, share: 0.86, colour: WHITE, ground: 48 },
  // A launcher may crop these to a circle of 80%.
  'public/icon-192': { pixels: 192, share: 0.68, colour: WHITE, ground: 0 },
  'public/icon-512': { pixels: 512, share: 0.68, colour: WHITE, ground: 0 },
};

for (const [name, { pixels, share, colour, ground }] of Object.entries(PICTURES)) {
  const half = 100 / share;
  const square = `x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}"`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
      ${ground === undefined ? '' : `<rect ${square} rx="${ground}" fill="${BLUE}"/>`}
      ${mark(colour)}
    </svg>`;
  const file = fileURLToPath(new URL(`../${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, palette: name.startsWith('public/') })
    .toFile(file);
}
