/** expo-location, which has no timeout of its own. */
import { codedError } from './coded-error';
import { ask, newPermission, responseOf } from './permission';

const fresh = () => ({
  ...newPermission(),
  coords: { latitude: 52.4862, longitude: -1.8904, accuracy: 8 as number | null },
  ageMs: 0,
  /** How long a fix takes. */
  delayMs: 0,
  signal: 'good' as 'good' | 'hangs' | 'unavailable',
  /** The options of each request for a position. */
  requests: [],
});

export const location = { ...fresh(), reset: () => Object.assign(location, fresh()) };

export const locationModule = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: async () => responseOf(location),
  requestForegroundPermissionsAsync: async () => ask(location),
  async getCurrentPositionAsync(options) {
    location.requests.push(options);
    if (location.permission !== 'granted') throw codedError('ERR_LOCATION_UNAUTHORIZED');
    if (location.signal === 'unavailable') throw codedError('ERR_CURRENT_LOCATION_IS_UNAVAILABLE');
    if (location.signal === 'hangs') await new Promise(() => undefined);
    if (location.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, location.delayMs));
    return { coords: location.coords, timestamp: Date.now() - location.ageMs };
  },
};
