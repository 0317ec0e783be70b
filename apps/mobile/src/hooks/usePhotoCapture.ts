import { t } from '@fleet-tyres/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoSource } from '../device/contract';
import { pickPhotos, recoverPendingPhoto } from '../device/photos';
import { useWorkspace } from '../providers/workspace';
import { useAttempt } from './useAttempt';

export interface PhotoSlots {
  ids: readonly string[];
  max: number;
  /** The draft's flag. If it is set when the form opens, the app was ended with the camera open. */
  isAwaitingPhoto: boolean;
  /** Resolves once the draft is stored. */
  onChange: (change: { photoIds?: string[]; isAwaitingPhoto?: boolean }) => Promise<void>;
}

interface PhotoAdder {
  add: (source: PhotoSource) => void;
  isBusy: boolean;
  problem: string | null;
}

export function usePhotoCapture({ ids, max, isAwaitingPhoto, onChange }: PhotoSlots): PhotoAdder {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt(t('app.photos.unreadable'));
  const [denial, setDenial] = useState<string | null>(null);

  async function attach(getUris: () => Promise<string[]>): Promise<void> {
    const photoIds = [...ids];
    try {
      for (const uri of (await getUris()).slice(0, max - ids.length))
        photoIds.push(await workspace.keepPhoto(uri));
    } finally {
      await onChange({ isAwaitingPhoto: false, ...(photoIds.length > ids.length && { photoIds }) });
    }
  }

  async function pick(source: PhotoSource): Promise<string[]> {
    await onChange({ isAwaitingPhoto: true });
    const picked = await pickPhotos(source, max - ids.length);
    if (picked.outcome === 'picked') return picked.uris;
    setDenial(t(source === 'camera' ? 'app.photos.cameraDenied' : 'app.photos.libraryDenied'));
    return source === 'camera' ? pick('library') : [];
  }

  const recover = useEffectEvent(() => {
    if (isAwaitingPhoto) run(() => attach(() => recoverPendingPhoto().then((uri) => (uri ? [uri] : []))));
  });
  useEffect(() => recover(), []);

  return { add: (source) => run(() => attach(() => pick(source))), isBusy, problem: error ?? denial };
}
