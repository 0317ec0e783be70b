/** All unsent changes to one vehicle are one capture, under the vehicle's id. */
import {
  checked,
  refusal,
  registrationKey,
  registrationUsed,
  roleMayCall,
  t,
  vehicleInputSchema,
  type VehicleInput,
} from '@fleet-tyres/shared';
import type { RecordLists, Workspace } from '../contract';
import type { WorkspaceState } from '../state';
import { UNTRIED, movedToVehicle, type OutboxItem, type NewOutboxItem } from '../kinds';
import { placeItems } from '../outbox/new-items';
import { assertAllowed } from './checks';

/** Puts `input` in place of the refused change. The changes queued after it are dropped, since `input` has them. */
function corrected(items: readonly OutboxItem[], input: VehicleInput): OutboxItem[] | null {
  const index = items.findIndex(({ state }) => state === 'refused');
  const refused = items[index];
  const before = items.slice(0, index);
  if (refused?.kind === 'addVehicle') return [...before, { ...refused, ...UNTRIED, payload: { input } }];
  if (refused?.kind !== 'editVehicle') return null;
  return [...before, { ...refused, ...UNTRIED, payload: { ...refused.payload, input } }];
}

/** If the user had already changed a registration when the server refused it, the new one is tried unasked. */
export function applyQueuedCorrections({ outbox, work }: WorkspaceState): void {
  outbox.changed.subscribe((entries) => {
    for (const { item, captureId, isSending } of entries) {
      if (isSending || item.state !== 'refused' || item.errorCode !== 'registration_used') continue;
      void work.saveBestEffort(captureId, (items) => {
        const last = items.at(-1);
        if (last?.kind !== 'editVehicle' || last.state !== 'waiting') return items;
        return corrected(items, last.payload.input) ?? items;
      });
    }
  });
}

export function createVehicleActions(
  state: WorkspaceState,
  { vehicles }: RecordLists,
): Pick<Workspace, 'saveVehicle' | 'removeVehicle' | 'switchToExistingVehicle'> {
  const { caches, outbox, work, userRecords, platform, me } = state;

  const isRefusedAsNew = (id: string): boolean =>
    outbox.providers(`vehicle/${id}`)[0]?.item.state === 'refused';

  function assertRegistrationFree({ id, registration }: VehicleInput): void {
    const key = registrationKey(registration);
    const isTaken = vehicles
      .get()
      .some((other) => other.id !== id && registrationKey(other.registration) === key);
    if (isTaken) throw registrationUsed();
  }

  function changeOf(input: VehicleInput): NewOutboxItem {
    const current = vehicles.find(input.id);
    if (!current) return { id: input.id, kind: 'addVehicle', payload: { input } };
    return {
      id: platform.newId(),
      kind: 'editVehicle',
      payload: { input, base: vehicleInputSchema.parse(current) },
    };
  }

  return {
    async saveVehicle(fields) {
      assertAllowed(roleMayCall(me().user.role, 'addVehicle'));
      await caches.vehicles.load();
      const entered = checked(vehicleInputSchema, {
        ...fields,
        updatedAt: new Date(state.now()).toISOString(),
      });
      await work.save(entered.id, (items) => {
        assertRegistrationFree(entered);
        // An edit is later than the copy that it was made on, whatever the clock says.
        const seenAt = Date.parse(vehicles.find(entered.id)?.updatedAt ?? '1970');
        const input = { ...entered, updatedAt: new Date(Math.max(state.now(), seenAt + 1)).toISOString() };
        return corrected(items, input) ?? [...items, ...placeItems(state, [changeOf(input)])];
      });
    },

    async removeVehicle(id) {
      assertAllowed(roleMayCall(me().user.role, 'removeVehicle'));
      await caches.vehicles.load();
      await work.save(id, (items) => {
        const vehicle = vehicles.find(id);
        if (!vehicle || items.at(-1)?.kind === 'removeVehicle') return items;
        if (isRefusedAsNew(id)) {
          if (outbox.forVehicle(id).every(({ captureId }) => captureId === id)) return [];
          throw refusal('invalid', t('outbox.vehicleHoldsRecords'));
        }
        const payload = { vehicleId: id, registration: vehicle.registration };
        const removal = placeItems(state, [{ id: platform.newId(), kind: 'removeVehicle', payload }]);
        return [...items.filter((item) => item.state !== 'refused'), ...removal];
      });
    },

    /** The refused vehicle goes last, so that after a kill its notice is still there to finish the job. */
    async switchToExistingVehicle(refusedId, existingId) {
      await caches.vehicles.load();
      const existing = caches.vehicles.find(existingId);
      if (!existing) throw refusal('not_found', t('invalid.vehicle'));
      if (!isRefusedAsNew(refusedId)) return;
      const { registration } = existing;

      const moved = (item: OutboxItem): OutboxItem => movedToVehicle(item, refusedId, existing);
      for (const id of new Set(outbox.forVehicle(refusedId).map(({ captureId }) => captureId))) {
        if (id !== refusedId) await work.save(id, (items) => items.map(moved));
      }
      for (const draft of work.drafts.get()) {
        if (draft.kind === 'action' || draft.vehicleId !== refusedId) continue;
        await work.saveDraft({
          ...draft,
          vehicleId: existingId,
          registration,
        });
      }
      await userRecords.recent.saveBestEffort((recent) => recent.filter(({ id }) => id !== refusedId));
      await work.save(refusedId, () => []);
    },
  };
}
