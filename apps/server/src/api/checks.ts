import type { z } from 'zod';
import { notFound } from '../services/refusals';

/** An address whose id is not a UUID names no record. */
export function checkedPath<Output>(schema: z.ZodType<Output>, params: unknown): Output {
  const result = schema.safeParse(params);
  if (!result.success) throw notFound();
  return result.data;
}
