import { formatDate, openSchedule, scheduleBatchSchema, t } from '@fleet-tyres/shared';
import { RANK_FIRST, confirm, defineKind } from './kind';

export const schedules = defineKind({
  payload: scheduleBatchSchema,
  plan({ items }) {
    const vehicleIds = [...new Set(items.map(({ vehicleId }) => vehicleId))];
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
  async send(body, { api, caches }) {
    const keep = await caches.schedules.expectReply();
    const reply = await api.addSchedules({ body });
    const stored = new Set(reply.items.map(({ id }) => id));
    confirm(body.items.every(({ id }) => stored.has(id)));
    await keep(reply.items);
  },
  preview({ items }, scene) {
    const registration = scene.vehicles.find(scene.vehicleId)?.registration ?? '';
    for (const input of items) {
      if (input.vehicleId !== scene.vehicleId || scene.schedules.find(input.id)) continue;
      scene.schedules.put(openSchedule(input, registration));
    }
  },
  // A batch that names a vehicle which the server may yet refuse names no other.
  move: ({ items }, { id }) => ({ items: items.map((input) => ({ ...input, vehicleId: id })) }),
});
