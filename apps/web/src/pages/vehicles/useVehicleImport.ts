import { LIMITS, t, type VehicleImport } from '@fleet-tyres/shared';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/session';
import { useSingleMutation } from '../../hooks/useSingleMutation';

export interface ChosenFile {
  /** Tells two choices of one file apart, since it may have been corrected between them. */
  key: string;
  name: string;
  file: Blob;
}

interface Importer {
  /** What an import would do, or what it did. */
  result: VehicleImport | undefined;
  stage: 'choosing' | 'checking' | 'importing' | 'done';
  /** From 0 to 1, while importing. */
  progress: number;
  error: Error | null;
  start: () => void;
}

const PROGRESS_EVERY_MS = 400;

const fleetSize = async (): Promise<number> => (await api.searchVehicles({ query: { limit: 1 } })).total;

function send({ name, file }: ChosenFile, fields: Record<string, string>): Promise<VehicleImport> {
  if (file.size > LIMITS.importBytes) throw new Error(t('vehicleImport.file.tooLarge'));
  return api.importVehicles({ fields, file, name });
}

/** Previews the file again whenever it or a field changes, and imports it on `start`. */
export function useVehicleImport(chosen: ChosenFile | null, fields: Record<string, string> | null): Importer {
  const [sizeBefore, setSizeBefore] = useState<number | null>(null);
  const preview = useQuery({
    queryKey: ['importPreview', chosen?.key, fields],
    queryFn: chosen && fields ? () => send(chosen, { ...fields, dryRun: 'true' }) : skipToken,
    placeholderData: keepPreviousData,
    // Neither time nor a colleague's change is a reason to upload the file again.
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
  });
  const importing = useSingleMutation({
    async mutationFn(upload: Parameters<typeof send>) {
      setSizeBefore(await fleetSize());
      return send(...upload);
    },
    onSettled: () => setSizeBefore(null),
  });
  // The server commits in batches, so the fleet's growth is the import's progress.
  const { data: grownBy = 0 } = useQuery({
    queryKey: ['importProgress', sizeBefore],
    queryFn: sizeBefore === null ? skipToken : async () => (await fleetSize()) - sizeBefore,
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  });

  const beforeImport = preview.isFetching ? 'checking' : 'choosing';
  return {
    result: importing.data ?? preview.data,
    stage: importing.data ? 'done' : importing.isPending ? 'importing' : beforeImport,
    progress: Math.min(1, grownBy / (preview.data?.added || 1)),
    error: preview.error ?? (importing.variables?.[0] === chosen ? importing.error : null),
    start: () => chosen && fields && importing.mutate([chosen, fields]),
  };
}
