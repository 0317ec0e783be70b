import type { z } from 'zod';
import { t } from '../i18n';
import { refusal, type ApiError } from './errors';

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

export function registrationUsed(): ApiError {
  const message = t('invalid.registrationUsed');
  return refusal('registration_used', message, { fields: { registration: message } });
}
