/** What works under Jest and in a browser, and goes wrong on a real phone. */

const SRC = 'apps/mobile/src';

/** Each import is allowed only in the files that `only` matches. */
const IMPORTS = [
  {
    group: ['@react-native-community/netinfo'],
    only: 'device/network*',
    message: 'Only device/network may use NetInfo: until it is configured, it polls a third party on iOS.',
  },
  {
    regex: '^@react-native-community/netinfo$',
    importNames: ['useNetInfo', 'useNetInfoInstance'],
    message: 'These hooks can undo the configuration that stops NetInfo polling a third party.',
  },
  {
    regex: '^react-native$',
    importNames: ['Text', 'TextInput'],
    only: 'components/controls/{Text,Field}.tsx',
    message: 'Use the themed Text and Field, which carry the font.',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert'],
    message: "Use the app's dialog. Alert does nothing in a browser, and has three buttons on Android.",
  },
  {
    regex: '^react-native$',
    importNames: ['Modal'],
    only: 'components/controls/Overlay.tsx',
    message: 'Use Overlay or Sheet: a bare Modal is drawn above the lock.',
  },
  {
    regex: '^react-native$',
    importNames: ['Pressable', 'TouchableOpacity', 'Button'],
    only: 'components/controls/{Touchable,Sheet}.tsx',
    message: 'Use Touchable, which ignores a second tap.',
  },
  {
    regex: '^@fleet-tyres/shared$',
    importNames: ['utcOffsetMinutes', 'dayInZone', 'monthSpan'],
    message: 'Named time zones depend on the OS. Use dayAtOffset, with the offset that the server gave.',
  },
  {
    group: ['@react-native-async-storage/async-storage', 'expo-secure-store'],
    only: 'storage/**',
    message: 'Only storage/ knows the limits of the stores on a phone.',
  },
  {
    group: ['expo-file-system'],
    only: '{device,storage}/**',
    message: 'File paths change when the app is updated. Go through storage/ or device/.',
  },
  {
    regex: '^expo-(image-picker|image-manipulator|location|local-authentication|print|sharing)$',
    only: 'device/**',
    message: 'Go through device/, which has a browser twin for each of these.',
  },
  {
    regex: '^expo-image-manipulator$',
    importNames: ['manipulateAsync'],
    message: 'Use manipulate(), whose images can be released.',
  },
  {
    group: ['expo-file-system/legacy', 'expo-location/next', 'expo/fetch'],
    message: 'This entry point is missing, or fails on a phone.',
  },
  {
    group: ['expo-background-task', 'expo-task-manager'],
    only: 'background/**',
    message: 'Go through background/, where the task takes turns with the screens.',
  },
  {
    group: ['expo-notifications', 'expo-updates', 'expo-router'],
    message: 'The app links no third-party service, and uses React Navigation.',
  },
];

const missing = (name) => `Hermes has no ${name}.`;

/** These also hold for the shared package, which runs on the phone. */
export const hermesRules = {
  'no-restricted-globals': [
    'error',
    { name: 'crypto', message: `${missing('crypto')} Use expo-crypto.` },
    { name: 'fetch', message: "Expo's fetch cannot upload a file by its URI. Use the ApiClient." },
    { name: 'parseFloat', message: 'It reads "1,6" as 1. Use the shared rules for typed numbers.' },
    { name: 'alert', message: "Use the app's dialog." },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: `${missing('toSorted')} Copy, then sort.` },
    { object: 'Object', property: 'groupBy', message: missing('Object.groupBy') },
    { object: 'Map', property: 'groupBy', message: missing('Map.groupBy') },
    { object: 'Array', property: 'fromAsync', message: missing('Array.fromAsync') },
    { object: 'Number', property: 'parseFloat', message: 'It reads "1,6" as 1.' },
    { object: 'globalThis', property: 'crypto', message: missing('crypto') },
    { object: 'globalThis', property: 'fetch', message: 'Use the ApiClient.' },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
      object: 'Intl',
      property,
      message: missing(`Intl.${property}`),
    })),
    { property: 'isInternetReachable', message: 'It is always false, because the probe is off.' },
  ],
};

const withoutProp = (element, prop) =>
  `JSXOpeningElement[name.name=/^(${element})$/]:not(:has(JSXAttribute[name.name="${prop}"]))`;

const SYNTAX = [
  {
    selector: ':matches(Property[key.name=/^font(Weight|Style)$/], JSXAttribute[name.name="fontWeight"])',
    only: 'theme/navigation*',
    message: "On Android, a weight or style swaps Nunito for the system's font. Choose a font family.",
  },
  {
    selector: 'MemberExpression[object.name="z"][property.name="coerce"]',
    message: 'Coercion turns a blank into 0. Use the shared rules for typed numbers.',
  },
  {
    selector: withoutProp('ScrollView|FlatList|SectionList', 'keyboardShouldPersistTaps').concat(
      ':not(:has(JSXAttribute[name.name="pagingEnabled"]))',
    ),
    message: 'Set keyboardShouldPersistTaps="handled", or the first tap only closes the keyboard.',
  },
  {
    selector: withoutProp('KeyboardAvoidingView', 'behavior'),
    message: 'Set behavior="padding": an edge-to-edge Android window does not resize for the keyboard.',
  },
  {
    selector: String.raw`Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\(.*|white|black)$/i]`,
    only: 'theme/**',
    message: 'Colours come from the theme, so that dark mode and contrast hold.',
  },
];

const inApp = ({ only, ...restriction }) => ({ ...restriction, except: only ? [`${SRC}/${only}`] : [] });

export const phoneImports = IMPORTS.map(inApp).map((entry) => ({ ...entry, files: [`${SRC}/**`] }));
export const phoneSyntax = SYNTAX.map(inApp).map((entry) => ({ ...entry, files: [`${SRC}/**`] }));
