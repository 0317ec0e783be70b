import type { Queries } from '../database';
import { prepared } from '../prepared';
import type { Tables } from '../tables';
import type { UserRow } from './users';

type TokenRow = Tables['tokens'];

const accessHolders = prepared((db, { hash, now }: { hash: string; now: string }) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .where('hash', '=', hash)
    .where('kind', '=', 'access')
    .where('expiresAt', '>', now),
);

export const findAccessHolder = async (
  db: Queries,
  hash: string,
  now: string,
): Promise<UserRow | undefined> => (await accessHolders(db, { hash, now }))[0];

export const findRefreshToken = (db: Queries, hash: string): Promise<TokenRow | undefined> =>
  db
    .selectFrom('tokens')
    .selectAll()
    .where('hash', '=', hash)
    .where('kind', '=', 'refresh')
    .executeTakeFirst();

export async function insertTokens(db: Queries, rows: TokenRow[]): Promise<void> {
  await db.insertInto('tokens').values(rows).execute();
}

/** Ends the refresh token that this one replaced, and any other replacement whose reply was lost. */
export async function deleteSuperseded(
  db: Queries,
  { sessionId, generation, hash }: TokenRow,
): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('sessionId', '=', sessionId)
    .where('kind', '=', 'refresh')
    .where('generation', '<=', generation)
    .where('hash', '<>', hash)
    .execute();
}

export async function deleteSession(db: Queries, sessionId: string): Promise<void> {
  await db.deleteFrom('tokens').where('sessionId', '=', sessionId).execute();
}

export async function endTokensOf(db: Queries, userId: string): Promise<void> {
  await db.updateTable('tokens').set({ kind: 'ended' }).where('userId', '=', userId).execute();
}

export async function isLeaversToken(db: Queries, hash: string): Promise<boolean> {
  const holder = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select('removed')
    .where('hash', '=', hash)
    .executeTakeFirst();
  return holder?.removed === 1;
}

/** The time of a counter's nth latest attempt, of those stamped no later than `until`. */
export async function nthLatestAttempt(
  db: Queries,
  counter: string,
  nth: number,
  until: string,
): Promise<string | null> {
  const attempt = await db
    .selectFrom('sign_in_attempts')
    .select('at')
    .where('counter', '=', counter)
    .where('at', '<=', until)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(nth - 1)
    .executeTakeFirst();
  return attempt?.at ?? null;
}

export async function insertAttempts(db: Queries, counters: readonly string[], at: string): Promise<void> {
  await db
    .insertInto('sign_in_attempts')
    .values(counters.map((counter) => ({ counter, at })))
    .execute();
}

export async function deleteExpired(db: Queries, now: string, oldestAttempt: string): Promise<void> {
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sign_in_attempts').where('at', '<', oldestAttempt).execute();
}
