import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import type { PhotoSource, PickedPhotos } from './contract';

/** Android has no camera app, or Android 9 or older was refused the storage that its camera needs. */
const REFUSALS = ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'ERR_USER_REJECTED_PERMISSIONS'];

/** Nobody cancels sooner. Once Android has recreated the activity under the camera, every call does. */
const QUICKEST_CANCEL_MS = 300;

const isRefusal = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && REFUSALS.includes(String(error.code));

/** Where the picker puts its copies, and where Android's camera writes. */
function pickerFiles(): File[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

function clearPickerFiles(except: readonly string[] = []): void {
  const kept = except.map((uri) => new File(uri).name);
  for (const file of pickerFiles()) if (!kept.includes(file.name)) attempt(() => file.delete());
}

/** The system's library hands over only what was chosen, so it needs no permission. */
const open = (source: PhotoSource, limit: number): Promise<Picker.ImagePickerResult> =>
  source === 'camera'
    ? Picker.launchCameraAsync({ mediaTypes: 'images', cameraType: Picker.CameraType.back })
    : Picker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      });

/** Takes one photo or chooses up to `limit`. Android may end the app meanwhile, so it waits for `ready`. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
  ready: Promise<void>,
): Promise<PickedPhotos> {
  await ready;
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) return { outcome: 'picked', uris: [] };
  // iOS rejects a camera that was never asked for.
  if (source === 'camera' && !(await Picker.requestCameraPermissionsAsync()).granted)
    return { outcome: 'denied' };

  // Whatever is found there after a restart then belongs to this call.
  clearPickerFiles();
  const openedAt = Date.now();
  try {
    const { assets } = await open(source, limit);
    if (!assets && Math.abs(Date.now() - openedAt) < QUICKEST_CANCEL_MS) return { outcome: 'stuck' };
    return { outcome: 'picked', uris: assets?.map(({ uri }) => uri) ?? [] };
  } catch (error) {
    if (isRefusal(error)) return { outcome: 'denied' };
    throw error;
  }
}

/**
 * The originals that were picked while Android had ended the app. The picker keeps its result only through
 * an orderly shutdown, but the camera's file outlives a kill too. It is empty if no photo was taken.
 */
export async function recoverPhotos(limit: number): Promise<string[]> {
  const result = await Picker.getPendingResultAsync().catch(() => null);
  const pending = result && 'assets' in result ? result.assets : null;
  const uris = (pending ?? pickerFiles().filter(({ size }) => size > 0))
    .slice(0, limit)
    .map(({ uri }) => uri);
  clearPickerFiles(uris);
  return uris;
}
