import {
  checked,
  isUnresolved,
  roleMayCall,
  scheduleBatchSchema,
  type ScheduleInput,
} from '@fleet-tyres/shared';
import { chunk, groupBy } from 'es-toolkit';
import type { Preferences, RecordLists, Workspace } from '../contract';
import type { WorkspaceState } from '../state';
import { placeItems, saveCapture } from '../outbox/new-items';
import { assertAllowed } from './checks';

/** Half the API's limit, and about 100 kB as a request and as a stored value. */
const SCHEDULES_PER_ITEM = 500;
const MAX_SEEN_DEFECTS = 2000;

export function createOfficeActions(
  state: WorkspaceState,
  { defects, schedules }: RecordLists,
): Pick<Workspace, 'addSchedules' | 'requestDeletion' | 'setPreferences'> {
  const { caches, outbox, work, userRecords, platform, me } = state;

  /** The server may refuse a vehicle that is still unsent, so its schedules are kept apart from the others. */
  function batchesOf(inputs: readonly ScheduleInput[]): ScheduleInput[][] {
    const groups = groupBy(inputs, ({ vehicleId }) =>
      outbox.providers(`vehicle/${vehicleId}`)[0] ? vehicleId : 'sent',
    );
    return Object.values(groups).flatMap((group) => chunk(group, SCHEDULES_PER_ITEM));
  }

  function bounded({ isLockOn, seenDefects }: Preferences): Preferences {
    const isWorthKeeping = ([id]: [string, number]): boolean => {
      const defect = defects.find(id);
      return defect ? isUnresolved(defect) : !defects.isLoaded();
    };
    const seen = Object.entries(seenDefects).filter(isWorthKeeping).slice(-MAX_SEEN_DEFECTS);
    return { isLockOn, seenDefects: Object.fromEntries(seen) };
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

    async requestDeletion() {
      const id = platform.newId();
      await work.save(id, (items) => {
        const isPending =
          me().deletionRequest?.status === 'pending' || outbox.providers('deletion').length > 0;
        return isPending ? items : placeItems(state, [{ id, kind: 'deletion', payload: { id } }]);
      });
    },

    setPreferences: (changes) => userRecords.preferences.save((held) => bounded({ ...held, ...changes })),
  };
}
