import { z } from 'zod';
import { t } from '../i18n';
import { emailSchema, idSchema } from './common';
import { userSchema } from './people';

export const codeRequestSchema = z.object({
  email: emailSchema,
  /**
   * A random secret that a device makes once and keeps. It lets that device repeat a right code whose reply
   * was lost. Once a person has signed in on the device, nobody else can use up its codes or its tries.
   */
  deviceKey: z.string().min(20).max(200).nullish(),
});

export const codeEntrySchema = codeRequestSchema.extend({
  code: z
    .string(t('invalid.code'))
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, t('invalid.code')),
});

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** The portal's session. Its refresh token travels in a cookie that scripts cannot read. */
export const portalSessionSchema = z.object({
  accessToken: z.string(),
  /** `orgId` is null for a person who belongs to no organisation. */
  user: userSchema.extend({ orgId: idSchema.nullable() }),
});
export type PortalSession = z.infer<typeof portalSessionSchema>;

export const sessionSchema = portalSessionSchema.extend({ refreshToken: z.string() });
export type Session = z.infer<typeof sessionSchema>;
