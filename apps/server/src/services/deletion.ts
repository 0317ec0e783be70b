import { t, type DeletionRequest, type Page } from '@fleet-tyres/shared';
import { compact } from 'es-toolkit';
import {
  eraseCoordinates,
  findDeletionRequest,
  insertDeletionRequest,
  markDeletionDone,
  pageOfDeletionRequests,
  rewriteTexts,
} from '../db/queries/deletion';
import { findUser, leaversOf, type UserRow } from '../db/queries/users';
import { eraseSavedMail } from '../mail/saved';
import { Created, OK, readAs, writeAs, type Caller, type Change, type Stored } from './change';
import { mentionOf, mentionsInRecords } from './mentions';
import { KEY_PART, pageBy, type Ordering, type PageQuery } from './pages';
import { notFound, owned, storedIds } from './refusals';
import { changeUser, dismiss, keepAManager } from './users';

const NEWEST_FIRST: Ordering<DeletionRequest> = {
  keyOf: ({ requestedAt, id }) => [requestedAt, id],
  parts: [KEY_PART.time, KEY_PART.id],
};

export const requestDeletion = (caller: Caller, id: string): Promise<Stored<DeletionRequest>> =>
  writeAs(caller, async (change) => {
    const { db, orgId, at: requestedAt } = change;
    const { id: userId, name: userName } = caller.user;
    const isTaken = (await storedIds(change, 'deletion_requests', [id])).has(id);
    const pending = await findDeletionRequest(db, orgId, 'userId', userId);
    if (isTaken && pending?.id !== id) throw notFound();
    if (pending) return pending;
    const request = { id, userId, requestedAt, status: 'pending' as const };
    await insertDeletionRequest(db, { ...request, orgId });
    return new Created({ ...request, userName });
  });

export const listDeletionRequests = (caller: Caller, query: PageQuery): Promise<Page<DeletionRequest>> =>
  readAs(caller, ({ db, orgId }) =>
    pageBy(NEWEST_FIRST, query, (range) => pageOfDeletionRequests(db, orgId, range)),
  );

async function eraseMentions(change: Change, person: UserRow): Promise<void> {
  for (const { like, pattern } of mentionsInRecords(person))
    await rewriteTexts(change, like, (text) => text.replace(pattern, t('formerUser')));
}

/** Release 1.0.0 made a second person of a leaver who came back, and left the first with no address. */
async function earlierEntriesOf({ db, orgId }: Change, { id, name }: UserRow): Promise<UserRow[]> {
  const leavers = await leaversOf(db, orgId);
  return leavers.filter((other) => other.id !== id && !other.email && other.name === name);
}

async function eraseRows(change: Change, caller: Caller, person: UserRow): Promise<void> {
  const { db, orgId } = change;
  await keepAManager(change, person.id, t('people.deletionWaits'));
  await eraseMentions(change, person);
  const blank = { name: t('formerUser'), email: null, phone: null, depotIds: '[]' };
  for (const entry of [person, ...(await earlierEntriesOf(change, person))]) {
    await dismiss(change, caller, entry);
    await eraseCoordinates(db, orgId, entry.id);
    await changeUser(change, entry, { ...blank, erased: 1 });
    await markDeletionDone(db, entry.id);
  }
}

/** Erases a present or removed person. Their inspections and defects stay, under "Former user". */
export async function eraseUser(caller: Caller, id: string): Promise<typeof OK> {
  const before = await writeAs(caller, async (change) => {
    const person = owned(change, await findUser(change.db, 'id', id));
    if (!person.erased) await eraseRows(change, caller, person);
    return person;
  });
  if (!before.erased) {
    // A saved mail is no safety record, so even a name of one word is enough to delete it.
    const patterns = compact([before.name, before.email]).map((words) => mentionOf(words).pattern);
    await eraseSavedMail(caller.backend, compact([before.email]), (text) =>
      patterns.some((pattern) => text.search(pattern) >= 0),
    );
  }
  await caller.backend.db.scrub();
  return OK;
}

export async function completeDeletion(caller: Caller, id: string): Promise<DeletionRequest> {
  const request = await readAs(caller, ({ db, orgId }) => findDeletionRequest(db, orgId, 'id', id));
  if (!request) throw notFound();
  await eraseUser(caller, request.userId);
  return { ...request, userName: t('formerUser'), status: 'done' };
}
