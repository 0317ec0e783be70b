/** A history only grows. So one that lacks an event that the server had confirmed comes from a backup. */
import {
  AMENDABLE_FIELDS,
  acknowledgeBefore,
  defectHeadline,
  eventInputSchema,
  type Defect,
  type DefectEvent,
  type EventInput,
} from '@fleet-tyres/shared';
import { difference, differenceBy, pick } from 'es-toolkit';
import type { NewOutboxItem } from '../kinds';
import { hasAdopted } from '../outbox/adoption';
import { eventItem, lostPhotosNote } from '../outbox/new-items';
import type { WorkspaceState } from '../state';
import { lostPhotoIds, requeue } from './requeue';

type Action = DefectEvent['action'];

/** These come back with the report, inspection or rejection that caused them. */
const MADE_BY_SERVER: readonly Action[] = ['raise', 'seen_again', 'merged'];
const CLOSING: readonly Action[] = ['resolve', 'reject'];

export const answersFor = (
  state: WorkspaceState,
  defect: Defect,
  { id, userId, action }: DefectEvent,
): boolean => userId === state.storage.userId || (action === 'amend' && hasAdopted(state, defect, id));

const ownEventsMissing = (state: WorkspaceState, held: Defect, onServer?: Defect): DefectEvent[] =>
  differenceBy(held.events, onServer?.events ?? [], ({ id }) => id).filter(
    (event) =>
      answersFor(state, held, event) &&
      !MADE_BY_SERVER.includes(event.action) &&
      !state.outbox.find(event.id),
  );

/** The event as it was sent. One that must not take effect now keeps its words and photos, as a note. */
function inputOf(event: DefectEvent, mayApply: boolean, { rings }: Defect): EventInput | undefined {
  const fields = mayApply
    ? event
    : { ...pick(event, ['id', 'revision', 'note', 'photoIds']), action: 'note' };
  const own = rings.filter(({ photoId }) => event.photoIds.includes(photoId));
  return eventInputSchema.safeParse({ ...fields, at: event.originalAt ?? event.at, rings: own }).data;
}

/** A report comes back as it now stands, so a correction that a later one replaced would only undo that. */
const lastingChanges = ({ changes = {} }: DefectEvent, held: Defect): NonNullable<DefectEvent['changes']> =>
  pick(
    changes,
    AMENDABLE_FIELDS.filter((field) => field in changes && changes[field] === held[field]),
  );

/** This user's events that the phone's copy has and the server's lacks, in order. */
export async function lostEventItems(
  state: WorkspaceState,
  held: Defect,
  onServer?: Defect,
): Promise<{ at: string; item: NewOutboxItem }[]> {
  const missing = ownEventsMissing(state, held, onServer);
  if (missing.length === 0) return [];
  const defect = { ...held, headline: defectHeadline(held) };
  const sinceRestore = [
    ...differenceBy(onServer?.events ?? [], held.events, ({ id }) => id),
    ...state.outbox
      .providers(`defect/${held.id}`)
      .flatMap(({ item }) => (item.kind === 'event' ? item.payload.input : [])),
  ];
  // Someone else's reopen may reach the server before this resolve, which would then close the defect for good.
  const isUndoneElsewhere = (event: DefectEvent): boolean =>
    event.action === 'resolve' &&
    [...difference(held.events.slice(held.events.indexOf(event)), missing), ...sinceRestore].some(
      ({ action }) => action === 'reopen',
    );
  const isAcknowledged = missing.some(({ action, applied }) => action === 'acknowledge' && applied);

  const items: { at: string; item: NewOutboxItem }[] = [];
  for (const event of missing) {
    const lost = await lostPhotoIds(state, event.photoIds);
    const changes = lastingChanges(event, held);
    const isOutdated = event.action === 'amend' && Object.keys(changes).length === 0;
    const mayApply = event.applied && !isOutdated && !isUndoneElsewhere(event);
    const input = inputOf({ ...event, changes, photoIds: difference(event.photoIds, lost) }, mayApply, held);
    const first = input && !isAcknowledged && acknowledgeBefore(input, onServer ?? { status: 'open' });
    const add = (item: NewOutboxItem): number => items.push({ at: event.at, item });
    if (first) add(eventItem(state, first, defect, { isSilent: true }));
    if (input)
      add(eventItem(state, input, defect, { isSilent: ![...CLOSING, 'amend'].includes(input.action) }));
    if (lost.length > 0) add(lostPhotosNote(state, defect, lost));
  }
  return items;
}

/** Call before these replace the phone's copies. Rejects if what they lack could not be queued. */
export async function requeueLostEvents(state: WorkspaceState, fromServer: readonly Defect[]): Promise<void> {
  const lost: NewOutboxItem[] = [];
  for (const defect of fromServer) {
    const held = state.caches.defects.find(defect.id);
    if (held) lost.push(...(await lostEventItems(state, held, defect)).map(({ item }) => item));
  }
  await requeue(state, lost);
}
