import { mapsAddress, type Pin } from './maps-address';

/** The page stays where it is, whereas `Linking` would leave an empty tab behind. */
export function showInMaps(pin: Pin): Promise<void> {
  location.assign(mapsAddress(pin, /iPhone|iPad|Macintosh/.test(navigator.userAgent)));
  return Promise.resolve();
}
