import { randomUUID } from 'node:crypto';
import type { CallArguments, Depot, Page } from '@fleet-tyres/shared';
import { depotsOf, findDepot, insertDepot, updateDepotRow, type DepotRow } from '../db/queries/depots';
import { flag } from '../db/tables';
import { Created, readAs, writeAs, type Caller, type Stored } from './change';
import { pageByName, type PageQuery } from './pages';
import { owned } from './refusals';

const depotOf = (row: DepotRow): Depot => ({ ...row, active: row.active === 1 });

export const listDepots = (caller: Caller, query: PageQuery): Promise<Page<Depot>> =>
  readAs(caller, async ({ db, orgId }) => pageByName((await depotsOf(db, orgId)).map(depotOf), query));

export const addDepot = (caller: Caller, input: CallArguments<'addDepot'>['body']): Promise<Stored<Depot>> =>
  writeAs(caller, async (change) => {
    const id = input.id ?? randomUUID();
    const known = await findDepot(change.db, id);
    if (known) return depotOf(owned(change, known));
    const row = { id, orgId: change.orgId, name: input.name, active: flag(input.active) };
    await insertDepot(change.db, row);
    return new Created(depotOf(row));
  });

export const updateDepot = (
  caller: Caller,
  id: string,
  { name, active }: CallArguments<'updateDepot'>['body'],
): Promise<Depot> =>
  writeAs(caller, async (change) => {
    owned(change, await findDepot(change.db, id));
    return depotOf(await updateDepotRow(change.db, id, { name, active: flag(active) }));
  });
