import {
  acknowledgeBefore,
  checked,
  defectHeadline,
  defectInputSchema,
  eventInputSchema,
  inspectionInputSchema,
  refusal,
  registrationKey,
  roleMayCall,
  roleMayTake,
  t,
  unlistedVehicle,
  type DefectInput,
  type EventInput,
} from '@fleet-tyres/shared';
import type { RecordLists, Workspace } from '../contract';
import { eventItem, saveCapture } from '../outbox/new-items';
import type { WorkspaceState } from '../state';
import { assertAllowed } from './checks';

const MAX_RECENT_VEHICLES = 8;

export function createCaptureActions(
  state: WorkspaceState,
  { vehicles, defects }: RecordLists,
): Pick<Workspace, 'reportDefect' | 'actOnDefect' | 'finishInspection'> {
  const { caches, userRecords, work, me } = state;
  const timeNow = (): string => new Date(state.now()).toISOString();

  function registrationInDraft(id: string): string | null | undefined {
    const draft = work.drafts.find(id);
    return draft && 'registration' in draft ? draft.registration : null;
  }

  /** A capture is accepted even if its vehicle has been deleted under the open form. */
  async function registrationOf(vehicleId: string, captureId: string): Promise<string> {
    const known = vehicles.find(vehicleId) ?? userRecords.recent.get().find(({ id }) => id === vehicleId);
    const registration = known?.registration ?? registrationInDraft(captureId);
    if (registration) return registration;
    await caches.vehicles.load();
    return vehicles.find(vehicleId)?.registration ?? t('outbox.removedVehicle');
  }

  /** Names the vehicle by id wherever the server is sure to know that id, and otherwise by registration. */
  async function withVehicle(
    entered: DefectInput,
  ): Promise<{ input: DefectInput; vehicleId: string; registration: string }> {
    const { id, vehicleId, raisedAt } = entered;
    const registration = vehicleId ? await registrationOf(vehicleId, id) : (entered.registration ?? '');
    const byId = (vehicle: { id: string; registration: string }) => ({
      input: { ...entered, vehicleId: vehicle.id, registration: undefined },
      vehicleId: vehicle.id,
      registration: vehicle.registration,
    });
    if (vehicleId && caches.vehicles.find(vehicleId)) return byId({ id: vehicleId, registration });
    const unlisted = unlistedVehicle({
      orgId: me().user.orgId,
      depotId: '',
      registration,
      updatedAt: raisedAt,
    });
    if (vehicleId && vehicleId !== unlisted.id) return byId({ id: vehicleId, registration });

    await caches.vehicles.load();
    const key = registrationKey(registration);
    const listed = vehicles
      .get()
      .find((vehicle) => !vehicle.unlisted && registrationKey(vehicle.registration) === key);
    if (listed) return byId(listed);
    return { input: { ...entered, vehicleId: null, registration }, vehicleId: unlisted.id, registration };
  }

  function remember(id: string, registration: string): void {
    void userRecords.recent.saveBestEffort((recent) =>
      [{ id, registration }, ...recent.filter((other) => other.id !== id)].slice(0, MAX_RECENT_VEHICLES),
    );
  }

  /** A draft's defect can close and leave an inspector's phone. What they wrote can still go, as a note. */
  async function noteOnAbsentDefect(defectId: string, input: EventInput): Promise<void> {
    if (input.action !== 'note') throw refusal('not_found', t('outbox.defectNotHeld'));
    const registration = registrationInDraft(input.id) || t('outbox.unknownVehicle');
    const defect = { id: defectId, vehicleId: '', registration, severity: 'low' } as const;
    await saveCapture(state, input.id, [eventItem(state, input, defect)]);
  }

  return {
    async reportDefect(fields) {
      const entered = checked(defectInputSchema, { ...fields, raisedAt: timeNow() });
      const { id } = entered;
      if (caches.defects.find(id)) return;
      const payload = await withVehicle(entered);
      await saveCapture(state, id, [{ id, kind: 'defect', payload }]);
      remember(payload.vehicleId, payload.registration);
    },

    async actOnDefect({ defectId, ...fields }) {
      await caches.defects.load();
      const held = defects.find(defectId);
      const seen = fields.revision === undefined && (held?.seen ?? { revision: 0 });
      const input = checked(eventInputSchema, { ...fields, ...seen, at: timeNow() });
      assertAllowed(roleMayTake(me().user.role, input.action));
      if (!held) return noteOnAbsentDefect(defectId, input);
      if (held.events.some(({ id }) => id === input.id)) return;
      // The server may yet link the reading to another defect, and then this id would name nothing.
      if (held.automatic && !held.confirmed) throw refusal('invalid', t('outbox.awaitsInspection'));
      const defect = { ...held, headline: defectHeadline(held) };
      const first = acknowledgeBefore(input, held);
      await saveCapture(state, input.id, [
        ...(first ? [eventItem(state, first, defect, { isSilent: true })] : []),
        eventItem(state, input, defect),
      ]);
    },

    async finishInspection(fields) {
      const input = checked(inspectionInputSchema, { ...fields, finishedAt: timeNow() });
      assertAllowed(roleMayCall(me().user.role, 'addInspection'));
      if (caches.inspections.find(input.id)) return;
      const registration = await registrationOf(input.vehicleId, input.id);
      await saveCapture(state, input.id, [
        { id: input.id, kind: 'inspection', payload: { input, registration } },
      ]);
      remember(input.vehicleId, registration);
    },
  };
}
