import type { z } from 'zod';
import type { Role } from '../../types/people';
import { idParamsSchema } from '../../types/transport';

export interface Call {
  route: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
  /** Null needs no token. */
  roles: readonly Role[] | null;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export const MANAGER = ['manager'] as const;
export const params = idParamsSchema;
