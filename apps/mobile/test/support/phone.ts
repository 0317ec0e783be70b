/** The controls of the pretend phone that the app's real adapters run on. It is new for each test. */
import { appState } from './fakes/app-state';
import { storage } from './fakes/async-storage';
import { background } from './fakes/background';
import { files } from './fakes/file-system';
import { haptics } from './fakes/haptics';
import { imageCache } from './fakes/image';
import { links } from './fakes/linking';
import { biometrics } from './fakes/local-authentication';
import { location } from './fakes/location';
import { manipulator } from './fakes/manipulator';
import { connection } from './fakes/net-info';
import { camera, library } from './fakes/picker';
import { shareSheet } from './fakes/printing';
import { keychain } from './fakes/secure-store';

export const phone = {
  appState,
  background,
  biometrics,
  camera,
  connection,
  files,
  haptics,
  imageCache,
  keychain,
  library,
  links,
  location,
  manipulator,
  shareSheet,
  storage,
};
