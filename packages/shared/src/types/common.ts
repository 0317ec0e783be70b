import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { listSchema } from './list';

export const idSchema = z.guid(t('invalid.id')).toLowerCase();

/** A time from a client, in any offset. It is kept in UTC, so that times compare as text. */
export const timeInputSchema = z
  .string(t('invalid.time'))
  // ISO 8601 lets the seconds be left out, and zod does not.
  .overwrite((time) => time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, abort: true, error: t('invalid.time') }))
  .overwrite((time) => new Date(time).toISOString());

export const timeSchema = z.iso.datetime();

export const dateSchema = z.iso
  .date({ abort: true, error: t('invalid.date') })
  .refine((date) => date >= '2000' && date < '2200', t('invalid.date'));

export const monthSchema = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, t('invalid.month'));

export const countCharacters = (text: string): number => [...text].length;

/** Typed text, trimmed and counted in code points. NUL is dropped: PostgreSQL cannot store it. */
export const textSchema = (max: number): z.ZodString =>
  z
    .string(t('invalid.required'))
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .refine((text) => countCharacters(text) <= max, t('invalid.tooLong', { max }));

export const nameSchema = textSchema(LIMITS.nameLength)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1, t('invalid.required'));

export const emailSchema = z
  .string(t('invalid.email'))
  .trim()
  .toLowerCase()
  .max(254, { abort: true, error: t('invalid.email') })
  .regex(z.regexes.html5Email, t('invalid.email'));

export const isDistinct = (values: readonly unknown[]): boolean => new Set(values).size === values.length;

export const idListSchema = (max: number): z.ZodDefault<z.ZodType<string[], string[]>> =>
  listSchema(idSchema, max)
    .overwrite((ids) => [...new Set(ids)])
    .default([]);

export const coordinateFields = {
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
};
