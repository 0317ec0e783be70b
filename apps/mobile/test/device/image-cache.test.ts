import { Image } from 'expo-image';
import { clearImageCache } from '../../src/device/image-cache';
import { phone } from '../support/phone';

test('photos are cleared from memory and from disk', async () => {
  await clearImageCache();
  expect(phone.imageCache.cleared).toEqual(['memory', 'disk']);
});

test('one cache failing stops neither the other nor the sign-out', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockRejectedValueOnce(new Error('No activity'));
  await clearImageCache();
  expect(phone.imageCache.cleared).toEqual(['disk']);
});
