import { refusal } from '@fleet-tyres/shared';
import type { z } from 'zod';
import { notFound } from '../services/refusals';

const FIELDS_NAMED = 20;

/** The value, tidied by its schema, or a 422 that names the fields at fault. */
export function checked<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { issues } = result.error;
  // A list that is too long says so first, ahead of whatever is wrong with its entries.
  const lead = issues.find((issue) => issue.code === 'too_big' && issue.origin === 'array') ?? issues[0];
  const fields: Record<string, string> = {};
  for (const issue of [lead, ...issues.slice(0, FIELDS_NAMED)]) {
    if (issue) fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw refusal('invalid', lead?.message ?? '', { fields });
}

/** An address whose id is not a UUID names no record. */
export function checkedPath<Output>(schema: z.ZodType<Output>, params: unknown): Output {
  const result = schema.safeParse(params);
  if (!result.success) throw notFound();
  return result.data;
}
