import * as Location from 'expo-location';
import type { Coordinates } from '../sync/drafts';
import type { LocationPermission } from './contract';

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

/** Where the phone is now. It never prompts or rejects. A first fix can take minutes, so nothing may wait for it. */
export const readLocation = (): Promise<Coordinates | null> => readPosition().catch(() => null);
