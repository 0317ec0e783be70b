import {
  cancelSchedule,
  dayAtOffset,
  isRefusal,
  layoutName,
  mergeVehicleEdit,
  registrationKey,
  t,
  vehicleFrom,
  type VehicleInput,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import { RANK_FIRST, changesInReply, assertConfirmed, defineKind, storedRequest } from './kind';
import { sendVehicleEdit } from './vehicle-changes';

const storedVehicle = storedRequest<VehicleInput>({
  registration: z.string(),
  layoutCode: z.string(),
  positions: z.array(z.looseObject({ code: z.string() })),
});

/** A change that frees a registration goes before one that takes it. */
const registrationName = (registration: string): string => `registration/${registrationKey(registration)}`;

export const addVehicle = defineKind({
  payload: z.object({ input: storedVehicle }),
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
  async send({ input }, { api }) {
    const reply = await api.addVehicle({ body: input });
    assertConfirmed(reply.id === input.id);
    return changesInReply('vehicles', reply);
  },
  preview({ input }, { vehicles, me }) {
    if (!vehicles.find(input.id)) vehicles.put(vehicleFrom(input, me.user.orgId));
  },
});

export const editVehicle = defineKind({
  /** What the author changed is how `input` differs from `base`, the copy that they edited. */
  payload: z.object({ input: storedVehicle, base: storedVehicle }),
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
  async send({ input, base }, context) {
    const reply = await sendVehicleEdit(input, base, context);
    assertConfirmed(reply.id === input.id);
    return changesInReply('vehicles', reply);
  },
  preview({ input, base }, { vehicles, me }) {
    const current = vehicles.find(input.id);
    const fields = current && mergeVehicleEdit(base, input, current);
    vehicles.put(vehicleFrom({ ...input, ...fields }, me.user.orgId, current));
  },
});

export const removeVehicle = defineKind({
  payload: z.object({ vehicleId: z.string(), registration: z.string() }),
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
      const reply = await api.removeVehicle({ params: { id: vehicleId }, withChanges: true });
      assertConfirmed(reply.id === vehicleId);
      return reply.changedRecords ?? {};
    } catch (error) {
      // A repeat finds it gone.
      if (!isRefusal(error, 'not_found')) throw error;
      return { vehicles: { items: [], removed: [vehicleId] } };
    }
  },
  preview({ vehicleId }, { vehicles, schedules, me, savedAt }) {
    const vehicle = vehicles.find(vehicleId);
    if (vehicle) vehicles.put({ ...vehicle, archived: true });
    const day = dayAtOffset(savedAt, me.organisation.utcOffsetMinutes);
    for (const schedule of schedules.ofVehicle(vehicleId)) {
      if (schedule.status === 'open') schedules.put(cancelSchedule(schedule, 'archived', day));
    }
  },
});
