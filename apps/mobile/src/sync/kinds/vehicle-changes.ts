/** Sending a vehicle edit: only what its author changed, laid over whatever others changed meanwhile. */
import {
  contestedFields,
  differingFields,
  formatPressure,
  isRefusal,
  layoutName,
  mergeVehicleEdit,
  t,
  vehicleFieldsOf,
  type ChangedRecords,
  type Vehicle,
  type VehicleField,
  type VehicleFields,
  type VehicleInput,
} from '@fleet-tyres/shared';
import { mapValues, sortBy, uniqBy } from 'es-toolkit';
import type { SendContext } from './kind';

type Reply = Vehicle & { changedRecords?: ChangedRecords };

function wordsOf(vehicle: VehicleFields, { caches, userRecords }: SendContext): Record<VehicleField, string> {
  const { pressureUnit } = userRecords.profile.get().me.organisation;
  const axles = uniqBy(sortBy(vehicle.positions, ['axle']), ({ axle }) => axle);
  return {
    ...mapValues(vehicleFieldsOf(vehicle), (value) => (typeof value === 'string' ? value : t('outbox.none'))),
    depotId: caches.depots.find(vehicle.depotId)?.name ?? t('outbox.anotherDepot'),
    type: t(`vehicleType.${vehicle.type}`),
    layoutCode: layoutName(vehicle.layoutCode),
    positions: axles.map(({ targetKpa }) => formatPressure(targetKpa, pressureUnit)).join(' / '),
  };
}

/** "fleet number 12, not 14; type Bus, not Van". */
function describeChanges(
  fields: VehicleField[],
  kept: VehicleFields,
  lost: VehicleFields,
  context: SendContext,
): string {
  const [keptWords, lostWords] = [wordsOf(kept, context), wordsOf(lost, context)];
  return fields
    .map((field) =>
      t('outbox.change', {
        field: t(`vehicleForm.inSentence.${field}`),
        kept: keptWords[field],
        lost: lostWords[field],
      }),
    )
    .join('; ');
}

function putDifferences(
  from: VehicleInput,
  to: VehicleFields,
  updatedAt: string,
  { api }: SendContext,
): Promise<Reply> {
  const fields = Object.fromEntries(differingFields(from, to).map((field) => [field, to[field] ?? null]));
  return api.updateVehicle({
    params: { id: from.id },
    body: { ...fields, updatedAt, baseUpdatedAt: from.updatedAt },
    withChanges: true,
  });
}

/** Both edits are kept. Where they changed the same field, the later `updatedAt` wins and the user is told. */
async function settleConflict(
  input: VehicleInput,
  base: VehicleInput,
  theirs: Vehicle,
  context: SendContext,
): Promise<Reply> {
  const isOursLater = input.updatedAt > theirs.updatedAt;
  const [later, earlier] = isOursLater ? [input, theirs] : [theirs, input];
  const merged = mergeVehicleEdit(base, later, earlier);
  const contested = contestedFields(base, input, theirs);
  if (contested.length > 0) {
    const message = t(isOursLater ? 'outbox.conflictWon' : 'outbox.conflictLost', {
      registration: merged.registration,
      changes: describeChanges(contested, merged, earlier, context),
    });
    await context.userRecords.addNotice({
      id: context.itemId,
      kind: 'vehicleConflict',
      vehicleId: input.id,
      message,
    });
  }
  if (differingFields(merged, theirs).length === 0 && !theirs.unlisted) return theirs;
  // A mix of both edits gets a time of its own, so that this phone's next edit is merged too.
  const isMixed = differingFields(merged, input).length > 0;
  const updatedAt = new Date(Date.parse(later.updatedAt) + Number(isMixed)).toISOString();
  return putDifferences(theirs, merged, updatedAt, context);
}

/** Gives the vehicle as the server then has it. `base` is the copy that was edited. */
export const sendVehicleEdit = (
  input: VehicleInput,
  base: VehicleInput,
  context: SendContext,
): Promise<Reply> =>
  putDifferences(base, input, input.updatedAt, context).catch((error: unknown) => {
    if (!isRefusal(error, 'conflict') || !error.problem.current) throw error;
    return settleConflict(input, base, error.problem.current, context);
  });
