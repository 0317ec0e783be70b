/** Makes and checks sign-in codes. A person can hold several, and no table holds any. */
import { randomUUID } from 'node:crypto';
import type { Queries } from '../db/database';
import { codesOf, saveCode, updateCode, type CodeRow } from '../db/queries/codes';
import { isMailQueued, type QueuedMail } from '../db/queries/mail';
import { findUser } from '../db/queries/users';
import { flag } from '../db/tables';
import type { SignInTopic } from '../db/tables/mail';
import { CLOCK_SKEW_MS, timeOf, type Backend } from './backend';
import { codeFrom, digestOf } from './secrets';
import { writeSignIn } from './sessions';

export const CODE_MINUTES = 10;
const CODE_MS = CODE_MINUTES * 60_000;
const CODE_TRIES = 5;

const hashOf = (userId: string, code: string): string => digestOf(`${userId} ${code}`);

async function makeCode(
  db: Queries,
  seed: string,
  holder: Pick<CodeRow, 'userId' | 'granted' | 'device'>,
  nowMs: number,
): Promise<string> {
  const { id, code } = codeFrom(seed);
  const hash = hashOf(holder.userId, code);
  await saveCode(db, { ...holder, id, hash, tries: 0, deviceTries: 0, expiresAt: timeOf(nowMs + CODE_MS) });
  return code;
}

/** Makes a mail's code as the mail is written. Null when the request has lapsed or been withdrawn. */
export const codeForMail = (
  backend: Backend,
  { id, topic, queuedAt }: QueuedMail<SignInTopic>,
): Promise<string | null> =>
  writeSignIn(backend, async (db, nowMs) => {
    const { kind, userId, device = null } = topic;
    const hasLapsed = kind === 'code' && nowMs - Date.parse(queuedAt) >= CODE_MS;
    if (hasLapsed || !(await isMailQueued(db, id))) return null;
    return makeCode(db, id, { userId, granted: flag(kind === 'invitation'), device }, nowMs);
  });

/** A code for the operator to pass on by hand. Null when nobody has the address. */
export const issueCode = (backend: Backend, email: string): Promise<string | null> =>
  writeSignIn(backend, async (db, nowMs) => {
    const person = await findUser(db, 'email', email);
    return person ? makeCode(db, randomUUID(), { userId: person.id, granted: 1, device: null }, nowMs) : null;
  });

interface Try {
  userId: string;
  code: string;
  device: string | null;
  /** Its network has made too many wrong tries, so only granted codes and its device's own are open to it. */
  isRestricted: boolean;
}

/** Returns the id of the session that a right code opens. A wrong one counts against all that it could have been. */
export async function spendTry(db: Queries, attempt: Try, nowMs: number): Promise<string | null> {
  const { userId, code, device, isRestricted } = attempt;
  const isOwn = (row: CodeRow): boolean => device !== null && row.device === device;
  const open = (await codesOf(db, userId)).filter((row) => {
    const leftMs = Date.parse(row.expiresAt) - nowMs;
    if (leftMs <= 0 || leftMs > CODE_MS + CLOCK_SKEW_MS) return false;
    if (isOwn(row)) return row.deviceTries < CODE_TRIES;
    return row.tries < CODE_TRIES && (row.granted === 1 || !isRestricted);
  });

  const right = open.find(({ hash }) => hash === hashOf(userId, code));
  if (right) {
    // Used up for all but this device, whose reply may be lost.
    const expiresAt = timeOf(nowMs + CODE_MS);
    await updateCode(db, right.id, { tries: CODE_TRIES, device, deviceTries: 0, expiresAt });
    return right.id;
  }
  for (const row of open) {
    await updateCode(db, row.id, { tries: row.tries + 1, deviceTries: row.deviceTries + flag(isOwn(row)) });
  }
  return null;
}
