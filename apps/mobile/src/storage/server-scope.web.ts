import type { Platform } from '../sync/platform';
import { photoFiles } from './photo-files';
import { records } from './records';
import { createTokenStore } from './tokens';

/** A browser already keeps each server's storage apart. */
export const storageFor = (): Pick<Platform, 'store' | 'photos' | 'tokens'> => ({
  store: records,
  photos: photoFiles,
  tokens: createTokenStore(),
});
