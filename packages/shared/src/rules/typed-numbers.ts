import type { z } from 'zod';
import { t } from '../i18n';
import { odometerSchema, pressureSchema, treadSchema, type PressureUnit } from '../types/measures';
import { toKpa } from './units';

/** What was typed: a value, blank (null, never 0), or the reason why it is refused. */
export type Typed = { value: number | null; error?: undefined } | { value: null; error: string };

/** Reads a number with a decimal point or comma, and checks it against its schema. */
export function readNumber(
  text: string,
  schema: z.ZodType<number>,
  convert = (typed: number) => typed,
): Typed {
  const trimmed = text.trim();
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
  /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*$/.test(text.trim()) ? text.replace(/\D/g, '') : text;

/** The value is in kPa, whichever unit was typed. */
export const readPressure = (text: string, unit: PressureUnit, schema = pressureSchema): Typed =>
  readNumber(withoutGrouping(text), schema, (typed) => toKpa(typed, unit));

export const readOdometer = (text: string): Typed => readNumber(withoutGrouping(text), odometerSchema);
