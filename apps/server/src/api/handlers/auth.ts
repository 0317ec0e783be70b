import type { CookieSerializeOptions } from '@fastify/cookie';
import type { PortalSession, Session } from '@fleet-tyres/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { inviteAgain } from '../../services/invitations';
import { REFRESH_MS, refreshSession, signOut } from '../../services/sessions';
import { requestCode, verifyCode } from '../../services/sign-in';
import type { Handlers } from '../handler';

const COOKIE = 'fleet_tyres_refresh';

const cookieOptions = ({ protocol }: FastifyRequest): CookieSerializeOptions => ({
  path: '/auth/portal',
  httpOnly: true,
  sameSite: 'strict',
  secure: protocol === 'https',
});

const cookieOf = ({ cookies }: FastifyRequest): string => cookies[COOKIE] ?? '';

/** The portal's refresh token goes where scripts cannot read it. */
function keepInCookie(reply: FastifyReply, { refreshToken, ...session }: Session): PortalSession {
  reply.setCookie(COOKIE, refreshToken, { ...cookieOptions(reply.request), maxAge: REFRESH_MS / 1000 });
  return session;
}

export const authHandlers = {
  requestCode: (backend, { body, request }) => requestCode(backend, body, request.ip),
  verifyCode: (backend, { body, request }) => verifyCode(backend, body, request.ip),
  refresh: (backend, { body }) => refreshSession(backend, body.refreshToken),
  signOut: (backend, { body }) => signOut(backend, body.refreshToken),
  portalVerifyCode: async (backend, { body, request, reply }) =>
    keepInCookie(reply, await verifyCode(backend, body, request.ip)),
  portalRefresh: async (backend, { request, reply }) =>
    keepInCookie(reply, await refreshSession(backend, cookieOf(request))),
  portalSignOut(backend, { request, reply }) {
    reply.clearCookie(COOKIE, cookieOptions(request));
    return signOut(backend, cookieOf(request));
  },
  sendInvitation: (caller, { params }) => inviteAgain(caller, params.id),
} satisfies Partial<Handlers>;
