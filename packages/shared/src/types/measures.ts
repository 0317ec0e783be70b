import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';

export const pressureUnitSchema = z.enum(['kPa', 'psi']);
export type PressureUnit = z.infer<typeof pressureUnitSchema>;

export const treadSchema = z
  .number(t('invalid.number'))
  .min(0, t('invalid.treadRange'))
  .max(LIMITS.treadMm, t('invalid.treadRange'))
  .refine((mm) => Math.abs(mm * 10 - Math.round(mm * 10)) < 1e-6, t('invalid.treadDecimals'));

/** Inner, centre and outer. */
export const treadsSchema = z.tuple([treadSchema, treadSchema, treadSchema]);
export type Treads = z.infer<typeof treadsSchema>;

export const pressureSchema = z
  .number(t('invalid.number'))
  .min(0, t('invalid.pressureRange'))
  .max(LIMITS.pressureKpa, t('invalid.pressureRange'))
  .overwrite((kpa) => Math.round(kpa * 1000) / 1000);

export const targetPressureSchema = pressureSchema.positive(t('invalid.targetPressure'));

export const odometerSchema = z
  .number(t('invalid.number'))
  .int(t('invalid.wholeNumber'))
  .min(0, t('invalid.odometer'))
  .max(LIMITS.odometerKm, t('invalid.odometer'));

export const positionCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^A[1-9]-[LR][OI]$/, t('invalid.position'));

export const CONDITION_TAGS = [
  'cut',
  'bulge',
  'irregular wear',
  'missing valve cap',
  'mismatched tyre',
  'regrooved',
] as const;
export const tagSchema = z.enum([...CONDITION_TAGS, 'not accessible']);
export type Tag = z.infer<typeof tagSchema>;

/** From best to worst. */
export const READING_STATUSES = ['ok', 'advisory', 'fail'] as const;
export const readingStatusSchema = z.enum(READING_STATUSES);
export type ReadingStatus = z.infer<typeof readingStatusSchema>;
