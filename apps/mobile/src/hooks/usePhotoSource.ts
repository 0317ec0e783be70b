import { photoPath, type PhotoSize } from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { useServer } from '../providers/server';
import { useWorkspace } from '../providers/workspace';
import { useSelected } from './useLive';

interface PhotoSource {
  source: ImageSource | null;
  isUnavailable: boolean;
  onError: () => void;
}

/**
 * The phone's own file if it has one, or else the server's copy. An image bypasses the API client, so
 * after a failure the token is renewed and it is tried once more, and again when the signal returns.
 */
export function usePhotoSource(id: string, size: PhotoSize, isAwaited: boolean): PhotoSource {
  const workspace = useWorkspace();
  const { address } = useServer();
  const isOffline = useSelected(workspace.status, () => workspace.status.get().isOffline);
  const circumstances = `${id}/${isAwaited}/${isOffline}`;
  const [failed, setFailed] = useState({ circumstances, times: 0 });
  const failures = failed.times > 1 && failed.circumstances !== circumstances ? 0 : failed.times;

  const { data: source } = useQuery({
    queryKey: ['photo', id, size, isAwaited, failures],
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async (): Promise<ImageSource | null> => {
      if (failures > 1) return null;
      const uri = await workspace.localPhotoUri(id).catch(() => null);
      if (uri) return { uri };
      if (isAwaited) return null;
      // A call through the client renews the token only if it has run out.
      if (failures > 0) await workspace.api.me().catch(() => undefined);
      const headers = { Authorization: `Bearer ${workspace.accessToken() ?? ''}` };
      return { uri: address + photoPath(id, size), headers };
    },
  });
  return {
    source: source ?? null,
    isUnavailable: source === null,
    onError: () => setFailed({ circumstances, times: failures + 1 }),
  };
}
