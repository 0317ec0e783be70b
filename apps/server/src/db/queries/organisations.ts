import { randomUUID } from 'node:crypto';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import type { Tables } from '../tables';

export type OrganisationRow = Tables['organisations'];

const raiseCounter = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('organisations')
    .set((eb) => ({ seq: eb('seq', '+', 1) }))
    .where('id', '=', id)
    .returningAll(),
);

/**
 * Every write to an organisation starts here. Holding this row puts its writes in one order on both
 * databases, and the new counter is that order's name in the feeds.
 */
export async function beginChange(db: Queries, id: string): Promise<OrganisationRow> {
  const [organisation] = await raiseCounter(db, { id });
  if (!organisation) throw new Error(`No organisation has the id ${id}`);
  return organisation;
}

export const getOrganisation = (db: Queries, orgId: string): Promise<OrganisationRow> =>
  db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();

export const hasOrganisations = async (db: Queries): Promise<boolean> =>
  (await db.selectFrom('organisations').select('id').limit(1).execute()).length > 0;

export async function saveOrganisation(db: Queries, row: OrganisationRow): Promise<void> {
  const { id, ...fields } = row;
  await db
    .insertInto('organisations')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
}

interface FeedHead {
  id: string;
  epoch: string;
  seq: number;
}

const heads = (db: Queries) =>
  db.selectFrom(['installation', 'organisations']).select(['id', 'epoch', 'seq']);

const headsWithId = prepared((db, { id }: { id: string }) => heads(db).where('id', '=', id));

export async function feedHead(db: Queries, id: string): Promise<FeedHead> {
  const [head] = await headsWithId(db, { id });
  if (!head) throw new Error(`No organisation has the id ${id}`);
  return head;
}

export const feedHeads = (db: Queries, orgIds: readonly string[]): Promise<FeedHead[]> =>
  heads(db).where('id', 'in', orgIds).execute();

export async function replaceEpoch(db: Queries): Promise<void> {
  await db.updateTable('installation').set({ epoch: randomUUID() }).execute();
}

/** Puts sign-in writes, which belong to no organisation, in one order across processes. */
export async function lockSignIn(db: Queries): Promise<void> {
  await db
    .updateTable('installation')
    .set((eb) => ({ epoch: eb.ref('epoch') }))
    .execute();
}

export type OwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; orgId: string } ? Name : never;
}[keyof Tables];

export async function ownersOf(
  db: Queries,
  table: OwnedTable,
  ids: readonly string[],
): Promise<{ id: string; orgId: string }[]> {
  if (ids.length === 0) return [];
  return db.selectFrom(table).select(['id', 'orgId']).where('id', 'in', ids).execute();
}
