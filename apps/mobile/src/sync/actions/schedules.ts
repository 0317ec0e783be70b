import { checked, roleMayCall, scheduleBatchSchema, type ScheduleInput } from '@fleet-tyres/shared';
import { chunk, groupBy } from 'es-toolkit';
import type { RecordLists, Workspace } from '../contract';
import { saveCapture } from '../outbox/new-items';
import type { WorkspaceState } from '../state';
import { assertAllowed } from './checks';

/** Half the API's limit, and about 100 kB as a request and as a stored value. */
const SCHEDULES_PER_ITEM = 500;

export function createScheduleActions(
  state: WorkspaceState,
  { schedules }: RecordLists,
): Pick<Workspace, 'addSchedules'> {
  const { caches, outbox, me } = state;

  /** The server may refuse a vehicle that is still unsent, so its schedules are kept apart from the others. */
  function batchesOf(inputs: readonly ScheduleInput[]): ScheduleInput[][] {
    const groups = groupBy(inputs, ({ vehicleId }) =>
      outbox.providers(`vehicle/${vehicleId}`)[0] ? vehicleId : 'sent',
    );
    return Object.values(groups).flatMap((group) => chunk(group, SCHEDULES_PER_ITEM));
  }

  return {
    async addSchedules(inputs) {
      assertAllowed(roleMayCall(me().user.role, 'addSchedules'));
      if (inputs.length === 0) checked(scheduleBatchSchema, { items: inputs });
      await caches.schedules.load();
      const fresh = inputs.filter(({ id }) => !schedules.find(id));
      for (const payload of batchesOf(fresh).map((items) => checked(scheduleBatchSchema, { items }))) {
        const id = payload.items[0]?.id;
        if (id) await saveCapture(state, id, [{ id, kind: 'schedules', payload }]);
      }
    },
  };
}
