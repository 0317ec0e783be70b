import { PALETTES } from '../palette';
import type { Ring } from '../types/ring';

export interface Size {
  width: number;
  height: number;
}

/** Of the picture's shorter side. */
const RADIUS = 0.14;

/** A ring as SVG circles in the picture's own pixels: yellow on a black edge, which shows on any ground. */
export function ringCircles(
  { x, y }: Ring,
  { width, height }: Size,
): { cx: number; cy: number; r: number; stroke: string; strokeWidth: number }[] {
  const r = RADIUS * Math.min(width, height);
  const circle = { cx: x * width, cy: y * height, r };
  return [
    { ...circle, stroke: PALETTES.dark.page, strokeWidth: r * 0.24 },
    { ...circle, stroke: PALETTES.light.caution.shape, strokeWidth: r * 0.15 },
  ];
}

/** Where a point of a frame falls on the picture that is fitted inside it. Null beside the picture. */
export function pointOnPicture(
  point: { x: number; y: number },
  frame: Size,
  picture: Size,
): Pick<Ring, 'x' | 'y'> | null {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  const x = 0.5 + (point.x - frame.width / 2) / (picture.width * scale);
  const y = 0.5 + (point.y - frame.height / 2) / (picture.height * scale);
  return [x, y].every((fraction) => fraction >= 0 && fraction <= 1) ? { x, y } : null;
}
