import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { phone } from '../support/phone';
import {
  addDefect,
  addNote,
  addPhoto,
  addVehicle,
  alerts,
  callsTo,
  control,
  controls,
  fleet,
  goOffline,
  goOnline,
  happens,
  holdPreparation,
  images,
  launchAs,
  openSheet,
  restart,
  rings,
  stored,
  tap,
  tapAt,
  words,
} from './support';

const SIZE = { width: 3000, height: 4000 };

describe('on a report', () => {
  beforeEach(async () => {
    addVehicle();
    await launchAs(fleet.inspector);
    await tap('Report defect', 'AB12CDE', 'Cut');
  });

  it('takes four at most, shrinks them, and sends only those that were not removed', async () => {
    phone.library.photos = Array(5).fill(SIZE);
    await tap('Take photo', 'Library');
    expect(words()).toContain('Photos (4 of 4)');
    expect(controls()).not.toContain('Take photo');
    expect(images().map(({ props }) => phone.files.contents.get(props.source.uri))).toEqual(
      Array(4).fill({ width: 1200, height: 1600, format: 'jpeg', quality: 0.7 }),
    );

    await tap('Remove photo 2', 'Send');
    expect(stored().photoIds).toHaveLength(3);
    expect(stored().defects).toMatchObject([{ photoIds: { length: 3 }, pendingPhotoIds: [] }]);
  });

  it('opens the library when the camera is denied', async () => {
    phone.camera.answer = 'denied';
    await tap('Take photo');

    expect([phone.camera.opened, phone.library.opened]).toEqual([0, 1]);
    expect(words()).toContain('Photos (1 of 4)');
    expect(alerts()).toEqual([expect.stringContaining('The camera is not allowed')]);
  });

  it('saves without photos when the library is denied too', async () => {
    phone.camera.answer = 'denied';
    phone.library.isMissing = true;
    await tap('Take photo');
    expect(alerts()).toEqual(['Photos are not allowed on this phone. You can go on without them.']);

    await tap('Send');
    expect(stored().defects).toMatchObject([{ photoIds: [] }]);
  });

  it('adds nothing when the camera is cancelled, and says so of a file that is no image', async () => {
    phone.camera.photos = [];
    await tap('Take photo');
    expect(alerts()).toEqual([]);

    phone.library.photos = [null];
    await tap('Library');
    expect(alerts()).toEqual(['That file could not be read as a photo. Try another.']);
    expect(words()).toContain('Photos (0 of 4)');
  });

  it('keeps the good photos that were picked with a bad one, and no original', async () => {
    phone.library.photos = [SIZE, null, SIZE];
    await tap('Library');

    expect(words()).toContain('Photos (2 of 4)');
    expect(alerts()).toEqual([
      expect.stringMatching(/^1 of 3 photos not added\. That file could not be read/),
    ]);
    expect([...phone.files.contents.keys()]).toEqual(phone.files.kept());
    expect(phone.manipulator.mostPhotosOpen).toBe(1);
  });

  it.each(['before', 'after'])(
    'keeps four photos that are ready only %s a draft is reopened',
    async (when) => {
      phone.library.photos = Array(4).fill(SIZE);
      const finishPreparing = holdPreparation();
      await tap('Library', 'Back', 'Keep as draft');
      if (when === 'before') await finishPreparing();
      await tap('Defect report · AB12CDE', 'Bulge');
      if (when === 'after') await finishPreparing();

      expect(alerts()).toEqual([]);
      await tap('Send');
      expect(stored().defects).toMatchObject([
        { fault: 'bulge', photoIds: { length: 4 }, pendingPhotoIds: [] },
      ]);
    },
  );

  it('sends one ring for a photo, where it was last tapped, and none for a removed photo', async () => {
    async function ringAt(locationX, locationY) {
      const frame = control('Tap the damage to ring it');
      await happens(() => {
        images()[0].props.onLoad({ source: { width: 1200, height: 1600 } });
        frame.props.onLayout({ nativeEvent: { layout: { width: 300, height: 600 } } });
      });
      await tapAt(frame, { locationX, locationY });
    }
    await tap('Take photo', 'Take photo', 'Photo 1 of 2');
    await ringAt(150, 300);
    await tap('Next photo');
    await ringAt(30, 200);
    await ringAt(75, 400);
    await tap('Done', 'Remove photo 1', 'Send');

    const [defect] = stored().defects;
    expect(defect.rings).toEqual([{ photoId: defect.photoIds[0], x: 0.25, y: 0.75 }]);
  });

  it('does not lose a photo by sending while it is still being prepared', async () => {
    const finishPreparing = holdPreparation();
    await tap('Take photo');
    expect(control('Send')).toBeDisabled();

    await finishPreparing();
    await tap('Send');
    expect(stored().defects).toMatchObject([{ photoIds: { length: 1 } }]);
  });

  it('does not bring back a photo that is removed while the next is being prepared', async () => {
    await tap('Take photo');
    const finishPreparing = holdPreparation();
    await tap('Take photo');
    expect(controls('button', { disabled: false })).not.toContain('Remove photo 1');

    await finishPreparing();
    await tap('Remove photo 1');
    expect(words()).toContain('Photos (1 of 4)');
  });

  it('shows an unsent photo offline after the cache is purged and the app is updated', async () => {
    await goOffline();
    await tap('Take photo', 'Send');
    phone.files.purgeCache();
    phone.files.moveDocuments();
    await restart();

    expect(images().map(({ props }) => props.source.uri)).toEqual(phone.files.kept());
    expect(images()).toHaveLength(1);
  });
});

describe('from the server', () => {
  let ids;
  const shown = () => images()[0]?.props.source;
  const failToLoad = () => happens(() => images()[0].props.onError({ error: 'Could not load' }));

  beforeEach(async () => {
    ids = [await addPhoto(), await addPhoto()];
    await addDefect(addVehicle(), { photoIds: ids, rings: [{ photoId: ids[1], x: 0.5, y: 0.5 }] });
    // A fitter's phone would show its own copies.
    await launchAs(fleet.manager);
    await tap('Defects');
  });

  it('opens a viewer that steps through them at full size', async () => {
    await tap('AB12CDE');
    expect(shown().uri).toBe(`https://fleet.example.com/photos/${ids[0]}?size=thumb`);

    await tap('Photo 1 of 2');
    expect(control('Previous photo')).toBeDisabled();
    await tap('Next photo');
    expect(words()).toEqual(['Photo 2 of 2']);
    expect(shown().uri).toBe(`https://fleet.example.com/photos/${ids[1]}`);

    await tap('Close');
    expect(openSheet()).toBeUndefined();
  });

  it('shows the reporter’s ring on its photo, small and large', async () => {
    const load = () => happens(() => images().forEach(({ props }) => props.onLoad({ source: SIZE })));
    await tap('AB12CDE');
    await load();
    expect(rings()).toHaveLength(1);

    await tap('Photo 1 of 2');
    await load();
    expect(rings()).toHaveLength(0);
    await tap('Next photo');
    await load();
    expect(rings()).toHaveLength(1);
  });

  it('gives the viewer a gesture root of its own, without which Android cannot pinch', async () => {
    await tap('AB12CDE', 'Photo 1 of 2');

    expect(openSheet().findByType(GestureHandlerRootView).findAllByType(GestureDetector)).toHaveLength(1);
  });

  it('moves between them on a swipe, but not while zoomed in', async () => {
    const perform = (name, ending) => {
      const gestures = openSheet().findByType(GestureDetector).props.gesture.toGestureArray();
      const gesture = gestures.find(({ handlerName }) => handlerName === `${name}GestureHandler`);
      return happens(() => fireGestureHandler(gesture, [{}, ending, ending]));
    };
    await tap('AB12CDE', 'Photo 1 of 2');
    await perform('Pan', { translationX: -120 });
    expect(words()).toEqual(['Photo 2 of 2']);

    await perform('Tap', {});
    await perform('Pan', { translationX: 120 });
    expect(words()).toEqual(['Photo 2 of 2']);
  });

  it('renews an expired token once, and then stops asking', async () => {
    const first = shown();
    fleet.backend.expireAccessTokens();
    await failToLoad();
    expect(shown().uri).toBe(first.uri);
    expect(shown().headers.Authorization).not.toBe(first.headers.Authorization);
    const renewed = fleet.backend.connect(() => shown().headers.Authorization.replace('Bearer ', ''));
    expect(await renewed.me()).toMatchObject({ user: { id: fleet.manager.id } });

    await failToLoad();
    expect(images()).toEqual([]);
    expect(callsTo('refresh')).toHaveLength(1);
  });

  it('tries again when the signal returns', async () => {
    await goOffline();
    await failToLoad();
    await failToLoad();
    expect(images()).toEqual([]);

    await goOnline();
    expect(images()).toHaveLength(1);
  });

  it('keeps the same source while the screen redraws, so that it is not fetched again', async () => {
    await tap('AB12CDE');
    const first = shown();
    await addNote('Seen');

    expect(shown()).toBe(first);
  });
});
