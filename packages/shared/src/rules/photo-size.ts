import { LIMITS } from '../limits';

/** The one side to shrink, so that the shape is kept. Null when the photo is small enough already. */
export function shrinkTo({
  width,
  height,
}: {
  width: number;
  height: number;
}): { width: number } | { height: number } | null {
  if (Math.max(width, height) <= LIMITS.photoEdgePx) return null;
  return width >= height ? { width: LIMITS.photoEdgePx } : { height: LIMITS.photoEdgePx };
}
