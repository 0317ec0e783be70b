import type { ApiClient } from './client';
import { isRefusal } from './errors';

type AnyCall = (input?: unknown) => Promise<unknown>;

/**
 * Gives each call one more try after our API's 401, once `renew` has fetched a new token. Calls that
 * are refused together share one renewal. `renew` must call the plain client, not this one.
 */
export function withRenewal(api: ApiClient, renew: () => Promise<void>): ApiClient {
  let renewal: Promise<void> | null = null;
  let renewals = 0;

  const renewing =
    (call: AnyCall): AnyCall =>
    async (input) => {
      const renewalsBefore = renewals;
      try {
        return await call(input);
      } catch (error) {
        if (!isRefusal(error, 'unauthorised')) throw error;
        if (renewals === renewalsBefore) {
          renewal ??= renew()
            .then(() => void (renewals += 1))
            .finally(() => (renewal = null));
          await renewal;
        }
        return call(input);
      }
    };

  const calls = Object.entries(api) as [string, AnyCall][];
  return Object.fromEntries(calls.map(([name, call]) => [name, renewing(call)])) as unknown as ApiClient;
}
