import { randomUUID } from 'node:crypto';
import { refusal, t, type Session } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { deleteCodeMail, isMailQueued, queueMail } from '../db/queries/mail';
import { deleteCode, deleteExpired, findCode, saveCode } from '../db/queries/sign-in';
import { findUser, type UserRow } from '../db/queries/users';
import { timeOf, type Backend } from './backend';
import { OK } from './change';
import { digestOf, newCode } from './secrets';
import { grantTokens, writeSignIn } from './sessions';
import { ATTEMPTS_KEPT_MS, countAttempt, refusePastLimits, type Counter } from './sign-in-limits';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const hashOf = (userId: string, code: string): string => digestOf(`${userId} ${code}`);

const startCode = (db: Queries, userId: string, hash: string | null, nowMs: number): Promise<void> =>
  saveCode(db, { userId, hash, tries: 0, expiresAt: timeOf(nowMs + CODE_MINUTES * 60_000) });

async function liveCode(db: Queries, userId: string, nowMs: number): ReturnType<typeof findCode> {
  const row = await findCode(db, userId);
  return row && row.expiresAt > timeOf(nowMs) && row.tries < CODE_TRIES ? row : undefined;
}

/** Answers alike, and counts alike, whether or not anyone has the address. */
export async function requestCode(
  backend: Backend,
  email: string,
  networkAddress: string,
): Promise<typeof OK> {
  const counters: Counter[] = [
    { limit: 'codesForAddress', subject: email },
    { limit: 'codesFromNetwork', subject: networkAddress },
  ];
  await writeSignIn(backend, async (db, nowMs) => {
    await refusePastLimits(db, counters, nowMs);
    await countAttempt(db, counters, nowMs);
    const person = await findUser(db, 'email', email);
    if (!person) return;
    await startCode(db, person.id, null, nowMs);
    await queueMail(db, { orgId: person.orgId, at: timeOf(nowMs) }, { kind: 'code', userId: person.id }, [
      email,
    ]);
  });
  backend.signals.emit('mail');
  return OK;
}

/**
 * Makes the requested code at the moment its mail is written, so that no table ever holds it. Null when
 * the request has lapsed. Writing the mail again gives the person no more time and no more tries.
 */
export const codeForMail = (backend: Backend, mailId: string, userId: string): Promise<string | null> =>
  writeSignIn(backend, async (db, nowMs) => {
    const request = await liveCode(db, userId, nowMs);
    if (!request || !(await isMailQueued(db, mailId))) return null;
    const code = newCode();
    await saveCode(db, { ...request, hash: hashOf(userId, code) });
    return code;
  });

/** A code for the operator to pass on by hand. Null when nobody has the address. */
export const issueCode = (backend: Backend, email: string): Promise<string | null> =>
  writeSignIn(backend, async (db, nowMs) => {
    const person = await findUser(db, 'email', email);
    if (!person) return null;
    const code = newCode();
    // A mail that is still waiting would replace this code with its own.
    await deleteCodeMail(db, person.id);
    await startCode(db, person.id, hashOf(person.id, code), nowMs);
    return code;
  });

async function spendTry(db: Queries, person: UserRow, code: string, nowMs: number): Promise<boolean> {
  const live = await liveCode(db, person.id, nowMs);
  const isRight = live?.hash === hashOf(person.id, code);
  if (isRight) await deleteCode(db, person.id);
  else if (live) await saveCode(db, { ...live, tries: live.tries + 1 });
  return isRight;
}

export async function verifyCode(
  backend: Backend,
  { email, code }: { email: string; code: string },
  networkAddress: string,
): Promise<Session> {
  const counters: Counter[] = [{ limit: 'wrongCodesFromNetwork', subject: networkAddress }];
  // A wrong code is refused only after the commit, which would otherwise undo the spent try.
  const session = await writeSignIn(backend, async (db, nowMs) => {
    await refusePastLimits(db, counters, nowMs);
    const person = await findUser(db, 'email', email);
    if (person && (await spendTry(db, person, code, nowMs)))
      return grantTokens(db, person, { sessionId: randomUUID(), generation: 0 }, nowMs);
    await countAttempt(db, counters, nowMs);
    return null;
  });
  if (!session) throw refusal('wrong_code', t('server.wrongCode'));
  return session;
}

export const pruneSignIn = (backend: Backend): Promise<void> =>
  writeSignIn(backend, (db, nowMs) => deleteExpired(db, timeOf(nowMs), timeOf(nowMs - ATTEMPTS_KEPT_MS)));
