import { randomUUID } from 'node:crypto';
import {
  canSeeDefect,
  mayRecordEvent,
  recordEvent,
  referenceKeysIn,
  referenceOf,
  roleMayTake,
  seenOf,
  t,
  vehicleDetailsOf,
  withheldDefect,
  type Defect,
  type EventContext,
  type EventInput,
} from '@fleet-tyres/shared';
import { defectsHeldBy, defectsWithReferences, findDefect } from '../db/queries/defects';
import { membersInRole } from '../db/queries/users';
import { vehicleOf } from '../db/queries/vehicles';
import { Created, writeAs, type Caller, type Change, type Stored } from './change';
import { storeDefect, vehicleForDefect } from './defect-store';
import { forbidden, invalidField, owned, refuseForeign, requireStored } from './refusals';
import { refreshTyres } from './tyre-states';
import { dropIfUnlistedAndUnused } from './vehicle-unlisted';
import { liveVehicle } from './vehicles';

/** Reads only what this action's rule looks at. */
async function contextFor(
  { user }: Caller,
  change: Change,
  defect: Defect,
  input: EventInput,
): Promise<EventContext> {
  const { db, orgId } = change;
  const { action, note, repair, changes, duplicateOf } = input;
  const vehicleId = action === 'amend' ? changes?.vehicleId : repair && defect.vehicleId;
  const vehicle = vehicleId
    ? { ...(await vehicleForDefect(change, vehicleId)), ...vehicleOf(await liveVehicle(change, vehicleId)) }
    : undefined;
  const fitters =
    action === 'assign' || action === 'reopen' ? await membersInRole(db, { orgId, role: 'maintenance' }) : [];
  const keys = referenceKeysIn(duplicateOf ? referenceOf(duplicateOf) : (note ?? ''));
  return {
    author: user,
    receivedAt: change.at,
    settings: change.organisation,
    defects: action === 'reject' ? await defectsWithReferences(db, defect.vehicleId, keys) : [],
    findVehicle: (id) => (id === vehicle?.id ? vehicle : undefined),
    findUser: (id) => fitters.find((fitter) => fitter.id === id),
  };
}

/** Refuses what could never have applied. What only came too late is stored. */
async function refuseImpossible(
  change: Change,
  defect: Defect,
  input: EventInput,
  context: EventContext,
): Promise<void> {
  const { action, assigneeId, changes, duplicateOf } = input;
  if (!mayRecordEvent(defect, input, context)) throw forbidden();
  await refuseForeign(change, 'defect_events', [input.id, input.seenEventId]);
  await refuseForeign(change, 'defects', [duplicateOf]);
  await requireStored(change, 'users', [assigneeId]);
  if (action === 'assign' && assigneeId && !context.findUser(assigneeId))
    throw invalidField('assigneeId', t('invalid.holderRole'));
  if (action === 'amend' && defect.automatic && (changes?.vehicleId ?? defect.vehicleId) !== defect.vehicleId)
    throw invalidField('changes.vehicleId', t('invalid.staysOnVehicle'));
}

/** The defect that a late rise leads to. After a restore, its author may have sent it back already. */
async function storeRaised(caller: Caller, change: Change, raised: Defect): Promise<void> {
  if (await findDefect(change.db, raised.id)) return;
  const vehicle = await vehicleForDefect(change, raised.vehicleId);
  await storeDefect(caller, change, { ...raised, ...vehicleDetailsOf(vehicle) });
}

async function storeEvent(
  caller: Caller,
  change: Change,
  before: Defect,
  input: EventInput,
): Promise<Defect> {
  const context = await contextFor(caller, change, before, input);
  await refuseImpossible(change, before, input, context);
  const [after, other] = recordEvent(before, input, context);
  // The defect that takes over the fault goes first, so that the vehicle is at no moment clear.
  const original = context.defects.find(({ id }) => id === other?.id);
  if (other)
    await (original ? storeDefect(caller, change, other, original) : storeRaised(caller, change, other));
  const defect = await storeDefect(caller, change, after, before);
  if (defect.positionCode && defect.resolvedAt !== before.resolvedAt)
    await refreshTyres(change, defect.vehicleId);
  if (defect.vehicleId !== before.vehicleId) await dropIfUnlistedAndUnused(change, before.vehicleId);
  return defect;
}

/** An event is taken even from someone who can no longer see the defect: it closed while they were offline. */
export const addDefectEvent = (caller: Caller, id: string, input: EventInput): Promise<Stored<Defect>> =>
  writeAs(caller, async (change) => {
    const before = owned(change, await findDefect(change.db, id));
    if (!roleMayTake(caller.user.role, input.action)) throw forbidden();
    const isRepeat = before.events.some((event) => event.id === input.id);
    const defect = isRepeat ? before : await storeEvent(caller, change, before, input);
    const answer = canSeeDefect(caller.user, defect)
      ? defect
      : withheldDefect(defect, input, { author: caller.user, receivedAt: change.at });
    return isRepeat ? answer : new Created(answer);
  });

/** Gives a fitter's unresolved defects to another, or to nobody. Each history says so. */
export async function unassignOrHandOver(
  change: Change,
  caller: Caller,
  fromId: string,
  assigneeId: string | null,
): Promise<void> {
  for (const defect of await defectsHeldBy(change.db, change.orgId, fromId)) {
    await storeEvent(caller, change, defect, {
      id: randomUUID(),
      action: 'assign',
      at: change.at,
      photoIds: [],
      assigneeId,
      ...seenOf(defect),
    });
  }
}
