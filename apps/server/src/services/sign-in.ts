import { refusal, t, type ApiError, type CallArguments, type Session } from '@fleet-tyres/shared';
import { isKnownDevice, rememberDevice } from '../db/queries/codes';
import { queueMail } from '../db/queries/mail';
import { deleteExpired } from '../db/queries/sign-in';
import { findUser } from '../db/queries/users';
import { timeOf, type Backend } from './backend';
import { OK } from './change';
import { spendTry } from './codes';
import { digestOf } from './secrets';
import { grantTokens, writeSignIn } from './sessions';
import { ATTEMPTS_KEPT_MS, countAttempt, tooMany, waitFor, type Counter } from './sign-in-limits';

export { issueCode } from './codes';

/**
 * Answers alike, and counts alike, whether or not anyone has the address. A device that the person has
 * signed in on is counted apart, so that asking for someone's codes cannot lock them out of it.
 */
export async function requestCode(
  backend: Backend,
  { email, deviceKey }: CallArguments<'requestCode'>['body'],
  networkAddress: string,
): Promise<typeof OK> {
  await writeSignIn(backend, async (db, nowMs) => {
    const person = await findUser(db, 'email', email);
    const asker = person && deviceKey && { userId: person.id, device: digestOf(deviceKey) };
    const device = asker && (await isKnownDevice(db, asker)) ? asker.device : null;
    const counters: Counter[] = device
      ? [{ limit: 'codesForAddress', subject: `${email} ${device}` }]
      : [
          { limit: 'codesForAddress', subject: email },
          { limit: 'codesFromNetwork', subject: networkAddress },
        ];
    const waitMs = await waitFor(db, counters, nowMs);
    if (waitMs > 0) throw tooMany('Codes', waitMs);
    await countAttempt(db, counters, nowMs);
    if (!person) return;
    const topic = { kind: 'code', userId: person.id, device } as const;
    await queueMail(db, { orgId: person.orgId, at: timeOf(nowMs) }, topic, [email]);
  });
  backend.signals.emit('mail');
  return OK;
}

export async function verifyCode(
  backend: Backend,
  { email, code, deviceKey }: CallArguments<'verifyCode'>['body'],
  networkAddress: string,
): Promise<Session> {
  const counters: Counter[] = [{ limit: 'wrongCodesFromNetwork', subject: networkAddress }];
  const device = deviceKey ? digestOf(deviceKey) : null;
  // A wrong code is refused only after the commit, which would otherwise undo the spent try.
  const outcome = await writeSignIn(backend, async (db, nowMs): Promise<Session | ApiError> => {
    const waitMs = await waitFor(db, counters, nowMs);
    const person = await findUser(db, 'email', email);
    const sessionId =
      person && (await spendTry(db, { userId: person.id, code, device, isRestricted: waitMs > 0 }, nowMs));
    if (sessionId) {
      if (device) await rememberDevice(db, { userId: person.id, device });
      return grantTokens(db, person, { sessionId, generation: 0 }, nowMs);
    }
    if (waitMs > 0) return tooMany('Codes', waitMs);
    await countAttempt(db, counters, nowMs);
    return refusal('wrong_code', t('server.wrongCode'));
  });
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

/** Clears away what had expired by that time. */
export const pruneSignIn = (backend: Backend, byMs: number): Promise<void> =>
  writeSignIn(backend, (db) => deleteExpired(db, timeOf(byMs), timeOf(byMs - ATTEMPTS_KEPT_MS)));
