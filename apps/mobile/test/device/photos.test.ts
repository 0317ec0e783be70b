import { pickPhotos, recoverPendingPhoto } from '../../src/device/photos';
import { phone } from '../support/phone';

const contentsOf = (picked) => picked.uris.map((uri) => phone.files.contents.get(uri));
const jpeg = (width, height) => ({ width, height, format: 'jpeg', quality: 0.7 });
const LARGE = { width: 4000, height: 3000 };

describe('preparing a photo', () => {
  test.each([
    [3000, 4000, 1200, 1600],
    [4000, 3000, 1600, 1200],
    [2000, 2000, 1600, 1600],
    [1600, 900, 1600, 900],
    [800, 600, 800, 600],
  ])('%i × %i becomes a %i × %i JPEG with no GPS tags', async (width, height, newWidth, newHeight) => {
    phone.camera.photos = [{ width, height }];
    expect(contentsOf(await pickPhotos('camera', 4))).toEqual([jpeg(newWidth, newHeight)]);
  });

  test('photos are opened one at a time, keep their order and are all released', async () => {
    phone.library.photos = [LARGE, { width: 800, height: 600 }, LARGE];
    const picked = await pickPhotos('library', 4);
    expect(contentsOf(picked)).toEqual([jpeg(1600, 1200), jpeg(800, 600), jpeg(1600, 1200)]);
    expect(phone.manipulator.mostPhotosOpen).toBe(1);
    expect(phone.manipulator.unreleased.size).toBe(0);
  });

  test('a file that is not an image rejects, and holds no memory', async () => {
    phone.library.photos = [LARGE, null];
    await expect(pickPhotos('library', 4)).rejects.toThrow('Could not load the image');
    expect(phone.manipulator.unreleased.size).toBe(0);
  });

  test('a full phone rejects, and is not taken for a refusal', async () => {
    phone.files.isFull = true;
    await expect(pickPhotos('camera', 4)).rejects.toThrow('No space left');
  });
});

describe('the camera and the library', () => {
  test('the camera is asked for once, before it opens', async () => {
    await pickPhotos('camera', 4);
    await pickPhotos('camera', 4);
    expect(phone.camera).toMatchObject({ prompts: 1, opened: 2 });
  });

  test('with the camera refused, the library still works', async () => {
    phone.camera.answer = 'denied';
    expect(await pickPhotos('camera', 4)).toEqual({ outcome: 'denied' });
    expect(contentsOf(await pickPhotos('library', 4))).toHaveLength(1);
    expect(phone.camera.opened).toBe(0);
  });

  describe.each(['camera', 'library'] as const)('the %s', (source) => {
    test('counts as denied on a phone that has none', async () => {
      phone[source].isMissing = true;
      expect(await pickPhotos(source, 4)).toEqual({ outcome: 'denied' });
    });

    test('gives no photos when cancelled', async () => {
      phone[source].photos = [];
      expect(await pickPhotos(source, 4)).toEqual({ outcome: 'picked', uris: [] });
    });

    test('stays shut when no slot is left', async () => {
      expect(await pickPhotos(source, 0)).toEqual({ outcome: 'picked', uris: [] });
      expect(phone[source].opened).toBe(0);
    });
  });

  test.each([1, 2, 4])('with %i slots left, the library gives no more than that', async (limit) => {
    phone.library.photos = Array(6).fill(LARGE);
    expect(contentsOf(await pickPhotos('library', limit))).toHaveLength(limit);
  });
});

describe('after Android ends the app with the camera open', () => {
  async function takePhotoAndLoseTheApp() {
    phone.camera.endsApp = true;
    void pickPhotos('camera', 4);
    await new Promise((resolve) => setTimeout(resolve));
  }

  test('the photo comes back prepared, once', async () => {
    await takePhotoAndLoseTheApp();
    expect(phone.files.contents.get(await recoverPendingPhoto())).toEqual(jpeg(1200, 1600));
    expect(await recoverPendingPhoto()).toBeNull();
  });

  test('a photo that the system has purged is absent', async () => {
    await takePhotoAndLoseTheApp();
    phone.files.purgeCache();
    expect(await recoverPendingPhoto()).toBeNull();
  });

  test('an error left by the picker is no photo', async () => {
    phone.camera.pendingResult = { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' };
    expect(await recoverPendingPhoto()).toBeNull();
  });
});
