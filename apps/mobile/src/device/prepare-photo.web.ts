import { shrinkInBrowser } from '@fleet-tyres/shared/browser-photo';

/**
 * In a browser, expo-image-manipulator resizes in JavaScript, which freezes the page, and keeps a full-size
 * PNG of each photo in memory until the page is closed.
 */
export async function preparePhoto(uri: string): Promise<string> {
  const original = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return URL.createObjectURL(await shrinkInBrowser(original));
}
