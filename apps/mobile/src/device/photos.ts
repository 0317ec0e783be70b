import * as Picker from 'expo-image-picker';
import type { PhotoSource, PickedPhotos } from './contract';
import { preparePhoto } from './prepare-photo';

/** Android has no camera app, or Android 9 or older was refused the storage that its camera needs. */
const REFUSALS = ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'ERR_USER_REJECTED_PERMISSIONS'];

const isRefusal = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && REFUSALS.includes(String(error.code));

async function openCamera(): Promise<Picker.ImagePickerResult | null> {
  // iOS rejects a camera that was never asked for. A browser answers at once, so the tap still counts.
  const { granted } = await Picker.requestCameraPermissionsAsync();
  return granted
    ? Picker.launchCameraAsync({ mediaTypes: 'images', cameraType: Picker.CameraType.back })
    : null;
}

/** The system's picker hands over only what was chosen, so it needs no permission. */
const openLibrary = (limit: number): Promise<Picker.ImagePickerResult> =>
  Picker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

/** Takes one photo or chooses up to `limit`. Rejects if a file cannot be read as an image. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) return { outcome: 'picked', uris: [] };

  const result = await (source === 'camera' ? openCamera() : openLibrary(limit)).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  if (!result) return { outcome: 'denied' };

  // A browser ignores the limit. Photos go one at a time, as each takes about 48 MB while it is open.
  const uris: string[] = [];
  for (const { uri } of result.assets?.slice(0, limit) ?? []) uris.push(await preparePhoto(uri));
  return { outcome: 'picked', uris };
}

/** The photo that was taken while Android had ended the app. It is given once, and this never rejects. */
export async function recoverPendingPhoto(): Promise<string | null> {
  try {
    const result = await Picker.getPendingResultAsync();
    const photo = result && 'assets' in result ? result.assets?.[0] : undefined;
    return photo ? await preparePhoto(photo.uri) : null;
  } catch {
    return null;
  }
}
