import { isRefusal, type ApiClient } from '@fleet-tyres/shared';

/** Whether the server answered "not found". Any other failure is no answer, and is thrown. */
export const serverLacks = (lookUp: Promise<unknown>): Promise<boolean> =>
  lookUp.then(
    () => false,
    (error: unknown) => {
      if (isRefusal(error, 'not_found')) return true;
      throw error;
    },
  );

export const serverLacksPhoto = (api: ApiClient, id: string): Promise<boolean> =>
  serverLacks(api.downloadPhoto({ id, size: 'thumb' }));
