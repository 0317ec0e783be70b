import {
  assessInspection,
  believableTime,
  type CallArguments,
  type Inspection,
  type InspectionInput,
  type Page,
} from '@fleet-tyres/shared';
import { defectsBearingOn } from '../db/queries/defects';
import { findInspection, insertInspection, pageOfInspections } from '../db/queries/inspections';
import { Created, readAs, receiptOf, writeAs, type Caller, type Scope, type Stored } from './change';
import { storeDefect, vehicleForDefect } from './defect-store';
import { KEY_PART, pageBy, type Ordering } from './pages';
import { notFound, refuseForeign, requireStored } from './refusals';
import { settleSchedulesOf } from './schedules';
import { refreshTyres } from './tyre-states';

const NEWEST_FIRST: Ordering<Inspection> = {
  keyOf: ({ finishedAt, id }) => [finishedAt, id],
  parts: [KEY_PART.time, KEY_PART.id],
};

async function refuseForeignIds(scope: Scope, { id, scheduleId, readings }: InspectionInput): Promise<void> {
  const readingIds = readings.map((reading) => reading.id);
  const photoIds = readings.flatMap((reading) => reading.photoIds);
  await refuseForeign(scope, 'inspections', [id]);
  await refuseForeign(scope, 'schedules', [scheduleId]);
  await refuseForeign(scope, 'readings', readingIds);
  await refuseForeign(scope, 'photos', photoIds);
}

/** The inspection, its automatic defects, its alerts and its schedules commit together. */
export const addInspection = (caller: Caller, input: InspectionInput): Promise<Stored<Inspection>> =>
  writeAs(caller, async (change) => {
    const { db, orgId, organisation: settings } = change;
    const known = await findInspection(db, orgId, input.id);
    if (known) return known;
    await refuseForeignIds(change, input);
    const vehicle = await vehicleForDefect(change, input.vehicleId);

    const finishedAt = believableTime(input.finishedAt, change.at).at;
    const firstReadAt = input.readings.reduce(
      (first, { readAt }) => (readAt && readAt < first ? readAt : first),
      finishedAt,
    );
    const defects = await defectsBearingOn(db, { ...input, firstReadAt });
    const context = { ...receiptOf(caller, change), vehicle, settings, defects };
    const { inspection, findings } = assessInspection(input, context);

    await insertInspection(db, orgId, inspection);
    for (const { defect } of findings) {
      const before = defects.find(({ id }) => id === defect.id);
      await storeDefect(caller, change, defect, before);
    }
    await refreshTyres(change, vehicle.id, inspection);
    await settleSchedulesOf(change, inspection);
    return new Created(inspection);
  });

export const getInspection = (caller: Caller, id: string): Promise<Inspection> =>
  readAs(caller, async ({ db, orgId }) => {
    const inspection = await findInspection(db, orgId, id);
    if (!inspection) throw notFound();
    return inspection;
  });

export const listInspections = (
  caller: Caller,
  { vehicleId, ...query }: CallArguments<'listInspections'>['query'],
): Promise<Page<Inspection>> =>
  readAs(caller, async (scope) => {
    await requireStored(scope, 'vehicles', [vehicleId]);
    return pageBy(NEWEST_FIRST, query, (range) =>
      pageOfInspections(scope.db, { orgId: scope.orgId, vehicleId }, range),
    );
  });
