import { describePhotoProblem, t } from '@fleet-tyres/shared';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoSource } from '../device/contract';
import { pickPhotos, recoverPhotos } from '../device/photos';
import { preparePhoto } from '../device/prepare-photo';
import { useWorkspace } from '../providers/workspace';
import { useAttempt } from './useAttempt';

export interface PhotoSlots {
  ids: readonly string[];
  max: number;
  /** The draft's flag. If it is set when the form opens, the form was ended before its photos came. */
  isAwaitingPhoto: boolean;
  /** Resolves once the draft is stored. */
  onChange: (change: { photoIds?: string[]; isAwaitingPhoto?: boolean }) => Promise<void>;
}

interface PhotoAdder {
  add: (source: PhotoSource) => void;
  isBusy: boolean;
  problem: string | null;
}

/** An open photo takes about 48 MB, so they go one at a time, also those of a form that has been left. */
const preparing = pLimit(1);

export function usePhotoCapture({ ids, max, isAwaitingPhoto, onChange }: PhotoSlots): PhotoAdder {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt(t('app.photos.notOpened'));
  const [problem, setProblem] = useState<string | null>(null);
  const room = max - ids.length;

  /** Each photo joins the draft as soon as it is ready, so a bad one or an interruption loses no other. */
  async function attach(originals: string[]): Promise<void> {
    const added: string[] = [];
    let reason: string = t('app.photos.noRoom', { max });
    for (const original of originals.slice(0, room)) {
      try {
        added.push(await workspace.keepPhoto(await preparePhoto(original)));
        await onChange({ photoIds: [...ids, ...added] });
      } catch (cause) {
        reason = describePhotoProblem(cause);
      }
    }
    const total = originals.length;
    const count = total - added.length;
    if (count > 0) setProblem(total === 1 ? reason : t('app.photos.someNotAdded', { count, total, reason }));
  }

  async function pick(source: PhotoSource, ready: Promise<void>): Promise<string[]> {
    const picked = await pickPhotos(source, room, ready);
    if (picked.outcome === 'picked') return picked.uris;
    setProblem(t(picked.outcome === 'stuck' ? 'app.photos.stuck' : `app.photos.${source}Denied`));
    return picked.outcome === 'denied' && source === 'camera' ? pick('library', ready) : [];
  }

  async function add(source: PhotoSource): Promise<void> {
    setProblem(null);
    const stored = onChange({ isAwaitingPhoto: true });
    // Behind any other form's photos, whose originals the picker would clear.
    const ready = preparing(() => stored);
    const originals = await pick(source, ready);
    await preparing(() => attach(originals));
  }

  function recover(): Promise<void> {
    const areStillComing = preparing.activeCount > 0;
    return preparing(async () => {
      if (areStillComing) return;
      const originals = await recoverPhotos(room);
      if (originals.length === 0 && room > 0) setProblem(t('app.photos.interrupted'));
      await attach(originals);
    });
  }

  const runAwaited = (work: () => Promise<void>): void =>
    run(() => work().finally(() => onChange({ isAwaitingPhoto: false })));

  const onOpen = useEffectEvent(() => isAwaitingPhoto && runAwaited(recover));
  useEffect(() => {
    onOpen();
  }, []);

  return { add: (source) => runAwaited(() => add(source)), isBusy, problem: error ?? problem };
}
