import { alreadyCovers, formatDate, openSchedule, t, type ScheduleInput } from '@fleet-tyres/shared';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { RANK_FIRST, assertConfirmed, defineKind, storedRequest } from './kind';

export const schedules = defineKind({
  payload: z.object({
    items: z.array(storedRequest<ScheduleInput>({ vehicleId: z.string(), dueDate: z.string() })),
  }),
  plan({ items }) {
    const vehicleIds = uniq(items.map(({ vehicleId }) => vehicleId));
    return {
      rank: RANK_FIRST,
      needs: vehicleIds.map((id) => `vehicle/${id}`),
      provides: vehicleIds.map((id) => `schedules/${id}`),
      vehicleIds,
    };
  },
  describe: ({ items }) => ({
    title: t('outbox.title.schedules', { count: items.length }),
    detail: items[0] ? t('outbox.due', { date: formatDate(items[0].dueDate) }) : '',
    defectId: null,
  }),
  async send(body, { api }) {
    const reply = await api.addSchedules({ body });
    const answered = new Set(reply.items.map(({ id }) => id));
    assertConfirmed(body.items.every(({ id }) => answered.has(id)));
    // A duplicate is answered, but the server stores nothing for it.
    return { schedules: { items: reply.items.filter(({ duplicateOf }) => !duplicateOf), removed: [] } };
  },
  preview({ items }, { vehicleIds, vehicles, schedules }) {
    for (const input of items) {
      if (!vehicleIds.has(input.vehicleId) || schedules.find(input.id)) continue;
      if (schedules.ofVehicle(input.vehicleId).some((other) => alreadyCovers(other, input))) continue;
      schedules.put(openSchedule(input, vehicles.find(input.vehicleId)?.registration ?? ''));
    }
  },
  replaceVehicle: ({ items }, fromId, { id }) => ({
    items: items.map((input) => (input.vehicleId === fromId ? { ...input, vehicleId: id } : input)),
  }),
});
