import type { Theme } from '@react-navigation/native';
import { FONT, useIsDark, usePalette } from './index';

// The theme insists on a weight. "normal" leaves the family as it is.
const font = { fontFamily: FONT.bold, fontWeight: 'normal' } as const;

export function useNavigationTheme(): Theme {
  const { brand, page, card, words, line, danger } = usePalette();
  return {
    dark: useIsDark(),
    colors: {
      primary: brand.ink,
      background: page,
      card,
      text: words,
      border: line,
      notification: danger.ink,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}
