import { z } from 'zod';
import { t } from '../i18n';
import { pastedEmailSchema } from './address';
import { idListSchema, idSchema, nameSchema, timeSchema } from './common';
import { pressureUnitSchema, treadSchema } from './measures';
import { pageQuerySchema } from './transport';

export const ROLES = ['inspector', 'maintenance', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

function zoneNamed(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine((typed) => zoneNamed(typed) !== null, t('invalid.timeZone'))
  // Only the capitals are put right: the system's own name may be an older one, such as Asia/Calcutta.
  .overwrite((typed) => {
    const name = zoneNamed(typed);
    return name?.toLowerCase() === typed.toLowerCase() ? name : typed;
  });

export const DEFAULT_SETTINGS = { pressureUnit: 'kPa', minTreadMm: 1.6, advisoryTreadMm: 3 } as const;

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  pressureUnit: pressureUnitSchema,
  minTreadMm: z.number(),
  advisoryTreadMm: z.number(),
  timeZone: z.string(),
  /** The zone's offset now. Phones count days with it, since Hermes may not know the zone's name. */
  utcOffsetMinutes: z.number(),
});
export type Organisation = z.infer<typeof organisationSchema>;

const settingsSchema = z.object({
  name: nameSchema,
  pressureUnit: pressureUnitSchema,
  minTreadMm: treadSchema,
  advisoryTreadMm: treadSchema,
  timeZone: timeZoneSchema,
});

/** In every edit, a field that is left out is kept. */
export const organisationEditSchema = settingsSchema.partial();

export const organisationInputSchema = settingsSchema.refine(
  (settings) => settings.advisoryTreadMm >= settings.minTreadMm,
  {
    path: ['advisoryTreadMm'],
    error: t('invalid.treadLimits'),
  },
);

/** Kept as it was written, since every country groups its digits differently. Blank is none. */
const phoneSchema = z
  .string(t('people.phone'))
  .max(40, { abort: true, error: t('people.phone') })
  // A number copied from a contacts app often carries invisible direction marks and typographic dashes.
  .overwrite((typed) =>
    typed
      .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\s+/g, ' ')
      .trim(),
  )
  .regex(/^(\(?\+?([ ()./-]*\d){3,20}\)?)?$/, t('people.phone'))
  .nullable()
  .overwrite((phone) => phone || null);

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  /** Other people's addresses are shown only to managers. */
  email: z.string().nullish(),
  /** Every colleague can see it, so that they can ring. */
  phone: z.string().nullish(),
  role: roleSchema,
  depotIds: z.array(idSchema),
});
export type User = z.infer<typeof userSchema>;

/** Whoever made a record. */
export type Author = Pick<User, 'id' | 'name'>;

export const userInputSchema = z.object({
  id: idSchema.nullish(),
  name: nameSchema,
  email: pastedEmailSchema,
  phone: phoneSchema.optional(),
  role: roleSchema,
  depotIds: idListSchema(200),
});
export const userEditSchema = userInputSchema
  .omit({ id: true })
  .extend({ depotIds: userInputSchema.shape.depotIds.unwrap() })
  .partial();

export const userListSchema = pageQuerySchema.extend({
  /** "removed" lists those who have left and are not yet erased, for managers only. */
  view: z.enum(['members', 'removed']).default('members'),
});

/** Who takes over from a leaver. Without these, a manager takes the schedules and nobody the jobs. */
export const successorsSchema = z.object({ schedulesTo: idSchema.optional(), jobsTo: idSchema.optional() });
export type Successors = z.infer<typeof successorsSchema>;

export const depotSchema = z.object({ id: idSchema, orgId: idSchema, name: z.string(), active: z.boolean() });
export type Depot = z.infer<typeof depotSchema>;

export const depotInputSchema = z.object({
  id: idSchema.nullish(),
  name: nameSchema,
  active: z.boolean().default(true),
});

export const depotEditSchema = z.object({ name: nameSchema, active: z.boolean() }).partial();

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  requestedAt: timeSchema,
  status: z.enum(['pending', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const meSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  deletionRequest: deletionRequestSchema.nullable(),
  serverTime: timeSchema,
});
export type Me = z.infer<typeof meSchema>;
