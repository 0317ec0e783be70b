/** What the screens may ask of the device. Browser versions are in `.web.ts` siblings. */

export type PhotoSource = 'camera' | 'library';

export type PickedPhotos =
  /** Originals for `preparePhoto`. None if the user cancelled, and in a browser maybe more than the limit. */
  | { outcome: 'picked'; uris: string[] }
  | { outcome: 'denied' }
  /** The picker will not open again until the app is restarted. */
  | { outcome: 'stuck' };

export type LocationPermission = 'granted' | 'denied' | 'undetermined';
