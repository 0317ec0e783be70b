import { isRefusal, type ApiClient } from '@fleet-tyres/shared';

/** Null if the server answered "not found". Any other failure is no answer, and is thrown. */
export const unlessLacking = <Found>(lookUp: Promise<Found>): Promise<Found | null> =>
  lookUp.catch((error: unknown) => {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  });

export const serverLacks = async (lookUp: Promise<unknown>): Promise<boolean> =>
  (await unlessLacking(lookUp)) === null;

export const serverLacksPhoto = (api: ApiClient, id: string): Promise<boolean> =>
  serverLacks(api.downloadPhoto({ id, size: 'thumb' }));
