/** expo-image-picker. It hands over cache files that still have their GPS tags. */
import { codedError } from './coded-error';
import { files } from './file-system';
import { ask, newPermission } from './permission';

const fresh = () => ({
  /** The sizes that the user will pick each time. None means that they cancel, and null is not an image. */
  photos: [{ width: 3000, height: 4000 }],
  isMissing: false,
  opened: 0,
});

export const camera = {
  ...fresh(),
  ...newPermission(),
  /** Android ends the app while the camera is open: the call never settles, and the result waits. */
  endsApp: false,
  pendingResult: null,
  reset: () => Object.assign(camera, fresh(), newPermission(), { endsApp: false, pendingResult: null }),
};

export const library = { ...fresh(), reset: () => Object.assign(library, fresh()) };

function pick(source, limit) {
  if (source.isMissing) throw codedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  source.opened += 1;
  const assets = source.photos
    .slice(0, limit)
    .map((size) => ({ uri: files.addToCache(size && { ...size, format: 'heic', hasGps: true }, 'heic') }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const pickerModule = {
  CameraType: { back: 'back', front: 'front' },
  requestCameraPermissionsAsync: async () => ask(camera),
  async launchCameraAsync() {
    if (camera.permission !== 'granted') throw codedError('ERR_MISSING_CAMERA_PERMISSION');
    const result = pick(camera, 1);
    if (!camera.endsApp) return result;
    Object.assign(camera, { endsApp: false, pendingResult: result });
    return new Promise(() => undefined);
  },
  launchImageLibraryAsync: async ({ allowsMultipleSelection, selectionLimit }) =>
    pick(library, allowsMultipleSelection ? selectionLimit || Infinity : 1),
  async getPendingResultAsync() {
    const result = camera.pendingResult;
    camera.pendingResult = null;
    return result;
  },
};
