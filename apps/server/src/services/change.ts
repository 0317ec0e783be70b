import { dayInZone, type ChangedRecords, type Receipt, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { beginChange, type OrganisationRow } from '../db/queries/organisations';
import { timeOf, type Backend } from './backend';
import { recordsChangedBy } from './changed-records';

/** A signed-in user's call. */
export interface Caller {
  backend: Backend;
  user: User;
  /** Set when the reply is to carry the records that the call's write changed. */
  onChanged?: (records: ChangedRecords) => void;
}

/** What a lookup needs in order to stay inside one organisation. */
export interface Scope {
  db: Queries;
  orgId: string;
}

/** One write to an organisation. No other write to it runs meanwhile, in any process. */
export interface Change extends Scope {
  organisation: OrganisationRow;
  /** The place of this change in the feeds. */
  seq: number;
  at: string;
}

export function changeOrganisation<Result>(
  backend: Backend,
  orgId: string,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return backend.db.write(async (db) => {
    const organisation = await beginChange(db, orgId);
    return work({ db, orgId, organisation, seq: organisation.seq, at: timeOf(backend.now()) });
  }, orgId);
}

export async function writeAs<Result>(
  { backend, user, onChanged }: Caller,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  if (!onChanged) return changeOrganisation(backend, user.orgId, work);
  const [result, changed] = await changeOrganisation(backend, user.orgId, async (change) => {
    const stored = await work(change);
    return [stored, await recordsChangedBy(change, user, recordOf(stored))] as const;
  });
  onChanged(changed);
  return result;
}

export const readAs = <Result>(
  { backend, user }: Caller,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> => backend.db.read((db) => work({ db, orgId: user.orgId }));

/** The organisation's own day at a time, by default that of the change. */
export const dayOf = ({ organisation, at }: Change, time = at): string =>
  dayInZone(Date.parse(time), organisation.timeZone);

export const receiptOf = ({ user }: Caller, { at }: Change): Receipt => ({ author: user, receivedAt: at });

/** A record that this call made, as opposed to one that an earlier post of the same id made. */
export class Created<Item> {
  readonly record: Item;

  constructor(record: Item) {
    this.record = record;
  }
}

export type Stored<Item> = Item | Created<Item>;

export const recordOf = <Item>(stored: Stored<Item>): Item =>
  stored instanceof Created ? stored.record : stored;

export const OK = { ok: true } as const;
