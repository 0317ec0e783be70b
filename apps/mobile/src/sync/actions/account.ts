import { isUnresolved } from '@fleet-tyres/shared';
import type { Preferences, RecordLists, Workspace } from '../contract';
import { placeItems } from '../outbox/new-items';
import type { WorkspaceState } from '../state';

const MAX_SEEN_DEFECTS = 2000;

export function createAccountActions(
  state: WorkspaceState,
  { defects }: RecordLists,
): Pick<Workspace, 'requestDeletion' | 'setPreferences'> {
  const { outbox, work, userRecords, platform, me } = state;

  function withoutClosedDefects({ seenDefects, ...others }: Preferences): Preferences {
    const mayBeUnresolved = ([id]: [string, number]): boolean => {
      const defect = defects.find(id);
      return defect ? isUnresolved(defect) : !defects.isLoaded();
    };
    const seen = Object.entries(seenDefects).filter(mayBeUnresolved).slice(-MAX_SEEN_DEFECTS);
    return { ...others, seenDefects: Object.fromEntries(seen) };
  }

  return {
    async requestDeletion() {
      const id = platform.newId();
      await work.save(id, (items) => {
        const isPending =
          me().deletionRequest?.status === 'pending' || outbox.providers('deletion').length > 0;
        return isPending ? items : placeItems(state, [{ id, kind: 'deletion', payload: { id } }]);
      });
    },

    setPreferences: (changes) =>
      userRecords.preferences.save((held) => withoutClosedDefects({ ...held, ...changes })),
  };
}
