/** What must hold whatever happens. A claim is a capture that was tried, and `isSaved` once the phone said so. */
import { faultOf, gradeReading, isUnresolved, isUrgent, severityRank } from '@fleet-tyres/shared';
import { expect } from 'vitest';

const check = (holds: unknown, promise: string, detail: string): void => {
  if (!holds) throw new Error(`${promise}: ${detail}`);
};

export const idsOnServer = ({ defects, inspections, schedules, photoIds }) =>
  new Set([
    ...[...defects, ...defects.flatMap(({ events }) => events), ...inspections, ...schedules].map(
      ({ id }) => id,
    ),
    ...photoIds,
  ]);

const idsOf = ({ id, photoIds }) => [id, ...photoIds];

/** Reads storage itself, not what the engine believes. */
export function savedIsNeverLost(claims, onServer: Set<string>): void {
  for (const claim of claims.filter(({ isSaved }) => isSaved)) {
    const { records, files } = claim.phone.platform;
    const { items = [] } = JSON.parse(records.get(`v1/${claim.user.id}/work/${claim.id}`) ?? '{}');
    for (const id of idsOf(claim)) {
      const isOnPhone =
        items.some((item) => item.id === id) && (id === claim.id || files.has(`${claim.user.id}/${id}`));
      check(isOnPhone || onServer.has(id), 'Saved is never lost', `${claim.kind} ${id}`);
    }
  }
}

export function sentMeansConfirmed(phone, claims, onServer: Set<string>): void {
  const { defects, inspections, outbox, me } = phone.app;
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
    ...claims
      .filter((claim) => claim.isSaved && claim.phone === phone && claim.user.id === me.get().user.id)
      .flatMap(idsOf)
      .filter((id) => !waiting.has(id)),
  ];
  for (const id of shownAsSent) check(onServer.has(id), 'Sent means confirmed', id);
  check(phone.unsent() === waiting.size, 'Sent means confirmed', 'the badge and the outbox differ');
  for (const { id, user } of claims) {
    check(
      !waiting.has(id) || user.id === me.get().user.id,
      'The author is unchanged',
      `${id} is in another's outbox`,
    );
  }
}

/** A defect's description and an event's note are its id, so a copy under another id shows too. */
export function eachHasItsEffectOnce(claims, { defects, inspections, alerts }): void {
  const events = defects.flatMap((defect) => defect.events);
  for (const { kind, id, user, isSaved } of claims.filter((claim) => claim.kind !== 'schedule')) {
    const authors = [
      ...defects.filter(({ description }) => description === id).map(({ raisedBy }) => raisedBy),
      ...events.filter(({ note }) => note === id).map(({ userId }) => userId),
      ...inspections.filter((inspection) => inspection.id === id).map(({ inspectorId }) => inspectorId),
    ];
    check(
      authors.length === 1 || (!isSaved && authors.length === 0),
      'Each id has its effect once',
      `${kind} ${id}`,
    );
    check(
      authors.every((author) => author === user.id),
      'The author is unchanged',
      `${kind} ${id}`,
    );
  }
  const alertNames = alerts.map(({ defectId, severity }) => `${defectId} ${severity}`);
  check(new Set(alertNames).size === alerts.length, 'Each id has its effect once', 'an alert was repeated');
  for (const { id, severity } of defects.filter(isUrgent)) {
    check(alertNames.includes(`${id} ${severity}`), 'Each id has its effect once', `no alert for ${id}`);
  }
}

/** With every fault over but one, all that is left is that item and what needs it. */
export function onlyDependantsWait(phone, poisonedIds: string[]): void {
  const { defects, inspections, outbox } = phone.app;
  const isPoisoned = (id: string): boolean => poisonedIds.includes(id);
  const stuck = defects.get().filter(({ id }) => isPoisoned(id));
  const heldInspections = inspections
    .get()
    .filter(({ id, vehicleId, readings }) =>
      stuck.some(
        (defect) =>
          defect.inspectionId === id ||
          (defect.vehicleId === vehicleId &&
            readings.some(
              ({ positionCode, status }) => status === 'fail' && positionCode === defect.positionCode,
            )),
      ),
    )
    .flatMap(({ id, readings }) => [id, ...readings.flatMap(({ photoIds }) => photoIds)]);
  for (const { id, title, defectId } of outbox.get()) {
    check(isPoisoned(defectId) || heldInspections.includes(id), 'Unrelated items are not held up', title);
  }
}

export async function phoneAgreesWithServer(phone, server): Promise<void> {
  const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
  const feed = async (name: string) => (await server[name]({ query: {} })).items;
  const asSent = (defect) => ({ ...defect, delivery: 'sent', unsentEventIds: [] });
  const { defects, vehicles, schedules } = phone.app;
  expect(
    [phone.unsent(), ...[defects, vehicles, schedules].map((list) => byId(list.get()))],
    'Every phone agrees with the server',
  ).toEqual([
    0,
    byId((await feed('defectFeed')).map(asSent)),
    byId(await feed('vehicleFeed')),
    byId(await feed('scheduleFeed')),
  ]);
}

export function failedReadingsHaveTheirDefect({ defects, inspections }, settings): void {
  const promise = 'Every failed reading has its defect';
  for (const { id, vehicleId, finishedAt, readings } of inspections) {
    for (const reading of readings.filter(({ status }) => status === 'fail')) {
      const place = `${id} ${reading.positionCode}`;
      const foundAt = (defect): number =>
        defect.automatic && defect.inspectionId === id
          ? 0
          : defect.events.findIndex((event) => event.inspectionId === id);
      const linked = defects.filter(
        (defect) =>
          defect.vehicleId === vehicleId &&
          defect.positionCode === reading.positionCode &&
          foundAt(defect) >= 0,
      );
      check(
        linked.length === 1 && linked[0].id === reading.defectId,
        promise,
        `${linked.length} for ${place}`,
      );
      const [defect] = linked;
      const { severity } = faultOf(gradeReading(reading, settings));
      check(severityRank(defect.severity) >= severityRank(severity), promise, `too mild for ${place}`);
      const isClosedAfter =
        defect.events
          .slice(foundAt(defect))
          .some(({ action, applied }) => applied && ['resolve', 'reject'].includes(action)) ||
        defect.resolvedAt > finishedAt ||
        defect.inspectionId === id;
      check(isUnresolved(defect) || isClosedAfter, promise, `closed before ${place} was read`);
    }
  }
}
