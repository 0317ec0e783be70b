import * as Location from 'expo-location';
import type { Coordinates } from '../sync/drafts';
import type { LocationPermission } from './contract';

const PATIENCE_MS = 10_000;
const MAX_AGE_MS = 120_000;

const OPTIONS = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Only a browser reads this. Without it, the browser repeats its last position however old that is.
  maximumAge: 0,
};

/** Location is optional, so a device that cannot answer counts as having refused. */
const outcomeOf = (answer: Promise<Location.LocationPermissionResponse>): Promise<LocationPermission> =>
  answer.then(
    ({ status }) => status,
    () => 'denied',
  );

export const locationPermission = (): Promise<LocationPermission> =>
  outcomeOf(Location.getForegroundPermissionsAsync());

export const askForLocation = (): Promise<LocationPermission> =>
  outcomeOf(Location.requestForegroundPermissionsAsync());

async function readPosition(): Promise<Coordinates | null> {
  if ((await locationPermission()) !== 'granted') return null;
  const { coords, timestamp } = await Location.getCurrentPositionAsync(OPTIONS);
  if (Date.now() - timestamp > MAX_AGE_MS) return null;
  // iOS marks coordinates that are not valid with a negative accuracy.
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

/** Where the phone is now. Never prompts or rejects, and gives up after 10 s, as the library never does. */
export function readLocation(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
