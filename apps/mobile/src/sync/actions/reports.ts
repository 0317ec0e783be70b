import {
  acknowledgeBefore,
  checked,
  defectInputSchema,
  eventInputSchema,
  inspectionInputSchema,
  refusal,
  roleMayCall,
  roleMayTake,
  t,
} from '@fleet-tyres/shared';
import type { Workspace } from '../contract';
import type { Core } from '../core';
import { capture, eventParcel } from '../outbox/parcels';
import type { RecordViews } from '../views/records';
import { assertAllowed } from './checks';

const MAX_RECENT_VEHICLES = 8;

export function createReportActions(
  core: Core,
  { vehicles, defects }: RecordViews,
): Pick<Workspace, 'reportDefect' | 'actOnDefect' | 'finishInspection'> {
  const { caches, personal, work, me } = core;
  const timeNow = (): string => new Date(core.now()).toISOString();

  /** A capture is accepted even if its vehicle has been deleted under the open form. */
  async function registrationOf(vehicleId: string, captureId: string): Promise<string> {
    const draft = work.drafts.find(captureId);
    const known =
      vehicles.find(vehicleId) ??
      personal.recent.get().find(({ id }) => id === vehicleId) ??
      (draft?.kind === 'inspection' ? draft : undefined);
    if (known) return known.registration;
    await caches.vehicles.load();
    return vehicles.find(vehicleId)?.registration ?? t('outbox.removedVehicle');
  }

  function remember(id: string, registration: string): void {
    void personal.recent.note((recent) =>
      [{ id, registration }, ...recent.filter((other) => other.id !== id)].slice(0, MAX_RECENT_VEHICLES),
    );
  }

  return {
    async reportDefect(fields) {
      const input = checked(defectInputSchema, { ...fields, raisedAt: timeNow() });
      if (caches.defects.find(input.id)) return;
      const registration = await registrationOf(input.vehicleId, input.id);
      await capture(core, input.id, [{ id: input.id, kind: 'defect', payload: { input, registration } }]);
      remember(input.vehicleId, registration);
    },

    async actOnDefect({ defectId, ...fields }) {
      const input = checked(eventInputSchema, { ...fields, at: timeNow() });
      assertAllowed(roleMayTake(me().user.role, input.action));
      await caches.defects.load();
      const defect = defects.find(defectId);
      if (!defect) throw refusal('not_found', t('outbox.defectNotHeld'));
      if (defect.events.some(({ id }) => id === input.id)) return;
      // The server may yet link the reading to another defect, and then this id would name nothing.
      if (defect.automatic && defect.delivery !== 'sent') {
        throw refusal('invalid', t('outbox.awaitsInspection'));
      }
      const first = acknowledgeBefore(input, defect);
      await capture(
        core,
        input.id,
        (first ? [first, input] : [input]).map((event) => eventParcel(event, defect)),
      );
    },

    async finishInspection(fields) {
      const input = checked(inspectionInputSchema, { ...fields, finishedAt: timeNow() });
      assertAllowed(roleMayCall(me().user.role, 'addInspection'));
      if (caches.inspections.find(input.id)) return;
      const registration = await registrationOf(input.vehicleId, input.id);
      await capture(core, input.id, [{ id: input.id, kind: 'inspection', payload: { input, registration } }]);
      remember(input.vehicleId, registration);
    },
  };
}
