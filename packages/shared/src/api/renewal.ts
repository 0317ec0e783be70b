import { aroundEachCall, type ApiClient } from './client';
import { isRefusal } from './errors';

/**
 * Gives each call one more try after our API's 401, once `renew` has fetched a new token. Calls that
 * are refused together share one renewal. `renew` must call the plain client, not this one.
 */
export function withRenewal(api: ApiClient, renew: () => Promise<void>): ApiClient {
  let renewal: Promise<void> | null = null;
  let renewals = 0;

  return aroundEachCall(api, async (call) => {
    const renewalsBefore = renewals;
    try {
      return await call();
    } catch (error) {
      if (!isRefusal(error, 'unauthorised')) throw error;
      if (renewals === renewalsBefore) {
        renewal ??= renew()
          .then(() => void (renewals += 1))
          .finally(() => (renewal = null));
        await renewal;
      }
      return call();
    }
  });
}
