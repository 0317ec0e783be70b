import { t, type DeletionRequest, type Page } from '@fleet-tyres/shared';
import {
  eraseCoordinates,
  eraseRecipient,
  findDeletionRequest,
  insertDeletionRequest,
  markDeletionDone,
  pageOfDeletionRequests,
  rewriteMentions,
} from '../db/queries/deletion';
import { findUser, type UserRow } from '../db/queries/users';
import { Created, readAs, writeAs, type Caller, type Change, type Stored } from './change';
import { KEY_PART, pageBy, type Ordering, type PageQuery } from './pages';
import { notFound, owned, storedIds } from './refusals';
import { endSessionsOf } from './sessions';
import { changeUser, keepAManager } from './users';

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

/** Replaces the words where a note or description has them whole. */
function eraseMentions(change: Change, words: string): Promise<void> {
  const literal = words.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const mention = new RegExp(`(?<![\\p{L}\\p{N}])${literal}(?![\\p{L}\\p{N}])`, 'giu');
  return rewriteMentions(change.db, change, words, (text) => text.replace(mention, t('formerUser')));
}

async function erase(change: Change, person: UserRow): Promise<void> {
  const { db, orgId } = change;
  await endSessionsOf(db, person.id);
  await eraseCoordinates(db, orgId, person.id);
  // One word may be more than a name, as in "Mark on the sidewall", and the text is a safety record.
  if (person.name.includes(' ')) await eraseMentions(change, person.name);
  if (person.email) {
    await eraseMentions(change, person.email);
    await eraseRecipient(db, orgId, person.email);
  }
  await changeUser(change, person, {
    name: t('formerUser'),
    email: null,
    phone: null,
    depotIds: '[]',
    removed: 1,
  });
}

/** Erases the person. Their inspections and defects stay, under "Former user". */
export const completeDeletion = (caller: Caller, id: string): Promise<DeletionRequest> =>
  writeAs(caller, async (change) => {
    const { db, orgId } = change;
    const request = await findDeletionRequest(db, orgId, 'id', id);
    if (!request) throw notFound();
    if (request.status === 'done') return request;
    await keepAManager(change, request.userId);
    await erase(change, owned(change, await findUser(db, 'id', request.userId)));
    await markDeletionDone(db, id);
    return { ...request, userName: t('formerUser'), status: 'done' };
  });
