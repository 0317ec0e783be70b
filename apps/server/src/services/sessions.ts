import { DAY_MS, refusal, t, type ApiError, type Session, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { deleteCodesAndDevices, updateCode } from '../db/queries/codes';
import { deleteSignInMail } from '../db/queries/mail';
import { lockSignIn } from '../db/queries/organisations';
import {
  deleteSession,
  deleteSuperseded,
  endTokensOf,
  findAccessHolder,
  findRefreshToken,
  insertTokens,
  isLeaversToken,
} from '../db/queries/sign-in';
import { findUser, userOf, type UserRow } from '../db/queries/users';
import { timeOf, type Backend } from './backend';
import { OK } from './change';
import { unauthorised } from './refusals';
import { digestOf, newToken } from './secrets';

const ACCESS_MS = 60 * 60_000;
export const REFRESH_MS = 60 * DAY_MS;

/** A write that touches codes, tokens or their limits. Those take turns, across processes too. */
export const writeSignIn = <Result>(
  backend: Backend,
  work: (db: Queries, nowMs: number) => Promise<Result>,
): Promise<Result> =>
  backend.db.write(async (db) => {
    await lockSignIn(db);
    return work(db, backend.now());
  }, 'sign-in');

export async function grantTokens(
  db: Queries,
  person: UserRow,
  lineage: { sessionId: string; generation: number },
  nowMs: number,
): Promise<Session> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  const shared = { ...lineage, userId: person.id };
  await insertTokens(db, [
    { ...shared, kind: 'access', hash: digestOf(accessToken), expiresAt: timeOf(nowMs + ACCESS_MS) },
    { ...shared, kind: 'refresh', hash: digestOf(refreshToken), expiresAt: timeOf(nowMs + REFRESH_MS) },
  ]);
  return {
    accessToken,
    refreshToken,
    user: { ...userOf(person), orgId: person.removed ? null : person.orgId },
  };
}

/** A leaver's phone is told so, and then drops the organisation's records. */
async function refusalOf(db: Queries, token: string): Promise<ApiError> {
  if (!(await isLeaversToken(db, digestOf(token)))) return unauthorised();
  return refusal('unauthorised', t('server.unauthorised'), { fields: { account: 'removed' } });
}

/** Looks the token up on every call, so that a removed person loses access at once. */
export async function authenticate(backend: Backend, accessToken: string): Promise<User> {
  const holder = await backend.db.lookUp((db) =>
    findAccessHolder(db, digestOf(accessToken), timeOf(backend.now())),
  );
  if (!holder || holder.removed) throw await backend.db.lookUp((db) => refusalOf(db, accessToken));
  return userOf(holder);
}

/** The token stays good until its replacement is used, so a lost reply signs nobody out. */
export const refreshSession = (backend: Backend, refreshToken: string): Promise<Session> =>
  writeSignIn(backend, async (db, nowMs) => {
    const token = await findRefreshToken(db, digestOf(refreshToken));
    const person = token && token.expiresAt > timeOf(nowMs) && (await findUser(db, 'id', token.userId));
    if (!person) throw await refusalOf(db, refreshToken);
    await deleteSuperseded(db, token);
    return grantTokens(db, person, { sessionId: token.sessionId, generation: token.generation + 1 }, nowMs);
  });

export const signOut = (backend: Backend, refreshToken: string): Promise<typeof OK> =>
  writeSignIn(backend, async (db) => {
    const token = await findRefreshToken(db, digestOf(refreshToken));
    if (!token) return OK;
    await deleteSession(db, token.sessionId);
    // The code that opened the session could otherwise be repeated on this device.
    await updateCode(db, token.sessionId, { device: null });
    return OK;
  });

export async function endSessionsOf(db: Queries, userId: string): Promise<void> {
  await lockSignIn(db);
  await endTokensOf(db, userId);
  await deleteCodesAndDevices(db, userId);
  await deleteSignInMail(db, userId);
}
