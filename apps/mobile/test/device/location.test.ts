import * as Location from 'expo-location';
import { askForLocation, locationPermission, readLocation } from '../../src/device/location';
import { phone } from '../support/phone';

describe('the permission', () => {
  test.each(['granted', 'denied'])('is undetermined until the user has %s it', async (answer) => {
    phone.location.answer = answer;
    expect(await locationPermission()).toBe('undetermined');
    expect(await askForLocation()).toBe(answer);
    expect(await locationPermission()).toBe(answer);
  });

  test('counts as denied where the device cannot say', async () => {
    jest.spyOn(Location, 'getForegroundPermissionsAsync').mockRejectedValueOnce(new Error('Unavailable'));
    expect(await locationPermission()).toBe('denied');
  });

  test.each(['undetermined', 'denied'])('is not asked for by a fix while it is %s', async (permission) => {
    phone.location.permission = permission;
    expect(await readLocation()).toBeNull();
    expect(phone.location).toMatchObject({ prompts: 0, requests: [] });
  });
});

describe('a fix', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    phone.location.permission = 'granted';
  });
  afterEach(() => jest.useRealTimers());

  test('uses GPS, opens no settings dialog and keeps its accuracy', async () => {
    expect(await readLocation()).toEqual({ lat: 52.4862, lng: -1.8904, accuracyM: 8 });
    expect(phone.location.requests).toEqual([
      { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 },
    ]);
  });

  test.each([12_000, 300_000])('is kept when it takes %i ms', async (delayMs) => {
    phone.location.delayMs = delayMs;
    const fix = readLocation();
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(await fix).toMatchObject({ lat: 52.4862 });
  });

  test.each([
    ['location services are off', { signal: 'unavailable' }],
    ['the position is an hour old', { ageMs: 3_600_000 }],
    ['iOS marks the position as not valid', { coords: { latitude: 0, longitude: 0, accuracy: -1 } }],
  ])('is absent when %s', async (_, trouble) => {
    Object.assign(phone.location, trouble);
    expect(await readLocation()).toBeNull();
  });

  test('is kept when its accuracy is unknown', async () => {
    phone.location.coords.accuracy = null;
    expect(await readLocation()).toMatchObject({ lat: 52.4862, accuracyM: null });
  });
});
