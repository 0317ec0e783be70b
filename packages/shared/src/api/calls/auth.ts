import {
  codeEntrySchema,
  codeRequestSchema,
  portalSessionSchema,
  refreshTokenSchema,
  sessionSchema,
} from '../../types/auth';
import { okSchema } from '../../types/transport';
import { MANAGER, params, type Call } from './call';

// prettier-ignore
export const authCalls = {
  requestCode: { route: 'POST /auth/request-code', roles: null, body: codeRequestSchema, reply: okSchema },
  verifyCode: { route: 'POST /auth/verify', roles: null, body: codeEntrySchema, reply: sessionSchema },
  refresh: { route: 'POST /auth/refresh', roles: null, body: refreshTokenSchema, reply: sessionSchema },
  signOut: { route: 'POST /auth/sign-out', roles: null, body: refreshTokenSchema, reply: okSchema },
  portalVerifyCode: { route: 'POST /auth/portal/verify', roles: null, body: codeEntrySchema, reply: portalSessionSchema },
  portalRefresh: { route: 'POST /auth/portal/refresh', roles: null, reply: portalSessionSchema },
  portalSignOut: { route: 'POST /auth/portal/sign-out', roles: null, reply: okSchema },
  sendInvitation: { route: 'POST /users/:id/invitation', roles: MANAGER, params, reply: okSchema },
} as const satisfies Record<string, Call>;
