/** What the screens may ask of the device. Browser versions are in `.web.ts` siblings. */

export type PhotoSource = 'camera' | 'library';

export type PickedPhotos =
  /** Upright JPEGs of the right size, still in the cache. None if the user cancelled. */
  { outcome: 'picked'; uris: string[] } | { outcome: 'denied' };

export type LocationPermission = 'granted' | 'denied' | 'undetermined';
