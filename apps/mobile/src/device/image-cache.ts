import { Image } from 'expo-image';

/** For sign-out: cached photos are found by address, whoever's token fetched them. Never rejects. */
export async function clearImageCache(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
