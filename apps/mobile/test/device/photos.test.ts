import { pickPhotos, recoverPhotos } from '../../src/device/photos';
import { preparePhoto } from '../../src/device/prepare-photo';
import { phone } from '../support/phone';

const contentsOf = (uris) => uris.map((uri) => phone.files.contents.get(uri));
const everyFile = () => [...phone.files.contents.values()];
const LARGE = { width: 4000, height: 3000 };

beforeEach(() => jest.useFakeTimers());

describe('preparing a photo', () => {
  const takePhoto = async () => (await pickPhotos('camera', 4)).uris[0];

  test.each([
    [3000, 4000, 1200, 1600],
    [4000, 3000, 1600, 1200],
    [2000, 2000, 1600, 1600],
    [1600, 900, 1600, 900],
    [800, 600, 800, 600],
  ])(
    '%i × %i becomes a %i × %i JPEG, and no file keeps its GPS tags',
    async (width, height, newWidth, newHeight) => {
      phone.camera.photos = [{ width, height }];
      const original = await takePhoto();
      expect(everyFile()).toMatchObject([{ hasGps: true }]);

      const prepared = await preparePhoto(original);
      expect([...phone.files.contents]).toEqual([
        [prepared, { width: newWidth, height: newHeight, format: 'jpeg', quality: 0.7 }],
      ]);
      expect(phone.manipulator.unreleased.size).toBe(0);
    },
  );

  test('a file that is not an image is refused in words, and holds no memory or space', async () => {
    phone.camera.photos = [null];
    await expect(preparePhoto(await takePhoto())).rejects.toThrow('could not be read as a photo');
    expect(phone.manipulator.unreleased.size).toBe(0);
    expect(everyFile()).toEqual([]);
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
    expect((await pickPhotos('library', 4)).uris).toHaveLength(1);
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
    expect((await pickPhotos('library', limit)).uris).toHaveLength(limit);
  });
});

describe('after Android ends the app with the camera open', () => {
  async function openCameraAndLoseTheApp(how) {
    phone.camera.endsApp = how;
    void pickPhotos('camera', 4);
    await jest.advanceTimersByTimeAsync(0);
  }

  test.each([true, 'kill', 'recreate'])('the photo comes back once, and no copy stays (%s)', async (how) => {
    await openCameraAndLoseTheApp(how);
    const uris = await recoverPhotos(4);
    expect(contentsOf(uris)).toMatchObject([{ width: 3000, height: 4000 }]);

    await preparePhoto(uris[0]);
    expect(everyFile()).toMatchObject([{ format: 'jpeg' }]);
    expect(await recoverPhotos(4)).toEqual([]);
  });

  test('if none was taken, an older file of the picker’s does not pass for it', async () => {
    await pickPhotos('library', 4);
    phone.camera.photos = [];
    await openCameraAndLoseTheApp('kill');

    expect(await recoverPhotos(4)).toEqual([]);
    expect(everyFile()).toEqual([]);
  });

  test('an error left by the picker is no photo', async () => {
    phone.camera.pendingResult = { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' };
    expect(await recoverPhotos(4)).toEqual([]);
  });
});
