/** expo-image-picker, after its ImagePickerModule.kt. It hands over cache files that have GPS tags. */
import { codedError } from './coded-error';
import { files } from './file-system';
import { ask, newPermission } from './permission';

const FOLDER = 'file:///cache/ImagePicker';
const CANCELLED = { canceled: true, assets: null };

const fresh = () => ({
  /** The sizes that the user will pick each time. None means that they cancel, and null is not an image. */
  photos: [{ width: 3000, height: 4000 }],
  isMissing: false,
  opened: 0,
  /** The user stays in it until this resolves. */
  until: null,
  onScreenUntil: 0,
});

const freshCamera = () => ({
  ...fresh(),
  ...newPermission(),
  /**
   * What Android does while the camera is open, after which the call never settles. `true` is an orderly
   * shutdown, which keeps the result. "kill" leaves only the camera's file. "recreate" keeps the result and
   * the process, in which the picker still counts as open.
   */
  endsApp: false,
  pendingResult: null,
  isPickerOpen: false,
});

export const camera = { ...freshCamera(), reset: () => Object.assign(camera, freshCamera()) };

export const library = { ...fresh(), reset: () => Object.assign(library, fresh()) };

function write(content) {
  if (files.isFull) throw new Error('No space left on device');
  const uri = `${FOLDER}/${++files.made}.heic`;
  files.folders.add(FOLDER);
  files.contents.set(uri, content);
  return { uri };
}

const originalOf = (size) => size && { ...size, format: 'heic', hasGps: true };

async function pick(source, limit) {
  if (source.isMissing) throw codedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  if (camera.isPickerOpen) return CANCELLED;
  source.opened += 1;
  source.onScreenUntil = Infinity;
  await source.until;
  // ImagePickerHandler.swift answers first, and only then starts to slide the picker away.
  source.onScreenUntil = Date.now() + 500;
  const assets = source.photos.slice(0, limit).map((size) => write(originalOf(size)));
  if (assets.length > 0) return { canceled: false, assets };
  // A person takes a moment to cancel.
  jest.setSystemTime(Date.now() + 2000);
  return CANCELLED;
}

async function loseTheApp(how) {
  // The camera's own file is made, empty, before the camera opens.
  write(camera.photos.length > 0 ? originalOf(camera.photos[0]) : '');
  const pendingResult = how === 'kill' || camera.photos.length === 0 ? null : await pick(camera, 1);
  Object.assign(camera, { endsApp: false, pendingResult, isPickerOpen: how === 'recreate' });
  return new Promise(() => undefined);
}

export const pickerModule = {
  CameraType: { back: 'back', front: 'front' },
  requestCameraPermissionsAsync: async () => ask(camera),
  async launchCameraAsync() {
    if (camera.permission !== 'granted') throw codedError('ERR_MISSING_CAMERA_PERMISSION');
    return camera.endsApp ? loseTheApp(camera.endsApp) : pick(camera, 1);
  },
  launchImageLibraryAsync: ({ allowsMultipleSelection, selectionLimit }) =>
    pick(library, allowsMultipleSelection ? selectionLimit || Infinity : 1),
  async getPendingResultAsync() {
    const result = camera.pendingResult;
    camera.pendingResult = null;
    return result;
  },
};
