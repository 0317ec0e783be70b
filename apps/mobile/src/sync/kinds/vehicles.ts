import {
  cancelSchedule,
  dayAtOffset,
  isRefusal,
  layoutName,
  registrationKey,
  t,
  vehicleFrom,
  vehicleInputSchema,
  type Vehicle,
  type VehicleInput,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import { RANK_FIRST, confirm, defineKind, type Sending } from './kind';
import { describeChanges, differences } from './vehicle-changes';

/** A change that frees a registration goes before one that takes it. */
const registrationName = (registration: string): string => `registration/${registrationKey(registration)}`;

export const addVehicle = defineKind({
  payload: z.object({ input: vehicleInputSchema }),
  plan: ({ input }) => ({
    rank: RANK_FIRST,
    needs: [registrationName(input.registration)],
    provides: [`vehicle/${input.id}`, `changes/${input.id}`],
    vehicleIds: [input.id],
  }),
  describe: ({ input }) => ({
    title: t('outbox.title.addVehicle', { registration: input.registration }),
    detail: layoutName(input.layoutCode),
    defectId: null,
  }),
  async send({ input }, { api, caches }) {
    const keep = await caches.vehicles.expectReply();
    const reply = await api.addVehicle({ body: input });
    confirm(reply.id === input.id);
    await keep([reply]);
  },
  preview({ input }, { vehicles, me }) {
    vehicles.put(vehicleFrom(input, me.user.orgId, vehicles.find(input.id)));
  },
});

/** The later `updatedAt` wins. Gives the vehicle as the server then has it. */
async function settleConflict(
  input: VehicleInput,
  base: VehicleInput,
  theirs: Vehicle,
  { id, api, caches, personal }: Sending,
): Promise<Vehicle> {
  if (differences(input, theirs).length === 0) return theirs;
  // Only the time differs when the server has corrected the time of this phone's previous edit.
  const isContested = differences(base, theirs).length > 0;
  const isOursKept = !isContested || input.updatedAt > theirs.updatedAt;
  if (isContested) {
    const [kept, lost] = isOursKept ? [input, theirs] : [theirs, input];
    const changes = describeChanges(kept, lost, {
      depotName: (depotId) => caches.depots.find(depotId)?.name,
      unit: personal.profile.get().me.organisation.pressureUnit,
    });
    const message = t(isOursKept ? 'outbox.conflictWon' : 'outbox.conflictLost', {
      registration: kept.registration,
      changes,
    });
    await personal.tell({ id, kind: 'vehicleConflict', vehicleId: input.id, message });
  }
  if (!isOursKept) return theirs;
  return api.updateVehicle({ params: { id: input.id }, body: { ...input, baseUpdatedAt: theirs.updatedAt } });
}

export const editVehicle = defineKind({
  /** `base` is the copy that was edited. */
  payload: z.object({ input: vehicleInputSchema, base: vehicleInputSchema }),
  plan: ({ input, base }) => ({
    rank: RANK_FIRST,
    needs: [`changes/${input.id}`, registrationName(input.registration)],
    provides: [`changes/${input.id}`, registrationName(base.registration)],
    vehicleIds: [input.id],
  }),
  describe: ({ input }) => ({
    title: t('outbox.title.editVehicle', { registration: input.registration }),
    detail: layoutName(input.layoutCode),
    defectId: null,
  }),
  async send({ input, base }, sending) {
    const keep = await sending.caches.vehicles.expectReply();
    const reply = await sending.api
      .updateVehicle({ params: { id: input.id }, body: { ...input, baseUpdatedAt: base.updatedAt } })
      .catch((error: unknown) => {
        if (!isRefusal(error, 'conflict') || !error.problem.current) throw error;
        return settleConflict(input, base, error.problem.current, sending);
      });
    confirm(reply.id === input.id);
    await keep([reply]);
  },
  preview({ input }, { vehicles, me }) {
    vehicles.put(vehicleFrom(input, me.user.orgId, vehicles.find(input.id)));
  },
});

export const removeVehicle = defineKind({
  payload: z.object({ vehicleId: z.string(), registration: z.string() }),
  awaitsPull: true,
  plan: ({ vehicleId, registration }) => ({
    rank: RANK_FIRST,
    needs: [`changes/${vehicleId}`, `schedules/${vehicleId}`],
    provides: [`changes/${vehicleId}`, registrationName(registration)],
    vehicleIds: [vehicleId],
  }),
  describe: ({ registration }) => ({
    title: t('outbox.title.removeVehicle', { registration }),
    detail: t('outbox.archivedIfUsed'),
    defectId: null,
  }),
  async send({ vehicleId }, { api }) {
    try {
      confirm((await api.removeVehicle({ params: { id: vehicleId } })).id === vehicleId);
    } catch (error) {
      // A repeat finds it gone.
      if (!isRefusal(error, 'not_found')) throw error;
    }
  },
  preview({ vehicleId }, { vehicles, schedules, me, savedAt }) {
    const vehicle = vehicles.find(vehicleId);
    if (vehicle) vehicles.put({ ...vehicle, archived: true });
    const day = dayAtOffset(savedAt, me.organisation.utcOffsetMinutes);
    for (const schedule of schedules.all()) {
      if (schedule.status === 'open') schedules.put(cancelSchedule(schedule, 'archived', day));
    }
  },
});
