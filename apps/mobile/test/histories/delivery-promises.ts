/** What must hold of delivery, whatever happens. */
import { derivedId, isUrgent } from '@fleet-tyres/shared';
import { compact, groupBy, keyBy } from 'es-toolkit';
import { expect } from 'vitest';
import { capturesOn } from './ledger';

const check = (holds: unknown, promise: string, detail: string): void => {
  if (!holds) throw new Error(`${promise}: ${detail}`);
};

export function savedIsNeverLost(phone, ledger, isOnServer: (id: string) => boolean): void {
  const captures = capturesOn(phone);
  for (const claim of ledger.claims.filter((each) => each.phone === phone)) {
    for (const id of ledger.owed(claim)) {
      const isOnPhone = captures.some(
        ({ userId, ids }) =>
          claim.authorIds.includes(userId) &&
          ids.includes(id) &&
          (id === claim.id || phone.platform.files.has(`${userId}/${id}`)),
      );
      check(isOnPhone || isOnServer(id), 'Saved is never lost', `${id} of ${claim.kind} ${claim.id}`);
    }
  }
}

export function sentMeansConfirmed(phone, ledger): void {
  const { defects, inspections, outbox, me } = phone.app;
  const userId = me.get().user.id;
  const waiting = new Set(outbox.get().map(({ id }) => id));
  const shownAsSent = [
    ...defects
      .get()
      .filter(({ delivery }) => delivery === 'sent')
      .flatMap(({ id, events, unsentEventIds }) => [
        id,
        ...events.map((event) => event.id).filter((eventId) => !unsentEventIds.includes(eventId)),
      ]),
    ...inspections.get().flatMap(({ id, status }) => (status === 'synced' ? [id] : [])),
    ...ledger.claims
      .filter((claim) => claim.phone === phone && claim.authorIds.every((id) => id === userId))
      .flatMap(ledger.owed)
      .filter((id) => !waiting.has(id)),
  ];
  for (const id of shownAsSent) check(ledger.hasArrived(id), 'Sent means confirmed', id);
  check(phone.unsent() === waiting.size, 'Sent means confirmed', 'the badge and the outbox differ');
  for (const { id, authorIds } of ledger.claims)
    check(
      !waiting.has(id) || authorIds.includes(userId),
      'The author is unchanged',
      `${id} is in another's outbox`,
    );
}

/** A defect's description and an event's note start with its id, so a copy under another id shows too. */
export function eachHasItsEffectOnce({ claims }, { defects, inspections, alerts }): void {
  const promise = 'Each id has its effect once';
  const events = defects.flatMap((defect) => defect.events).filter(({ action }) => action !== 'merged');
  const authorsOf = {
    defect: (id) => defects.filter(({ description }) => description === id).map(({ raisedBy }) => raisedBy),
    event: (id) => events.filter(({ note }) => note?.startsWith(id)).map(({ userId }) => userId),
    inspection: (id) => inspections.filter((each) => each.id === id).map(({ inspectorId }) => inspectorId),
    schedule: () => [],
  };
  for (const { kind, id, authorIds } of claims) {
    const authors = authorsOf[kind](id);
    check(authors.length <= 1, promise, `${kind} ${id}`);
    check(
      authors.every((author) => authorIds.includes(author)),
      'The author is unchanged',
      `${kind} ${id}`,
    );
  }
  for (const defect of defects) {
    const own = alerts.filter(({ defectId, liftedFrom }) => defectId === defect.id && !liftedFrom);
    const corrections = defect.events.filter(
      ({ action }) => action === 'amend' || action === 'reopen',
    ).length;
    const severities = new Set(own.map(({ severity }) => severity));
    check(own.length <= severities.size + corrections, promise, `an alert for ${defect.id} was repeated`);
    check(own.length > 0 || !isUrgent(defect), promise, `no alert for ${defect.id}`);
  }
}

/** The stored items that need a poisoned report, on whichever phone that is, however far back. */
function dependantsOf(poisonedIds: string[], phones): Set<string> {
  const stuck = new Set(poisonedIds);
  const outboxes = phones.flatMap((phone) =>
    Object.values(groupBy(capturesOn(phone), ({ userId }) => userId)).map((own) =>
      own.flatMap(({ items }) => items),
    ),
  );
  function needs({ kind, payload }, earlier): boolean {
    const { input, defectId, ownerId } = payload;
    const isMadeBy = ({ kind, payload: report }) =>
      kind === 'defect' &&
      !report.input.vehicleId &&
      report.vehicleId === (input?.changes?.vehicleId ?? input?.vehicleId);
    const joins = ({ kind, payload: report }) =>
      kind === 'defect' &&
      (report.input.inspectionId === input.id ||
        (report.vehicleId === input.vehicleId &&
          input.readings.some(
            ({ readAt, positionCode }) => readAt && positionCode === report.input.positionCode,
          )));
    const follows = (other) =>
      other.kind === 'event' && [defectId, input?.duplicateOf].includes(other.payload.defectId);
    return (
      [defectId, ownerId, input?.duplicateOf].some((id) => stuck.has(id)) ||
      earlier.some((other) => isMadeBy(other) || (kind === 'inspection' ? joins(other) : follows(other)))
    );
  }
  for (let known = 0; known < stuck.size;) {
    known = stuck.size;
    for (const items of outboxes) {
      const earlierThan = ({ order }) => items.filter((other) => other.order < order && stuck.has(other.id));
      for (const { id, payload } of items.filter((item) => needs(item, earlierThan(item)))) {
        stuck.add(id);
        for (const { positionCode } of payload.input?.readings ?? []) stuck.add(derivedId(id, positionCode));
      }
    }
  }
  return stuck;
}

/** With every fault over but the poison, all that is left is a poisoned report and what needs it. */
export function onlyDependantsWait(phone, poisonedIds: string[], phones): void {
  const stuck = dependantsOf(compact(poisonedIds), phones);
  for (const { id, title, reason } of phone.app.outbox.get())
    check(stuck.has(id), 'Unrelated items are not held up', `${title}. ${reason}`);
}

export async function phoneAgreesWithServer(phone, server): Promise<void> {
  const byId = (items) => keyBy(items, ({ id }) => id);
  const feed = async (name: string) => (await server[name]({ query: {} })).items;
  const { defects, vehicles, schedules, outbox, groundedVehicles } = phone.app;
  const fedDefects = await feed('defectFeed');
  const isGrounding = ({ status, severity }) =>
    severity === 'critical' && ['open', 'acknowledged'].includes(status);
  const promise = 'Every phone agrees with the server';
  expect(outbox.get(), promise).toEqual([]);
  expect(byId(defects.get()), promise).toMatchObject(byId(fedDefects));
  expect(
    [defects.get().length, byId(vehicles.get()), byId(schedules.get()), groundedVehicles.get()],
    promise,
  ).toEqual([
    fedDefects.length,
    byId(await feed('vehicleFeed')),
    byId(await feed('scheduleFeed')),
    new Set(fedDefects.filter(isGrounding).map(({ vehicleId }) => vehicleId)),
  ]);
}
