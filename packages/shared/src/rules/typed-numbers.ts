import type { z } from 'zod';
import { t } from '../i18n';
import { odometerSchema, pressureSchema, treadSchema } from '../types/measures';
import { toKpa, type GaugeUnit } from './units';

/** What was typed: a value, blank (null, never 0), or the reason why it is refused. */
export type Typed = { value: number | null; error?: undefined } | { value: null; error: string };

/** Arabic, Persian and full-width keypads have digits and marks of their own. */
export const withPlainDigits = (text: string): string =>
  text
    // Each of the three sets starts at a multiple of 16.
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\uff0e\u3002]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\u066c/g, ' ')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .trim();

/** Reads a number with a decimal point or comma, and checks it against its schema. */
export function readNumber(
  text: string,
  schema: z.ZodType<number>,
  convert = (typed: number) => typed,
): Typed {
  const trimmed = withPlainDigits(text);
  if (trimmed === '') return { value: null };
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed)) return { value: null, error: t('invalid.number') };
  const checked = schema.safeParse(convert(Number(trimmed.replace(',', '.'))));
  return checked.success
    ? { value: checked.data }
    : { value: null, error: checked.error.issues[0]?.message ?? t('invalid.number') };
}

export const readTread = (text: string): Typed => readNumber(text, treadSchema);

/** "1,000" and "1 000" are a thousand: neither a pressure nor an odometer is read to three decimals. */
const withoutGrouping = (text: string): string =>
  /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*$/.test(text) ? text.replace(/\D/g, '') : text;

/** The value is in kPa, whichever unit was typed. */
export const readPressure = (text: string, unit: GaugeUnit, schema = pressureSchema): Typed =>
  readNumber(withoutGrouping(withPlainDigits(text)), schema, (typed) => toKpa(typed, unit));

export const readOdometer = (text: string): Typed =>
  readNumber(withoutGrouping(withPlainDigits(text)), odometerSchema);
