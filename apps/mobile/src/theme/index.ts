import { PALETTES, type Palette } from '@fleet-tyres/shared';
import { atom } from 'nanostores';
import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { OWN_TEXT_SCALE } from './text-scale';

// Every piece of text reads this. In a browser, `useColorScheme` subscribes again on each render.
const isDark = atom(Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => isDark.set(colorScheme === 'dark'));
const watchScheme = (listener: () => void): (() => void) => isDark.listen(listener);
const readIsDark = (): boolean => isDark.get();

export const useIsDark = (): boolean => useSyncExternalStore(watchScheme, readIsDark);

export const usePalette = (): Palette => PALETTES[useIsDark() ? 'dark' : 'light'];

/** The user has set text so large that grids and pinned parts must give way. */
export const useIsTextLarge = (): boolean => useWindowDimensions().fontScale * OWN_TEXT_SCALE > 1.15;

/** One family for each weight: a weight set on a loaded font gives Android's system font. */
export const FONT = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const TYPE = {
  figure: { fontFamily: FONT.heavy, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT.heavy, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 19 },
} as const;

/** The least that a gloved thumb can hit. */
export const TARGET = 48;
export const MAIN_BUTTON = 56;
export const GUTTER = 16;
export const RADIUS = { field: 10, card: 12, button: 14, sheet: 20, pill: 999 } as const;
export const SHADOW = {
  card: '0 1px 4px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 10px rgba(0, 0, 0, 0.3)',
} as const;

/** Colours that are the same in light and dark. */
export const FIXED = {
  scrim: 'rgba(0, 0, 0, 0.55)',
  clear: 'transparent',
  masthead: PALETTES.light.brand.ink,
  onMasthead: PALETTES.light.onInk,
  viewer: PALETTES.dark.page,
  onViewer: PALETTES.dark.words,
} as const;
