import type { PhotoSource, PickedPhotos } from './contract';

/**
 * The browser's own file chooser. expo-image-picker's refuses every file if one has no image type, as a
 * HEIC photo has none on Windows. It waits for nothing, since Safari opens it only during the tap itself.
 */
export function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = limit > 1;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve({ outcome: 'picked', uris: [...(input.files ?? [])].map((file) => URL.createObjectURL(file)) });
      input.remove();
    };
    input.click();
  });
}

/** A page that was closed under the camera never gets its photo. */
export const recoverPhotos = (): Promise<string[]> => Promise.resolve([]);
