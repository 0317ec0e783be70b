import { randomUUID } from 'node:crypto';
import {
  DEFAULT_SETTINGS,
  checked,
  organisationInputSchema,
  t,
  utcOffsetMinutes,
  type CallArguments,
  type Me,
  type Organisation,
} from '@fleet-tyres/shared';
import { findDeletionRequest } from '../db/queries/deletion';
import { insertDepot } from '../db/queries/depots';
import { getOrganisation, saveOrganisation, type OrganisationRow } from '../db/queries/organisations';
import { insertUser } from '../db/queries/users';
import { timeOf, type Backend } from './backend';
import { readAs, writeAs, type Caller } from './change';
import { freeAddress } from './users';

const organisationOf = ({ seq: _counter, ...settings }: OrganisationRow, nowMs: number): Organisation => ({
  ...settings,
  utcOffsetMinutes: utcOffsetMinutes(settings.timeZone, nowMs),
});

export interface NewOrganisation {
  name: string;
  timeZone: string;
  managerName: string;
  managerEmail: string;
}

/** Makes an organisation with its first depot and manager. */
export function createOrganisation(
  backend: Backend,
  { name, timeZone, managerName, managerEmail }: NewOrganisation,
): Promise<{ orgId: string; depotId: string; managerId: string }> {
  const [orgId, depotId, managerId] = [randomUUID(), randomUUID(), randomUUID()];
  return backend.db.write(async (db) => {
    await freeAddress(db, managerEmail);
    await saveOrganisation(db, { ...DEFAULT_SETTINGS, id: orgId, name, timeZone, seq: 0 });
    await insertDepot(db, { id: depotId, orgId, name: t('server.firstDepot'), active: 1 });
    const depotIds = JSON.stringify([depotId]);
    const manager = { id: managerId, orgId, name: managerName, email: managerEmail, depotIds };
    await insertUser(db, { ...manager, phone: null, role: 'manager', removed: 0 });
    return { orgId, depotId, managerId };
  });
}

export const describeCaller = (caller: Caller): Promise<Me> =>
  readAs(caller, async ({ db, orgId }) => {
    const nowMs = caller.backend.now();
    return {
      user: caller.user,
      organisation: organisationOf(await getOrganisation(db, orgId), nowMs),
      deletionRequest: (await findDeletionRequest(db, orgId, 'userId', caller.user.id)) ?? null,
      serverTime: timeOf(nowMs),
    };
  });

export const updateOrganisation = (
  caller: Caller,
  settings: CallArguments<'updateOrganisation'>['body'],
): Promise<Organisation> =>
  writeAs(caller, async ({ db, organisation }) => {
    const changed = { ...organisation, ...settings };
    checked(organisationInputSchema, changed);
    await saveOrganisation(db, changed);
    return organisationOf(changed, caller.backend.now());
  });
