import { randomUUID } from 'node:crypto';
import { t, type CallArguments, type Depot, type Page } from '@fleet-tyres/shared';
import { depotsOf, findDepot, insertDepot, updateDepotRow, type DepotRow } from '../db/queries/depots';
import { republishDepot } from '../db/queries/republish';
import { flag } from '../db/tables';
import { Created, readAs, writeAs, type Caller, type Scope, type Stored } from './change';
import { pageByName, type PageQuery } from './pages';
import { invalidField, owned } from './refusals';

const depotOf = (row: DepotRow): Depot => ({ ...row, active: row.active === 1 });

const nameKey = (name: string): string => name.normalize('NFKC').toLowerCase();

async function claimName({ db, orgId }: Scope, id: string, name: string): Promise<void> {
  const depots = await depotsOf(db, orgId);
  if (depots.some((other) => other.id !== id && nameKey(other.name) === nameKey(name)))
    throw invalidField('name', t('people.depotNameTaken'));
}

export const listDepots = (caller: Caller, query: PageQuery): Promise<Page<Depot>> =>
  readAs(caller, async ({ db, orgId }) => pageByName((await depotsOf(db, orgId)).map(depotOf), query));

export const addDepot = (caller: Caller, input: CallArguments<'addDepot'>['body']): Promise<Stored<Depot>> =>
  writeAs(caller, async (change) => {
    const id = input.id ?? randomUUID();
    const known = await findDepot(change.db, id);
    if (known) return depotOf(owned(change, known));
    await claimName(change, id, input.name);
    const row = { id, orgId: change.orgId, name: input.name, active: flag(input.active) };
    await insertDepot(change.db, row);
    return new Created(depotOf(row));
  });

export const updateDepot = (
  caller: Caller,
  id: string,
  edit: CallArguments<'updateDepot'>['body'],
): Promise<Depot> =>
  writeAs(caller, async (change) => {
    const depot = depotOf(owned(change, await findDepot(change.db, id)));
    const { name = depot.name, active = depot.active } = edit;
    if (name !== depot.name) {
      await claimName(change, id, name);
      await republishDepot(change, id);
    }
    return depotOf(await updateDepotRow(change.db, id, { name, active: flag(active) }));
  });
