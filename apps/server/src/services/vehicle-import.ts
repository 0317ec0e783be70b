import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  registrationKey,
  t,
  vehicleFrom,
  type ImportOptions,
  type Vehicle,
  type VehicleImport,
} from '@fleet-tyres/shared';
import { chunk, partition } from 'es-toolkit';
import { depotsOf } from '../db/queries/depots';
import { holdersOfRegistrations, insertVehicles, vehicleOf } from '../db/queries/vehicles';
import { readFleetList } from '../fleet-list/read-list';
import { readRow, type ListedRow } from '../fleet-list/rows';
import { fileRefusal } from '../fleet-list/sheets';
import { timeOf } from './backend';
import { dayOf, readAs, writeAs, type Caller, type Change, type Scope } from './change';
import { requireStored } from './refusals';
import { liveVehicle, newVehicleRow, storeEdit } from './vehicles';

/** Each batch is one short transaction, so that other requests are answered between them. */
const BATCH_ROWS = 200;
const PREVIEW_ROWS = 10;

interface Tally {
  result: VehicleImport;
  /** The row that each registration was taken from. */
  firstRows: Map<string, number>;
}

/** A vehicle to add, or the details that complete one marked "Not listed". */
interface Entry {
  vehicle: Vehicle;
  isNew: boolean;
}

/** Counts each row as added, unchanged or a problem, and gives those to store. */
async function sortRows(
  { db, orgId }: Scope,
  rows: ListedRow[],
  { result, firstRows }: Tally,
  updatedAt: string,
): Promise<Entry[]> {
  const keys = rows.map(({ registration }) => registrationKey(registration ?? ''));
  const holders = await holdersOfRegistrations(db, orgId, keys);
  const entries: Entry[] = [];
  for (const [index, listed] of rows.entries()) {
    const { row, registration = '' } = listed;
    const key = keys[index] ?? '';
    const [holder, firstRow] = [holders.get(key), firstRows.get(key)];
    if (firstRow) {
      result.problems.push({ row, message: t('vehicleImport.row.repeats', { registration, row: firstRow }) });
    } else if (holder && (!holder.unlisted || holder.archivedOn)) {
      firstRows.set(key, row);
      result.unchanged += 1;
      if (holder.archivedOn) result.archived.push(holder.registration);
    } else if ('problem' in listed) {
      result.problems.push({ row, message: listed.problem });
    } else {
      firstRows.set(key, row);
      result.added += 1;
      const vehicle = vehicleFrom({ ...listed.fields, id: holder?.id ?? randomUUID(), updatedAt }, orgId);
      entries.push({ vehicle, isNew: !holder });
      if (result.preview.length < PREVIEW_ROWS) result.preview.push({ ...vehicle, row });
    }
  }
  return entries;
}

async function storeEntries(change: Change, entries: Entry[]): Promise<void> {
  const [added, completed] = partition(entries, ({ isNew }) => isNew);
  const today = dayOf(change);
  if (added.length > 0)
    await insertVehicles(
      change.db,
      added.map(({ vehicle }) => newVehicleRow(change, vehicle, today)),
    );
  for (const { vehicle } of completed)
    await storeEdit(change, vehicleOf(await liveVehicle(change, vehicle.id)), vehicle);
}

/** Existing vehicles are left alone, so an import that was cut short is finished by running it again. */
export async function importVehicles(
  caller: Caller,
  file: Buffer,
  options: ImportOptions,
): Promise<VehicleImport> {
  const activeDepots = await readAs(caller, async (scope) => {
    await requireStored(scope, 'depots', [options.depotId]);
    return (await depotsOf(scope.db, scope.orgId)).filter(({ active }) => active);
  });
  const { rows, ...list } = await readFleetList(file, options.columns);
  const result: VehicleImport = { added: 0, unchanged: 0, problems: [], archived: [], ...list, preview: [] };
  if (list.columns.registration == null) {
    const error = fileRefusal('noRegistration');
    if (!options.dryRun) throw error;
    // A preview still gives the headings, so that the column can be chosen.
    return { ...result, problems: [{ row: 1, message: error.message }] };
  }

  const tally = { result, firstRows: new Map<string, number>() };
  const context = { ...list, defaults: options, activeDepots };
  for (const batch of chunk(rows, BATCH_ROWS)) {
    const listed = batch.flatMap((row) => readRow(row, context) ?? []);
    if (listed.length === 0) continue;
    const sort = (scope: Scope): Promise<Entry[]> =>
      sortRows(scope, listed, tally, timeOf(caller.backend.now()));
    if (options.dryRun) await readAs(caller, sort);
    else await writeAs(caller, async (change) => storeEntries(change, await sort(change)));
    await nextTurn();
  }
  return result;
}
