import {
  checked,
  isUnresolved,
  roleMayCall,
  scheduleBatchSchema,
  type ScheduleInput,
} from '@fleet-tyres/shared';
import type { Preferences, Workspace } from '../contract';
import type { Core } from '../core';
import { capture, toItems } from '../outbox/parcels';
import { inBatches } from '../tasks';
import type { RecordViews } from '../views/records';
import { assertAllowed } from './checks';

/** Half the API's limit, and about 100 kB as a request and as a stored value. */
const SCHEDULES_PER_ITEM = 500;
const MAX_SEEN_DEFECTS = 2000;

export function createOfficeActions(
  core: Core,
  { defects, schedules }: RecordViews,
): Pick<Workspace, 'addSchedules' | 'requestDeletion' | 'setPreferences'> {
  const { caches, queue, work, personal, platform, me } = core;

  /** A vehicle that the server may yet refuse has a batch to itself, so that it holds up no other. */
  function batchesOf(inputs: readonly ScheduleInput[]): ScheduleInput[][] {
    const groups = new Map<string, ScheduleInput[]>();
    for (const input of inputs) {
      const name = queue.provider(`vehicle/${input.vehicleId}`) ? input.vehicleId : 'known';
      const group = groups.get(name) ?? [];
      group.push(input);
      groups.set(name, group);
    }
    return [...groups.values()].flatMap((group) => inBatches(group, SCHEDULES_PER_ITEM));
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
        if (id) await capture(core, id, [{ id, kind: 'schedules', payload }]);
      }
    },

    async requestDeletion() {
      const id = platform.newId();
      await work.save(id, (items) => {
        const isPending = me().deletionRequest?.status === 'pending' || queue.provider('deletion');
        return isPending ? items : toItems(core, [{ id, kind: 'deletion', payload: { id } }]);
      });
    },

    setPreferences: (changes) => personal.preferences.save((held) => bounded({ ...held, ...changes })),
  };
}
