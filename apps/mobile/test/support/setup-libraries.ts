/** Replaces what has native code. The app's own modules are never replaced here. */
import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_API_URL = 'https://fleet.example.com';

// React takes its time from here. The preset's version keeps the real time, and remembers every call.
performance.now = () => Date.now();

// Each use of an export calls require() again, which under Jest resolves the path again.
jest.mock('react-native', () => {
  const { once } = require('es-toolkit');
  const real = jest.requireActual('react-native');
  const remembering = {};
  for (const name of Object.getOwnPropertyNames(real))
    Object.defineProperty(remembering, name, { get: once(() => real[name]), enumerable: true });
  return remembering;
});

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('./fakes/reanimated').reanimatedModule);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With fonts already loaded, text and icons are drawn on the first render.
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakes/async-storage').asyncStorageModule,
);
jest.mock('expo-background-task', () => require('./fakes/background').backgroundTaskModule);
jest.mock('expo-task-manager', () => require('./fakes/background').taskManagerModule);
jest.mock('expo-file-system', () => require('./fakes/file-system').fileSystemModule);
jest.mock('expo-haptics', () => require('./fakes/haptics').hapticsModule);
jest.mock('expo-image', () => require('./fakes/image').imageModule);
jest.mock('expo-image-manipulator', () => require('./fakes/manipulator').manipulatorModule);
jest.mock('expo-image-picker', () => require('./fakes/picker').pickerModule);
jest.mock(
  'expo-local-authentication',
  () => require('./fakes/local-authentication').localAuthenticationModule,
);
jest.mock('expo-location', () => require('./fakes/location').locationModule);
jest.mock('expo-print', () => require('./fakes/printing').printModule);
jest.mock('expo-secure-store', () => require('./fakes/secure-store').secureStoreModule);
jest.mock('expo-sharing', () => require('./fakes/printing').sharingModule);

// On Android the date picker asks for these as it loads. A test answers for the calendar itself.
for (const name of ['DatePicker', 'MaterialDatePicker', 'MaterialTimePicker', 'TimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({}));

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => require('./fakes/net-info').nativeNetInfo,
);
